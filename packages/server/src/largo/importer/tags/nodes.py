"""Barriers, closures and limits on a node of a road."""

from dataclasses import replace
from functools import lru_cache

from largo.importer.tags.access import (
    ACCESS_KEYS,
    find_access_clauses,
    parse_access,
    parse_access_rules,
)
from largo.importer.tags.areas import is_city_gate
from largo.importer.tags.limits import LIMIT_KINDS, parse_limit, parse_limit_rules
from largo.importer.tags.syntax import Direction, Tags, is_set
from largo.road_graph.network import RestrictionBasis, RestrictionKind, RestrictionRule

_QUALIFIED_LIMIT_KEYS = ("maxheight:physical", "maxheight:legal", "maxwidth:physical")
# A node with none of these keys has no rule.
NODE_RULE_KEYS = {
    "barrier",
    "historic",
    "parking",
    *(
        f"{key}{suffix}"
        for key in (*ACCESS_KEYS, *LIMIT_KINDS, *_QUALIFIED_LIMIT_KEYS, "motorhome")
        for suffix in ("", ":forward", ":backward", ":conditional")
    ),
}

_PASSABLE_BARRIERS = {
    "arch",
    "border_control",
    "bump_gate",
    "cattle_grid",
    "checkpoint",
    "entrance",
    "height_restrictor",
    "no",
    "sally_port",
    "toll_booth",
}
_GATES = {"gate", "lift_gate", "swing_gate", "sliding_gate", "sliding_beam", "hampshire_gate"}


def has_node_rules(tags: Tags) -> bool:
    return not NODE_RULE_KEYS.isdisjoint(tags) and _has_rules(tuple(tags.items()))


@lru_cache(maxsize=1_000)
def _has_rules(tag_items: tuple[tuple[str, str], ...]) -> bool:
    tags = dict(tag_items)
    directions: list[Direction] = ["forward", "backward"]
    return any(parse_node_rules(tags, direction, is_major=False) for direction in directions)


def parse_node_rules(tags: Tags, direction: Direction, is_major: bool) -> list[RestrictionRule]:
    """Return the rules for passing the node. is_major is the class of the road that it is on."""
    rules = parse_access_rules(tags, direction) + parse_limit_rules(tags, direction, is_major)
    if is_set(tags, "barrier"):
        rules = [_attribute_to_barrier(rule) for rule in rules]
        rules += _get_default_closures(tags, direction, is_major)
    if "width" in tags and (is_set(tags, "barrier") or is_city_gate(tags)):
        rules.append(parse_limit(RestrictionKind.WIDTH, RestrictionBasis.MAPPED, tags["width"]))
    return [replace(rule, name=tags.get("name")) for rule in rules]


def _attribute_to_barrier(rule: RestrictionRule) -> RestrictionRule:
    is_closure = rule.kind is RestrictionKind.ACCESS
    return replace(rule, kind=RestrictionKind.BARRIER) if is_closure else rule


def _get_default_closures(
    tags: Tags, direction: Direction, is_major: bool
) -> list[RestrictionRule]:
    closure = RestrictionRule(RestrictionKind.BARRIER)
    if tags.get("locked") == "yes":
        return [closure]
    has_explicit_access = any(
        not condition and parse_access(value) is not None
        for value, condition in find_access_clauses(tags, direction)
    )
    is_low_kerb = tags["barrier"] == "kerb" and tags.get("kerb") != "raised"
    if has_explicit_access or is_low_kerb or tags["barrier"] in _PASSABLE_BARRIERS:
        return []
    if tags["barrier"] not in _GATES:
        return [closure]
    # A gate on a major road is a snow or tunnel gate, which is normally open.
    if is_major:
        return []
    return [replace(closure, basis=RestrictionBasis.ASSUMED, exempts_destination=True)]
