"""Parsing of search text into terms and a house number."""

import re
from dataclasses import dataclass, replace
from typing import NamedTuple

from largo.geocoding.lexicon import (
    ALL_KIND_WORDS,
    FILLER_WEIGHT,
    FILLER_WORDS,
    FULL_WEIGHT,
    GENERIC_WORDS,
    GIVEN_NAMES,
    MONTHS,
    NUMBER_WEIGHT,
    REGION_WORDS,
    get_word_weight,
)
from largo.geocoding.words import WORD_PATTERN, fold_text

MAX_TERM_COUNT = 16
# Shorter words are initials, province codes or the start of the next word.
MIN_REQUIRED_LENGTH = 3

_POSTCODE_PATTERN = re.compile(r"\b\d{5}\b")
# "69", "69a", "69/A" or "69 a".
_HOUSE_NUMBER_PATTERN = re.compile(r"(\d+)(?:\s*/?\s*([a-z]|bis)\b(?!'))?")

_JOINED_STREET_TYPE_PATTERN = re.compile(r"\b(corso|piazza|vicolo|via)(?=[a-z]{4})")

_GIVEN_NAME_PATTERN = re.compile(rf"\b(?:{'|'.join(GIVEN_NAMES)})(?= +[a-z]{{2}})")


class HouseNumber(NamedTuple):
    digits: str
    letter: str


@dataclass(frozen=True)
class Term:
    word: str
    weight: float
    # The word may be unfinished: it is the last, an initial, or abbreviated with a full stop.
    is_prefix: bool
    # A place that does not match the term is no result.
    is_required: bool
    house_number: HouseNumber | None = None


def list_readings(query: str) -> list[list[Term]]:
    """Return the terms of query, then looser readings to try if those match nothing."""
    text = _POSTCODE_PATTERN.sub(" ", fold_text(query))
    readings = [
        text,
        # "viaroma"
        _JOINED_STREET_TYPE_PATTERN.sub(r"\1 ", text),
        # "Via Giovanni Verga", where the map has "Via Verga" or "Via G. Verga".
        _GIVEN_NAME_PATTERN.sub(lambda match: match[0][0], text),
    ]
    return [_parse_terms(reading) for reading in dict.fromkeys(readings)]


def list_house_numbers(text: str) -> list[HouseNumber]:
    """Return the house numbers in text such as "12/A" or "3-5"."""
    matches = map(_HOUSE_NUMBER_PATTERN.search, re.split("[-,;]", text.casefold()))
    return [HouseNumber(*match.groups("")) for match in matches if match]


def _parse_terms(text: str) -> list[Term]:
    matches = list(WORD_PATTERN.finditer(text))[:MAX_TERM_COUNT]
    words = [None, *(match[0] for match in matches), None]
    terms = list(map(_build_term, matches, words[:-2], words[2:]))
    if not any(term.is_required for term in terms):
        return [replace(term, is_required=term.house_number is None) for term in terms]
    return terms


def _build_term(match: re.Match[str], previous_word: str | None, next_word: str | None) -> Term:
    word, text = match[0], match.string
    if number := _HOUSE_NUMBER_PATTERN.match(text, match.start()):
        is_date = next_word in MONTHS
        house_number = None if is_date else HouseNumber(*number.groups(""))
        return Term(
            word, NUMBER_WEIGHT, is_prefix=False, is_required=is_date, house_number=house_number
        )

    weight = get_word_weight(word)
    # "Italia" names the place in "Piazza Italia", and adds nothing to "Enna, Italia".
    if word in REGION_WORDS and previous_word and previous_word not in GENERIC_WORDS | FILLER_WORDS:
        weight = FILLER_WEIGHT
    return Term(
        word,
        FULL_WEIGHT if word in ALL_KIND_WORDS else weight,
        is_prefix=next_word is None or len(word) == 1 or text.startswith(".", match.end()),
        is_required=weight == FULL_WEIGHT and len(word) >= MIN_REQUIRED_LENGTH,
    )
