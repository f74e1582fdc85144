"""Turn restrictions as rules on the sequence of edges that a vehicle has just driven."""

from collections import defaultdict
from collections.abc import Iterable
from typing import TypeAlias

from largo.road_graph.network import TurnRestriction

EdgeSequence: TypeAlias = tuple[int, ...]


class TurnRules:
    def __init__(self, restrictions: Iterable[TurnRestriction]) -> None:
        # Every sequence that is the start of a restriction, without its exit.
        self.prefixes: set[EdgeSequence] = set()
        self._forbidden: set[EdgeSequence] = set()
        # Two mandatory restrictions on one approach permit the exits of both.
        self._mandatory_exits: dict[EdgeSequence, set[int]] = defaultdict(set)
        for restriction in restrictions:
            edges = restriction.edges
            self.prefixes.update(edges[:length] for length in range(1, len(edges)))
            if restriction.is_mandatory:
                for length in range(1, len(edges)):
                    self._mandatory_exits[edges[:length]].add(edges[length])
            else:
                self._forbidden.add(edges)

    def is_forbidden(self, driven: EdgeSequence, next_edge: int) -> bool:
        return any(
            (*suffix, next_edge) in self._forbidden
            or next_edge not in self._mandatory_exits.get(suffix, {next_edge})
            for suffix in _list_suffixes(driven)
        )

    def extend_sequence(self, driven: EdgeSequence, next_edge: int) -> EdgeSequence:
        """Append next_edge, and drop the leading edges on which no later turn depends."""
        suffixes = _list_suffixes((*driven, next_edge))
        return next((suffix for suffix in suffixes if suffix in self.prefixes), (next_edge,))


def _list_suffixes(edges: EdgeSequence) -> list[EdgeSequence]:
    """The longest comes first."""
    return [edges[start:] for start in range(len(edges))]
