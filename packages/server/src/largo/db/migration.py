"""Runs the Alembic migrations."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from largo.db.engine import open_engine
from largo.settings import SERVER_DIRECTORY

CONFIG_PATH = SERVER_DIRECTORY / "alembic.ini"


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(CONFIG_PATH, attributes={"database_url": database_url}), "head")


def is_migrated(database_url: str) -> bool:
    head_revision = ScriptDirectory.from_config(Config(CONFIG_PATH)).get_current_head()
    return read_revision(database_url) == head_revision


def read_revision(database_url: str) -> str | None:
    """Return None before the first migration."""
    with open_engine(database_url) as engine, engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()
