"""Stores reports and trips. Repeating a request stores nothing twice."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from largo.db.models import Report, Tombstone, Trip
from largo.sharing.installs import lock_install
from largo.sharing.report_counts import increment_report_revision
from largo.sharing.schemas import ReportRequest, TripRequest

FINAL_TRIP_STATES = ("finished", "abandoned")


class DeletedInstallError(Exception):
    """The install has asked for its data to be deleted."""


def store_report(session: Session, report: ReportRequest) -> None:
    install_hash = _lock_active_install(session, report.install_id)
    inserted_id = session.scalar(
        insert(Report)
        .values(install_hash=install_hash, **report.model_dump(exclude={"install_id"}))
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if inserted_id is not None:
        increment_report_revision(session)


def store_trip(session: Session, trip: TripRequest) -> None:
    """A repeated id updates the trip until it has ended, so a late retry cannot reopen it."""
    install_hash = _lock_active_install(session, trip.install_id)
    session.execute(
        insert(Trip)
        .values(install_hash=install_hash, **trip.model_dump(exclude={"install_id"}))
        .on_conflict_do_update(
            index_elements=[Trip.install_hash, Trip.id],
            set_={Trip.state: trip.state, Trip.ended_at: trip.ended_at},
            where=Trip.state.not_in(FINAL_TRIP_STATES),
        )
    )


def _lock_active_install(session: Session, install_id: UUID) -> bytes:
    install_hash = lock_install(session, install_id)
    if session.get(Tombstone, install_hash) is not None:
        raise DeletedInstallError("The data of this installId was deleted.")
    return install_hash
