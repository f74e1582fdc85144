"""Filtered passes over one OSM file, in any element order."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import cast

import osmium
from osmium import osm
from osmium.filter import IdFilter, KeyFilter

from largo.importer.osm_elements import (
    OsmNode,
    OsmRelation,
    OsmWay,
    parse_node,
    parse_relation,
    parse_way,
)
from largo.importer.osm_file import open_osm_file

_OPL_FORMAT = "opl,locations_on_ways=true,add_metadata=timestamp"


class OsmSource:
    """Ways have node locations once iterate_nodes has been exhausted."""

    def __init__(self, path: Path) -> None:
        self._file = open_osm_file(path)
        self._thread_pool = osmium.io.ThreadPool()
        self._locator = osmium.NodeLocationsForWays(osmium.index.create_map("sparse_mem_array"))
        self._locator.ignore_errors()

    def iterate_nodes(self, keys: Iterable[str]) -> Iterator[OsmNode]:
        """Index the location of every node, and yield the located nodes that have one of keys."""
        # Overpass's "out geom" puts locations on the ways, and the locator would erase them.
        self._locator.apply_nodes_to_ways = not self._has_locations_on_ways()
        lines = self._iterate_lines(osm.NODE, self._locator, KeyFilter(*keys))
        return filter(None, map(parse_node, lines))

    def iterate_ways(self, keys: Iterable[str]) -> Iterator[OsmWay]:
        return map(parse_way, self._iterate_lines(osm.WAY, KeyFilter(*keys), self._locator))

    def iterate_ways_by_id(self, way_ids: set[int]) -> Iterator[OsmWay]:
        if not way_ids:
            return iter(())
        return map(parse_way, self._iterate_lines(osm.WAY, IdFilter(way_ids), self._locator))

    def iterate_relations(self) -> Iterator[OsmRelation]:
        return map(parse_relation, self._iterate_lines(osm.RELATION))

    def _has_locations_on_ways(self) -> bool:
        ways = cast(Iterable[osm.Way], osmium.FileProcessor(self._file, osm.WAY, self._thread_pool))
        return next((node.location.valid() for way in ways for node in way.nodes), False)

    def _iterate_lines(
        self, entities: osm.osm_entity_bits, *handlers: osmium.BaseHandler
    ) -> Iterator[str]:
        """Yield the OPL line of each element that passes handlers.

        Parsing a line is several times faster than osmium's Python objects, which make one
        native call for each tag and each node.
        """
        with TemporaryDirectory() as directory:
            path = Path(directory) / "elements.opl"
            output = osmium.io.File(str(path), _OPL_FORMAT)
            with (
                osmium.io.Reader(self._file, entities, self._thread_pool) as reader,
                osmium.SimpleWriter(output, thread_pool=self._thread_pool) as writer,
            ):
                osmium.apply(reader, *handlers, writer)
            with path.open(encoding="utf-8") as lines:
                yield from lines
