"""The effect of reports on scores."""

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from largo.db.models import Report, ReportRevision


def count_reports(session: Session) -> dict[str, int]:
    """Return the count for each segment id. An install counts once, however often it reports."""
    install_count = func.count(Report.install_hash.distinct())
    rows = session.execute(select(Report.segment_id, install_count).group_by(Report.segment_id))
    return dict(rows.all())


def get_report_revision(session: Session) -> int:
    return session.execute(select(ReportRevision.number)).scalar_one()


def increment_report_revision(session: Session) -> None:
    session.execute(update(ReportRevision).values(number=ReportRevision.number + 1))
