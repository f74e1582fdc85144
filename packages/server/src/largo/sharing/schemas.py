"""Requests that the app sends while data sharing is on."""

from typing import Annotated, Literal, TypeAlias
from uuid import UUID

from pydantic import AwareDatetime, Field

from largo.schemas import ApiModel

RecordId: TypeAlias = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,64}$")]


class ReportRequest(ApiModel):
    install_id: UUID
    id: RecordId
    segment_id: RecordId
    type: Literal["too_narrow", "blocked", "bad_surface", "other"]
    note: str = Field(default="", max_length=200)
    """At most 200 Unicode code points, none of them NUL."""
    created_at: AwareDatetime


class TripRequest(ApiModel):
    install_id: UUID
    id: RecordId
    route_kind: Literal["fastest", "comfort", "main"]
    started_at: AwareDatetime
    ended_at: AwareDatetime | None = None
    state: Literal["planned", "guiding", "finished", "abandoned"]
