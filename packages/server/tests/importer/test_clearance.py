import numpy as np
import pytest

from tests.builders import add_building, add_road, build_network
from tests.importer.builders import build_street_with_node
from tests.scoring.builders import add_walls, build_street


def measure_segments(document):
    return build_network(document).segments


def test_clearance_adds_both_sides():
    document = build_street()
    add_building(document, 20, 0.4, 80, 10)
    add_building(document, 20, -10, 80, -2.1)

    assert measure_segments(document).clearance_m == pytest.approx([2.5], abs=0.02)


def test_wall_on_one_side_gives_no_clearance():
    document = build_street()
    add_building(document, 20, 1, 80, 10)

    assert np.isnan(measure_segments(document).clearance_m).all()


def test_walls_beyond_the_rays_give_no_clearance():
    assert np.isnan(measure_segments(add_walls(build_street(), gap_m=17)).clearance_m).all()


@pytest.mark.parametrize("west", [0, 40.1, 40.3, 96.9])
def test_gap_of_three_metres_length_is_found_anywhere(west):
    segments = measure_segments(add_walls(build_street(), 2.4, west, west + 3.1))

    assert segments.clearance_m == pytest.approx([2.4], abs=0.02)


def test_short_gap_is_a_pinch_and_not_the_clearance():
    document = add_walls(add_walls(build_street(), gap_m=5), gap_m=2.4, west=40, east=41.5)

    segments = measure_segments(document)

    assert (*segments.clearance_m, *segments.pinch_width_m) == pytest.approx((5, 2.4), abs=0.02)


def test_corners_that_face_each_other_diagonally_are_a_pinch():
    document = build_street()
    add_building(document, 20, 1, 50, 10)
    add_building(document, 51.5, -10, 80, -1)

    assert measure_segments(document).pinch_width_m == pytest.approx([2.5], abs=0.02)


def test_gap_across_a_way_boundary_counts_on_both_sides():
    document = build_street(points=[(0, 0), (50, 0)])
    add_road(document, [(100, 0), (50, 0)])

    segments = measure_segments(add_walls(document, gap_m=2.4, west=48, east=52))

    assert segments.clearance_m == pytest.approx([2.4, 2.4], abs=0.02)


def test_very_short_segment_in_an_alley_has_its_clearance():
    document = add_walls(build_street_with_node({"maxheight": "4"}), gap_m=2.4)

    assert measure_segments(document).clearance_m == pytest.approx([2.4] * 3, abs=0.02)


def test_alley_does_not_narrow_the_street_that_it_joins():
    document = add_walls(build_street(), gap_m=2.4, west=3)
    add_road(document, [(0, -50), (0, 0), (0, 50)])
    add_building(document, -15, -50, -3, 50)

    assert measure_segments(document).clearance_m == pytest.approx([2.4, 6, 6], abs=0.02)


def test_courtyard_of_a_multipolygon_building_is_measured():
    document = build_street()
    outer_ids = [
        document.add_way([(-20, -20), (120, -20), (120, 20)], {}),
        document.add_way([(-20, -20), (-20, 20), (120, 20)], {}),
    ]
    inner_id = document.add_area([(-5, -1.3), (105, -1.3), (105, 1.3), (-5, 1.3)], {})
    members = [*(("w", way_id, "outer") for way_id in outer_ids), ("w", inner_id, "inner")]
    document.add_relation(members, {"type": "multipolygon", "building": "yes"})

    assert measure_segments(document).clearance_m == pytest.approx([2.6], abs=0.02)


@pytest.mark.parametrize("step", [1, -1], ids=["counter-clockwise", "clockwise"])
def test_samples_inside_a_footprint_are_skipped(step):
    document = build_street()
    document.add_area([(20, -1), (80, -1), (80, 1), (20, 1)][::step], {"building": "yes"})

    assert np.isnan(measure_segments(document).pinch_width_m).all()


@pytest.mark.parametrize("key", ["bridge", "tunnel"])
def test_road_off_the_ground_is_not_measured(key):
    document = add_walls(build_street({key: "yes"}), gap_m=2.4)

    assert np.isnan(measure_segments(document).pinch_width_m).all()


@pytest.mark.parametrize(
    "tags",
    [{"building": "roof"}, {"building": "no"}, {"location": "underground"}, {"min_height": "6"}],
    ids=str,
)
def test_building_without_street_level_walls_is_ignored(tags):
    document = build_street()
    add_building(document, 20, 1, 80, 10)
    document.add_area([(20, -1), (80, -1), (80, -10), (20, -10)], {"building": "yes", **tags})

    assert np.isnan(measure_segments(document).pinch_width_m).all()


def test_each_end_has_its_own_width():
    document = add_walls(add_walls(build_street(), 3, east=50), 7, west=50)

    segments = measure_segments(document)

    assert (*segments.start_width_m, *segments.end_width_m) == pytest.approx((3, 7), abs=0.02)


@pytest.mark.parametrize(("distance_m", "expected"), [(24, True), (26, False)])
def test_building_within_25_m_is_width_evidence(distance_m, expected):
    document = build_street()
    add_building(document, 20, distance_m, 30, distance_m + 10)

    assert measure_segments(document).has_width_evidence.tolist() == [expected]


@pytest.mark.parametrize("tags", [{"width": "4"}, {"lanes": "2"}, {"highway": "tertiary"}], ids=str)
def test_tag_is_width_evidence(tags):
    assert measure_segments(build_street(tags)).has_width_evidence.all()
