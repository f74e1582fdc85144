"""Database access that the commands share."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy.orm import Session

from largo.db.active_release import get_active_version
from largo.db.creation import create_database
from largo.db.engine import begin_session, open_engine
from largo.db.migration import is_migrated, migrate_database, read_revision
from largo.db.models import Release
from largo.jobs.cleanup import clean_up_storage
from largo.notifications import publish_release
from largo.settings import Settings
from largo.updates.releases import require_active_release


def initialize_database(settings: Settings) -> None:
    """Create the database and its schema if absent. An existing schema is never changed."""
    if create_database(settings.database_url):
        typer.echo("Created the database of DATABASE_URL.")
    if read_revision(settings.database_url) is None:
        migrate_database(settings.database_url)


def check_database(settings: Settings) -> None:
    if not is_migrated(settings.database_url):
        sys.exit("Error: The schema at DATABASE_URL is not current. Run `npm run db:migrate`.")


def read_active_release(settings: Settings) -> Release:
    check_database(settings)
    with open_engine(settings.database_url) as engine, begin_session(engine) as session:
        return require_active_release(session)


@contextmanager
def begin_update(settings: Settings) -> Iterator[Session]:
    """Commit the release that the block activates, announce it, and prune what it displaces."""
    check_database(settings)
    with open_engine(settings.database_url) as engine:
        with begin_session(engine) as session:
            yield session
            version = get_active_version(session)
        typer.echo(f"Model version {version} is active.")
        publish_release(settings)
        clean_up_storage(settings, engine)
