"""Limits on width, height, weight and length, and motorhome bans."""

from collections.abc import Iterable, Iterator
from dataclasses import replace

from largo.importer.tags.quantities import parse_length_m, parse_weight_t
from largo.importer.tags.syntax import CAR_MODES, Direction, Tags, parse_conditional
from largo.road_graph.network import RestrictionBasis, RestrictionKind, RestrictionRule

ASSUMED_BAR_HEIGHT_M = 2.0
ASSUMED_ARCH_HEIGHT_M = 2.5

LIMIT_KINDS = {
    "maxwidth": RestrictionKind.WIDTH,
    "maxheight": RestrictionKind.HEIGHT,
    "maxweight": RestrictionKind.WEIGHT,
    "maxweightrating": RestrictionKind.WEIGHT,
    "maxaxleload": RestrictionKind.WEIGHT,
    "maxlength": RestrictionKind.LENGTH,
}
# A value in such a range lacks its unit, as in maxwidth=250 and maxweight=3500.
_CENTIMETRE_RANGE = (150, 600)
_KILOGRAM_RANGE = (1_000, 60_000)
_MAX_PLAUSIBLE_VALUES = {
    RestrictionKind.WIDTH: 60,
    RestrictionKind.HEIGHT: 20,
    RestrictionKind.WEIGHT: 200,
    RestrictionKind.LENGTH: 100,
}
_CAR_QUALIFIERS = {"physical", "legal", "lanes", "conditional", *CAR_MODES}
_UNLIMITED_VALUES = {"none", "no", "default", "unlimited"}
_UNSIGNED_VALUES = {"below_default", "unsigned", "no_sign", "no_indications"}
_BAN_VALUES = {"no", "private", "permit"}
_ROOFED_CAR_PARKS = {"underground", "multi-storey"}
_COVER_TYPES = {"yes", "arcade", "building_arcade", "building_passage", "colonnade", "partial"}


def parse_limit(kind: RestrictionKind, basis: RestrictionBasis, text: str) -> RestrictionRule:
    """Return the limit that text states, or a rule with the basis UNREADABLE."""
    value = _parse_limit_value(kind, text)
    if value is None or value > _MAX_PLAUSIBLE_VALUES[kind]:
        return RestrictionRule(kind, RestrictionBasis.UNREADABLE, raw_value=text)
    return RestrictionRule(kind, basis, value)


def assume_height(height_m: float) -> RestrictionRule:
    return RestrictionRule(RestrictionKind.HEIGHT, RestrictionBasis.ASSUMED, height_m)


def parse_limit_rules(tags: Tags, direction: Direction, is_major: bool) -> list[RestrictionRule]:
    """Return the tagged limits, and the assumed height of an unsigned overhead obstacle."""
    rules = [rule for key in tags for rule in _parse_limit_tag(tags, key, direction)]
    if _bans_motorhomes(tags, direction):
        rules.append(RestrictionRule(RestrictionKind.MOTORHOME))
    obstacle = _find_overhead_obstacle(tags)
    if obstacle is None or has_height(tags, rules):
        return rules
    tag_value, height_m = obstacle
    if not is_major:
        return [*rules, assume_height(height_m)]
    if tag_value in {"below_default", "height_restrictor"}:
        return [*rules, parse_limit(RestrictionKind.HEIGHT, RestrictionBasis.LEGAL, tag_value)]
    return rules


def has_height(tags: Tags, rules: Iterable[RestrictionRule]) -> bool:
    """Return True if rules give a height, or if tags state that every vehicle passes."""
    return tags.get("maxheight") in _UNLIMITED_VALUES or any(
        rule.kind is RestrictionKind.HEIGHT and rule.value is not None for rule in rules
    )


def _parse_limit_value(kind: RestrictionKind, text: str) -> float | None:
    if kind is RestrictionKind.WEIGHT:
        value, (minimum, maximum), divisor = parse_weight_t(text), _KILOGRAM_RANGE, 1000
    else:
        value, (minimum, maximum), divisor = parse_length_m(text), _CENTIMETRE_RANGE, 100
    return value / divisor if value and text.isdigit() and minimum <= value <= maximum else value


def _bans_motorhomes(tags: Tags, direction: Direction) -> bool:
    values = [clause.value for clause in parse_conditional(tags.get("motorhome:conditional", ""))]
    values.append(tags.get(f"motorhome:{direction}", tags.get("motorhome", "")))
    return not _BAN_VALUES.isdisjoint(values)


def _parse_limit_tag(tags: Tags, key: str, direction: Direction) -> Iterator[RestrictionRule]:
    base_key, *qualifiers = key.split(":")
    if base_key not in LIMIT_KINDS or not set(qualifiers) <= {direction, *_CAR_QUALIFIERS}:
        return
    is_physical = "physical" in qualifiers
    basis = RestrictionBasis.MAPPED if is_physical else RestrictionBasis.LEGAL
    is_exempt = not is_physical and _exempts_destination(tags, [key, f"{key}:{direction}"])
    for value, condition in parse_conditional(tags[key]):
        if value.lower() not in _UNLIMITED_VALUES | _UNSIGNED_VALUES:
            rule = parse_limit(LIMIT_KINDS[base_key], basis, value)
            if base_key == "maxaxleload":
                # A vehicle has no axle load to compare, so the driver has to check the sign.
                rule = RestrictionRule(rule.kind, RestrictionBasis.UNREADABLE, raw_value=value)
            yield replace(rule, condition=condition or None, exempts_destination=is_exempt)


def _exempts_destination(tags: Tags, limit_keys: list[str]) -> bool:
    return any(
        value in _UNLIMITED_VALUES and "destination" in condition and "AND" not in condition.upper()
        for key in limit_keys
        for value, condition in parse_conditional(tags.get(f"{key}:conditional", ""))
    )


def _find_overhead_obstacle(tags: Tags) -> tuple[str, float] | None:
    """Return the tag value that marks the obstacle, and its assumed height in metres."""
    is_roofed = tags.get("tunnel") == "yes" or tags.get("location") == "underground"
    candidates = [
        ("barrier", {"height_restrictor"}, ASSUMED_BAR_HEIGHT_M),
        ("parking", _ROOFED_CAR_PARKS, ASSUMED_BAR_HEIGHT_M),
        ("service", {"parking_aisle"} if is_roofed else set(), ASSUMED_BAR_HEIGHT_M),
        ("maxheight", {"below_default"}, ASSUMED_ARCH_HEIGHT_M),
        ("tunnel", {"building_passage", "passage"}, ASSUMED_ARCH_HEIGHT_M),
        ("covered", _COVER_TYPES, ASSUMED_ARCH_HEIGHT_M),
        ("historic", {"city_gate"}, ASSUMED_ARCH_HEIGHT_M),
        ("building", {"city_gate"}, ASSUMED_ARCH_HEIGHT_M),
        ("barrier", {"arch", "sally_port"}, ASSUMED_ARCH_HEIGHT_M),
    ]
    for key, values, height_m in candidates:
        if tags.get(key) in values:
            return tags[key], height_m
    return None
