"""Responses that describe the service's current data."""

from pydantic import AwareDatetime

from largo.schemas import ApiModel
from largo.scoring.schemas import CoverageArea


class CoverageResponse(ApiModel):
    areas: list[CoverageArea]
    model_version: str
    dataset_date: AwareDatetime
    """The date that the extracts state, or else the time of the import."""
    is_sample: bool
    """True for generated roads, which must not be used for driving."""


class VersionMessage(ApiModel):
    """The body of GET /health, and each message of WS /updates."""

    model_version: str
