"""How well the entries of a PlaceIndex match one term of a query."""

import numpy as np

from largo.arrays import FloatArray, IntArray
from largo.geocoding.lexicon import KIND_WORDS
from largo.geocoding.place_index import KIND_CODES, PlaceIndex
from largo.geocoding.query import Term
from largo.road_graph.network import PlaceKind

# Another village of the municipality, or the coverage area, counts less than the place's own.
SURROUNDINGS_FACTOR = 0.5
KIND_QUALITY = 0.95
PROVINCE_QUALITY = 0.9


class TermMatch:
    """Each method returns one quality in [0, 1] for each of entries."""

    def __init__(self, index: PlaceIndex, term: Term) -> None:
        self.term = term
        self._index = index
        self._by_name = index.names.match_term(term)
        self._by_house_number = index.house_numbers.match_number(term.house_number)
        self._by_locality = np.maximum(
            index.localities.match_term(term),
            index.surroundings.match_term(term) * SURROUNDINGS_FACTOR,
        )
        self._by_kind = np.array(
            [KIND_QUALITY * (term.word in KIND_WORDS.get(kind, ())) for kind in KIND_CODES],
            dtype=np.float32,
        )

    def rate_names(self, entries: IntArray) -> FloatArray:
        return self._by_name[self._index.name_ids[entries]]

    def rate_kinds(self, entries: IntArray) -> FloatArray:
        return self._by_kind[self._index.kind_codes[entries]]

    def rate_house_numbers(self, entries: IntArray | slice) -> FloatArray:
        return self._by_house_number[self._index.house_number_ids[entries]]

    def rate_entries(self, entries: IntArray) -> FloatArray:
        """Return the best of the name, locality, kind, house number and province."""
        qualities = self.rate_names(entries)
        np.maximum(qualities, self._by_locality[self._index.locality_ids[entries]], out=qualities)
        if self._by_kind.any():
            np.maximum(qualities, self.rate_kinds(entries), out=qualities)
        if self.term.house_number:
            np.maximum(qualities, self.rate_house_numbers(entries), out=qualities)
        if self.term.is_province:
            is_town = self._index.kind_codes[entries] == KIND_CODES[PlaceKind.TOWN]
            np.maximum(qualities, PROVINCE_QUALITY, out=qualities, where=is_town)
        return qualities
