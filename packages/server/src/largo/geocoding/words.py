"""Splits names and queries into words that ignore case, accents and punctuation."""

import re
import unicodedata

from largo.geocoding.lexicon import CONTRACTIONS

# Letters and digits are separate words, so that "SS115" equals "SS 115".
WORD_PATTERN = re.compile(r"[^\W\d_]+|\d+")

_INVISIBLE_PATTERN = re.compile(r"[\u0300-\u036f\u00ad\u00b7\u200b-\u200f\ufeff]")
_APOSTROPHE_PATTERN = re.compile("['’`\u2018\u00b4\u02bc]")
_ELISION_PATTERN = re.compile(r"\b([^\W\d_]+)'([^\W\d_]+)")
_CONTRACTION_PATTERN = re.compile(rf"\b(?:{'|'.join(f'({key})' for key in CONTRACTIONS)})\b")
_EXPANSIONS = list(CONTRACTIONS.values())
# Letters that have no Unicode decomposition.
_PLAIN_LETTERS = str.maketrans("ħłøđ", "hlod")


def fold_text(text: str) -> str:
    """Return text in lower case, without accents or contractions, with one kind of apostrophe."""
    text = _APOSTROPHE_PATTERN.sub("'", text).casefold().translate(_PLAIN_LETTERS)
    text = _INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return _CONTRACTION_PATTERN.sub(_expand_contraction, text)


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def list_elisions(text: str) -> list[str]:
    """Return the words of text as typed without their apostrophe, such as "dannunzio"."""
    if not _APOSTROPHE_PATTERN.search(text):
        return []
    return [head + tail for head, tail in _ELISION_PATTERN.findall(fold_text(text))]


def _expand_contraction(match: re.Match[str]) -> str:
    return _EXPANSIONS[match.groups().index(match[0])]
