"""The data that one request works on."""

from datetime import datetime
from typing import Protocol

from largo.geocoding.schemas import GeocodeRequest, GeocodeResponse
from largo.routing.schemas import RoutesRequest, RoutesResponse
from largo.scoring.schemas import (
    CoverageArea,
    RoadsRequest,
    RoadsResponse,
    ScoreRequest,
    ScoreResponse,
)


class Snapshot(Protocol):
    model_version: str
    dataset_date: datetime
    is_sample: bool
    coverage_areas: list[CoverageArea]

    def plan_routes(self, request: RoutesRequest) -> RoutesResponse: ...

    def score_routes(self, request: ScoreRequest) -> ScoreResponse: ...

    def list_roads(self, request: RoadsRequest) -> RoadsResponse: ...

    def search_places(self, request: GeocodeRequest) -> GeocodeResponse: ...
