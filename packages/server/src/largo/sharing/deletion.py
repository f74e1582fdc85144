"""Deletes an install's data: the API records a tombstone, and a worker clears the rows."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from largo.db.locks import lock_transaction
from largo.db.models import Report, Tombstone, Trip
from largo.sharing.installs import lock_install
from largo.sharing.report_counts import increment_report_revision

TOMBSTONE_LIFETIME = timedelta(days=30)


def request_deletion(session: Session, install_id: UUID) -> None:
    install_hash = lock_install(session, install_id)
    session.execute(insert(Tombstone).values(install_hash=install_hash).on_conflict_do_nothing())


def clear_deleted_installs(session: Session) -> None:
    """Delete the records of every install that has a tombstone, then the expired tombstones."""
    lock_transaction(session, b"deletions")
    deleted_hashes = select(Tombstone.install_hash)
    session.execute(delete(Trip).where(Trip.install_hash.in_(deleted_hashes)))
    deleted_report_ids = session.scalars(
        delete(Report).where(Report.install_hash.in_(deleted_hashes)).returning(Report.id)
    ).all()
    if deleted_report_ids:
        increment_report_revision(session)
    is_expired = Tombstone.requested_at < func.now() - TOMBSTONE_LIFETIME
    session.execute(delete(Tombstone).where(is_expired))
