"""Endpoints that only the browser preview calls."""

from pathlib import Path
from threading import Condition

import shapely
from cachetools import LRUCache, cached
from fastapi import APIRouter
from fastapi.responses import JSONResponse
from sqlalchemy import Engine

from dev.base_map import BaseMap, Feature, read_features
from dev.suggestions import Suggestions, build_suggestions
from largo.api.dependencies import AppResources, CurrentSnapshot
from largo.db.engine import begin_session
from largo.db.models import Dataset
from largo.scoring.schemas import Bounds
from largo.snapshot.loading import Snapshot

router = APIRouter(prefix="/dev", include_in_schema=False)


class BaseMapRequest(Bounds):
    zoom: float


@router.post("/base-map")
def get_base_map(
    request: BaseMapRequest, snapshot: CurrentSnapshot, resources: AppResources
) -> JSONResponse:
    base_map = load_base_map(snapshot, resources.engine)
    return JSONResponse(base_map.build_geojson(request, request.zoom))


@router.get("/suggestions")
def get_suggestions(snapshot: CurrentSnapshot) -> Suggestions:
    return build_suggestions(snapshot)


@cached(LRUCache(1), key=lambda snapshot, _: snapshot.dataset.id, condition=Condition())
def load_base_map(snapshot: Snapshot, engine: Engine) -> BaseMap:
    with begin_session(engine) as session:
        extract_paths = session.get_one(Dataset, snapshot.dataset.id).extract_paths
    # An extract may have been moved or deleted since its import.
    features = read_features([path for path in map(Path, extract_paths) if path.is_file()])
    # Some extracts have no place nodes.
    place_names = {feature.name for feature in features if feature.layer == "place"}
    town_labels = [
        Feature(shapely.Point(area.center.lng, area.center.lat), "place", 0, "town", area.name)
        for area in snapshot.coverage_areas
        if area.name not in place_names
    ]
    return BaseMap([*features, *town_labels])
