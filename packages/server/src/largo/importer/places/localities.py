"""Finds the town and the district in which each feature lies."""

from collections.abc import Mapping

import numpy as np
from scipy.spatial import KDTree

from largo.arrays import FloatArray
from largo.importer.extract import Feature, Municipality
from largo.importer.places.tags import DISTRICT_RADII_M, TOWN_RADII_M
from largo.road_graph.enclosing_shapes import NO_SHAPE, find_enclosing_shapes

# The countryside belongs to a town up to this many of its radii away.
MAX_TOWN_DISTANCE_RADII = 4.0
MAX_DISTRICT_DISTANCE_RADII = 1.5


def find_towns(
    features: list[Feature], points: FloatArray, municipalities: list[Municipality]
) -> list[str | None]:
    """Return the municipality, else addr:city, else the nearest town. points are in metres."""
    lngs, lats = np.array([(feature.lng, feature.lat) for feature in features]).T
    enclosing = find_enclosing_shapes([shape for _, shape in municipalities], lngs, lats).tolist()
    nearest = _find_settlements(features, points, TOWN_RADII_M, MAX_TOWN_DISTANCE_RADII)
    # addr:city is free text, so it overrides a nearby town only if it names a mapped one.
    spellings = {name.casefold(): name for name in set(nearest) if name}
    towns = []
    for feature, index, nearest_name in zip(features, enclosing, nearest, strict=True):
        city = (feature.address_city or "").strip()
        fallback = spellings.get(city.casefold()) or nearest_name or city or None
        towns.append(fallback if index == NO_SHAPE else municipalities[index].name)
    return towns


def find_districts(features: list[Feature], points: FloatArray) -> list[str | None]:
    """Return the nearest village, suburb or hamlet. points are in metres."""
    return _find_settlements(features, points, DISTRICT_RADII_M, MAX_DISTRICT_DISTANCE_RADII)


def _find_settlements(
    features: list[Feature], points: FloatArray, radii_m: Mapping[str, float], max_radii: float
) -> list[str | None]:
    """Distance is in radii of each settlement, so a city reaches further than a village."""
    best_radii = np.full(len(features), max_radii)
    names = np.full(len(features), None)
    for settlement_type, radius_m in radii_m.items():
        settlements = [
            index
            for index, feature in enumerate(features)
            if feature.settlement_type == settlement_type
        ]
        if settlements:
            distances_m, nearest = KDTree(points[settlements]).query(points)
            is_nearer = distances_m / radius_m < best_radii
            best_radii[is_nearer] = distances_m[is_nearer] / radius_m
            labels = np.array([features[index].names[0] for index in settlements], dtype=object)
            names[is_nearer] = labels[nearest[is_nearer]]
    return list(names)
