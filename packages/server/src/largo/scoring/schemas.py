"""Requests and results of route scoring and of the road overlay."""

from functools import cached_property
from typing import Literal, TypeAlias

from pydantic import Field, field_validator

from largo.road_graph.network import RestrictionBasis, RestrictionKind
from largo.road_graph.polyline import decode_polyline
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
from largo.scoring.route_line import RouteLine, measure_line

MAX_POINT_COUNT = 250_000
MAX_ROUTE_LENGTH_KM = 4_000
MAX_TOTAL_LENGTH_KM = 15_000
MAX_BOUNDS_SPAN_DEG = 0.25

Dimension: TypeAlias = Literal["width", "height", "weight"]
Band: TypeAlias = Literal["good", "fair", "tight", "unknown", "blocked"]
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
    legal_block: Dimension | None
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

    @field_validator("geometry")
    @classmethod
    def check_polyline(cls, geometry: str) -> str:
        point_count = len(decode_polyline(geometry))
        if not 2 <= point_count <= MAX_POINT_COUNT:
            raise ValueError(f"geometry must have 2 to {MAX_POINT_COUNT} points, got {point_count}")
        return geometry

    @cached_property
    def line(self) -> RouteLine:
        return measure_line(decode_polyline(self.geometry))


class ScoreRequest(ApiModel):
    routes: list[RouteGeometry] = Field(min_length=1, max_length=10)
    vehicle: VehicleDimensions
    preferences: Preferences = Preferences()
    model_version: str | None = Field(default=None, max_length=100)

    @field_validator("routes")
    @classmethod
    def check_lengths(cls, routes: list[RouteGeometry]) -> list[RouteGeometry]:
        lengths_km = [round(route.line.compute_capped_length_km()) for route in routes]
        if max(lengths_km) > MAX_ROUTE_LENGTH_KM or sum(lengths_km) > MAX_TOTAL_LENGTH_KM:
            raise ValueError(
                f"routes must be at most {MAX_ROUTE_LENGTH_KM} km each and "
                f"{MAX_TOTAL_LENGTH_KM} km in all, got {lengths_km}"
            )
        return routes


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

    @field_validator("bounds")
    @classmethod
    def check_spans(cls, bounds: Bounds) -> Bounds:
        spans_deg = {
            "east - west": bounds.east - bounds.west,
            "north - south": bounds.north - bounds.south,
        }
        for name, span_deg in spans_deg.items():
            if not 0 <= round(span_deg, 6) <= MAX_BOUNDS_SPAN_DEG:
                raise ValueError(f"{name} must be in [0, {MAX_BOUNDS_SPAN_DEG}], got {span_deg:g}")
        return bounds


class OverlayRoad(ApiModel):
    geometry: EncodedPolyline
    band: Band


class RoadsResponse(ApiModel):
    roads: list[OverlayRoad]
    model_version: str


class CoverageArea(ApiModel):
    name: str
    center: Position
    outlines: list[EncodedPolyline]
    """The exterior ring of each polygon."""
    has_data: bool
