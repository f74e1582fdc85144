"""Access and one-way rules for a visitor's car with no permit."""

import re
from dataclasses import replace
from enum import IntEnum

from largo.importer.tags.limits import parse_limit
from largo.importer.tags.syntax import CAR_MODES, Clause, Direction, Tags, parse_conditional
from largo.road_graph.network import RestrictionBasis, RestrictionKind, RestrictionRule

ACCESS_KEYS = (*CAR_MODES, "access")

_DIMENSION_TERM = re.compile(r"(?:max)?(width|height|weight|length)(?:rating)?\s*(>=?)\s*(.+)")
_TERM_SEPARATOR = re.compile(r"\s+and\s+", re.IGNORECASE)
# A vehicle equal to a limit passes it, so ">=" needs a limit just under the stated value.
_INCLUSIVE_OFFSET = 0.001


class Access(IntEnum):
    """Ordered from the most to the least permissive."""

    OPEN = 0
    DESTINATION = 1
    CLOSED = 2


_ACCESS_VALUES = {
    **dict.fromkeys(["yes", "permissive", "designated", "official", "public"], Access.OPEN),
    **dict.fromkeys(["destination", "customers", "visitors", "discouraged"], Access.DESTINATION),
    **dict.fromkeys(["no", "private", "permit", "restricted", "license"], Access.CLOSED),
    **dict.fromkeys(["residents", "employees", "staff", "members", "disabled"], Access.CLOSED),
    **dict.fromkeys(["agricultural", "forestry", "delivery", "service"], Access.CLOSED),
    **dict.fromkeys(["military", "emergency", "police", "psv", "bus", "taxi"], Access.CLOSED),
}
_ONEWAY_CLOSED_DIRECTIONS: dict[str, set[Direction]] = {
    "yes": {"backward"},
    "true": {"backward"},
    "1": {"backward"},
    "-1": {"forward"},
    "reverse": {"forward"},
    "reversible": {"forward", "backward"},
}


def parse_access(value: str) -> Access | None:
    """Parse an access value. The members of a list are alternatives."""
    members = [_ACCESS_VALUES.get(member.strip()) for member in re.split("[;,|]", value.lower())]
    return min((member for member in members if member is not None), default=None)


def find_access_clauses(tags: Tags, direction: Direction) -> list[Clause]:
    """Return the most specific unconditional value, after the conditionals that override it."""
    clauses = []
    for mode in ACCESS_KEYS:
        for key in (f"{mode}:{direction}", mode, f"access:{mode}"):
            clauses += parse_conditional(tags.get(f"{key}:conditional", ""))
            if tags.get(key, "unknown") != "unknown":
                return clauses + parse_conditional(tags[key])
    return clauses


def parse_access_rules(tags: Tags, direction: Direction) -> list[RestrictionRule]:
    """Return the closures, and the limits that are written as "no @ (weight > 3.5)"."""
    clauses = find_access_clauses(tags, direction) + _find_lane_clauses(tags, direction)
    rules = [_build_rule(clause) for clause in clauses if parse_access(clause.value) != Access.OPEN]
    if Clause("yes", "destination") in clauses:
        return [replace(rule, exempts_destination=True) for rule in rules]
    return rules


def find_oneway_closures(tags: Tags) -> set[Direction]:
    """Return the directions that a one-way rule closes at any time."""
    values = []
    for key in (*(f"oneway:{mode}" for mode in CAR_MODES), "oneway"):
        values += [clause.value for clause in parse_conditional(tags.get(f"{key}:conditional", ""))]
        if key in tags:
            values.append(tags[key])
            break
    else:
        if is_roundabout(tags) or tags.get("highway") == "motorway":
            values.append("yes")
    return {direction for value in values for direction in _ONEWAY_CLOSED_DIRECTIONS.get(value, ())}


def is_roundabout(tags: Tags) -> bool:
    return tags.get("junction") in {"roundabout", "circular"}


def _find_lane_clauses(tags: Tags, direction: Direction) -> list[Clause]:
    """Return the most specific per-lane value, if it gives a readable value to every lane."""
    keys = (f"{mode}:lanes{suffix}" for mode in ACCESS_KEYS for suffix in (f":{direction}", ""))
    value = next((tags[key] for key in keys if key in tags), "")
    return [] if None in map(parse_access, value.split("|")) else [Clause(value, "")]


def _build_rule(clause: Clause) -> RestrictionRule:
    access = parse_access(clause.value)
    rule = RestrictionRule(RestrictionKind.ACCESS, condition=clause.condition or None)
    if access is None:
        return replace(rule, basis=RestrictionBasis.UNREADABLE, raw_value=clause.value)
    rule = _parse_dimension_condition(clause.condition) or rule
    return replace(rule, exempts_destination=access is Access.DESTINATION)


def _parse_dimension_condition(condition: str) -> RestrictionRule | None:
    terms = _TERM_SEPARATOR.split(condition)
    match = next(filter(None, map(_DIMENSION_TERM.fullmatch, terms)), None)
    if match is None:
        return None
    dimension, operator, value = match.groups()
    rule = parse_limit(RestrictionKind(dimension), RestrictionBasis.LEGAL, value)
    if operator == ">=" and rule.value is not None:
        rule = replace(rule, value=round(rule.value - _INCLUSIVE_OFFSET, 4))
    other_terms = " AND ".join(term for term in terms if term != match[0])
    return replace(rule, condition=other_terms or None)
