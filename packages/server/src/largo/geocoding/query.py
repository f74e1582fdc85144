"""Parsing of search text into terms and a house number."""

import re
from dataclasses import dataclass, replace

from largo.geocoding.lexicon import get_word_weight
from largo.geocoding.words import WORD_PATTERN, fold_text

MAX_TERM_COUNT = 16
# Shorter words are initials, province codes or the start of the next word.
MIN_REQUIRED_LENGTH = 3

_POSTCODE_PATTERN = re.compile(r"\b\d{5}\b")
# "69", "69a", "69/A" or "69 a".
_HOUSE_NUMBER_PATTERN = re.compile(r"(\d+)(?:\s*/?\s*([a-z]|bis)\b(?!'))?")


@dataclass(frozen=True)
class Term:
    word: str
    weight: float
    # The word may be unfinished: it is the last, an initial, or abbreviated with a full stop.
    is_prefix: bool
    # A place that does not match the term is no result.
    is_required: bool
    # For a number, its reading as a house number, with any letter that follows.
    house_number: str | None


def parse_query(query: str) -> list[Term]:
    text = _POSTCODE_PATTERN.sub(" ", fold_text(query))
    matches = list(WORD_PATTERN.finditer(text))[:MAX_TERM_COUNT]
    terms = [_build_term(match, is_last=match is matches[-1]) for match in matches]
    if not any(term.is_required for term in terms):
        return [replace(term, is_required=term.house_number is None) for term in terms]
    return terms


def list_house_numbers(text: str) -> list[str]:
    """Return the house numbers in text such as "12/A" or "3-5", written as a Term has them."""
    return [digits + letter for digits, letter in _HOUSE_NUMBER_PATTERN.findall(text.casefold())]


def _build_term(match: re.Match[str], is_last: bool) -> Term:
    word, text = match[0], match.string
    number = _HOUSE_NUMBER_PATTERN.match(text, match.start())
    weight = 1.0 if number else get_word_weight(word)
    return Term(
        word=word,
        weight=weight,
        is_prefix=not number and (is_last or len(word) == 1 or text.startswith(".", match.end())),
        is_required=not number and weight == 1 and len(word) >= MIN_REQUIRED_LENGTH,
        house_number="".join(number.groups("")) if number else None,
    )
