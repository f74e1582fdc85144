"""The tags of turn restriction relations."""

import re

from largo.importer.tags.syntax import CAR_MODES, Tags, parse_conditional

_RESTRICTION_KEYS = (*(f"restriction:{mode}" for mode in CAR_MODES), "restriction")
_RESTRICTION_VALUE = re.compile(r"(no|only)_((left|right|u)_turn|straight_on)|no_entry|no_exit")


def parse_turn_value(tags: Tags) -> str | None:
    """Return the value, such as "no_left_turn", that binds a car at any time, or None."""
    exempt_modes = {mode.strip() for mode in re.split("[;,]", tags.get("except", ""))}
    if tags.get("type") not in _RESTRICTION_KEYS or exempt_modes.intersection(CAR_MODES):
        return None
    for key in _RESTRICTION_KEYS:
        clauses = parse_conditional(tags.get(f"{key}:conditional", ""))
        for value in (tags.get(key, ""), *(clause.value for clause in clauses)):
            if _RESTRICTION_VALUE.fullmatch(value):
                return value
        if key in tags:
            return None
    return None
