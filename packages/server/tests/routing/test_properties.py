from itertools import dropwhile

import numpy as np
import pytest

from largo.road_graph.polyline import decode_polyline
from largo.scoring.fit import compute_edge_fit
from tests.routing.random_town import build_random_planner, generate_requests
from tests.scoring.builders import score_geometry

REQUEST_COUNT = 150


@pytest.fixture(scope="module", params=[1, 2, 3])
def seed(request):
    return request.param


@pytest.fixture(scope="module")
def context(seed):
    return build_random_planner(seed).context


@pytest.fixture(scope="module")
def responses(seed):
    planner = build_random_planner(seed)
    requests = generate_requests(seed, REQUEST_COUNT)
    return [(request.vehicle, planner.plan_routes(request)) for request in requests]


@pytest.fixture(scope="module")
def routes(responses):
    return [(vehicle, route) for vehicle, response in responses for route in response.candidates]


def list_inner_edges(graph, route):
    """Return the edges that route drives in full, read from its geometry and segment ids."""
    vertices = decode_polyline(route.geometry)
    edges = []
    for segment in route.segments[1:-1]:
        edge = 2 * graph.find_segment(segment.segment_id)
        edges.append(edge + (graph.get_edge_vertices(edge)[0] != vertices[segment.from_idx]).any())
    return np.array(edges, dtype=int)


def test_nearly_every_trip_is_routed(responses):
    assert sum(bool(response.candidates) for _, response in responses) >= 0.97 * REQUEST_COUNT


def test_no_candidate_uses_a_blocked_edge_or_passes_a_barrier(context, routes):
    for vehicle, route in routes:
        fit = compute_edge_fit(context, vehicle, list_inner_edges(context.graph, route))

        assert not (fit.is_blocked | fit.has_barrier).any()


def test_closed_or_marginal_edge_always_has_its_warning(context, routes):
    for vehicle, route in routes:
        fit = compute_edge_fit(context, vehicle, list_inner_edges(context.graph, route))

        assert not fit.is_closed.any() or "leaves_closed_zone" in route.warnings
        assert not fit.is_marginal.any() or "marginal_road" in route.warnings


def test_candidate_is_a_connected_sequence_of_allowed_edges(context, routes):
    graph = context.graph
    for _, route in routes:
        edges = list_inner_edges(graph, route)

        assert graph.is_edge_allowed[edges].all()
        assert (graph.edge_end_junction[edges[:-1]] == graph.edge_start_junction[edges[1:]]).all()


def test_no_candidate_breaks_a_turn_restriction(context, routes):
    for _, route in routes:
        edges = list_inner_edges(context.graph, route).tolist()
        for restriction in context.graph.network.turn_restrictions:
            onward = tuple(dropwhile(restriction.edges[0].__ne__, edges))[: len(restriction.edges)]

            if restriction.is_mandatory:
                assert onward == restriction.edges[: len(onward)]
            else:
                assert onward != restriction.edges


def test_scorer_excludes_no_candidate(context, routes):
    for vehicle, route in routes:
        assert not score_geometry(context, route.geometry, vehicle).excluded


def test_walk_starts_where_every_candidate_ends(responses):
    for _, response in responses:
        if response.candidates and response.arrival_point.walk_geometry:
            ends = {tuple(decode_polyline(route.geometry)[-1]) for route in response.candidates}

            assert ends == {tuple(decode_polyline(response.arrival_point.walk_geometry)[0])}
