"""Builds a road network from OSM extracts and elevation rasters."""

import gc
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from largo.importer.clearance import measure_clearances
from largo.importer.elevation import open_rasters
from largo.importer.errors import SourceError
from largo.importer.extract import WORLD_BOUNDS, Bounds, Extract
from largo.importer.extract_reader import read_extract
from largo.importer.footprints import FootprintIndex
from largo.importer.gradient import estimate_gradients_percent
from largo.importer.node_restrictions import split_at_restricted_nodes
from largo.importer.places.assembly import build_places
from largo.importer.progress import ProgressCallback, ignore_progress, report_stage
from largo.importer.restrictions import build_restrictions
from largo.importer.segment_table import build_segments
from largo.importer.segmentation import build_segment_graph, split_long_segments
from largo.importer.strokes import Strokes
from largo.importer.summary import ImportSummary, summarize_import
from largo.importer.turn_restrictions import build_turn_restrictions
from largo.importer.walled_corners import split_at_walled_corners
from largo.importer.zones import inset_zone, project_zone, split_at_zones
from largo.road_graph.network import RoadNetwork


@dataclass(frozen=True)
class ImportResult:
    network: RoadNetwork
    summary: ImportSummary


@contextmanager
def _suspend_garbage_collection() -> Iterator[None]:
    """An import keeps millions of acyclic objects, which the collector would scan repeatedly."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@_suspend_garbage_collection()
def import_network(
    extract_paths: Sequence[Path],
    elevation_paths: Sequence[Path] = (),
    on_progress: ProgressCallback = ignore_progress,
    bounds: Bounds | None = None,
) -> ImportResult:
    """Import what lies within bounds, by default everything. Raise SourceError for a bad file."""
    rasters = open_rasters(elevation_paths)
    extracts = _read_extracts(extract_paths, bounds or WORLD_BOUNDS, on_progress)
    with report_stage(on_progress, "Building segments"):
        graph = build_segment_graph([way for extract in extracts for way in extract.ways])
        zones = [zone for extract in extracts for zone in extract.zones]
        zones = [inset_zone(project_zone(zone, graph.projection)) for zone in zones]
        batches = [batch for extract in extracts for batch in extract.footprint_batches]
        footprints = FootprintIndex(batches, graph.projection)
        graph = split_at_walled_corners(split_at_zones(graph, zones), footprints)
        graph = split_long_segments(split_at_restricted_nodes(graph))
        strokes = Strokes(graph)
    with report_stage(on_progress, "Measuring clearance"):
        clearances = measure_clearances(graph, footprints)
    with report_stage(on_progress, "Measuring bends and gradient"):
        gradient_percent = estimate_gradients_percent(graph, strokes, rasters)
        segments = build_segments(graph, strokes, clearances, gradient_percent)
    with report_stage(on_progress, "Merging places"):
        places = build_places(extracts)
    with report_stage(on_progress, "Resolving restrictions"):
        car_parks = [car_park for extract in extracts for car_park in extract.car_parks]
        gates = [gate for extract in extracts for gate in extract.city_gates]
        gates = [project_zone(gate, graph.projection) for gate in gates]
        network = RoadNetwork(
            segments=segments,
            vertices=graph.vertices.astype(np.int32),
            vertex_offsets=graph.offsets,
            restrictions=build_restrictions(graph, zones, gates, footprints),
            turn_restrictions=build_turn_restrictions(graph, extracts),
            places=places,
            car_parks=list(dict.fromkeys(car_parks)),
        )
    has_elevation = bool(np.isfinite(gradient_percent).any())
    return ImportResult(network, summarize_import(network, extracts, has_elevation))


def _read_extracts(
    paths: Sequence[Path], bounds: Bounds, on_progress: ProgressCallback
) -> list[Extract]:
    extracts = []
    for path in paths:
        with report_stage(on_progress, f"Reading {path.name}"):
            extracts.append(read_extract(path, bounds))
    ways = (way for extract in extracts for way in extract.ways)
    if not any(way.profile.is_drivable and len(way.nodes) > 1 for way in ways):
        names = ", ".join(path.name for path in paths)
        raise SourceError(f"No drivable road with node locations was found in {names}")
    return extracts
