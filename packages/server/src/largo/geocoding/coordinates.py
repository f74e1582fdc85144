"""Recognises pasted coordinates: decimal, in degrees and minutes, or inside a map link."""

import re
from urllib.parse import unquote

from largo.schemas import Position

_NUMBER = r"\d{1,3}(?:[.,]\d+)?"
# Groups: sign, degrees, minutes, seconds.
_ANGLE = rf"""([-+]?)({_NUMBER})(?: ?°(?: ?({_NUMBER}) ?'(?: ?({_NUMBER}) ?")?)?)?"""
_SEPARATOR = r"(?: ?[,;/] ?| )"
_PAIR_PATTERN = re.compile(rf"{_ANGLE}{_SEPARATOR}{_ANGLE}", re.ASCII)
_HEMISPHERE_PATTERN = re.compile(r"(?<![a-z])[nsewo](?![a-z])")
_LABEL_PATTERN = re.compile(r"\b(?:lat|lon|lng)[a-z]*[.:=]?|\bgps:?|[()\[\]]")
# In order of preference: a link's pin, its query, then the centre of its view.
_LINK_PATTERNS = [
    re.compile(rf"{start}(-?\d{{1,3}}\.\d+){separator}(-?\d{{1,3}}\.\d+)", re.ASCII)
    for start, separator in [
        ("!3d", "!4d"),
        ("mlat=", "&mlon="),
        (r"(?:geo:|[?&](?:q|ll|query|destination|coordinate)=)", r",[+ ]?"),
        ("/@", ","),
        (r"#map=\d+/", "/"),
    ]
]
_SYMBOLS = str.maketrans("º˚′’″”\u2212", "°°''\"\"-")


def parse_coordinates(query: str) -> Position | None:
    """Return the position that query gives, latitude first unless letters say otherwise."""
    text = unquote(query).lower().translate(_SYMBOLS).replace("''", '"')
    angles_deg = _parse_link(text) or _parse_pair(text)
    if angles_deg is None:
        return None
    lat, lng = angles_deg
    return (
        Position(lat=round(lat, 6), lng=round(lng, 6))
        if abs(lat) <= 90 and abs(lng) <= 180
        else None
    )


def _parse_link(text: str) -> tuple[float, float] | None:
    for pattern in _LINK_PATTERNS:
        if match := pattern.search(text):
            return float(match[1]), float(match[2])
    return None


def _parse_pair(text: str) -> tuple[float, float] | None:
    text = _LABEL_PATTERN.sub(" ", text)
    hemispheres = "".join(_HEMISPHERE_PATTERN.findall(text))
    match = _PAIR_PATTERN.fullmatch(" ".join(_HEMISPHERE_PATTERN.sub(" ", text).split()))
    # Two whole numbers are more likely a house number or an unfinished entry.
    if match is None or ("°" not in text and (match[2].isdigit() or match[6].isdigit())):
        return None
    lat, lng = _parse_angle_deg(*match.groups("0")[:4]), _parse_angle_deg(*match.groups("0")[4:])
    if len(hemispheres) == 2 and hemispheres[1] in "ns":
        lat, lng = lng, lat
    # "O" is the Italian "ovest".
    is_west = "w" in hemispheres or "o" in hemispheres
    return -abs(lat) if "s" in hemispheres else lat, -abs(lng) if is_west else lng


def _parse_angle_deg(sign: str, *parts: str) -> float:
    angle_deg = sum(float(part.replace(",", ".")) / 60.0**power for power, part in enumerate(parts))
    return -angle_deg if sign == "-" else angle_deg
