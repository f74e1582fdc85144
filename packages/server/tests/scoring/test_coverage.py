import json

import pytest

from largo.road_graph.graph import RoadGraph
from largo.road_graph.polyline import decode_polyline
from largo.scoring.context import build_scoring_context
from largo.scoring.coverage import Coverage, build_areas, parse_coverage
from largo.scoring.coverage_list import list_coverage_areas
from largo.scoring.model import ScoringModel
from largo.scoring.operator_file import InvalidFileError
from tests.builders import build_network
from tests.scoring.builders import (
    STREET,
    build_context,
    build_street,
    encode_points,
    score_geometry,
    score_segment,
)


def build_square(half_side_deg=0.01, lng=14.216, lat=37.305):
    corners = [(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)]
    return [[lng + east * half_side_deg, lat + north * half_side_deg] for east, north in corners]


def build_feature(name="Cefalù", geometry_type="Polygon", coordinates=None):
    geometry = {"type": geometry_type, "coordinates": coordinates or [build_square()]}
    return {"type": "Feature", "properties": {"name": name}, "geometry": geometry}


def format_file(*features):
    collection = {"type": "FeatureCollection", "features": features}
    return json.dumps(collection, indent=2, ensure_ascii=False)


def parse_features(*features):
    return parse_coverage(format_file(*features).encode())


def build_covered_context(*features):
    graph = RoadGraph(build_network(build_street(width="7")))
    return build_scoring_context(graph, parse_features(*features), ScoringModel(), {}, "1")


def get_street_area_name(*features):
    return score_geometry(build_covered_context(*features), encode_points(STREET)).areas[0].name


def test_file_with_byte_order_mark_and_crlf_is_read():
    content = format_file(build_feature()).replace("\n", "\r\n").encode("utf-8-sig")

    assert parse_coverage(content) == parse_features(build_feature())


def test_export_with_extra_properties_and_altitudes_is_read():
    feature = build_feature(coordinates=[[[*position, 0] for position in build_square()]])
    feature |= {"id": 3, "properties": {"Name": " Cefalù ", "fill": "#555"}}

    assert parse_features(feature) == parse_features(build_feature())


def test_coverage_survives_storage_as_json():
    coverage = parse_features(build_feature())

    assert Coverage.model_validate(coverage.model_dump(mode="json")) == coverage


def test_multipolygon_has_one_outline_per_polygon():
    polygons = [[build_square(lng=15)], [build_square()]]
    context = build_covered_context(build_feature("Isole", "MultiPolygon", polygons))

    [area] = list_coverage_areas(context)

    assert [len(decode_polyline(outline)) for outline in area.outlines] == [5, 5]


def test_features_with_one_name_form_one_area():
    coverage = parse_features(build_feature(), build_feature(coordinates=[build_square(lng=15)]))

    assert [area.name for area in build_areas(coverage)] == ["Cefalù"]


def test_hole_is_not_covered():
    feature = build_feature(coordinates=[build_square(0.1), build_square(0.01)])

    assert get_street_area_name(feature) is None


def test_smallest_of_overlapping_areas_holds_a_road():
    province = build_feature("Province", coordinates=[build_square(0.5)])

    assert get_street_area_name(build_feature("Town"), province) == "Town"


def test_area_whose_roads_all_lie_in_a_smaller_one_has_data():
    province = build_feature("Province", coordinates=[build_square(0.5)])

    areas = list_coverage_areas(build_covered_context(build_feature("Town"), province))

    assert [area.has_data for area in areas] == [True, True]


@pytest.mark.parametrize(
    ("feature", "expected_message"),
    [
        (build_feature() | {"properties": {}}, r"features\.0\.properties\.name: Field required"),
        (build_feature(name=" "), r"features\.0\.properties\.name"),
        (build_feature(name="No\0to"), r"features\.0\.properties\.name"),
        (build_feature(geometry_type="Point", coordinates=[14, 37]), r"geometry: .*'Point'"),
        (build_feature(coordinates=[build_square(900, 430_000, 4_100_000)]), "must be WGS 84"),
        (build_feature(coordinates=[[[0, 0], [1, 1], [1, 0], [0, 1]]]), "Self-intersection"),
    ],
)
def test_invalid_feature_is_refused_with_its_field(feature, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        parse_features(feature)


def test_file_with_no_features_is_refused():
    with pytest.raises(InvalidFileError, match="features: "):
        parse_features()


def test_default_coverage_lists_nine_towns_and_which_have_roads():
    areas = list_coverage_areas(build_context(build_street()))

    assert len(areas) == 9
    assert [area.name for area in areas if area.has_data] == ["Mazzarino"]


@pytest.mark.parametrize(("north_m", "expected_known"), [(2980, True), (3020, False)])
def test_default_area_reaches_3_km(north_m, expected_known):
    points = [(-50, north_m), (50, north_m)]

    assert score_segment(build_street(points=points, width="7"), points).known == expected_known
