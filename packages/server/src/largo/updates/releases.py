"""Activates releases. A change takes effect when the caller's transaction commits."""

from sqlalchemy.orm import Session

from largo.db.active_release import NO_DATASET_MESSAGE, get_active_release
from largo.db.locks import lock_transaction
from largo.db.models import Release
from largo.scoring.coverage import Coverage, build_default_coverage
from largo.scoring.model import ScoringModel
from largo.updates.errors import UpdateError


def lock_active_release(session: Session) -> Release | None:
    """Return the active release, which no other transaction can replace until this one ends."""
    lock_transaction(session, b"releases")
    return get_active_release(session)


def activate_dataset(session: Session, dataset_id: int, coverage: Coverage | None) -> Release:
    """The scoring model carries over, and so does the coverage if none is given."""
    active = lock_active_release(session)
    release = _build_first_release() if active is None else _build_successor(active)
    release.dataset_id = dataset_id
    if coverage is not None:
        release.coverage = coverage.model_dump(mode="json")
    session.add(release)
    return release


def activate_coverage(session: Session, coverage: Coverage) -> Release:
    release = _build_successor(require_active_release(session))
    release.coverage = coverage.model_dump(mode="json")
    session.add(release)
    return release


def activate_scoring_model(session: Session, model: ScoringModel) -> Release:
    release = _build_successor(require_active_release(session))
    release.scoring_model = model.model_dump(mode="json", by_alias=True)
    session.add(release)
    return release


def roll_back_release(session: Session) -> Release:
    """Restore the previous release under a new version. A repeated call goes further back."""
    active = require_active_release(session)
    if active.previous_version is None:
        raise UpdateError(f"Version {active.version} has no earlier release to restore.")
    restored = session.get_one(Release, active.previous_version)
    release = _build_successor(restored)
    release.version = active.version + 1
    release.previous_version = restored.previous_version
    session.add(release)
    return release


def require_active_release(session: Session) -> Release:
    active = lock_active_release(session)
    if active is None:
        raise UpdateError(NO_DATASET_MESSAGE)
    return active


def _build_first_release() -> Release:
    return Release(
        version=1,
        coverage=build_default_coverage().model_dump(mode="json"),
        scoring_model=ScoringModel().model_dump(mode="json", by_alias=True),
    )


def _build_successor(release: Release) -> Release:
    return Release(
        version=release.version + 1,
        dataset_id=release.dataset_id,
        coverage=release.coverage,
        scoring_model=release.scoring_model,
        previous_version=release.version,
    )
