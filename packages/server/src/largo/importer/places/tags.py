"""Which OSM elements are places, and under which names."""

import re

from largo.importer.tags.areas import is_public_car_park
from largo.importer.tags.road_classes import HIGHWAY_CLASSES
from largo.importer.tags.syntax import Tags, is_set
from largo.road_graph.network import PlaceKind, RoadClass

# How far a settlement of each type typically reaches from its centre.
TOWN_RADII_M = {"city": 6000.0, "town": 3000.0, "village": 1500.0}
DISTRICT_RADII_M = {
    "village": 1500.0,
    "suburb": 1000.0,
    "quarter": 600.0,
    "hamlet": 500.0,
    "neighbourhood": 400.0,
}

_NAME_KEYS = ("name", "name:it", "name:en", "alt_name", "official_name", "short_name", "loc_name")
_MUNICIPALITY_LEVEL = "8"
_SPACE_BETWEEN_NUMBERS = re.compile(r"(?<=\d)\s+(?=\d)")
_STREET_FURNITURE = "bench bicycle_parking bicycle_rental drinking_water post_box recycling atm"
# Key, values and kind. The first row that matches decides, and no values means any value.
_KIND_ROWS: list[tuple[str, str, PlaceKind | None]] = [
    ("place", " ".join(TOWN_RADII_M | DISTRICT_RADII_M), PlaceKind.TOWN),
    ("place", "square", PlaceKind.STREET),
    ("tourism", "hotel motel guest_house hostel apartment chalet alpine_hut", PlaceKind.HOTEL),
    ("tourism", "camp_site caravan_site", PlaceKind.CAMPSITE),
    ("information", "board guidepost map route_marker", None),
    ("amenity", _STREET_FURNITURE, None),
    ("amenity", "parking parking_entrance parking_space", None),
    ("amenity", "restaurant cafe bar pub fast_food ice_cream", PlaceKind.RESTAURANT),
    ("amenity", "bus_station ferry_terminal", PlaceKind.STATION),
    ("railway", "station halt", PlaceKind.STATION),
    ("aerialway", "station", PlaceKind.STATION),
    ("aeroway", "aerodrome terminal", PlaceKind.STATION),
    ("tourism", "attraction museum viewpoint gallery zoo theme_park aquarium", PlaceKind.SIGHT),
    ("amenity", "place_of_worship theatre monastery marketplace fountain", PlaceKind.SIGHT),
    ("historic", "memorial wayside_shrine wayside_cross", PlaceKind.AMENITY),
    ("historic", "", PlaceKind.SIGHT),
    ("leisure", "park garden nature_reserve beach_resort stadium", PlaceKind.SIGHT),
    ("natural", "beach volcano cave_entrance", PlaceKind.SIGHT),
    ("place", "locality isolated_dwelling farm", PlaceKind.AMENITY),
    *(
        (key, "", PlaceKind.AMENITY)
        for key in ("amenity", "tourism", "shop", "leisure", "building")
    ),
]
_KIND_RULES = [(key, frozenset(values.split()), kind) for key, values, kind in _KIND_ROWS]


def classify_place(tags: Tags) -> PlaceKind | None:
    """Return the kind of a named element, or None if a driver would not go there."""
    road_class = HIGHWAY_CLASSES.get(tags.get("highway", ""))
    if road_class is not None:
        is_platform = tags.get("public_transport") == "platform"
        return None if is_platform or road_class is RoadClass.MOTORWAY else PlaceKind.STREET
    if is_public_car_park(tags):
        return PlaceKind.CAR_PARK
    for key, values, kind in _KIND_RULES:
        if key in tags and (not values or tags[key] in values):
            return kind
    return None


def list_names(tags: Tags) -> tuple[str, ...]:
    """Return the distinct names of an element, the main one first."""
    names = (name for key in _NAME_KEYS if key in tags for name in tags[key].split(";"))
    return tuple(dict.fromkeys(" ".join(name.split()) for name in names if name.strip()))


def format_address(tags: Tags) -> str | None:
    """Return the street and the house number. The number is all that follows the last space."""
    if "addr:housenumber" not in tags:
        return None
    street = " ".join((tags.get("addr:street") or tags.get("addr:place", "")).split())
    house_number = "".join(_SPACE_BETWEEN_NUMBERS.sub(",", tags["addr:housenumber"]).split())
    return f"{street} {house_number}" if street and house_number else None


def is_municipality(tags: Tags) -> bool:
    is_boundary = tags.get("boundary") == "administrative" and "name" in tags
    return is_boundary and tags.get("admin_level") == _MUNICIPALITY_LEVEL


def is_surface_road(tags: Tags) -> bool:
    road_class = HIGHWAY_CLASSES.get(tags.get("highway", ""), RoadClass.FOOTWAY)
    return road_class < RoadClass.PEDESTRIAN and not is_set(tags, "tunnel")
