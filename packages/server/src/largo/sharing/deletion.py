"""Deletes an install's data: the API records a tombstone, and a worker clears the rows."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from largo.db.locks import lock_transaction
from largo.db.models import Report, Tombstone, Trip
from largo.sharing.installs import lock_install
from largo.sharing.report_counts import increment_report_revision

TOMBSTONE_LIFETIME = timedelta(days=30)


def request_deletion(session: Session, install_id: UUID) -> None:
    """The install's reports stop counting at once, whether or not a worker is running."""
    install_hash = lock_install(session, install_id)
    session.execute(insert(Tombstone).values(install_hash=install_hash).on_conflict_do_nothing())
    if session.scalar(select(exists().where(Report.install_hash == install_hash))):
        increment_report_revision(session)


def clear_deleted_installs(session: Session) -> None:
    """Delete the records of every install that has a tombstone, then the expired tombstones."""
    lock_transaction(session, b"deletions")
    deleted_hashes = select(Tombstone.install_hash)
    for model in (Report, Trip):
        session.execute(delete(model).where(model.install_hash.in_(deleted_hashes)))
    is_expired = Tombstone.requested_at < func.now() - TOMBSTONE_LIFETIME
    session.execute(delete(Tombstone).where(is_expired))
