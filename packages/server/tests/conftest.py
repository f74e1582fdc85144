"""A temporary database for the session, emptied after each test that uses it."""

import hypothesis
import pytest
import redis
from sqlalchemy import delete

from dev.database import create_temporary_database
from largo.db.engine import open_engine
from largo.db.models import Base, ReportRevision
from largo.settings import Settings
from tests.service_builders import activate_town, build_settings, run_transaction

# Property tests repeat exactly, and none fails because the machine is slow.
hypothesis.settings.register_profile(
    "repeatable",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("repeatable")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(Settings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    with open_engine(database_url) as engine:
        yield engine


@pytest.fixture
def engine(shared_engine):
    yield shared_engine
    with shared_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not ReportRevision.__table__:
                connection.execute(delete(table))


@pytest.fixture
def settings(database_url, engine, tmp_path):
    settings = build_settings(database_url, Settings().redis_url, tmp_path / "data")
    yield settings
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_prefix}*"):
            client.delete(key)


@pytest.fixture
def town_release(engine):
    return run_transaction(engine, activate_town)
