"""Requests and results of route scoring and of the road overlay."""

from typing import Literal, TypeAlias

from pydantic import Field

from largo.road_graph.network import RestrictionBasis, RestrictionKind
from largo.schemas import (
    ApiModel,
    EncodedPolyline,
    Latitude,
    LngLat,
    Longitude,
    Position,
    Preferences,
    VehicleDimensions,
)

Reason: TypeAlias = Literal[
    "narrow",
    "oncoming_narrow",
    "tight_bend",
    "hairpin",
    "steep",
    "unpaved",
    "alley_likely",
    "reports",
    "unknown",
]
WidthSource: TypeAlias = Literal["mapped", "measured", "estimated"]
DataQuality: TypeAlias = Literal["good", "partial", "none"]


class Restriction(ApiModel):
    """A limit, gap or closure at one location."""

    kind: RestrictionKind
    basis: RestrictionBasis
    """`mapped` and `measured` are physical sizes; `assumed` is a guess."""
    value: float | None
    """Metres, or tonnes for a weight."""
    raw_value: str | None
    """The source text of an unreadable value."""
    condition: str | None
    """The hours or season of a timed restriction."""
    name: str | None
    """The name of the zone, gate or arch."""
    street_name: str | None
    segment_id: str
    location: LngLat


class AppliedLimit(Restriction):
    status: Literal["passed", "exceeded", "check"]


class ScoredSegment(ApiModel):
    segment_id: str
    """Empty where no road matches the geometry."""
    from_idx: int
    to_idx: int
    length_m: int
    score: int = Field(ge=0, le=100)
    known: bool
    reasons: list[Reason]
    legal_block: Literal["width", "height", "weight"] | None
    """The route's `limits` entry of the same segment says if the block is legal or physical."""
    street_name: str | None
    width_m: float | None
    width_source: WidthSource | None
    gradient_percent: int | None
    report_count: int
    is_tight: bool


class AreaQuality(ApiModel):
    name: str | None
    """Null for the part of the route outside every coverage area."""
    data_quality: DataQuality
    length_m: int
    unknown_length_m: int
    has_elevation: bool


class RouteScore(ApiModel):
    route_id: str
    score: int = Field(ge=0, le=100)
    tight_m: int
    unknown_length_m: int
    confidence: Literal["high", "low"]
    data_quality: DataQuality
    excluded: bool
    segments: list[ScoredSegment]
    limits: list[AppliedLimit]
    areas: list[AreaQuality]
    model_version: str


class RouteGeometry(ApiModel):
    id: str = Field(min_length=1, max_length=100)
    geometry: EncodedPolyline


class ScoreRequest(ApiModel):
    routes: list[RouteGeometry] = Field(min_length=1, max_length=10)
    vehicle: VehicleDimensions
    preferences: Preferences = Preferences()
    model_version: str | None = Field(default=None, max_length=100)


class ScoreResponse(ApiModel):
    scores: list[RouteScore]
    model_version: str


class Bounds(ApiModel):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude


class RoadsRequest(ApiModel):
    bounds: Bounds
    vehicle: VehicleDimensions
    preferences: Preferences = Preferences()


class OverlayRoad(ApiModel):
    geometry: EncodedPolyline
    band: Literal["good", "fair", "tight", "unknown", "blocked"]


class RoadsResponse(ApiModel):
    roads: list[OverlayRoad]
    model_version: str


class CoverageArea(ApiModel):
    name: str
    center: Position
    outlines: list[EncodedPolyline]
    """The exterior ring of each polygon."""
    has_data: bool
