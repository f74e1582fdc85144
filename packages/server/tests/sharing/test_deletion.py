from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, update

from dev.processes import wait_until
from largo.db.engine import begin_session
from largo.db.models import Report, Tombstone, Trip
from largo.sharing.deletion import clear_deleted_installs, request_deletion
from largo.sharing.records import DeletedInstallError, store_report, store_trip
from tests.service_builders import (
    build_report,
    build_trip,
    count_rows,
    has_blocked_connection,
    run_transaction,
)


@pytest.fixture
def install_id(engine):
    install_id = uuid4()
    run_transaction(engine, store_report, build_report(installId=install_id))
    run_transaction(engine, store_trip, build_trip(installId=install_id))
    return install_id


def count_records(engine):
    return count_rows(engine, Report) + count_rows(engine, Trip)


def set_tombstone_age(engine, age_days):
    with begin_session(engine) as session:
        session.execute(update(Tombstone).values(requested_at=func.now() - timedelta(age_days)))


def test_clearing_removes_the_reports_and_trips_of_a_deleted_install(engine, install_id):
    run_transaction(engine, request_deletion, install_id)

    run_transaction(engine, clear_deleted_installs)

    assert count_records(engine) == 0


def test_clearing_keeps_the_records_of_other_installs(engine, install_id):
    run_transaction(engine, request_deletion, uuid4())

    run_transaction(engine, clear_deleted_installs)

    assert count_records(engine) == 2


def test_report_in_flight_during_a_deletion_is_refused(engine, install_id):
    report = build_report(installId=install_id)

    with ThreadPoolExecutor() as executor, begin_session(engine) as session:
        request_deletion(session, install_id)
        insertion = executor.submit(run_transaction, engine, store_report, report)
        wait_until(lambda: insertion.done() or has_blocked_connection(engine))

    assert isinstance(insertion.exception(), DeletedInstallError)


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_tombstone_expires_after_thirty_days(engine, install_id, age_days, expected_count):
    run_transaction(engine, request_deletion, install_id)
    set_tombstone_age(engine, age_days)

    run_transaction(engine, clear_deleted_installs)

    assert count_rows(engine, Tombstone) == expected_count


def test_deletion_is_finished_after_a_worker_outage_longer_than_the_tombstone(engine, install_id):
    run_transaction(engine, request_deletion, install_id)
    set_tombstone_age(engine, 31)

    run_transaction(engine, clear_deleted_installs)

    assert count_records(engine) == 0
