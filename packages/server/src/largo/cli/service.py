"""Commands that run and describe the service."""

import json
from pathlib import Path
from typing import Annotated

import typer
from pydantic import SecretStr

from largo.api.app import create_app
from largo.api.server import run_server
from largo.cli.database import check_database, initialize_database
from largo.db.migration import migrate_database
from largo.jobs.queue import WorkerPool
from largo.settings import Settings

commands = typer.Typer()
database_commands = typer.Typer(no_args_is_help=True)


@commands.command("serve")
def start_server(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="API processes; one per core.")] = 1,
) -> None:
    """Run the API."""
    check_database(Settings())
    typer.echo(f"Starting the Largo API on port {port}")
    run_server(host, port, workers)


@commands.command("worker")
def start_worker(
    pool: Annotated[WorkerPool, typer.Option(help="Use solo on macOS.")] = "prefork",
) -> None:
    """Run the background worker and its periodic sweep."""
    from largo.jobs.worker import run_worker

    check_database(Settings())
    run_worker(pool)


@commands.command("openapi")
def write_openapi(path: Path) -> None:
    """Write the OpenAPI document of the public endpoints to PATH."""
    document = create_app(Settings(admin_token=SecretStr(""))).openapi()
    path.write_text(json.dumps(document, indent=2) + "\n")


@database_commands.command("migrate")
def migrate_schema() -> None:
    """Create the database if it is absent, and apply the pending migrations."""
    settings = Settings()
    initialize_database(settings)
    migrate_database(settings.database_url)
    typer.echo("The database schema is current.")
