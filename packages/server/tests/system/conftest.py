"""A whole deployment on loopback: PostgreSQL, Redis, `largo serve` and `largo worker`."""

from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest
from sqlalchemy import Engine, delete

from dev.processes import (
    BackgroundProcess,
    build_api_process,
    build_largo_process,
    create_loopback_client,
    find_free_port,
)
from largo.db.creation import create_database
from largo.db.engine import begin_session, open_engine
from largo.db.migration import migrate_database
from largo.db.models import Report, Trip
from largo.settings import Settings
from largo.sharing.report_counts import increment_report_revision
from tests.service_builders import (
    activate_town,
    build_report_body,
    build_settings,
    build_trip_body,
    run_transaction,
    wait_for_report_count,
)
from tests.system.services import build_postgres_process, build_redis_process


@dataclass(frozen=True)
class Deployment:
    settings: Settings
    engine: Engine
    client: httpx.Client
    postgres: BackgroundProcess
    redis: BackgroundProcess
    worker: BackgroundProcess
    api: BackgroundProcess


@pytest.fixture(scope="package")
def shared_deployment():
    with ExitStack() as stack:
        # Not pytest's temporary directory, which other users cannot enter.
        directory = Path(stack.enter_context(TemporaryDirectory())).resolve()
        postgres_port = find_free_port()
        postgres = stack.enter_context(build_postgres_process(directory, postgres_port))
        redis_port = find_free_port()
        redis = stack.enter_context(build_redis_process(directory, redis_port))
        settings = build_settings(
            f"postgresql://largo@127.0.0.1:{postgres_port}/largo",
            f"redis://127.0.0.1:{redis_port}/0",
            directory / "data",
        )
        worker = build_largo_process(settings, directory / "worker.log", "worker")
        create_database(settings.database_url)
        migrate_database(settings.database_url)
        stack.enter_context(worker)
        engine = stack.enter_context(open_engine(settings.database_url))
        run_transaction(engine, activate_town)
        client = stack.enter_context(create_loopback_client(find_free_port()))
        api = stack.enter_context(build_api_process(settings, directory / "api.log", client))
        yield Deployment(settings, engine, client, postgres, redis, worker, api)


@pytest.fixture
def deployment(shared_deployment):
    """Each test starts with no reports, no trips and empty logs."""
    with begin_session(shared_deployment.engine) as session:
        session.execute(delete(Report))
        session.execute(delete(Trip))
        increment_report_revision(session)
    wait_for_report_count(shared_deployment.client, 0)
    for process in (shared_deployment.api, shared_deployment.worker):
        process.log_path.write_text("")
    return shared_deployment


@pytest.fixture
def client(deployment):
    return deployment.client


@pytest.fixture
def install_id(client):
    """An install whose report and trip are stored."""
    report = build_report_body(note="Casa di Rosalia")
    client.post("/reports", json=report).raise_for_status()
    client.post("/trips", json=build_trip_body(installId=report["installId"])).raise_for_status()
    wait_for_report_count(client, 1)
    return report["installId"]
