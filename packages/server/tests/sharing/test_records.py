from uuid import uuid4

from sqlalchemy import select

from largo.db.engine import begin_session
from largo.db.models import Report, Trip
from largo.sharing.records import store_report, store_trip
from largo.sharing.report_counts import count_reports, get_report_revision
from tests.service_builders import SEGMENT_ID, build_report, build_trip, count_rows, run_transaction


def read_only_row(engine, model):
    with begin_session(engine) as session:
        return session.scalars(select(model)).one()


def test_repeated_report_is_stored_once(engine):
    report = build_report()

    run_transaction(engine, store_report, report)
    run_transaction(engine, store_report, report)

    assert count_rows(engine, Report) == 1


def test_repeated_report_keeps_the_revision(engine):
    report = build_report()
    run_transaction(engine, store_report, report)
    revision = run_transaction(engine, get_report_revision)

    run_transaction(engine, store_report, report)

    assert run_transaction(engine, get_report_revision) == revision


def test_each_report_of_an_install_counts(engine):
    install_id = uuid4()

    for _ in range(4):
        run_transaction(engine, store_report, build_report(installId=install_id))

    assert run_transaction(engine, count_reports) == {SEGMENT_ID: 4}


def test_two_installs_may_use_the_same_report_id(engine):
    run_transaction(engine, store_report, build_report(id="1"))
    run_transaction(engine, store_report, build_report(id="1"))

    assert run_transaction(engine, count_reports) == {SEGMENT_ID: 2}


def test_note_is_stored_as_typed(engine):
    note = "L'arco è basso; 100% \\ %s\n🚐"

    run_transaction(engine, store_report, build_report(note=note))

    assert read_only_row(engine, Report).note == note


def test_repeated_trip_updates_its_state(engine):
    trip = build_trip(state="guiding", endedAt=None)
    run_transaction(engine, store_trip, trip)

    run_transaction(engine, store_trip, build_trip(installId=trip.install_id, id=trip.id))

    assert read_only_row(engine, Trip).state == "finished"


def test_late_retry_does_not_reopen_a_trip(engine):
    trip = build_trip()
    run_transaction(engine, store_trip, trip)

    run_transaction(engine, store_trip, trip.model_copy(update={"state": "guiding"}))

    assert read_only_row(engine, Trip).state == "finished"
