"""Seeded random towns and trips for property tests."""

from functools import cache
from itertools import pairwise, product
from random import Random

from dev.osm_document import OsmDocument
from tests.builders import add_road, build_vehicle
from tests.routing.builders import build_planner, build_request

SIZE = 14
BLOCK_M = 90
ROAD_CLASSES = ["residential"] * 5 + ["primary", "tertiary", "service", "footway"]
ROAD_TAGS = [{}] * 12 + [
    *({"width": width} for width in ("2.1", "2.5", "2.9", "3.5", "4", "9")),
    *({"oneway": value} for value in ("yes", "-1", "yes", "-1")),
    {"maxheight": "2.6"},
    {"maxweight:forward": "3"},
    {"maxweight": "2.5", "maxweight:conditional": "none @ destination"},
    {"motor_vehicle": "destination"},
    {"motor_vehicle": "permit"},
    {"surface": "gravel"},
]


@cache
def build_random_planner(seed):
    random = Random(seed)
    document = OsmDocument()
    points = {
        cell: tuple(BLOCK_M * index + random.uniform(-30, 30) for index in cell)
        for cell in product(range(SIZE), repeat=2)
    }
    ways = {}
    for (column, row), point in points.items():
        for neighbour in ((column + 1, row), (column, row + 1)):
            if neighbour in points:
                tags = {"highway": random.choice(ROAD_CLASSES), **random.choice(ROAD_TAGS)}
                ways[(column, row), neighbour] = add_road(
                    document, [point, points[neighbour]], tags
                )
    for _ in range(30):
        _add_turn_restriction(document, random, points, ways)
    for tags in [{"barrier": "bollard"}, {"amenity": "parking"}] * 3:
        document.add_node(random.choice(list(points.values())), tags)
    return build_planner(document)


def generate_requests(seed, count):
    random = Random(seed)

    def draw_point():
        return random.uniform(0, SIZE * BLOCK_M), random.uniform(0, SIZE * BLOCK_M)

    for _ in range(count):
        vehicle = build_vehicle(
            width_mirrors_m=random.uniform(1.8, 3),
            height_m=random.uniform(1.5, 3.5),
            weight_t=random.uniform(1, 5),
            turning_circle_m=random.uniform(9, 18),
        )
        heading_deg = random.choice([None, random.uniform(0, 360)])
        max_extra_min = random.choice([0, 1, 10])
        yield build_request(
            draw_point(), draw_point(), vehicle, heading_deg, max_extra_min=max_extra_min
        )


def _add_turn_restriction(document, random, points, ways):
    cells = [(random.randrange(SIZE - 4), random.randrange(SIZE - 4))]
    for _ in range(random.randint(2, 4)):
        column, row = cells[-1]
        cells.append(random.choice([(column + 1, row), (column, row + 1)]))
    from_way, *via_ways, to_way = (ways[pair] for pair in pairwise(cells))
    via = [("w", way, "via") for way in via_ways] or [
        ("n", document.add_node(points[cells[1]]), "via")
    ]
    tags = {"type": "restriction", "restriction": random.choice(["no_left_turn", "only_left_turn"])}
    document.add_relation([("w", from_way, "from"), *via, ("w", to_way, "to")], tags)
