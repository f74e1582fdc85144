"""Buildings, city gates, limited traffic zones and car parks."""

from largo.importer.tags.access import Access, find_access_clauses, parse_access
from largo.importer.tags.limits import parse_limit_rules
from largo.importer.tags.quantities import parse_length_m
from largo.importer.tags.syntax import Tags, is_set
from largo.road_graph.network import RestrictionKind, RestrictionRule

MAX_VEHICLE_HEIGHT_M = 4.0

_BUILDINGS_WITHOUT_WALLS = {"roof", "canopy", "carport", "bridge"}
_PRIVATE_PARKING_TYPES = {"garage_boxes", "garage", "garages", "carports", "sheds"}


def is_footprint(tags: Tags) -> bool:
    """Return True for a building with walls at street level."""
    if not is_set(tags, "building") or tags["building"] in _BUILDINGS_WITHOUT_WALLS:
        return False
    if "min_height" in tags and (parse_length_m(tags["min_height"]) or 0) > MAX_VEHICLE_HEIGHT_M:
        return False
    return tags.get("location") != "underground"


def is_city_gate(tags: Tags) -> bool:
    return "city_gate" in (tags.get("historic"), tags.get("building"))


def is_zone(tags: Tags) -> bool:
    """Return True for a limited traffic zone, unless its tags admit every car at all times."""
    if tags.get("boundary") != "limited_traffic_zone":
        return False
    clauses = find_access_clauses(tags, "forward")
    is_always_open = all(parse_access(value) is Access.OPEN for value, _ in clauses)
    return not (is_always_open and any(not condition for _, condition in clauses))


def parse_zone_rule(tags: Tags) -> RestrictionRule:
    hours = [
        condition
        for value, condition in find_access_clauses(tags, "forward")
        if condition and parse_access(value) is not Access.OPEN
    ]
    condition = "; ".join(hours) or tags.get("opening_hours")
    return RestrictionRule(RestrictionKind.ZONE, condition=condition, name=tags.get("name"))


def is_public_car_park(tags: Tags) -> bool:
    if tags.get("amenity") != "parking" or tags.get("parking") in _PRIVATE_PARKING_TYPES:
        return False
    clauses = find_access_clauses(tags, "forward")
    return all(parse_access(value) is Access.OPEN for value, _ in clauses)


def parse_area_limits(tags: Tags) -> tuple[RestrictionRule, ...]:
    return tuple(parse_limit_rules(tags, "forward", is_major=False))
