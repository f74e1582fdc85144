"""The lower quarter of a sample town, and the three roads that climb to its ring road."""

import shapely

from dev.osm_document import Point
from dev.sample.old_town import COLUMN_COUNT, GATE_COLUMN, ROW_COUNT, get_grid_point
from dev.sample.town_frame import TownFrame, interpolate_curve

WEST_EXIT: Point = (-1500, -900)
EAST_EXIT: Point = (1500, -620)
STATION_JUNCTION: Point = (0, -760)
WEST_JUNCTION: Point = (-620, -800)
EAST_JUNCTION: Point = (560, -720)
BRIDGE_JUNCTION: Point = (-240, -770)
QUARTER_JUNCTION: Point = (250, -750)
CAMPSITE_JUNCTION: Point = (-790, -500)
STATE_ROAD_TAGS = {"highway": "primary", "name": "Strada Statale", "lanes": "2"}


def add_hillside(frame: TownFrame) -> None:
    add_lower_quarter(frame)
    add_direct_road(frame)
    add_wide_road(frame)
    add_switchback_road(frame)
    add_weak_bridge(frame)
    add_car_park(frame, "Parcheggio Belvedere", get_grid_point(2, ROW_COUNT), (-25, 45))
    add_car_park(frame, "Parcheggio del Teatro", get_grid_point(9, ROW_COUNT), (5, 50), "2.1")
    frame.add_node((-815, -500), {"tourism": "camp_site", "name": "Campeggio degli Ulivi"})
    for center in [(-520, 330), (640, 420), (-1080, -250), (980, -250), (220, -500)]:
        corners = frame.random.normal(center, 55, (12, 2))
        frame.add_polygon(shapely.MultiPoint(corners).convex_hull.buffer(30), {"natural": "wood"})


def add_lower_quarter(frame: TownFrame) -> None:
    town_junctions = [WEST_JUNCTION, BRIDGE_JUNCTION, STATION_JUNCTION, QUARTER_JUNCTION]
    state_road = interpolate_curve([WEST_EXIT, *town_junctions, EAST_JUNCTION, EAST_EXIT])
    station: Point = (10, -880)
    avenue = interpolate_curve(
        [BRIDGE_JUNCTION, (-200, -870), station, (215, -850), QUARTER_JUNCTION]
    )
    station_street = [STATION_JUNCTION, station]
    frame.add_road(state_road, **STATE_ROAD_TAGS, maxspeed="50")
    frame.add_road(avenue, highway="residential", name="Viale degli Aranci", width="6")
    frame.add_road(station_street, highway="residential", name="Via Stazione", width="6")
    frame.add_node((10, -895), {"railway": "station", "name": f"Stazione di {frame.name}"})

    quarter = shapely.Polygon(avenue).buffer(45)
    direct_road_start = [STATION_JUNCTION, (-25, -690)]
    bridge_road_start = [BRIDGE_JUNCTION, (-270, -660)]
    roads = shapely.MultiLineString(
        [state_road, avenue, station_street, direct_road_start, bridge_road_start]
    )
    frame.add_polygon(quarter.buffer(20), {"landuse": "residential"})
    frame.add_buildings(quarter - roads.buffer(11), built_share=0.5)


def add_direct_road(frame: TownFrame) -> None:
    gate = get_grid_point(GATE_COLUMN, 0)
    points = interpolate_curve([STATION_JUNCTION, (-35, -650), (25, -530), (-25, -410), gate])
    frame.add_road(points, highway="unclassified", name="Via del Crocefisso", width="4")


def add_wide_road(frame: TownFrame) -> None:
    ring_junction = get_grid_point(0, 4)
    points = interpolate_curve(
        [WEST_JUNCTION, (-700, -660), CAMPSITE_JUNCTION, (-770, -300), (-620, -140), ring_junction]
    )
    tags = {"highway": "unclassified", "name": "Via Panoramica", "width": "7", "maxspeed": "40"}
    add_road_with_bridge(frame, points, tags, max_weight_t="7.5")


def add_switchback_road(frame: TownFrame) -> None:
    control_points = [EAST_JUNCTION, (555, -650)]
    for bend_index in range(5):
        side = 1 if bend_index % 2 == 0 else -1
        apex_x, apex_y = 570 + side * 135, -580 + bend_index * 105
        control_points += [
            (apex_x - side * 45, apex_y - 19),
            (apex_x, apex_y),
            (apex_x - side * 45, apex_y + 19),
            (570, apex_y + 52),
        ]
    points = interpolate_curve([*control_points, (530, 20), get_grid_point(COLUMN_COUNT, 4)])
    frame.add_road(points, highway="tertiary", name="Via dei Tornanti", width="4.6")


def add_weak_bridge(frame: TownFrame) -> None:
    points = interpolate_curve([BRIDGE_JUNCTION, (-270, -660), (-450, -560), CAMPSITE_JUNCTION])
    tags = {"highway": "tertiary", "name": "Via Ponte Vecchio", "width": "6"}
    add_road_with_bridge(frame, points, tags, max_weight_t="3")


def add_road_with_bridge(
    frame: TownFrame, points: list[Point], tags: dict[str, str], max_weight_t: str
) -> None:
    middle = len(points) // 2
    frame.add_road(points[:middle], **tags)
    frame.add_road(points[middle - 1 : middle + 2], **tags, bridge="yes", maxweight=max_weight_t)
    frame.add_road(points[middle + 1 :], **tags)


def add_car_park(
    frame: TownFrame, name: str, entrance: Point, offset: Point, max_height_m: str = "none"
) -> None:
    x, y = entrance[0] + offset[0], entrance[1] + offset[1]
    frame.add_road([entrance, (x, y)], highway="service", width="6", maxheight=max_height_m)
    frame.add_polygon(
        shapely.box(x - 28, y - 16, x + 28, y + 16),
        {"amenity": "parking", "name": name, "maxheight": max_height_m},
    )
