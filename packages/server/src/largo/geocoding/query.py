"""Parsing of search text into terms and a house number."""

import re
from dataclasses import dataclass, replace

from largo.geocoding.house_numbers import HOUSE_NUMBER_PATTERN, HouseNumber, parse_house_number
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
_TERM_PATTERN = re.compile(f"{HOUSE_NUMBER_PATTERN.pattern}|{WORD_PATTERN.pattern}")
_JOINED_STREET_TYPE_PATTERN = re.compile(r"\b(corso|piazza|vicolo|via)(?=[a-z]{4})")
_GIVEN_NAME_PATTERN = re.compile(rf"\b(?:{'|'.join(GIVEN_NAMES)})(?= +[a-z]{{2}})")


@dataclass(frozen=True)
class Term:
    word: str
    weight: float
    # The word may be unfinished: it is the last, an initial, or abbreviated with a full stop.
    is_prefix: bool = False
    # A place that does not match the term is no result.
    is_required: bool = False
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


def _parse_terms(text: str) -> list[Term]:
    matches = list(_TERM_PATTERN.finditer(text))[:MAX_TERM_COUNT]
    words = [None, *(match[0] for match in matches), None]
    terms = list(map(_build_term, matches, words[:-2], words[2:]))
    if not any(term.is_required for term in terms):
        return [replace(term, is_required=term.house_number is None) for term in terms]
    return terms


def _build_term(match: re.Match[str], previous_word: str | None, next_word: str | None) -> Term:
    word, text = match[0], match.string
    if number := parse_house_number(word):
        if next_word in MONTHS:
            return Term(number.digits, NUMBER_WEIGHT, is_required=True)
        return Term(number.digits, NUMBER_WEIGHT, house_number=number)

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
