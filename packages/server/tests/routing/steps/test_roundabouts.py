import pytest

from dev.osm_document import OsmDocument
from tests.builders import add_road
from tests.routing.steps.paths import build_steps_along, list_instructions

# Anticlockwise from the south.
RING = [(0, -20), (14, -14), (20, 0), (14, 14), (0, 20), (-14, 14), (-20, 0), (-14, -14), (0, -20)]
SOUTH_TO_NORTH = [(0, -150), *RING[:5], (0, 150)]
EAST_ARM = [(20, 0), (150, 0)]


@pytest.fixture
def document():
    document = OsmDocument()
    add_road(document, RING, junction="roundabout")
    add_road(document, [(0, -150), (0, -20)], name="Via Roma")
    add_road(document, [(0, 20), (0, 150)], name="Via Etna")
    return document


@pytest.mark.parametrize(
    "tags", [{}, {"access": "private"}, {"width": "1.5"}, {"highway": "service"}]
)
def test_every_visible_exit_is_counted(document, tags):
    add_road(document, EAST_ARM, tags)

    instructions = list_instructions(document, SOUTH_TO_NORTH)

    assert instructions == ["At the roundabout, take the second exit onto Via Etna"]


@pytest.mark.parametrize("tags", [{"oneway": "-1"}, {"highway": "footway"}])
def test_arm_that_is_not_an_exit_is_not_counted(document, tags):
    add_road(document, EAST_ARM, tags)

    instructions = list_instructions(document, SOUTH_TO_NORTH)

    assert instructions == ["At the roundabout, take the first exit onto Via Etna"]


def test_exits_that_share_a_node_have_distinct_numbers(document):
    add_road(document, [(0, 20), (90, 120)], name="Via Noto")

    instructions = list_instructions(document, SOUTH_TO_NORTH)

    assert instructions == ["At the roundabout, take the second exit onto Via Etna"]


def test_exit_offset_spans_the_driven_part_of_the_ring(document):
    step = build_steps_along(document, SOUTH_TO_NORTH)[1]

    assert step.exit_idx_offset == RING.index((0, 20))


def test_route_that_ends_on_ring_has_no_exit_number(document):
    assert list_instructions(document, SOUTH_TO_NORTH[:-1]) == ["Enter the roundabout"]


def test_route_that_starts_on_ring_is_told_where_to_leave(document):
    assert list_instructions(document, SOUTH_TO_NORTH[1:]) == ["Turn right onto Via Etna"]


def test_exit_is_worded_in_italian(document):
    instructions = list_instructions(document, SOUTH_TO_NORTH, "it")

    assert instructions == ["Alla rotonda prendi la prima uscita su Via Etna"]


def test_fork_at_the_entry_does_not_delay_the_exit_number():
    document = OsmDocument()
    add_road(document, RING, junction="roundabout")
    add_road(document, [(0, -150), (0, -40), (0, -20)], name="Via Roma")
    add_road(document, [(0, -40), (6, -26), (150, -26)], name="Via Roma")
    add_road(document, [(0, 20), (0, 150)], name="Via Etna")

    instructions = list_instructions(document, [(0, -150), (0, -40), *SOUTH_TO_NORTH[1:]])

    assert instructions == ["At the roundabout, take the first exit onto Via Etna"]
