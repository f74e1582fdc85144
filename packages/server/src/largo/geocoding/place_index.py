"""The searchable places of a dataset, in memory."""

import sys
from collections import Counter, defaultdict
from collections.abc import Hashable, Iterable, Sequence
from functools import cache
from typing import NamedTuple, TypeVar

import numpy as np

from largo.arrays import IntArray
from largo.geocoding.covered_towns import CoveredTown, find_covered_town_names, list_missing_towns
from largo.geocoding.house_numbers import HouseNumberIndex
from largo.geocoding.lexicon import get_word_weight
from largo.geocoding.word_index import WordIndex
from largo.geocoding.words import list_elisions, split_words
from largo.road_graph.network import Place, PlaceKind

KIND_CODES = {kind: code for code, kind in enumerate(PlaceKind)}

ValueT = TypeVar("ValueT", bound=Hashable)


class _Locality(NamedTuple):
    town: str | None
    districts: tuple[str, ...]
    covered_town: str | None


class _Entries(NamedTuple):
    places: list[Place]
    names: list[str]
    house_numbers: list[str]
    localities: list[_Locality]


class PlaceIndex:
    """Immutable and thread-safe. An entry is one name of one place; arrays are per entry."""

    def __init__(self, places: Sequence[Place], covered_towns: Sequence[CoveredTown] = ()) -> None:
        places = [*places, *list_missing_towns(places, covered_towns)]
        entries = _list_entries(places, covered_towns)
        self.places = entries.places
        self.kind_codes = np.array([KIND_CODES[place.kind] for place in self.places], dtype=np.int8)
        self.lats = np.array([place.lat for place in self.places], dtype=np.float32)
        self.lngs = np.array([place.lng for place in self.places], dtype=np.float32)

        names, self.name_ids = _intern_values(entries.names)
        name_words = [list(map(sys.intern, split_words(name))) for name in names]
        self.names = WordIndex(
            [words + list_elisions(name) for name, words in zip(names, name_words, strict=True)]
        )
        weights = [sum(map(get_word_weight, words)) for words in name_words]
        self.name_weights = np.array(weights, dtype=np.float32)[self.name_ids]

        numbers, self.house_number_ids = _intern_values(entries.house_numbers)
        self.house_numbers = HouseNumberIndex(numbers)

        self._localities, self.locality_ids = _intern_values(entries.localities)
        self.localities = _index_names(
            [town, *districts] for town, districts, _ in self._localities
        )
        self.surroundings = _index_surroundings(places, self._localities)
        towns = [locality.town for locality in self._localities]
        self.has_town = np.array(towns, dtype=np.bool_)[self.locality_ids]
        self.town_sizes = _count_town_entries(entries)

    def get_town(self, entry: int) -> str | None:
        return self._localities[int(self.locality_ids[entry])].town


def _list_entries(places: Sequence[Place], covered_towns: Sequence[CoveredTown]) -> _Entries:
    """An alias that names a town or district says where a place is. Any other is a name of it."""
    town_names = {place.label for place in places if place.kind is PlaceKind.TOWN}

    @cache
    def split_aliases(
        aliases: tuple[str, ...], town: str | None, covered_town: str | None
    ) -> tuple[list[str], _Locality]:
        districts = tuple(alias for alias in aliases if alias in town_names)
        other_names = [alias for alias in aliases if alias not in town_names]
        return other_names, _Locality(town, districts, covered_town)

    entries = _Entries([], [], [], [])
    for place, covered_town in zip(
        places, find_covered_town_names(places, covered_towns), strict=True
    ):
        town = place.town or (None if place.kind is PlaceKind.TOWN else covered_town)
        other_names, locality = split_aliases(place.aliases, town, covered_town)
        main_name, house_number = place.label, ""
        if place.kind is PlaceKind.ADDRESS:
            main_name, _, house_number = place.label.rpartition(" ")
        for name in (main_name, *other_names):
            entries.places.append(place)
            entries.names.append(name)
            entries.house_numbers.append(house_number)
            entries.localities.append(locality)
    return entries


def _index_surroundings(places: Sequence[Place], localities: list[_Locality]) -> WordIndex:
    """Index each locality by its coverage area and by every village of its municipality."""
    villages = defaultdict(list)
    for place in places:
        if place.kind is PlaceKind.TOWN and place.town:
            villages[place.town].append(place.label)
    return _index_names(
        [covered_town, *villages.get(town or "", ())] for town, _, covered_town in localities
    )


def _index_names(name_lists: Iterable[list[str | None]]) -> WordIndex:
    texts = [" ".join(filter(None, names)) for names in name_lists]
    words_by_text = {text: split_words(text) + list_elisions(text) for text in set(texts)}
    return WordIndex([words_by_text[text] for text in texts])


def _count_town_entries(entries: _Entries) -> IntArray:
    """Return the number of entries that lie in each entry that is a town, and 0 for others."""
    counts = Counter(locality.town for locality in entries.localities)
    return np.array(
        [counts[place.label] if place.kind is PlaceKind.TOWN else 0 for place in entries.places],
        dtype=np.int32,
    )


def _intern_values(values: Iterable[ValueT]) -> tuple[list[ValueT], IntArray]:
    """Return the distinct values, and the index among them of each of values."""
    ids: dict[ValueT, int] = {}
    value_ids = np.array([ids.setdefault(value, len(ids)) for value in values], dtype=np.intp)
    return list(ids), value_ids
