"""Requests and results of place search."""

from pydantic import Field

from largo.road_graph.network import PlaceKind
from largo.schemas import ApiModel, Position

MAX_RESULT_COUNT = 5


class GeocodeRequest(ApiModel):
    query: str = Field(min_length=1, max_length=200)
    bias_location: Position | None = None


class GeocodedPlace(Position):
    id: str
    label: str
    kind: PlaceKind
    town: str | None


class GeocodeResponse(ApiModel):
    places: list[GeocodedPlace] = Field(max_length=MAX_RESULT_COUNT)
