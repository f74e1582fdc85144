"""Requests and results of route planning."""

from dataclasses import dataclass
from typing import Annotated, Literal, TypeAlias

from pydantic import Field, with_config

from largo.schemas import (
    ApiModel,
    EncodedPolyline,
    Language,
    LngLat,
    Position,
    Preferences,
    VehicleDimensions,
)
from largo.scoring.schemas import Restriction

ManeuverType: TypeAlias = Literal[
    "depart",
    "continue",
    "slight_left",
    "turn_left",
    "sharp_left",
    "slight_right",
    "turn_right",
    "sharp_right",
    "u_turn",
    "keep_left",
    "keep_right",
    "ramp_left",
    "ramp_right",
    "merge",
    "roundabout",
    "arrive",
]
RouteKind: TypeAlias = Literal["fastest", "comfort", "main"]
RouteWarning: TypeAlias = Literal["marginal_road", "leaves_closed_zone"]
HazardKind: TypeAlias = Literal["narrow", "hairpin", "tight_bend", "steep"]
MoveReason: TypeAlias = Literal["blocked_road", "disconnected_road", "off_road"]
NoRouteReason: TypeAlias = Literal[
    "origin_outside_region", "destination_outside_region", "blocked", "not_connected"
]


class Origin(Position):
    heading_deg: float | None = Field(default=None, ge=0, le=360)


class RoutesRequest(ApiModel):
    origin: Origin
    destination: Position
    vehicle: VehicleDimensions
    preferences: Preferences = Preferences()
    avoid_segment_ids: list[Annotated[str, Field(max_length=64)]] = Field(
        default=[], max_length=2000
    )
    language: Language = "en"


class Step(ApiModel):
    """A maneuver at `location`, and the road from there to the next maneuver."""

    instruction: str
    """A sentence with no final full stop, such as "Turn right onto Via Roma"."""
    combined_instruction: str | None
    """This instruction and the next as one sentence, where the next follows closely."""
    distance_m: int
    duration_s: int
    maneuver_type: ManeuverType
    location: LngLat
    geometry_idx: int
    street_name: str | None
    exit_number: int | None
    exit_idx_offset: int
    """Added to `geometryIdx`, the point where a roundabout is left. 0 for other maneuvers."""


# A route has hundreds, and a dataclass is built several times faster than a model.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class CandidateSegment:
    segment_id: str
    from_idx: int
    to_idx: int
    street_name: str | None
    is_tunnel: bool


class Hazard(ApiModel):
    """A mapped or measured difficulty. A road that is merely unknown has none."""

    kind: HazardKind
    from_idx: int
    to_idx: int
    street_name: str | None
    width_m: float | None
    gradient_percent: int | None
    is_marginal: bool


class CandidateRoute(ApiModel):
    id: str
    kind: RouteKind
    """The cost function that found the route. The app selects the cards."""
    duration_s: int
    distance_m: int
    geometry: EncodedPolyline
    steps: list[Step]
    major_road_share: float = Field(ge=0, le=1)
    segments: list[CandidateSegment]
    hazards: list[Hazard]
    warnings: list[RouteWarning]


class DeparturePoint(Position):
    """The start of the routes, where it is not on the road nearest to the origin."""

    distance_m: int
    reason: MoveReason
    street_name: str | None


class ArrivalPoint(Position):
    kind: Literal["destination", "car_park", "roadside"]
    name: str | None
    """The name of the car park or street."""
    walk_distance_m: int
    walk_duration_s: int
    walk_geometry: EncodedPolyline | None
    restriction: Restriction | None
    """What keeps the vehicle from the destination, if a restriction does."""


class AvoidedRestriction(Restriction):
    extra_min: int


class RoutesResponse(ApiModel):
    candidates: list[CandidateRoute]
    avoided_restrictions: list[AvoidedRestriction]
    departure_point: DeparturePoint | None
    arrival_point: ArrivalPoint | None
    blocking_restriction: Restriction | None
    no_route_reason: NoRouteReason | None
    model_version: str
