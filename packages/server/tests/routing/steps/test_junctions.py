import pytest

from dev.osm_document import OsmDocument
from tests.builders import add_road
from tests.routing.steps.paths import list_instructions

SOUTH, CENTER, NORTH = (0, -150), (0, 0), (0, 150)
WEST, EAST = (-150, 0), (150, 0)


@pytest.fixture
def document():
    return OsmDocument()


def test_bend_has_no_instruction(document):
    add_road(document, [SOUTH, CENTER], name="Via Roma")
    add_road(document, [CENTER, EAST], name="Via Etna")

    assert list_instructions(document, [SOUTH, CENTER, EAST]) == []


def test_footway_at_bend_causes_no_instruction(document):
    add_road(document, [SOUTH, CENTER], name="Via Roma")
    add_road(document, [CENTER, EAST], name="Via Etna")
    add_road(document, [CENTER, NORTH], highway="steps")

    assert list_instructions(document, [SOUTH, CENTER, EAST]) == []


def test_name_change_at_crossroads_has_no_instruction(document):
    add_road(document, [SOUTH, CENTER], name="Via Roma")
    add_road(document, [CENTER, NORTH], name="Via Etna")
    add_road(document, [WEST, CENTER, EAST])

    assert list_instructions(document, [SOUTH, CENTER, NORTH]) == []


@pytest.mark.parametrize(
    ("end", "expected"),
    [
        (EAST, "Turn right onto Via Etna"),
        (WEST, "Turn left onto Via Etna"),
        ((60, -120), "Turn sharp right onto Via Etna"),
        ((-80, 120), "Bear left onto Via Etna"),
    ],
)
def test_turn_is_named_by_angle(document, end, expected):
    add_road(document, [SOUTH, CENTER, NORTH], name="Via Roma")
    add_road(document, [CENTER, end], name="Via Etna")

    assert list_instructions(document, [SOUTH, CENTER, end]) == [expected]


def test_only_legal_turn_at_end_of_street_is_announced(document):
    add_road(document, [SOUTH, CENTER], name="Via Roma")
    add_road(document, [WEST, CENTER, EAST], name="Via Etna", oneway="yes")

    assert list_instructions(document, [SOUTH, CENTER, EAST]) == ["Turn right onto Via Etna"]


def test_corner_of_main_road_is_announced_when_side_street_continues_straight(document):
    add_road(document, [SOUTH, CENTER, EAST], highway="primary", name="Via Roma")
    add_road(document, [CENTER, NORTH], name="Vicolo Stretto")

    assert list_instructions(document, [SOUTH, CENTER, EAST]) == ["Turn right to stay on Via Roma"]


def test_fork_of_equal_roads_names_the_side(document):
    add_road(document, [SOUTH, CENTER], name="Via Roma")
    add_road(document, [CENTER, (-40, 150)], name="Via Etna")
    add_road(document, [CENTER, (40, 150)], name="Via Noto")

    assert list_instructions(document, [SOUTH, CENTER, (-40, 150)]) == ["Keep left onto Via Etna"]


def test_main_road_past_forking_side_street_has_no_instruction(document):
    add_road(document, [SOUTH, CENTER, (-40, 150)], highway="primary")
    add_road(document, [CENTER, (40, 150)])

    assert list_instructions(document, [SOUTH, CENTER, (-40, 150)]) == []


@pytest.mark.parametrize(
    ("points", "expected"),
    [
        ([SOUTH, CENTER, (30, 150)], ["Take the slip road on the right"]),
        ([(30, -150), (0, -50), CENTER, NORTH], ["Merge onto A19"]),
        ([SOUTH, CENTER, NORTH], []),
    ],
)
def test_motorway_junction_instruction_depends_on_link_use(document, points, expected):
    add_road(document, [SOUTH, (0, -50), CENTER, NORTH], highway="motorway", name="A19")
    add_road(document, [CENTER, (30, 150)], highway="motorway_link", oneway="yes")
    add_road(document, [(30, -150), (0, -50)], highway="motorway_link", oneway="yes")

    assert list_instructions(document, points) == expected


def test_crossing_central_reservation_is_one_u_turn(document):
    add_road(document, [SOUTH, CENTER, NORTH], name="Viale Europa", oneway="yes")
    add_road(document, [(-15, 150), (-15, 0), (-15, -150)], name="Viale Europa", oneway="yes")
    add_road(document, [WEST, (-15, 0), CENTER, EAST], name="Via Etna")

    instructions = list_instructions(document, [SOUTH, CENTER, (-15, 0), (-15, -150)])

    assert instructions == ["Make a U-turn"]


def test_staggered_crossroads_is_one_instruction(document):
    add_road(document, [SOUTH, CENTER], name="Via Roma")
    add_road(document, [WEST, CENTER, (6, 0), EAST], name="Via Etna")
    add_road(document, [(6, 0), (6, 150)], name="Via Noto")

    instructions = list_instructions(document, [SOUTH, CENTER, (6, 0), (6, 150)])

    assert instructions == ["Continue straight onto Via Noto"]


def test_main_road_that_changes_name_is_announced_when_side_road_is_straighter(document):
    add_road(document, [SOUTH, CENTER], highway="primary", name="Via Roma")
    add_road(document, [CENTER, (100, 110)], highway="primary", name="Via Etna")
    add_road(document, [CENTER, (-60, 140)], highway="secondary", name="Via Noto")

    assert list_instructions(document, [SOUTH, CENTER, (100, 110)]) == ["Keep right onto Via Etna"]


def test_slip_road_is_not_said_to_stay_on_the_road_that_it_leaves(document):
    add_road(document, [SOUTH, CENTER, NORTH], highway="trunk", name="SS626")
    add_road(document, [CENTER, (30, 150)], highway="trunk_link", name="SS626")

    instructions = list_instructions(document, [SOUTH, CENTER, (30, 150)])

    assert instructions == ["Take the slip road on the right"]


def test_motorway_that_divides_into_two_links_is_a_fork(document):
    add_road(document, [SOUTH, CENTER], highway="motorway")
    add_road(document, [CENTER, (-15, 150)], highway="motorway_link")
    add_road(document, [CENTER, (15, 150)], highway="motorway_link")

    assert list_instructions(document, [SOUTH, CENTER, (-15, 150)]) == ["Keep left"]


def test_road_that_continues_straight_as_a_link_has_no_instruction(document):
    add_road(document, [SOUTH, CENTER], highway="tertiary")
    add_road(document, [CENTER, NORTH], highway="trunk_link")
    add_road(document, [CENTER, WEST])

    assert list_instructions(document, [SOUTH, CENTER, NORTH]) == []


def test_adjacent_forks_to_one_side_are_one_instruction(document):
    add_road(document, [SOUTH, CENTER, (0, 15), NORTH], name="Via Roma")
    add_road(document, [CENTER, (-60, 150)], name="Via Roma")
    add_road(document, [(0, 15), (-30, 150)], name="Via Roma")

    instructions = list_instructions(document, [SOUTH, CENTER, (0, 15), NORTH])

    assert instructions == ["Keep right to stay on Via Roma"]
