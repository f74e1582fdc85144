"""An inverted index from words to the texts that hold them."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import chain

import numpy as np
from rapidfuzz import process
from rapidfuzz.distance import OSA

from largo.arrays import FloatArray, IntArray
from largo.geocoding.lexicon import SYNONYMS
from largo.geocoding.query import Term

# How well a word of a text matches a term.
EXACT_QUALITY = 1.0
SYNONYM_QUALITY = 0.97
PREFIX_QUALITY = 0.8
TYPO_QUALITY = 0.6

MIN_TYPO_LENGTH = 4
_LAST_CHARACTER = "\U0010ffff"


class WordIndex:
    def __init__(self, texts: Sequence[Iterable[str]]) -> None:
        """Each of texts is given as its words."""
        postings = defaultdict(list)
        for text_index, words in enumerate(texts):
            for word in set(words):
                postings[word].append(text_index)
        self._text_count = len(texts)
        # Sorted, so that the words with one prefix have one contiguous range of postings.
        self._words = sorted(postings)
        self._offsets = np.cumsum([0, *(len(postings[word]) for word in self._words)])
        self._postings = np.fromiter(
            chain.from_iterable(postings[word] for word in self._words), dtype=np.int32
        )
        self._words_by_typo_key: dict[tuple[int, str], list[str]] = {}
        for word in self._words:
            for key in _list_typo_keys(word, len(word)):
                self._words_by_typo_key.setdefault(key, []).append(word)

    def match_term(self, term: Term) -> FloatArray:
        """Return, per text, the quality of its best match with term, or 0."""
        qualities = np.zeros(self._text_count, dtype=np.float32)
        for word in self._list_similar_completions(term.word) if term.is_prefix else ():
            qualities[self._find_texts(word)] = TYPO_QUALITY * PREFIX_QUALITY
        for word in self._list_similar_words(term.word):
            qualities[self._find_texts(word)] = TYPO_QUALITY
        if term.is_prefix:
            qualities[self._get_postings(*self._find_prefix_range(term.word))] = PREFIX_QUALITY
        for word in SYNONYMS.get(term.word, ()):
            qualities[self._find_texts(word)] = SYNONYM_QUALITY
        qualities[self._find_texts(term.word)] = EXACT_QUALITY
        return qualities

    def _find_texts(self, word: str) -> IntArray:
        start = bisect_left(self._words, word)
        return self._get_postings(start, start + (self._words[start : start + 1] == [word]))

    def _get_postings(self, start: int, end: int) -> IntArray:
        return self._postings[self._offsets[start] : self._offsets[end]]

    def _find_prefix_range(self, prefix: str) -> tuple[int, int]:
        return bisect_left(self._words, prefix), bisect_left(self._words, prefix + _LAST_CHARACTER)

    def _list_similar_words(self, word: str) -> list[str]:
        """Return the words one typo away. One that is too short for a typo may lack a letter."""
        length = len(word)
        if word.isdigit() or length + 1 < MIN_TYPO_LENGTH:
            return []
        lengths = [length - 1, length, length + 1] if length >= MIN_TYPO_LENGTH else [length + 1]
        keys = [key for size in lengths for key in _list_typo_keys(word, size)]
        words = list(chain.from_iterable(self._words_by_typo_key.get(key, ()) for key in keys))
        return [words[index] for index in _find_within_one_typo(word, words)]

    def _list_similar_completions(self, prefix: str) -> list[str]:
        """If prefix starts no word, return the words that start one typo away from it."""
        start, end = self._find_prefix_range(prefix)
        if start < end or len(prefix) <= MIN_TYPO_LENGTH:
            return []
        words = self._words[slice(*self._find_prefix_range(prefix[0]))]
        prefixes = [word[: len(prefix)] for word in words]
        return [words[index] for index in _find_within_one_typo(prefix, prefixes)]


def _find_within_one_typo(word: str, choices: list[str]) -> list[int]:
    matches = process.extract(word, choices, scorer=OSA.distance, score_cutoff=1, limit=None)
    return [index for _, _, index in matches]


def _list_typo_keys(word: str, length: int) -> list[tuple[int, str]]:
    """One typo leaves the first letter or the last two in place."""
    return [(length, word[:1]), (length, word[-2:])]
