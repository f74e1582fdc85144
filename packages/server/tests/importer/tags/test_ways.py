import pytest

from largo.importer.tags.ways import parse_way_profile


def parse_road(highway="residential", **tags):
    return parse_way_profile({"highway": highway, **tags})


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"surface": "gravel"}, True),
        ({"surface": "asphalt;ground"}, True),
        ({"surface": "sett"}, False),
        ({"highway": "track"}, True),
        ({"highway": "track", "tracktype": "grade1"}, False),
        ({"highway": "track", "surface": "asphalt"}, False),
    ],
    ids=str,
)
def test_surface_then_track_type_decides_if_a_road_is_unpaved(tags, expected):
    assert parse_road(**tags).is_unpaved is expected


def test_lanes_set_the_estimated_width_and_not_the_mapped_width():
    profile = parse_road("primary", lanes="3")

    assert (profile.estimated_width_m, profile.mapped_width_m) == (10.5, None)


def test_width_overrides_est_width():
    assert parse_road(width="4", est_width="2").mapped_width_m == 4


def test_speed_stays_under_the_limit():
    assert parse_road("primary", maxspeed="30").speed_kmh < 30


def test_high_limit_does_not_make_a_lane_fast():
    assert parse_road("unclassified", maxspeed="90").speed_kmh < parse_road("secondary").speed_kmh


def test_untagged_link_is_slower_than_an_urban_main_road():
    assert parse_road("trunk_link").speed_kmh < parse_road("trunk", maxspeed="50").speed_kmh
