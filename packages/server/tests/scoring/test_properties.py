"""Seeded properties of the scorer on a random grid town."""

import random
from functools import cache
from itertools import pairwise, product
from operator import attrgetter

import numpy as np
import pytest

from dev.osm_document import OsmDocument
from largo.road_graph.polyline import decode_polyline, encode_polyline
from largo.routing.planner import RoutePlanner
from largo.routing.schemas import RoutesRequest
from largo.routing.search_graph import SearchGraph
from largo.schemas import Preferences, VehicleDimensions
from largo.scoring.fit import compute_edge_fit
from largo.scoring.segment_score import score_segments
from tests.builders import CITY_CAR, MOTORHOME, SUV, add_road, build_position
from tests.scoring.builders import build_context, score_geometry

pytestmark = pytest.mark.parametrize("seed", range(3))

GRID_SIZE = 8
BLOCK_M = 80
ROAD_TAGS = [
    *[{"width": width} for width in ("2.1", "2.4", "2.8", "3.2", "4.5", "6", "7", "8")],
    {},
    {"oneway": "yes"},
    {"surface": "gravel", "incline": "15%"},
    {"maxheight:forward": "2.5"},
    {"access": "private"},
    {"motor_vehicle": "destination"},
    {"maxweight": "2", "maxweight:conditional": "none @ destination"},
]
DIMENSION_RANGES = {
    "width_mirrors_m": (1.4, 3),
    "height_m": (1.2, 4),
    "weight_t": (0.5, 12),
    "turning_circle_m": (8, 25),
}


@cache
def build_town(seed):
    generator = random.Random(seed)
    document = OsmDocument()
    for column, row, (east, north) in product(range(GRID_SIZE), range(GRID_SIZE), [(1, 0), (0, 1)]):
        start = (column * BLOCK_M, row * BLOCK_M)
        end = ((column + east) * BLOCK_M, (row + north) * BLOCK_M)
        bend = tuple(
            sum(axis) / 2 + generator.uniform(-12, 12) for axis in zip(start, end, strict=True)
        )
        add_road(document, [start, bend, end], generator.choice(ROAD_TAGS))
    return build_context(document)


def generate_vehicle_pairs(seed):
    """Yield a vehicle and one that is at least as large in every dimension."""
    generator = random.Random(seed)
    for _ in range(50):
        sizes = {
            name: sorted(generator.uniform(*bounds) for _ in range(2))
            for name, bounds in DIMENSION_RANGES.items()
        }
        yield [VehicleDimensions(**{name: sizes[name][rank] for name in sizes}) for rank in (0, 1)]


@cache
def plan_candidates(seed, vehicle):
    context, generator = build_town(seed), np.random.default_rng(seed)
    planner = RoutePlanner(SearchGraph(context.graph), context)
    candidates = []
    for points in generator.uniform(0, GRID_SIZE * BLOCK_M, (20, 2, 2)):
        origin, destination = (build_position(point).model_dump() for point in points)
        request = RoutesRequest(origin=origin, destination=destination, vehicle=vehicle)
        for candidate in planner.plan_routes(request).candidates:
            avoidance = {"avoid_segment_ids": [candidate.segments[0].segment_id]}
            reroute = planner.plan_routes(request.model_copy(update=avoidance))
            candidates += [candidate, *reroute.candidates]
    assert candidates
    return candidates


def displace_geometry(geometry, seed):
    """Move each vertex by up to about 2 m on each axis."""
    vertices = decode_polyline(geometry)
    return encode_polyline(vertices + np.random.default_rng(seed).integers(-20, 21, vertices.shape))


def test_larger_vehicle_never_scores_higher_on_a_segment(seed):
    context = build_town(seed)
    segments = np.arange(context.graph.segment_count)
    preferences = Preferences(avoid_narrow=True, avoid_difficult_turns=True)

    for vehicles in generate_vehicle_pairs(seed):
        smaller, larger = (
            score_segments(context, each, preferences, segments) for each in vehicles
        )

        assert (larger.scores <= smaller.scores).all()


def test_larger_vehicle_is_blocked_wherever_a_smaller_one_is(seed):
    for vehicles in generate_vehicle_pairs(seed):
        smaller, larger = (compute_edge_fit(build_town(seed), vehicle) for vehicle in vehicles)

        assert larger.is_blocked[smaller.is_blocked].all()


@pytest.mark.parametrize("vehicle", [CITY_CAR, SUV, MOTORHOME])
def test_candidate_is_never_excluded(seed, vehicle):
    for candidate in plan_candidates(seed, vehicle):
        assert not score_geometry(build_town(seed), candidate.geometry, vehicle).excluded


def test_scored_segments_are_those_of_the_candidate(seed):
    get_range = attrgetter("segment_id", "from_idx", "to_idx")
    for candidate in plan_candidates(seed, SUV):
        route = score_geometry(build_town(seed), candidate.geometry)

        assert list(map(get_range, route.segments)) == list(map(get_range, candidate.segments))


def test_segments_cover_a_displaced_line_with_no_gap_or_overlap(seed):
    for candidate in plan_candidates(seed, CITY_CAR):
        geometry = displace_geometry(candidate.geometry, seed)

        segments = score_geometry(build_town(seed), geometry).segments

        assert (segments[0].from_idx, segments[-1].to_idx) == (
            0,
            len(decode_polyline(geometry)) - 1,
        )
        assert all(
            first.from_idx <= first.to_idx == second.from_idx
            for first, second in pairwise(segments)
        )


def test_displaced_line_meets_every_block_between_its_ends(seed):
    for candidate in plan_candidates(seed, CITY_CAR):
        exact, displaced = (
            score_geometry(build_town(seed), geometry, MOTORHOME).segments
            for geometry in (candidate.geometry, displace_geometry(candidate.geometry, seed))
        )

        expected_ids = {
            each.segment_id for each in exact[1:-1] if each.legal_block in ("width", "height")
        }
        assert expected_ids <= {each.segment_id for each in displaced if each.legal_block}
