"""The walled streets of a sample town, inside its ring road."""

from dataclasses import dataclass
from math import cos, sin, sqrt

import numpy as np
import shapely

from dev.osm_document import Point
from dev.sample.town_frame import TownFrame

# Name and wall-to-wall gap in metres, from south to north and from west to east.
ROW_STREETS = [
    ("Via degli Orti", 4.6),
    ("Vicolo del Forno", 2.6),
    ("Via dei Mercanti", 3.6),
    ("Corso Umberto", 6.4),
    ("Via del Convento", 3.5),
    ("Vicolo dei Tintori", 2.1),
    ("Via Teatro Greco", 5.4),
]
COLUMN_STREETS = [
    ("Via dei Mulini", 5.4),
    ("Vicolo Stretto", 1.8),
    ("Vicolo del Castello", 2.1),
    ("Via Sant'Agata", 2.6),
    ("Ronco delle Rose", 2.6),
    ("Via Roma", 3.5),
    ("Via del Ginnasio", 2.6),
    ("Via San Nicolò", 4.4),
    ("Vicolo del Pozzo", 2.1),
    ("Via dei Cappuccini", 3.6),
    ("Via della Libertà", 5.6),
]
ROW_COUNT = len(ROW_STREETS) + 1
COLUMN_COUNT = len(COLUMN_STREETS) + 1
GATE_COLUMN = 6
RING_ROAD_GAP_M = 18
PIAZZA_RADIUS_M = 24

# Name, tags, and the column and row of the street grid.
PLACES = [
    ("Teatro Antico", {"tourism": "attraction"}, 6.45, 6.95),
    ("Castello", {"historic": "castle"}, 2.5, 6.05),
    ("Duomo", {"amenity": "place_of_worship", "tourism": "attraction"}, 6.4, 4.1),
    ("Albergo del Teatro", {"tourism": "hotel"}, 7.05, 5.5),
    ("Trattoria del Corso", {"amenity": "restaurant"}, 9.5, 4.08),
]


@dataclass(frozen=True)
class Street:
    name: str
    gap_m: float
    points: list[Point]


def get_grid_point(column: float, row: float) -> Point:
    """Map the rectangular street grid onto an irregular oval, whose outline is the ring road."""
    u = 2 * column / COLUMN_COUNT - 1
    v = 2 * row / ROW_COUNT - 1
    wave_amplitude_m = 9 * sqrt((1 - u**4) * (1 - v**4))
    x = 430 * u * sqrt(1 - v**2 / 2) + wave_amplitude_m * sin(1.7 * row + 0.9 * column)
    y = 300 * v * sqrt(1 - u**2 / 2) + wave_amplitude_m * cos(1.3 * column + 2.1 * row)
    return round(x, 1), round(y + 0.22 * x, 1)


def add_old_town(frame: TownFrame) -> None:
    ring_points = build_ring_points()
    streets = build_streets()
    frame.add_road(
        ring_points, highway="tertiary", name="Via Circonvallazione", width="7", maxspeed="40"
    )
    for street in streets:
        frame.add_road(street.points, highway="residential", name=street.name)
        add_addresses(frame, street)
    frame.add_node(
        get_grid_point(GATE_COLUMN, 0.5),
        {"barrier": "height_restrictor", "maxheight": "2.4", "name": "Porta Bassa"},
    )
    for name, tags, column, row in PLACES:
        frame.add_node(get_grid_point(column, row), {**tags, "name": name})
    add_houses(frame, shapely.Polygon(ring_points), streets)


def build_ring_points() -> list[Point]:
    grid_outline = shapely.segmentize(shapely.box(0, 0, COLUMN_COUNT, ROW_COUNT), 0.25)
    return [get_grid_point(column, row) for column, row in shapely.get_coordinates(grid_outline)]


def build_streets() -> list[Street]:
    columns = np.arange(0, COLUMN_COUNT + 0.5, 0.5).tolist()
    rows = np.arange(0, ROW_COUNT + 0.5, 0.5).tolist()
    return [
        Street(name, gap_m, [get_grid_point(column, row) for column in columns])
        for row, (name, gap_m) in enumerate(ROW_STREETS, start=1)
    ] + [
        Street(name, gap_m, [get_grid_point(column, row) for row in rows])
        for column, (name, gap_m) in enumerate(COLUMN_STREETS, start=1)
    ]


def add_addresses(frame: TownFrame, street: Street) -> None:
    facade = shapely.LineString(street.points).offset_curve(street.gap_m / 2 + 1)
    for house_number, distance_m in enumerate(range(30, int(facade.length), 60), start=1):
        door = facade.interpolate(distance_m)
        frame.add_node(
            (door.x, door.y), {"addr:street": street.name, "addr:housenumber": str(house_number)}
        )


def add_houses(frame: TownFrame, ring: shapely.Polygon, streets: list[Street]) -> None:
    open_spaces = [
        shapely.LineString(street.points).buffer(street.gap_m / 2, join_style="mitre")
        for street in streets
    ]
    piazza = shapely.Point(get_grid_point(GATE_COLUMN, 4)).buffer(PIAZZA_RADIUS_M, quad_segs=2)
    built_area = ring.buffer(-RING_ROAD_GAP_M / 2) - shapely.union_all([piazza, *open_spaces])
    frame.add_buildings(built_area, built_share=0.88)
    frame.add_polygon(ring.buffer(70), {"landuse": "residential"})
