"""The effect of reports on scores."""

from sqlalchemy import exists, func, select, update
from sqlalchemy.orm import Session

from largo.db.models import Report, ReportRevision, Tombstone


def count_reports(session: Session) -> dict[str, int]:
    """Return the count for each segment id, without the reports that await deletion."""
    rows = session.execute(
        select(Report.segment_id, func.count())
        .where(~exists().where(Tombstone.install_hash == Report.install_hash))
        .group_by(Report.segment_id)
    )
    return dict(rows.all())


def get_report_revision(session: Session) -> int:
    return session.execute(select(ReportRevision.number)).scalar_one()


def increment_report_revision(session: Session) -> None:
    session.execute(update(ReportRevision).values(number=ReportRevision.number + 1))
