"""Road classes, and the values that they imply where a tag is absent."""

from typing import NamedTuple

from largo.road_graph.network import RoadClass

HIGHWAY_CLASSES = {
    **{road_class.name.lower(): road_class for road_class in RoadClass},
    **{
        f"{road_class.name.lower()}_link": road_class
        for road_class in RoadClass
        if road_class <= RoadClass.TERTIARY
    },
    "road": RoadClass.UNCLASSIFIED,
    **dict.fromkeys(["steps", "path", "cycleway", "bridleway"], RoadClass.FOOTWAY),
}


class ClassDefaults(NamedTuple):
    speed_kmh: float
    # The highest travel speed that a signed speed limit can justify.
    max_speed_kmh: float
    lane_width_m: float
    one_way_width_m: float
    two_way_width_m: float
    alley_probability: float


CLASS_DEFAULTS = {
    RoadClass.MOTORWAY: ClassDefaults(105, 115, 3.75, 7.5, 10.0, 0.0),
    RoadClass.TRUNK: ClassDefaults(80, 95, 3.5, 7.0, 8.0, 0.0),
    RoadClass.PRIMARY: ClassDefaults(60, 80, 3.5, 5.0, 7.0, 0.0),
    RoadClass.SECONDARY: ClassDefaults(50, 70, 3.25, 4.5, 6.5, 0.0),
    RoadClass.TERTIARY: ClassDefaults(40, 60, 3.0, 4.0, 6.0, 0.0),
    RoadClass.UNCLASSIFIED: ClassDefaults(30, 40, 2.75, 3.5, 4.5, 0.0),
    RoadClass.RESIDENTIAL: ClassDefaults(25, 30, 2.75, 3.5, 5.0, 0.0),
    RoadClass.LIVING_STREET: ClassDefaults(10, 15, 2.5, 3.2, 4.0, 0.2),
    RoadClass.SERVICE: ClassDefaults(15, 20, 2.5, 3.2, 3.5, 0.2),
    RoadClass.TRACK: ClassDefaults(12, 15, 2.5, 2.8, 2.8, 0.2),
    RoadClass.PEDESTRIAN: ClassDefaults(5, 5, 2.5, 4.0, 4.0, 0.0),
    RoadClass.FOOTWAY: ClassDefaults(5, 5, 1.5, 1.5, 1.5, 0.0),
}
