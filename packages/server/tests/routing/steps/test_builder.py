import pytest

from dev.osm_document import OsmDocument
from tests.builders import add_road, build_position
from tests.routing.steps.paths import build_steps_along


def build_right_then_left_steps(turn_spacing_m, language="en"):
    document = OsmDocument()
    add_road(document, [(0, -150), (0, 0), (0, 100)], name="Via Roma")
    add_road(document, [(0, 0), (turn_spacing_m, 0), (190, 0)], name="Via Etna")
    add_road(document, [(turn_spacing_m, 0), (turn_spacing_m, 150)], name="Via Noto")
    points = [(0, -150), (0, 0), (turn_spacing_m, 0), (turn_spacing_m, 150)]
    return build_steps_along(document, points, language)


def test_steps_run_from_departure_to_arrival():
    steps = build_right_then_left_steps(120)

    assert [step.maneuver_type for step in steps] == ["depart", "turn_right", "turn_left", "arrive"]


def test_departure_names_compass_direction_and_street():
    assert build_right_then_left_steps(120)[0].instruction == "Head north on Via Roma"


def test_step_distance_runs_to_next_maneuver():
    steps = build_right_then_left_steps(120)

    assert [step.distance_m for step in steps] == pytest.approx([150, 120, 150, 0], abs=1)


def test_step_location_is_its_junction():
    junction = build_position((120, 0))

    step = build_right_then_left_steps(120)[2]

    assert step.location == pytest.approx((junction.lng, junction.lat), abs=1e-6)


def test_close_turns_are_combined():
    step = build_right_then_left_steps(40)[1]

    assert step.combined_instruction == "Turn right onto Via Etna, then turn left onto Via Noto"


def test_distant_turns_are_not_combined():
    assert build_right_then_left_steps(120)[1].combined_instruction is None


def test_instructions_are_worded_in_italian():
    steps = build_right_then_left_steps(120, "it")

    assert [step.instruction for step in steps] == [
        "Procedi verso nord su Via Roma",
        "Svolta a destra su Via Etna",
        "Svolta a sinistra su Via Noto",
        "Arriverai a fine percorso",
    ]
