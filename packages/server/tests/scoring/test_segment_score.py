import math

import pytest

from largo.schemas import Preferences
from largo.scoring.segment_score import compute_search_scores
from tests.builders import SUV, add_building, build_vehicle
from tests.scoring.builders import (
    STREET,
    UNCOVERED_STREET,
    add_walls,
    build_context,
    build_street,
    encode_points,
    score_geometry,
    score_segment,
)


def build_hairpin_points(radius_m):
    angles_rad = [math.radians(angle_deg) for angle_deg in range(-90, 91, 15)]
    bend = [(50 + radius_m * math.cos(angle), radius_m * math.sin(angle)) for angle in angles_rad]
    return [(0, -radius_m), *bend, (0, radius_m)]


def build_reported_context(document, report_count):
    context = build_context(document)
    [segment_id] = context.graph.format_segment_ids([0])
    return context.with_report_counts({segment_id: report_count})


def test_wide_road_scores_100():
    segment = score_segment(build_street(width="7"))

    assert (segment.score, segment.reasons, segment.known) == (100, [], True)


@pytest.mark.parametrize(
    ("width", "expected_score", "expected_reasons"),
    [
        ("4.41", 100, []),
        ("4.4", 75, ["oncoming_narrow"]),
        ("2.61", 75, ["oncoming_narrow"]),
        ("2.6", 15, ["narrow", "oncoming_narrow"]),
    ],
)
def test_width_penalties_start_at_a_margin_of_exactly_30_cm(
    width, expected_score, expected_reasons
):
    segment = score_segment(build_street(width=width), vehicle=build_vehicle(width_mirrors_m=2.3))

    assert (segment.score, segment.reasons) == (expected_score, expected_reasons)


def test_one_way_road_has_no_oncoming_penalty():
    assert score_segment(build_street(width="2.9", oneway="yes")).score == 100


def test_score_of_40_is_not_tight():
    segment = score_segment(build_street(width="2.4", oneway="yes"))

    assert (segment.score, segment.is_tight) == (40, False)


def test_hairpin_subtracts_15():
    points = build_hairpin_points(radius_m=12)

    segment = score_segment(build_street(points=points, width="7"), points)

    assert (segment.score, segment.reasons) == (85, ["hairpin"])


def test_bend_under_half_the_turning_circle_subtracts_30():
    points = build_hairpin_points(radius_m=8)
    document = build_street(points=points, width="7")

    agile = score_segment(document, points, build_vehicle(turning_circle_m=10))
    long = score_segment(document, points, build_vehicle(turning_circle_m=22))

    assert (agile.score - long.score, long.reasons) == (30, ["tight_bend", "hairpin"])


@pytest.mark.parametrize(("incline", "expected_score"), [("12%", 100), ("13%", 85), ("-20%", 85)])
def test_gradient_above_12_percent_subtracts_15(incline, expected_score):
    assert score_segment(build_street(width="7", incline=incline)).score == expected_score


def test_unpaved_surface_subtracts_20():
    segment = score_segment(build_street(width="7", surface="gravel"))

    assert (segment.score, segment.reasons) == (80, ["unpaved"])


def test_certain_alley_subtracts_30():
    segment = score_segment(add_walls(build_street(oneway="yes"), gap_m=2.8))

    assert (segment.score, segment.reasons) == (70, ["alley_likely"])


def test_score_is_clamped_at_0():
    assert score_segment(build_street(width="2.4", surface="gravel")).score == 0


@pytest.mark.parametrize(("report_count", "expected_score"), [(1, 95), (4, 80), (100_000, 80)])
def test_each_report_subtracts_5_up_to_20(report_count, expected_score):
    context = build_reported_context(build_street(width="7"), report_count)

    [segment] = score_geometry(context, encode_points(STREET)).segments

    assert (segment.score, segment.reasons) == (expected_score, ["reports"])


def test_report_on_an_absent_segment_is_ignored():
    context = build_context(build_street(width="7")).with_report_counts({"9-9-9": 1, "bad": 1})

    assert score_geometry(context, encode_points(STREET)).score == 100


@pytest.mark.parametrize(
    ("preference", "tags", "expected_penalty"),
    [
        ("avoid_narrow", {"width": "3.5"}, 20),
        ("avoid_narrow", {"width": "2.4", "oneway": "yes"}, 20),
        ("avoid_narrow", {"width": "7"}, 0),
        ("avoid_unpaved", {"width": "7", "surface": "dirt"}, 20),
        ("avoid_steep", {"width": "7", "incline": "15%"}, 20),
        ("prefer_main", {"width": "7"}, 10),
        ("prefer_main", {"width": "7", "highway": "tertiary"}, 0),
    ],
)
def test_preference_penalises_matching_segments(preference, tags, expected_penalty):
    document = build_street(tags)

    penalty = score_segment(document).score - score_segment(document, **{preference: True}).score

    assert penalty == expected_penalty


def test_avoid_difficult_turns_counts_once_for_a_tight_hairpin():
    points = build_hairpin_points(radius_m=8)
    document = build_street(points=points, width="7")
    vehicle = build_vehicle(turning_circle_m=22)

    assert score_segment(document, points, vehicle, avoid_difficult_turns=True).score == 35


@pytest.mark.parametrize(
    ("tags", "gap_m", "expected_width_m", "expected_source"),
    [
        ({"width": "4"}, 9, 4, "mapped"),
        ({"width": "6"}, 3.5, 3.5, "measured"),
        ({}, 3.5, 3.5, "measured"),
        ({"lanes": "2"}, 9, 5.5, "estimated"),
    ],
)
def test_width_is_the_smaller_of_carriageway_and_clearance(
    tags, gap_m, expected_width_m, expected_source
):
    segment = score_segment(add_walls(build_street(tags), gap_m))

    assert segment.width_m == pytest.approx(expected_width_m, abs=0.05)
    assert segment.width_source == expected_source


def test_road_outside_coverage_is_unknown():
    segment = score_segment(build_street(points=UNCOVERED_STREET, width="7"), UNCOVERED_STREET)

    assert (segment.score, segment.known, segment.reasons) == (35, False, ["unknown"])


def test_covered_road_without_width_evidence_is_unknown():
    assert not score_segment(build_street()).known


def test_nearby_building_makes_a_covered_road_known():
    document = build_street()
    add_building(document, 0, 10, 100, 20)

    assert score_segment(document).known


def test_unknown_road_keeps_a_physical_score_under_35():
    document = build_street(points=UNCOVERED_STREET, width="2.4")

    assert score_segment(document, UNCOVERED_STREET).score == 15


def test_preference_penalty_applies_below_the_unknown_score():
    assert score_segment(build_street(surface="gravel"), avoid_unpaved=True).score == 15


def test_search_score_has_report_and_preference_penalties_but_no_unknown_cap():
    context = build_reported_context(build_street(points=UNCOVERED_STREET, width="7"), 1)

    assert compute_search_scores(context, SUV, Preferences(prefer_main=True)).tolist() == [85]


def test_scoring_model_sets_the_penalty():
    context = build_context(build_street(width="7", surface="gravel"), unpaved_penalty=45)

    assert score_geometry(context, encode_points(STREET)).score == 55
