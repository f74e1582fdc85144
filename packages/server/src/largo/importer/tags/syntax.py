"""The key and value syntax that access, limit and turn tags share."""

import re
from collections.abc import Mapping
from typing import Literal, NamedTuple, TypeAlias

Tags: TypeAlias = Mapping[str, str]
# Relative to the node order of the way.
Direction: TypeAlias = Literal["forward", "backward"]

# The transport modes that include a car, from the most to the least specific.
CAR_MODES = ("motorcar", "motor_vehicle", "vehicle")

# A semicolon that starts another "value @", unlike those between opening hours.
_CLAUSE_SEPARATOR = re.compile(r";(?=[^;@()]*@)|(?<=\));")


class Clause(NamedTuple):
    value: str
    condition: str


def parse_conditional(text: str) -> list[Clause]:
    """Split "no @ (Mo-Fr; Su); destination @ wet". A clause without "@" has an empty condition."""
    if not text:
        return []
    clauses = []
    pending = ""
    for part in _CLAUSE_SEPARATOR.split(text):
        value, separator, condition = f"{pending};{part}".strip("; ").partition("@")
        pending = "" if separator else value
        if separator:
            clauses.append(Clause(value.strip(), re.sub(r"[()]", "", condition).strip()))
    return [*clauses, Clause(pending, "")] if pending else clauses


def is_set(tags: Tags, key: str) -> bool:
    return tags.get(key, "no") != "no"
