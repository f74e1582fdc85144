"""Coverage areas as towns, so that they are searchable in an extract with no place nodes."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from largo.geocoding.words import split_words
from largo.road_graph.enclosing_shapes import NO_SHAPE, find_enclosing_shapes
from largo.road_graph.network import Place, PlaceKind
from largo.schemas import Position


@dataclass(frozen=True)
class CoveredTown:
    name: str
    # In degrees of longitude and latitude.
    shape: BaseGeometry
    center: Position


def list_missing_towns(places: Sequence[Place], towns: Sequence[CoveredTown]) -> list[Place]:
    """Return a place for each of towns that holds no town place of the same name."""
    mapped_towns = [
        (split_words(place.label), place) for place in places if place.kind is PlaceKind.TOWN
    ]
    missing_towns = []
    for town in towns:
        town_words = split_words(town.name)
        namesakes = (place for words, place in mapped_towns if words == town_words)
        if not any(shapely.contains_xy(town.shape, place.lng, place.lat) for place in namesakes):
            lat, lng = town.center.lat, town.center.lng
            missing_towns.append(Place(f"area:{town.name}", town.name, PlaceKind.TOWN, lat, lng))
    return missing_towns


def find_covered_town_names(
    places: Sequence[Place], towns: Sequence[CoveredTown]
) -> list[str | None]:
    """Return, per place, the name of the smallest of towns that holds it."""
    lngs = np.array([place.lng for place in places])
    lats = np.array([place.lat for place in places])
    indices = find_enclosing_shapes([town.shape for town in towns], lngs, lats)
    return [None if index == NO_SHAPE else towns[index].name for index in indices.tolist()]
