from tests.builders import build_network
from tests.importer.builders import build_arc, build_segments
from tests.scoring.builders import STREET, add_walls, build_street


def test_switchbacks_are_much_slower_than_a_straight_road():
    switchbacks = [(150 * (leg % 2), 25 * leg) for leg in range(12)]
    tags = {"highway": "primary", "maxspeed": "90"}

    winding_kmh = build_segments(switchbacks, tags).speed_kmh.mean()

    assert winding_kmh < 0.6 * build_segments(STREET, tags).speed_kmh.item()


def test_gentle_curve_does_not_slow_a_motorway():
    curve = build_segments(build_arc(radius_m=1000, turn_deg=15), highway="motorway")

    assert curve.speed_kmh.min() == build_segments(STREET, highway="motorway").speed_kmh.item()


def test_narrow_street_is_slower_than_a_wide_one():
    narrow, wide = (build_network(add_walls(build_street(), gap_m)) for gap_m in (3, 8))

    assert narrow.segments.speed_kmh.item() < wide.segments.speed_kmh.item()
