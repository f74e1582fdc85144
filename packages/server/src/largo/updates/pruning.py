"""Deletes the releases and datasets that a rollback can no longer reach."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from largo.db.models import Dataset, Release
from largo.road_graph.storage import delete_dataset
from largo.updates.releases import lock_active_release

MAX_RELEASE_COUNT = 20
MAX_DATASET_COUNT = 3


def prune_releases(session: Session) -> None:
    retained_versions = _list_retained_versions(session)
    session.execute(delete(Release).where(Release.version.not_in(retained_versions)))
    unused_ids = select(Dataset.id).where(Dataset.id.not_in(select(Release.dataset_id)))
    for dataset_id in session.scalars(unused_ids).all():
        delete_dataset(session, dataset_id)


def _list_retained_versions(session: Session) -> list[int]:
    """Follow the rollback chain from the active release, up to the two limits."""
    versions: list[int] = []
    dataset_ids: set[int] = set()
    active = lock_active_release(session)
    version = None if active is None else active.version
    while version is not None and len(versions) < MAX_RELEASE_COUNT:
        release = session.get_one(Release, version)
        dataset_ids.add(release.dataset_id)
        if len(dataset_ids) > MAX_DATASET_COUNT:
            break
        versions.append(version)
        version = release.previous_version
    return versions
