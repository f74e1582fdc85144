"""Writes the sample region: the covered towns, one uncovered town and the roads between them."""

from dataclasses import dataclass
from math import dist
from pathlib import Path

import numpy as np

from dev.osm_document import OsmDocument
from dev.sample.hillside import EAST_EXIT, STATE_ROAD_TAGS, WEST_EXIT, add_hillside
from dev.sample.old_town import add_old_town
from dev.sample.terrain import write_terrain
from dev.sample.town_frame import TownFrame, interpolate_curve
from largo.scoring.coverage import DEFAULT_TOWN_CENTERS

UNCOVERED_TOWN = "Piazza Armerina"
TOWN_CENTERS = {**DEFAULT_TOWN_CENTERS, UNCOVERED_TOWN: (37.385, 14.368)}
TOWN_LINKS = [
    ("Erice", "Monreale"),
    ("Monreale", "Enna"),
    ("Enna", "Taormina"),
    ("Enna", UNCOVERED_TOWN),
    ("Mazzarino", UNCOVERED_TOWN),
    (UNCOVERED_TOWN, "Caltagirone"),
    ("Caltagirone", "Ragusa Ibla"),
    ("Ragusa Ibla", "Modica"),
    ("Modica", "Noto"),
]
BEND_SPACING_M = 1200


@dataclass(frozen=True)
class SampleFiles:
    extract_path: Path
    elevation_paths: list[Path]


def write_sample(output_directory: Path) -> SampleFiles:
    output_directory.mkdir(parents=True, exist_ok=True)
    document = OsmDocument()
    random = np.random.default_rng(seed=1)
    frames = {
        name: TownFrame(document, name, document.projection(lng, lat), random)
        for name, (lat, lng) in TOWN_CENTERS.items()
    }
    for frame in frames.values():
        frame.add_node((20, -30), {"place": "town", "name": frame.name})
        add_old_town(frame)
        add_hillside(frame)
    for western_town, eastern_town in TOWN_LINKS:
        add_link(frames[western_town], frames[eastern_town])
    return SampleFiles(
        document.write_file(output_directory / "sample.osm.pbf"),
        [write_terrain(frame, output_directory / f"{name}.tif") for name, frame in frames.items()],
    )


def add_link(western_town: TownFrame, eastern_town: TownFrame) -> None:
    start = western_town.translate_point(EAST_EXIT)
    end = eastern_town.translate_point(WEST_EXIT)
    bend_count = round(dist(start, end) / BEND_SPACING_M)
    bends = western_town.random.normal(np.linspace(start, end, bend_count + 2)[1:-1], 120)
    points = interpolate_curve([start, *[(x, y) for x, y in bends], end])
    western_town.document.add_way(points, {**STATE_ROAD_TAGS, "maxspeed": "90"})
