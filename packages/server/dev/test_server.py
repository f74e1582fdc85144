"""Runs the API and a worker on a temporary sample database, until SIGTERM or SIGINT."""

import logging
import os
import signal
import subprocess
import sys
from tempfile import TemporaryDirectory

import typer

from dev.api import DEV_ADMIN_TOKEN, run_api
from dev.database import create_temporary_database
from dev.prepare_database import import_sample
from largo.cli.errors import exit_on_error
from largo.settings import Settings


def run_test_server(port: int = 4174) -> None:
    # KeyboardInterrupt unwinds the blocks below, which drops the database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    # Request lines would bury the results of the tests.
    logging.disable(logging.INFO)
    with (
        exit_on_error(),
        create_temporary_database(Settings().database_url) as database_url,
        TemporaryDirectory() as data_directory,
    ):
        os.environ.update(
            DATABASE_URL=database_url,
            DATA_DIRECTORY=data_directory,
            ADMIN_TOKEN=DEV_ADMIN_TOKEN,
            SMTP_HOST="",
        )
        import_sample(Settings())
        with subprocess.Popen([sys.executable, "-m", "dev.worker"]) as worker:
            try:
                run_api(port)
            finally:
                worker.terminate()


if __name__ == "__main__":
    typer.run(run_test_server)
