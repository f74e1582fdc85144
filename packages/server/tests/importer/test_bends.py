import numpy as np
import pytest

from tests.builders import add_road, build_network
from tests.importer.builders import build_arc, build_segments
from tests.scoring.builders import build_street

HAIRPIN = [(-80, 0), *build_arc(radius_m=8, turn_deg=180), (-80, 16)]
APEX_INDEX = len(HAIRPIN) // 2


@pytest.mark.parametrize("radius_m", [5, 10, 30])
def test_bend_radius_matches_the_arc(radius_m):
    points = [(-40, 0), *build_arc(radius_m, 180, vertex_count=25), (-40, 2 * radius_m)]

    assert build_segments(points).bend_radius_m == pytest.approx([radius_m], rel=0.1)


def test_straight_road_has_no_bend_radius():
    assert np.isnan(build_segments([(0, 0), (50, 0), (100, 0)]).bend_radius_m).all()


def test_noisy_vertices_are_not_a_tight_bend():
    offsets_m = np.random.default_rng(1).uniform(-0.5, 0.5, 100)

    assert build_segments(list(enumerate(offsets_m))).bend_radius_m.min() > 20


def test_hairpin_marks_only_its_part_of_a_long_road():
    segments = build_segments([(-490, 0), *HAIRPIN[1:-1], (-490, 16)])

    assert segments.has_hairpin.tolist() == [False, False, True, False, False]


def test_hairpin_drawn_with_one_vertex_is_found():
    assert build_segments([(-80, 0), (0, 0), (-80, 20)]).has_hairpin.all()


def test_hairpin_is_found_across_a_way_boundary():
    document = build_street(points=HAIRPIN[: APEX_INDEX + 1])
    add_road(document, reversed(HAIRPIN[APEX_INDEX:]))

    assert build_network(document).segments.has_hairpin.all()


def test_track_at_the_apex_is_not_part_of_the_hairpin():
    document = build_street(points=HAIRPIN)
    add_road(document, [HAIRPIN[APEX_INDEX], (8, 90)], highway="track")

    assert build_network(document).segments.has_hairpin.tolist() == [True, True, False]


@pytest.mark.parametrize(
    "points",
    [
        build_arc(radius_m=50, turn_deg=180),
        [(0, 0), (60, 0), (60, 60), (0, 60)],
        [(0, 0), (60, 0), (60, 15), (120, 15)],
    ],
    ids=["wide curve", "around a block", "chicane"],
)
def test_shape_is_not_a_hairpin(points):
    assert not build_segments(points).has_hairpin.any()


@pytest.mark.parametrize(
    "tags", [{"junction": "roundabout"}, {"service": "parking_aisle"}], ids=str
)
def test_loop_road_is_not_a_hairpin(tags):
    assert not build_segments(build_arc(radius_m=12, turn_deg=360), tags).has_hairpin.any()


@pytest.mark.parametrize("highway", ["residential", "secondary"])
def test_turn_at_a_junction_is_not_a_bend(highway):
    document = build_street(points=[(0, 0), (50, 0), (50, 50)], highway=highway)
    add_road(document, [(50, 0), (100, 0)])

    assert np.isnan(build_network(document).segments.bend_radius_m).all()


@pytest.mark.parametrize("highway", ["residential", "motorway_link"])
def test_merging_carriageways_are_not_a_hairpin(highway):
    document = build_street(points=[(0, 0), (100, 0)])
    add_road(document, [(-80, -8), (0, 0)], highway=highway, oneway="yes")
    add_road(document, [(0, 0), (-80, 8)], highway=highway, oneway="yes")

    assert not build_network(document).segments.has_hairpin.any()
