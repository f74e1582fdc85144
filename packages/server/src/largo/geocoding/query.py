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
    PROVINCES,
    QUALIFIER_WORDS,
    REGION_WORDS,
    STREET_TYPES,
    get_word_weight,
)
from largo.geocoding.words import WORD_PATTERN, fold_text

MAX_TERM_COUNT = 16
# Shorter words are initials, province codes or the start of the next word.
MIN_REQUIRED_LENGTH = 3
# A short word or a number excludes few places, so each one costs a pass over most of the index.
MAX_SHORT_TERM_COUNT = 5

_POSTCODE_PATTERN = re.compile(r"\b\d{5}\b")
_PROVINCE_SUFFIX_PATTERN = re.compile(
    r"(?<!della)[ ,(](?:provincia di|province of|citta'? metropolitana|metropolitan city"
    r"|libero consorzio|free municipal consortium).*"
)
# A comma, unless a house number follows it.
_PART_SEPARATOR_PATTERN = re.compile(r",(?! *(?:n\W*)?\d)")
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
    # As in "Taormina, Messina". Towns have no province in the index, so every town matches.
    is_province: bool = False


def list_readings(query: str) -> list[list[Term]]:
    """Return the terms of query, then looser readings to try if those match nothing."""
    text = _POSTCODE_PATTERN.sub(" ", _PROVINCE_SUFFIX_PATTERN.sub("", fold_text(query)))
    readings = [
        text,
        *_shorten_address(text),
        # "viaroma"
        _JOINED_STREET_TYPE_PATTERN.sub(r"\1 ", text),
        # "Via Giovanni Verga", where the map has "Via Verga" or "Via G. Verga".
        _GIVEN_NAME_PATTERN.sub(lambda match: match[0][0], text),
    ]
    return [_parse_terms(reading) for reading in dict.fromkeys(readings)]


def _shorten_address(text: str) -> list[str]:
    """Return the name with the town, then the street with the town, of a full postal address."""
    parts = [part for part in _PART_SEPARATOR_PATTERN.split(text) if part.strip()]
    match parts:
        case [name, street, town, *_] if street.split()[0] in STREET_TYPES:
            return [f"{name},{town}", f"{street},{town}"]
        case [name_or_street, town, _, *_]:
            return [f"{name_or_street},{town}"]
    return []


def _parse_terms(text: str) -> list[Term]:
    matches = list(_TERM_PATTERN.finditer(text))[:MAX_TERM_COUNT]
    words = [None, *(match[0] for match in matches), None]
    terms = _limit_short_terms(list(map(_build_term, matches, words[:-2], words[2:])))
    if any(term.is_required for term in terms):
        return terms
    optional_words = frozenset() if ALL_KIND_WORDS.isdisjoint(words) else QUALIFIER_WORDS
    return [
        replace(term, is_required=term.house_number is None and term.word not in optional_words)
        for term in terms
    ]


def _limit_short_terms(terms: list[Term]) -> list[Term]:
    short_terms = [
        term for term in terms if len(term.word) < MIN_REQUIRED_LENGTH or term.word.isdigit()
    ]
    return [term for term in terms if term not in short_terms] + short_terms[:MAX_SHORT_TERM_COUNT]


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
        is_province=word in PROVINCES and text[: match.start()].rstrip().endswith((",", "(")),
    )
