"""Endpoints that are answered from memory."""

from fastapi import APIRouter

from largo.api.dependencies import CurrentSnapshot
from largo.api.schemas import CoverageResponse, VersionMessage
from largo.geocoding.schemas import GeocodeRequest, GeocodeResponse
from largo.routing.schemas import RoutesRequest, RoutesResponse
from largo.scoring.schemas import RoadsRequest, RoadsResponse, ScoreRequest, ScoreResponse

router = APIRouter(tags=["planning"])


@router.post("/routes")
def plan_routes(request: RoutesRequest, snapshot: CurrentSnapshot) -> RoutesResponse:
    return snapshot.plan_routes(request)


@router.post("/score")
def score_routes(request: ScoreRequest, snapshot: CurrentSnapshot) -> ScoreResponse:
    return snapshot.score_routes(request)


@router.post("/geocode")
def search_places(request: GeocodeRequest, snapshot: CurrentSnapshot) -> GeocodeResponse:
    return snapshot.search_places(request)


@router.post("/roads")
def list_roads(request: RoadsRequest, snapshot: CurrentSnapshot) -> RoadsResponse:
    return snapshot.list_roads(request)


@router.get("/coverage")
async def get_coverage(snapshot: CurrentSnapshot) -> CoverageResponse:
    return CoverageResponse(
        areas=snapshot.coverage_areas,
        model_version=snapshot.model_version,
        dataset_date=snapshot.dataset_date,
        is_sample=snapshot.is_sample,
    )


@router.get("/health")
async def get_health(snapshot: CurrentSnapshot) -> VersionMessage:
    return VersionMessage(model_version=snapshot.model_version)
