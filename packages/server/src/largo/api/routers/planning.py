"""Endpoints that are answered from memory, without PostgreSQL or Redis."""

from typing import Annotated

from fastapi import APIRouter, Body, Depends, Response
from fastapi.exceptions import RequestValidationError
from pydantic import PlainValidator, ValidationError

from largo.api.dependencies import CurrentSnapshot, Pool, limit_request_rate
from largo.api.errors import describe_errors
from largo.api.schemas import CoverageResponse
from largo.geocoding import search
from largo.geocoding.schemas import GeocodeRequest, GeocodeResponse
from largo.routing.schemas import RoutesRequest, RoutesResponse
from largo.scoring import overlay, route_score
from largo.scoring.context import ScoringContext
from largo.scoring.schemas import RoadsRequest, RoadsResponse, ScoreRequest, ScoreResponse

UnvalidatedScoreRequest = Annotated[
    object, Body(), PlainValidator(lambda body: body, json_schema_input_type=ScoreRequest)
]

router = APIRouter(
    tags=["planning"],
    dependencies=[Depends(limit_request_rate)],
    responses=describe_errors(400, 413, 429, 503),
)


@router.post("/routes", response_model=RoutesResponse)
async def plan_routes(request: RoutesRequest, snapshot: CurrentSnapshot, pool: Pool) -> Response:
    """Find candidate routes that the vehicle can drive."""
    return await pool.compute_response(snapshot.planner.plan_routes, request)


@router.post("/score", response_model=ScoreResponse)
async def score_routes(
    body: UnvalidatedScoreRequest, snapshot: CurrentSnapshot, pool: Pool
) -> Response:
    """Score each geometry for the vehicle."""
    return await pool.compute_response(_validate_and_score, snapshot.context, body)


@router.post("/geocode", response_model=GeocodeResponse)
async def search_places(request: GeocodeRequest, snapshot: CurrentSnapshot, pool: Pool) -> Response:
    """Find the places that match typed text."""
    return await pool.compute_response(search.search_places, snapshot.place_index, request)


@router.post("/roads", response_model=RoadsResponse)
async def list_roads(request: RoadsRequest, snapshot: CurrentSnapshot, pool: Pool) -> Response:
    """List the covered roads inside a box, each with its score band."""
    return await pool.compute_response(overlay.build_overlay, snapshot.context, request)


@router.get("/coverage")
async def get_coverage(snapshot: CurrentSnapshot) -> CoverageResponse:
    """List the areas that have detailed road data."""
    return CoverageResponse(
        areas=snapshot.coverage_areas,
        model_version=snapshot.model_version,
        dataset_date=snapshot.dataset.data_timestamp,
        is_sample=snapshot.dataset.is_sample,
    )


def _validate_and_score(context: ScoringContext, body: object) -> ScoreResponse:
    """Validation decodes and measures every polyline, which is too slow for the event loop."""
    try:
        request = ScoreRequest.model_validate(body)
    except ValidationError as error:
        details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error
    return route_score.score_routes(context, request)
