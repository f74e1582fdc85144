"""Turns the features of OSM extracts into one place per name, kind and town."""

import math
from collections import defaultdict
from collections.abc import Sequence
from itertools import compress

import numpy as np
from scipy.cluster.hierarchy import fcluster, single
from scipy.spatial.distance import pdist

from largo.arrays import FloatArray
from largo.importer.extract import Extract, Feature
from largo.importer.places.localities import find_districts, find_towns
from largo.road_graph.network import Place, PlaceKind
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE, MetricProjection

# Namesakes in one town are one place if steps of at most this length link them.
MERGE_DISTANCES_M = {PlaceKind.STREET: 1500.0, PlaceKind.TOWN: 5000.0}
DEFAULT_MERGE_DISTANCE_M = 150.0


def build_places(extracts: Sequence[Extract]) -> list[Place]:
    features = [feature for extract in extracts for feature in extract.features]
    if not features:
        return []
    points = _project_features(features)
    municipalities = [item for extract in extracts for item in extract.municipalities]
    towns = find_towns(features, points, municipalities)
    districts = find_districts(features, points)

    namesakes = defaultdict(list)
    for index, feature in enumerate(features):
        namesakes[feature.kind, feature.names[0].casefold(), towns[index]].append(index)
    places: dict[str, Place] = {}
    for (kind, _, town), indices in namesakes.items():
        distance_m = MERGE_DISTANCES_M.get(kind, DEFAULT_MERGE_DISTANCE_M)
        for cluster in _split_into_clusters(indices, points, distance_m):
            members = [features[index] for index in cluster]
            main = _select_main_feature(members, points[cluster]) if members[1:] else members[0]
            # Generated ids repeat between extracts.
            place_id = f"{main.id}-{len(places)}" if main.id in places else main.id
            aliases = [name for member in members for name in member.names]
            aliases += filter(None, (districts[index] for index in cluster))
            places[place_id] = _build_place(place_id, main, town, aliases)
    return list(places.values())


def _project_features(features: list[Feature]) -> FloatArray:
    degrees = np.array([(feature.lng, feature.lat) for feature in features])
    vertices = np.rint(degrees * MICRODEGREES_PER_DEGREE).astype(np.int64)
    return MetricProjection(vertices).project_vertices(vertices)


def _split_into_clusters(
    indices: list[int], points: FloatArray, distance_m: float
) -> list[list[int]]:
    if len(indices) == 1:
        return [indices]
    first_point, *other_points = points[indices].tolist()
    if all(math.dist(first_point, point) <= distance_m for point in other_points):
        return [indices]
    labels = fcluster(single(pdist(points[indices])), distance_m, criterion="distance")
    return [list(compress(indices, labels == label)) for label in np.unique(labels)]


def _select_main_feature(members: list[Feature], points: FloatArray) -> Feature:
    """Return the most central member, preferring a drivable way of a street, and else a node."""
    is_secondary = [
        not (member.is_surface_road if member.kind is PlaceKind.STREET else member.id[0] == "n")
        for member in members
    ]
    distances_m = np.hypot(*(points - points.mean(axis=0)).T)
    return members[int(np.lexsort([distances_m, is_secondary])[0])]


def _build_place(place_id: str, feature: Feature, town: str | None, aliases: list[str]) -> Place:
    label = feature.names[0]
    return Place(
        id=place_id,
        label=label,
        kind=feature.kind,
        lat=round(feature.lat, 6),
        lng=round(feature.lng, 6),
        town=None if feature.kind is PlaceKind.TOWN and town == label else town,
        aliases=tuple(alias for alias in dict.fromkeys(aliases) if alias not in (label, town)),
    )
