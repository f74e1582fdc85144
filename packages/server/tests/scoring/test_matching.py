from itertools import pairwise

import polyline
import pytest

from dev.osm_document import OsmDocument
from largo.road_graph.polyline import decode_polyline
from largo.scoring.matching.exact import match_exactly
from largo.scoring.route_line import measure_line
from tests.builders import MOTORHOME, add_road
from tests.scoring.builders import (
    STREET,
    build_context,
    build_street,
    encode_points,
    list_street_names,
    score_geometry,
    score_route,
)

# Zero leaves the network's own vertices, which match exactly.
OFFSETS_M = [0, 4]
CHAIN = [(0, 0), (100, 0), (200, 0), (200, 100)]


def shift_points(points, offset_m):
    return [(x, y + offset_m) for x, y in points]


def build_chain():
    document = OsmDocument()
    for name, points in zip("ABC", pairwise(CHAIN), strict=True):
        add_road(document, points, name=name, width="7")
    return document


def test_own_route_with_partial_ends_matches_exactly():
    graph = build_context(build_chain()).graph
    geometry = encode_points([(200, 25), (200, 0), (100, 0), (70, 0)])

    match = match_exactly(graph, measure_line(decode_polyline(geometry)), graph.is_edge_allowed)

    assert (match.edges.tolist(), match.vertex_indices.tolist()) == ([5, 3, 1], [0, 1, 2, 3])


def test_partial_segments_count_only_their_driven_length():
    route = score_route(build_chain(), [(70, 0), (100, 0), (200, 0), (200, 25)])

    assert [segment.length_m for segment in route.segments] == [30, 100, 25]


def test_route_between_junctions_with_blocked_roads_is_not_excluded():
    document = build_street(name="A")
    add_road(document, [(-100, 0), (0, 0)], width="1.5")
    add_road(document, [(100, 0), (200, 0)], width="1.5")

    route = score_route(document)

    assert (route.excluded, list_street_names(route)) == (False, ["A"])


def test_duplicate_way_that_fits_is_preferred():
    document = build_street(name="Lower deck", maxheight="2")
    add_road(document, STREET, name="Upper deck")

    assert list_street_names(score_route(document, vehicle=MOTORHOME)) == ["Upper deck"]


@pytest.mark.parametrize("offset_m", OFFSETS_M)
def test_bridge_is_not_the_road_under_it(offset_m):
    document = build_street(name="Approach")
    add_road(document, [(100, 0), (160, 0)], name="Bridge", bridge="yes")
    add_road(document, [(160, 0), (260, 0)], name="Exit")
    add_road(document, [(100, -4), (160, 6)], name="Underpass", maxheight="2")
    points = shift_points([(0, 0), (100, 0), (160, 0), (260, 0)], offset_m)

    assert list_street_names(score_route(document, points)) == ["Approach", "Bridge", "Exit"]


@pytest.mark.parametrize("offset_m", OFFSETS_M)
def test_directional_limit_binds_only_its_direction(offset_m):
    document = build_street({"maxheight:forward": "2.8"})
    points = shift_points(STREET, offset_m)

    assert score_route(document, points, MOTORHOME).excluded
    assert not score_route(document, points[::-1], MOTORHOME).excluded


@pytest.mark.parametrize("offset_m", OFFSETS_M)
def test_u_turn_matches_the_same_street_twice(offset_m):
    points = shift_points([(0, 0), (100, 0), (20, 0)], offset_m)

    assert list_street_names(score_route(build_chain(), points)) == ["A", "A"]


def test_drive_against_a_one_way_rule_is_unknown():
    route = score_route(build_street(width="7", oneway="yes"), STREET[::-1])

    assert (route.score, route.unknown_length_m) == (35, 100)


def test_displaced_line_takes_the_carriageway_of_its_direction():
    document = build_street(name="Eastbound", oneway="yes")
    add_road(document, [(100, 7), (0, 7)], name="Westbound", oneway="yes")

    assert list_street_names(score_route(document, shift_points(STREET, 4.5))) == ["Eastbound"]


def test_displaced_line_stays_off_the_pavement():
    document = build_street(name="Road")
    add_road(document, shift_points(STREET, 4), highway="footway", width="1.5")

    assert list_street_names(score_route(document, shift_points(STREET, 3.5))) == ["Road"]


def test_dense_noisy_line_matches_each_street_once():
    points = [(x, 2 * (-1) ** (x // 10)) for x in range(0, 200, 10)]
    points += [(200 + 2 * (-1) ** (y // 10), y) for y in range(0, 101, 10)]

    assert list_street_names(score_route(build_chain(), points)) == ["A", "B", "C"]


@pytest.mark.parametrize("arch_m", range(96, 105))
def test_sparse_displaced_line_meets_an_arch_of_one_metre(arch_m):
    document = build_street(points=[(0, 0), (arch_m, 0)])
    add_road(document, [(arch_m, 0), (arch_m + 1, 0)], maxheight="2.5")
    add_road(document, [(arch_m + 1, 0), (200, 0)])

    assert score_route(document, [(0, 4), (200, 4)], MOTORHOME).excluded


def test_part_with_no_road_is_one_unknown_segment():
    document = build_street(width="7")
    add_road(document, [(300, 0), (400, 0)], width="7")

    _, gap, _ = score_route(document, [*STREET, (200, 0), (300, 0), (400, 0)]).segments

    assert (gap.segment_id, gap.score, gap.known, gap.reasons) == ("", 35, False, ["unknown"])
    assert (gap.from_idx, gap.to_idx) == (1, 3)


def test_line_across_a_blocked_road_does_not_match_it():
    route = score_route(build_street(width="1.5"), [(50, -100), (50, 100)])

    assert (route.excluded, route.unknown_length_m) == (False, 200)


def test_line_to_the_antipode_is_one_unknown_segment():
    geometry = polyline.encode([(37.305, 14.216), (-37.305, -165.784)], precision=6)

    [segment] = score_geometry(build_context(build_street()), geometry).segments

    assert (segment.known, segment.length_m) == (False, pytest.approx(20_000_000, rel=0.001))


def test_roads_before_a_very_long_step_still_match():
    route = score_route(build_chain(), [*CHAIN, (200, 500_000)])

    assert list_street_names(route) == ["A", "B", "C", None]
