"""The properties of a road that its tags determine."""

import re
from dataclasses import dataclass
from functools import lru_cache

from largo.importer.tags.access import (
    ACCESS_KEYS,
    find_access_clauses,
    find_oneway_closures,
    is_roundabout,
    parse_access_rules,
)
from largo.importer.tags.limits import LIMIT_KINDS, has_height, parse_limit, parse_limit_rules
from largo.importer.tags.quantities import (
    parse_incline_percent,
    parse_lane_count,
    parse_length_m,
    parse_speed_kmh,
)
from largo.importer.tags.road_classes import CLASS_DEFAULTS, HIGHWAY_CLASSES, ClassDefaults
from largo.importer.tags.syntax import Direction, Tags, is_set
from largo.road_graph.network import RestrictionBasis, RestrictionKind, RestrictionRule, RoadClass

SPEED_LIMIT_FACTOR = 0.88
MIN_SPEED_KMH = 5
LINK_SPEED_KMH = 35
UNPAVED_SPEED_KMH = 20
STONE_PAVING_SPEED_KMH = 25
SINGLE_LANE_WIDTH_M = 3.2
ALLEY_TAG_PROBABILITY = 0.8

_WIDTH_KEYS = ("width", "width:carriageway", "maxwidth:physical")
_PROFILE_BASE_KEYS = {
    *ACCESS_KEYS,
    *LIMIT_KINDS,
    *("highway", "service", "footway", "area", "junction", "oneway", "parking"),
    *("width", "est_width", "narrow", "lanes", "maxspeed", "incline", "motorhome"),
    *("surface", "smoothness", "tracktype", "bridge", "tunnel", "covered", "location"),
}
_UNPAVED_SURFACES = {
    *("unpaved", "compacted", "fine_gravel", "gravel", "pebblestone", "rock", "woodchips"),
    *("ground", "dirt", "earth", "soil", "clay", "grass", "mud", "sand", "bare_rock"),
}
_STONE_SURFACES = {"sett", "cobblestone", "unhewn_cobblestone"}


@dataclass(frozen=True, slots=True, eq=False)
class WayProfile:
    road_class: RoadClass
    allows_forward: bool
    allows_backward: bool
    forward_rules: tuple[RestrictionRule, ...]
    backward_rules: tuple[RestrictionRule, ...]
    speed_kmh: float
    is_link: bool
    is_roundabout: bool
    is_bridge: bool
    is_tunnel: bool
    # A minor road whose own tags give no height.
    may_assume_height: bool
    is_unpaved: bool
    is_parking_aisle: bool
    # A sidewalk, crossing or cycleway: for a walk, it mostly duplicates a road.
    is_sidepath: bool
    mapped_width_m: float | None
    estimated_width_m: float
    has_width_evidence: bool
    alley_probability: float
    incline_percent: float | None

    @property
    def is_drivable(self) -> bool:
        return self.allows_forward or self.allows_backward


def parse_way_profile(tags: Tags) -> WayProfile:
    """Parse the tags of a way whose highway value is in HIGHWAY_CLASSES."""
    items = [item for item in tags.items() if item[0].partition(":")[0] in _PROFILE_BASE_KEYS]
    return _parse_profile_items(tuple(items))


@lru_cache(maxsize=50_000)
def _parse_profile_items(items: tuple[tuple[str, str], ...]) -> WayProfile:
    tags = dict(items)
    road_class = HIGHWAY_CLASSES[tags["highway"]]
    defaults = CLASS_DEFAULTS[road_class]
    is_major = road_class <= RoadClass.TERTIARY
    is_road = road_class <= RoadClass.TRACK and not is_set(tags, "area")
    closures = find_oneway_closures(tags) if is_road else {"forward", "backward"}
    widths_m = [rule.value for rule in _parse_widths(tags) if rule.value is not None]
    lane_count = parse_lane_count(tags.get("lanes", ""))
    is_alley = tags.get("service") == "alley"
    forward_rules = () if "forward" in closures else _parse_rules(tags, "forward", is_major)
    backward_rules = () if "backward" in closures else _parse_rules(tags, "backward", is_major)
    lacks_height = not has_height(tags, forward_rules + backward_rules)
    return WayProfile(
        road_class=road_class,
        allows_forward="forward" not in closures,
        allows_backward="backward" not in closures,
        forward_rules=forward_rules,
        backward_rules=backward_rules,
        speed_kmh=_estimate_speed_kmh(tags, defaults),
        is_link=_is_link(tags),
        is_roundabout=is_roundabout(tags),
        is_bridge=is_set(tags, "bridge"),
        is_tunnel=_is_below_ground(tags),
        may_assume_height=is_road and not is_major and lacks_height,
        is_unpaved=_is_unpaved(tags),
        is_parking_aisle=tags.get("service") == "parking_aisle",
        is_sidepath=not is_road and _is_sidepath(tags),
        mapped_width_m=min(widths_m, default=None),
        estimated_width_m=_estimate_width_m(tags, defaults, lane_count, len(closures) == 1),
        has_width_evidence=is_major or bool(widths_m) or lane_count is not None,
        alley_probability=ALLEY_TAG_PROBABILITY if is_alley else defaults.alley_probability,
        incline_percent=parse_incline_percent(tags.get("incline", "")),
    )


