"""Filtered passes over one OSM file, in any element order."""

from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import cast

import osmium
from osmium import osm
from osmium.filter import IdFilter, KeyFilter

from largo.importer.osm_file import open_osm_file


def read_tags(element: osm.Node | osm.Way | osm.Relation) -> dict[str, str]:
    # Exhausting the iterator throws a C++ exception, which costs more than reading the tags.
    return dict(islice(element.tags, len(element.tags)))


class OsmSource:
    """Ways have node locations once iterate_nodes has been exhausted."""

    def __init__(self, path: Path) -> None:
        self._file = open_osm_file(path)
        self._thread_pool = osmium.io.ThreadPool()
        self._locator = osmium.NodeLocationsForWays(osmium.index.create_map("sparse_mem_array"))
        self._locator.ignore_errors()

    def iterate_nodes(self, keys: Iterable[str]) -> Iterator[osm.Node]:
        """Index the location of every node, and yield the nodes that have one of keys."""
        # Overpass's "out geom" puts locations on the ways, and the locator would erase them.
        self._locator.apply_nodes_to_ways = not self._has_locations_on_ways()
        nodes = self._iterate_elements(osm.NODE, self._locator, KeyFilter(*keys))
        return cast(Iterator[osm.Node], nodes)

    def iterate_ways(self, keys: Iterable[str]) -> Iterator[osm.Way]:
        ways = self._iterate_elements(osm.WAY, KeyFilter(*keys), self._locator)
        return cast(Iterator[osm.Way], ways)

    def iterate_ways_by_id(self, way_ids: set[int]) -> Iterator[osm.Way]:
        ways = self._iterate_elements(osm.WAY, IdFilter(way_ids), self._locator)
        return cast(Iterator[osm.Way], ways)

    def iterate_relations(self) -> Iterator[osm.Relation]:
        return cast(Iterator[osm.Relation], self._iterate_elements(osm.RELATION))

    def _has_locations_on_ways(self) -> bool:
        ways = cast(Iterator[osm.Way], self._iterate_elements(osm.WAY))
        return next((node.location.valid() for way in ways for node in way.nodes), False)

    def _iterate_elements(
        self, entities: osm.osm_entity_bits, *handlers: osmium.BaseHandler
    ) -> Iterator[object]:
        processor = osmium.FileProcessor(self._file, entities, self._thread_pool)
        for handler in handlers:
            processor.with_filter(handler)
        return iter(processor)
