"""The status of an operator's upload."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict

from largo.schemas import ApiModel


class JobKind(StrEnum):
    ROADS = auto()
    COVERAGE = auto()
    SCORING_MODEL = auto()


class JobState(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class JobStatus(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    kind: JobKind
    state: JobState
    message: str | None
    """A summary of the result, or the reason for the failure."""
    model_version: str | None
    """The version that the job activated."""
    created_at: AwareDatetime
    finished_at: AwareDatetime | None
