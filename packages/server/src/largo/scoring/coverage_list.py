"""The coverage areas as the app lists them and as place search knows them."""

import numpy as np
import shapely

from largo.geocoding.covered_towns import CoveredTown
from largo.road_graph.enclosing_shapes import NO_SHAPE, find_enclosing_shapes
from largo.road_graph.polyline import encode_polyline
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.schemas import Position
from largo.scoring.context import ScoringContext, locate_segments
from largo.scoring.schemas import CoverageArea

# About 5 m. A municipal boundary can have many thousands of vertices.
OUTLINE_TOLERANCE_DEG = 5e-5


def list_coverage_areas(context: ScoringContext) -> list[CoverageArea]:
    centers = {town.name: town.center for town in list_covered_towns(context)}
    return [
        CoverageArea(
            name=area.name,
            center=centers.get(area.name)
            or Position(lat=round(area.shape.centroid.y, 6), lng=round(area.shape.centroid.x, 6)),
            outlines=[_encode_outline(polygon) for polygon in shapely.get_parts(area.shape)],
            has_data=area.name in centers,
        )
        for area in context.areas
    ]


def list_covered_towns(context: ScoringContext) -> list[CoveredTown]:
    """Return the areas that have roads. A town's centre is the median position of its roads."""
    lngs, lats = locate_segments(context.graph, context.covered_roads.segments)
    towns = []
    for area in context.areas:
        # Unlike area_index, this includes the roads that a smaller area holds too.
        in_area = find_enclosing_shapes([area.shape], lngs, lats) != NO_SHAPE
        if in_area.any():
            lng, lat = np.median([lngs[in_area], lats[in_area]], axis=1).round(6).tolist()
            towns.append(CoveredTown(area.name, area.shape, Position(lat=lat, lng=lng)))
    return towns


def _encode_outline(polygon: shapely.Polygon) -> str:
    ring = shapely.get_coordinates(polygon.exterior.simplify(OUTLINE_TOLERANCE_DEG))
    return encode_polyline(np.rint(ring * MICRODEGREES_PER_DEGREE).astype(np.int64))
