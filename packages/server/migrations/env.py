"""Connects Alembic to the caller's database, or to DATABASE_URL."""

from alembic import context

from largo.db.engine import open_engine
from largo.db.models import Base
from largo.settings import Settings

database_url = context.config.attributes.get("database_url") or Settings().database_url

with open_engine(database_url) as engine, engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
