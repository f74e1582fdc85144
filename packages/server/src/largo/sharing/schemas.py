"""Requests that the app sends while data sharing is on."""

from datetime import UTC, datetime
from typing import Annotated, Literal, TypeAlias
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from largo.schemas import ApiModel

# Wide enough for a phone with a wrong clock, and clear of the overflow limits of datetime.
MIN_YEAR = 1900
MAX_YEAR = 3000


def _convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"year must be in [{MIN_YEAR}, {MAX_YEAR}], got {timestamp.year}")
    return timestamp.astimezone(UTC)


def _reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("text must not contain U+0000")
    return text


RecordId: TypeAlias = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,64}$")]
Timestamp: TypeAlias = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]


class ReportRequest(ApiModel):
    install_id: UUID
    id: RecordId
    segment_id: RecordId
    type: Literal["too_narrow", "blocked", "bad_surface", "other"]
    note: Annotated[str, Field(max_length=200), AfterValidator(_reject_nul)] = ""
    """At most 200 Unicode code points, none of them NUL."""
    created_at: Timestamp


class TripRequest(ApiModel):
    install_id: UUID
    id: RecordId
    route_kind: Literal["fastest", "comfort", "main"]
    started_at: Timestamp
    ended_at: Timestamp | None = None
    state: Literal["planned", "guiding", "finished", "abandoned"]
