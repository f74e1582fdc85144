from dev.osm_document import OsmDocument
from tests.builders import CITY_CAR, MOTORHOME, add_road, build_vehicle
from tests.routing.builders import list_all_streets, plan_routes


class Crossroads:
    """A, then B between two crossroads, then C. D and F meet the first, and E the second.

    A ring road joins the outer end of every arm but A.
    """

    def __init__(self):
        self.document = OsmDocument()
        lines = {
            "A": [(-200, 0), (0, 0)],
            "B": [(0, 0), (50, 0)],
            "C": [(50, 0), (250, 0)],
            "D": [(0, 200), (0, 0)],
            "E": [(50, 0), (50, 200)],
            "F": [(0, -200), (0, 0)],
            "Ring": [(0, 200), (50, 200), (250, 200), (250, 0), (250, -200), (0, -200)],
        }
        self._ways = {
            name: add_road(self.document, line, name=name, width="6")
            for name, line in lines.items()
        }

    def add_restriction(self, value, from_name, to_name, via_name=None):
        via = ("w", self._ways[via_name]) if via_name else ("n", self.document.add_node((0, 0)))
        members = [
            ("w", self._ways[from_name], "from"),
            (*via, "via"),
            ("w", self._ways[to_name], "to"),
        ]
        self.document.add_relation(members, {"type": "restriction", "restriction": value})
        return self

    def find_streets(self, from_name, to_name):
        points = {
            "A": (-50, 0),
            "B": (25, 0),
            "C": (100, 0),
            "D": (0, 50),
            "E": (50, 50),
            "F": (0, -50),
        }
        return list_all_streets(plan_routes(self.document, points[from_name], points[to_name]))[0]


def test_banned_turn_takes_a_legal_detour():
    crossroads = Crossroads().add_restriction("no_left_turn", "A", "D")

    assert crossroads.find_streets("A", "D") == ["A", "B", "E", "Ring", "D"]


def test_banned_turn_leaves_other_approaches_free():
    crossroads = Crossroads().add_restriction("no_left_turn", "A", "D")

    assert crossroads.find_streets("F", "D") == ["F", "D"]


def test_mandatory_direction_forbids_every_other_exit():
    crossroads = Crossroads().add_restriction("only_straight_on", "A", "B")

    assert [crossroads.find_streets("A", name)[:2] for name in "DF"] == [["A", "B"]] * 2


def test_two_mandatory_directions_permit_both_exits():
    crossroads = Crossroads().add_restriction("only_straight_on", "A", "B")
    crossroads.add_restriction("only_right_turn", "A", "F")

    assert [crossroads.find_streets("A", name) for name in "BF"] == [["A", "B"], ["A", "F"]]


def test_via_way_restriction_forbids_its_sequence():
    crossroads = Crossroads().add_restriction("no_straight_on", "A", "C", via_name="B")

    assert crossroads.find_streets("A", "C") == ["A", "D", "Ring", "E", "C"]


def test_via_way_restriction_leaves_another_approach_free():
    crossroads = Crossroads().add_restriction("no_straight_on", "A", "C", via_name="B")

    assert crossroads.find_streets("D", "C") == ["D", "B", "C"]


def test_via_way_restriction_leaves_another_exit_free():
    crossroads = Crossroads().add_restriction("no_straight_on", "A", "C", via_name="B")

    assert crossroads.find_streets("A", "E") == ["A", "B", "E"]


def test_route_can_end_on_a_via_way():
    crossroads = Crossroads().add_restriction("no_straight_on", "A", "C", via_name="B")

    assert crossroads.find_streets("A", "B") == ["A", "B"]


def test_restrictions_that_share_a_via_way_stay_separate():
    crossroads = Crossroads().add_restriction("no_straight_on", "A", "C", via_name="B")
    crossroads.add_restriction("no_left_turn", "F", "E", via_name="B")

    assert crossroads.find_streets("A", "E") == ["A", "B", "E"]
    assert crossroads.find_streets("F", "E")[-2:] == ["Ring", "E"]


def test_mandatory_via_way_forbids_other_exits_at_its_end():
    crossroads = Crossroads().add_restriction("only_straight_on", "A", "C", via_name="B")

    assert crossroads.find_streets("A", "E") == ["A", "B", "C", "Ring", "E"]


def build_acute_corner(length_m):
    document = OsmDocument()
    add_road(document, [(-200, 0), (0, 0), (20, 0)], name="Lower", width="3.5")
    add_road(document, [(0, 0), (-length_m, 0.364 * length_m)], name="Upper", width="3.5")
    return document


def test_corner_that_the_vehicle_cannot_take_is_avoided():
    document = build_acute_corner(200)
    add_road(document, [(20, 0), (900, 0), (900, 900), (-400, 146), (-200, 72.8)], name="Loop")

    response = plan_routes(document, (-100, 0), (-100, 36), build_vehicle(turning_circle_m=14))

    assert list_all_streets(response) == [["Lower", "Loop", "Upper"]]


def test_unavoidable_corner_is_a_marginal_hazard():
    vehicle = build_vehicle(turning_circle_m=14)

    [route] = plan_routes(build_acute_corner(1000), (-100, 0), (-900, 328), vehicle).candidates

    assert route.warnings == ["marginal_road"]
    assert ("tight_bend", True) in [(hazard.kind, hazard.is_marginal) for hazard in route.hazards]


def find_turning_distance_m(width, vehicle):
    """Heading east at (0, 0), return to (-100, 0). A side road is 100 m on, and a loop 500 m."""
    document = OsmDocument()
    add_road(document, [(-200, 0), (100, 0), (500, 0)], width=width)
    add_road(document, [(100, 0), (100, 100)], width="4")
    add_road(document, [(500, 0), (900, -300), (900, 300), (500, 0)], width="7")
    return (
        plan_routes(document, (0, 0), (-100, 0), vehicle, heading_deg=90).candidates[0].distance_m
    )


def test_small_car_turns_round_in_a_wide_street():
    assert find_turning_distance_m("7", CITY_CAR) == 300


def test_motorhome_does_not_turn_round_in_the_same_street():
    assert find_turning_distance_m("7", MOTORHOME) == 2700


def test_merge_of_two_carriageways_is_not_used_to_turn_round():
    document = OsmDocument()
    add_road(document, [(-300, -5), (-30, -5), (0, 0)], name="Eastbound", oneway="yes", width="9")
    add_road(document, [(0, 0), (-30, 5), (-300, 5)], name="Westbound", oneway="yes", width="9")
    add_road(document, [(0, 0), (600, 0)], name="Single")
    ring = [(600, 0), (615, -15), (630, 0), (615, 15), (600, 0)]
    add_road(document, ring, name="Roundabout", junction="roundabout", width="8")

    response = plan_routes(document, (-200, -5), (-200, 5), CITY_CAR)

    assert list_all_streets(response) == [
        ["Eastbound", "Single", "Roundabout", "Single", "Westbound"]
    ]
