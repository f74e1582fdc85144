from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from largo.db.models import Base


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []
