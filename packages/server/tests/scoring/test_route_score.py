import pytest

from dev.osm_document import OsmDocument
from tests.builders import add_road
from tests.scoring.builders import UNCOVERED_STREET, build_street, score_route


def score_chain(*roads, start_m=0):
    """Score a straight route over roads, each a length in metres and its tags."""
    document = OsmDocument()
    points = [(start_m, 0)]
    for length_m, tags in roads:
        points.append((points[-1][0] + length_m, 0))
        add_road(document, points[-2:], tags)
    return score_route(document, points)


def test_route_score_is_the_length_weighted_mean():
    route = score_chain((150, {"width": "7"}), (50, {"width": "2.4"}))

    assert route.score == round((150 * 100 + 50 * 15) / 200)


def test_tight_length_includes_unknown_roads():
    route = score_chain((150, {"width": "7"}), (50, {"width": "2.4"}), (30, {}))

    assert (route.tight_m, route.unknown_length_m) == (80, 30)


def test_rounded_lengths_do_not_drift_over_many_short_segments():
    route = score_chain(*[(10.4, {"width": "2.4"})] * 20)

    assert sum(segment.length_m for segment in route.segments) == route.tight_m == 208


@pytest.mark.parametrize(
    ("known_m", "expected"), [(80, ("high", "good")), (79, ("low", "partial"))]
)
def test_confidence_is_high_from_80_percent_known(known_m, expected):
    route = score_chain((known_m, {"width": "7"}), (100 - known_m, {}))

    assert (route.confidence, route.data_quality) == expected


def test_route_outside_coverage_has_no_data():
    route = score_route(build_street(points=UNCOVERED_STREET, width="7"), UNCOVERED_STREET)

    assert (route.score, route.confidence, route.data_quality) == (35, "low", "none")


def test_data_quality_is_reported_per_area_in_driving_order():
    route = score_chain((150, {"width": "7"}), (120, {"width": "7"}), start_m=2850)

    assert [
        (area.name, area.data_quality, area.length_m, area.unknown_length_m) for area in route.areas
    ] == [
        ("Mazzarino", "good", 150, 0),
        (None, "none", 120, 120),
    ]


def test_one_incline_tag_does_not_count_as_elevation_data():
    route = score_chain((150, {"width": "7"}), (50, {"width": "7", "incline": "10%"}))

    assert not route.areas[0].has_elevation


def test_route_of_no_length_takes_the_score_of_its_road():
    route = score_route(build_street(width="7"), [(50, 0), (50, 0)])

    assert (route.score, route.tight_m, route.confidence) == (100, 0, "high")


def test_route_score_carries_the_model_version():
    assert score_route(build_street()).model_version == "7"