def _parse_rules(tags: Tags, direction: Direction, is_major: bool) -> tuple[RestrictionRule, ...]:
    limit_tags = {key: value for key, value in tags.items() if key not in _WIDTH_KEYS}
    rules = parse_access_rules(tags, direction) + parse_limit_rules(limit_tags, direction, is_major)
    rules += [rule for rule in _parse_widths(tags) if rule.value is None]
    if tags.get("service") == "emergency_access" and not find_access_clauses(tags, direction):
        rules.append(RestrictionRule(RestrictionKind.ACCESS))
    if tags.get("smoothness") in {"impassable", "very_horrible"}:
        rules.append(RestrictionRule(RestrictionKind.ACCESS, RestrictionBasis.MAPPED))
    return tuple(rules)


def _parse_widths(tags: Tags) -> list[RestrictionRule]:
    keys = _WIDTH_KEYS if parse_length_m(tags.get("width", "")) else (*_WIDTH_KEYS, "est_width")
    values = [tags[key] for key in keys if key in tags]
    return [parse_limit(RestrictionKind.WIDTH, RestrictionBasis.MAPPED, value) for value in values]


def _estimate_width_m(
    tags: Tags, defaults: ClassDefaults, lane_count: float | None, is_one_way: bool
) -> float:
    width_m = defaults.one_way_width_m if is_one_way else defaults.two_way_width_m
    if lane_count is not None:
        width_m = max(lane_count * defaults.lane_width_m, SINGLE_LANE_WIDTH_M)
    is_narrow = is_set(tags, "narrow") or tags.get("width", "").lower() == "narrow"
    if is_narrow or tags.get("service") == "alley":
        return min(width_m, SINGLE_LANE_WIDTH_M)
    return width_m


def _estimate_speed_kmh(tags: Tags, defaults: ClassDefaults) -> float:
    keys = ("maxspeed", "maxspeed:forward", "maxspeed:backward")
    limits_kmh = list(filter(None, (parse_speed_kmh(tags[key]) for key in keys if key in tags)))
    speed_kmh = min(defaults.speed_kmh, LINK_SPEED_KMH) if _is_link(tags) else defaults.speed_kmh
    if limits_kmh:
        speed_kmh = min(SPEED_LIMIT_FACTOR * min(limits_kmh), defaults.max_speed_kmh)
    if _is_unpaved(tags):
        speed_kmh = min(speed_kmh, UNPAVED_SPEED_KMH)
    if tags.get("surface") in _STONE_SURFACES:
        speed_kmh = min(speed_kmh, STONE_PAVING_SPEED_KMH)
    return max(speed_kmh, MIN_SPEED_KMH)


def _is_link(tags: Tags) -> bool:
    return tags["highway"].endswith("_link")


def _is_sidepath(tags: Tags) -> bool:
    is_roadside = tags.get("footway") in {"sidewalk", "crossing", "traffic_island"}
    return is_roadside or tags["highway"] == "cycleway"


def _is_below_ground(tags: Tags) -> bool:
    is_tunnel = tags.get("tunnel", "no") not in {"no", "building_passage", "passage"}
    return is_tunnel or tags.get("location") == "underground"


def _is_unpaved(tags: Tags) -> bool:
    if "surface" in tags:
        return not _UNPAVED_SURFACES.isdisjoint(re.split("[;,/ ]", tags["surface"].lower()))
    if "tracktype" in tags:
        return tags["tracktype"] != "grade1"
    return tags["highway"] == "track"
