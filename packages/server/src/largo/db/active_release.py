"""The release that the API serves."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from largo.db.models import Release

NO_DATASET_MESSAGE = "No road data is loaded yet. Import an extract with `npm run roads:import`."


def get_active_version(session: Session) -> int | None:
    return session.scalar(select(func.max(Release.version)))


def get_active_release(session: Session) -> Release | None:
    version = get_active_version(session)
    return None if version is None else session.get_one(Release, version)
