"""Selects and orders the entries that match a query."""

import math

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.geocoding.lexicon import FULL_WEIGHT, GENERIC_WORDS
from largo.geocoding.place_index import KIND_CODES, PlaceIndex
from largo.geocoding.query import Term
from largo.geocoding.term_match import TermMatch
from largo.road_graph.network import PlaceKind
from largo.schemas import Position

# An entry's rank is its relevance, in [0, 1], plus these bonuses, less the distance penalty.
NAME_COVERAGE_BONUS = 0.3
KIND_BONUSES = {
    # An address matches only if the query has its house number.
    PlaceKind.ADDRESS: 0.2,
    PlaceKind.TOWN: 0.1,
    PlaceKind.STREET: 0.1,
    PlaceKind.SIGHT: 0.08,
    PlaceKind.STATION: 0.05,
    PlaceKind.CAMPSITE: 0.04,
    PlaceKind.HOTEL: 0.02,
    PlaceKind.CAR_PARK: 0.02,
}
# For the kind that the query names, as "hotel" does.
NAMED_KIND_BONUS = 0.2
# Per factor of ten in the number of a town's entries, and in kilometres from the bias location.
TOWN_SIZE_BONUS = 0.1
DISTANCE_PENALTY = 0.1

# An entry whose relevance is this far under the best is noise. One typo costs less.
MAX_RELEVANCE_GAP = 0.42
WHOLE_NAME_COVERAGE = 0.75
KILOMETRES_PER_DEGREE = 111.2

_BONUS_BY_KIND_CODE = np.array([KIND_BONUSES.get(kind, 0.0) for kind in KIND_CODES])


def rank_entries(index: PlaceIndex, terms: list[Term], bias: Position | None) -> IntArray:
    """Return the matching entries, the best first."""
    if not terms:
        return np.empty(0, dtype=np.intp)
    matches = [TermMatch(index, term) for term in terms]
    entries = _find_full_matches(index, matches)
    if len(entries) == 0:
        entries = _find_townless_matches(index, matches)

    weights = np.array([term.weight for term in terms])
    relevances = weights @ [match.rate_entries(entries) for match in matches] / weights.sum()
    is_relevant = relevances >= relevances.max(initial=0) - MAX_RELEVANCE_GAP
    entries = entries.compress(is_relevant)
    ranks: FloatArray = (
        relevances[is_relevant]
        + NAME_COVERAGE_BONUS * _compute_name_coverage(index, matches, entries)
        + _compute_kind_bonuses(index, matches, entries)
    )
    if bias is not None:
        ranks -= DISTANCE_PENALTY * np.log10(1 + _estimate_distances_km(index, entries, bias))
    return entries[np.argsort(-ranks, kind="stable")]


def _find_full_matches(index: PlaceIndex, matches: list[TermMatch]) -> IntArray:
    """Return the entries that match every required term."""
    entries = _list_eligible_entries(index, matches)
    for match in matches:
        if match.term.is_required:
            entries = entries.compress(match.rate_entries(entries) > 0)
    return entries[_is_identified(index, matches, entries)]


def _find_townless_matches(index: PlaceIndex, matches: list[TermMatch]) -> IntArray:
    """Return the entries with no town that the query names in full beside one other word.

    That word may be their town, which the extract does not name.
    """
    entries = _list_eligible_entries(index, matches)
    is_town = index.kind_codes[entries] == KIND_CODES[PlaceKind.TOWN]
    entries = entries.compress(~index.has_town[entries] & ~is_town)
    required = [match for match in matches if match.term.is_required]
    missing_counts = sum(match.rate_entries(entries) == 0 for match in required)
    is_named = _compute_name_coverage(index, matches, entries) >= WHOLE_NAME_COVERAGE
    return entries.compress(is_named & (missing_counts == 1) & (len(required) > 1))


def _list_eligible_entries(index: PlaceIndex, matches: list[TermMatch]) -> IntArray:
    """Return every entry but the addresses whose house number is not in the query."""
    is_eligible = index.kind_codes != KIND_CODES[PlaceKind.ADDRESS]
    for match in matches:
        if match.term.house_number:
            is_eligible |= match.rate_house_numbers(slice(None)) > 0
    return np.flatnonzero(is_eligible)


def _is_identified(index: PlaceIndex, matches: list[TermMatch], entries: IntArray) -> BoolArray:
    """False where the query names only the locality, and so would match all that lies in it."""
    is_identified = _compute_name_coverage(index, matches, entries) >= WHOLE_NAME_COVERAGE
    for match in matches:
        is_identified |= match.rate_kinds(entries) > 0
        if match.term.is_required or match.term.weight == FULL_WEIGHT:
            is_identified |= match.rate_names(entries) > 0
    return is_identified


def _compute_name_coverage(
    index: PlaceIndex, matches: list[TermMatch], entries: IntArray
) -> FloatArray:
    """Return the share of each entry's name that the query spells out."""
    matched_weights = sum(match.term.weight * match.rate_names(entries) for match in matches)
    coverage: FloatArray = matched_weights / np.maximum(index.name_weights[entries], 1e-6)
    return coverage.clip(0, 1)


def _compute_kind_bonuses(
    index: PlaceIndex, matches: list[TermMatch], entries: IntArray
) -> FloatArray:
    """A town's size counts only if the query asks for no street, hotel or such in it."""
    bonuses: FloatArray = _BONUS_BY_KIND_CODE[index.kind_codes[entries]]
    town_sizes = index.town_sizes[entries]
    for match in matches:
        if match.term.word in GENERIC_WORDS:
            bonuses += NAMED_KIND_BONUS * match.rate_kinds(entries)
            town_sizes[match.rate_entries(entries) == 0] = 0
    bonuses += TOWN_SIZE_BONUS * np.log10(1 + town_sizes)
    return bonuses


def _estimate_distances_km(index: PlaceIndex, entries: IntArray, origin: Position) -> FloatArray:
    east_deg = (index.lngs[entries] - origin.lng) * math.cos(math.radians(origin.lat))
    distances_deg: FloatArray = np.hypot(east_deg, index.lats[entries] - origin.lat)
    return distances_deg * KILOMETRES_PER_DEGREE
