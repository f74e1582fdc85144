"""OSM elements as plain values, parsed from the lines that libosmium writes in its OPL format.

An example of a line: w7 dV t2026-01-31T08:00:00Z Tname=Via%20%Roma Nn1x14.2y37.3,n2xy
"""

import re
from functools import lru_cache
from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import BoolArray, FloatArray

_ESCAPED_CHARACTER = re.compile(r"%([0-9a-f]+)%")
_ZERO, _NINE, _MINUS, _DECIMAL_POINT, _COMMA = b"09-.,"


class OsmNode(NamedTuple):
    id: int
    tags: dict[str, str]
    lng: float
    lat: float


class OsmWay(NamedTuple):
    id: int
    tags: dict[str, str]
    # ISO 8601, or empty in a file without metadata.
    timestamp: str
    # Shape (n, 3): node id, longitude and latitude. A missing node has a NaN location.
    nodes: FloatArray
    has_missing_node: bool

    @property
    def is_located(self) -> BoolArray:
        is_located: BoolArray = np.isfinite(self.nodes[:, 1])
        return is_located

    @property
    def positions(self) -> FloatArray:
        """The longitude and latitude of each node that is in the file."""
        return self.nodes[self.is_located, 1:] if self.has_missing_node else self.nodes[:, 1:]


class OsmRelation(NamedTuple):
    id: int
    tags: dict[str, str]
    # Such as "w7@from,n2@via,w8@to".
    members: str

    def find_member_ids(self, element_type: str, role: str | None = None) -> list[int]:
        """Return the ids of the members of element_type, "n" or "w", with role or with any role."""
        members = (member.partition("@") for member in self.members.split(","))
        return [
            int(reference[1:])
            for reference, _, member_role in members
            if reference.startswith(element_type) and role in (None, member_role)
        ]


def parse_node(line: str) -> OsmNode | None:
    """Return None for a node that has no location."""
    node_id, _, _, tags, lng, lat = _split_fields(line)
    return OsmNode(int(node_id), _parse_tags(tags), float(lng), float(lat)) if lng else None


def parse_way(line: str) -> OsmWay:
    way_id, _, timestamp, tags, node_list = _split_fields(line)
    nodes = np.empty((node_list.count("n"), 3))
    _parse_node_list(node_list.encode(), nodes)
    return OsmWay(int(way_id), _parse_tags(tags), timestamp, nodes, "xy" in node_list)


def parse_relation(line: str) -> OsmRelation:
    relation_id, _, _, tags, members = _split_fields(line)
    return OsmRelation(int(relation_id), _parse_tags(tags), members)


def _split_fields(line: str) -> list[str]:
    return [field[1:] for field in line.rstrip("\n").split(" ")]


@njit(cache=True)
def _parse_node_list(text: bytes, nodes: FloatArray) -> None:
    """Fill nodes with the number after each letter of text, or NaN where there is none.

    The digits and the divisor are exact as floats, so their quotient equals float() of the text.
    """
    values = nodes.reshape(-1)
    index, digits, divisor = -1, 0, 1
    is_fraction = False
    for character in text:
        if _ZERO <= character <= _NINE:
            digits = 10 * digits + character - _ZERO
            divisor *= 10 if is_fraction else 1
            values[index] = digits / divisor
        elif character == _DECIMAL_POINT:
            is_fraction = True
        elif character == _MINUS:
            divisor = -1
        elif character != _COMMA:
            index, digits, divisor, is_fraction = index + 1, 0, 1, False
            values[index] = np.nan


def _parse_tags(text: str) -> dict[str, str]:
    if not text:
        return {}
    words = map(_unescape_text, text.replace("=", ",").split(","))
    # Both arguments are one iterator, so each key is paired with the value after it.
    return dict(zip(words, words, strict=True))


@lru_cache(maxsize=50_000)
def _unescape_text(text: str) -> str:
    return _ESCAPED_CHARACTER.sub(lambda match: chr(int(match[1], 16)), text)
