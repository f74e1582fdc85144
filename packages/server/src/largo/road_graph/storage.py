"""Stores a road network in PostgreSQL as a dataset, and loads it back unchanged."""

import sys
from collections.abc import Iterator, Sequence
from typing import Any

import numpy as np
from pydantic import TypeAdapter
from sqlalchemy import delete
from sqlalchemy.orm import Session

from largo.db.bulk_copy import read_rows, write_rows
from largo.db.models import Dataset, EdgeRestrictionRow, PlaceRow, SegmentRow
from largo.road_graph.network import (
    CarPark,
    Place,
    PlaceKind,
    RestrictionRule,
    Restrictions,
    RoadNetwork,
    TurnRestriction,
)
from largo.road_graph.storage_segments import load_segments, save_segments

RULES_ADAPTER = TypeAdapter(list[RestrictionRule])
TURNS_ADAPTER = TypeAdapter(list[TurnRestriction])
CAR_PARKS_ADAPTER = TypeAdapter(list[CarPark])


def save_network(session: Session, dataset: Dataset, network: RoadNetwork) -> None:
    """Insert dataset, a new row that describes the sources, with network as its content."""
    restrictions = network.restrictions
    dataset.segment_count = len(network.segments.way_id)
    dataset.array_dtypes = _get_array_dtypes(network)
    dataset.restriction_rules = RULES_ADAPTER.dump_python(restrictions.rules, mode="json")
    dataset.turn_restrictions = TURNS_ADAPTER.dump_python(network.turn_restrictions, mode="json")
    dataset.car_parks = CAR_PARKS_ADAPTER.dump_python(network.car_parks, mode="json")
    session.add(dataset)
    session.flush()
    edge_rules = zip(restrictions.edge.tolist(), restrictions.rule_index.tolist(), strict=True)
    save_segments(session, dataset, network)
    write_rows(session, EdgeRestrictionRow, dataset.id, edge_rules)
    write_rows(session, PlaceRow, dataset.id, _encode_places(network.places))


def load_network(session: Session, dataset: Dataset) -> RoadNetwork:
    segments, vertices, vertex_offsets = load_segments(session, dataset)
    return RoadNetwork(
        segments=segments,
        vertices=vertices,
        vertex_offsets=vertex_offsets,
        restrictions=_load_restrictions(session, dataset),
        turn_restrictions=TURNS_ADAPTER.validate_python(dataset.turn_restrictions),
        places=_load_places(session, dataset),
        car_parks=CAR_PARKS_ADAPTER.validate_python(dataset.car_parks),
    )


def delete_dataset(session: Session, dataset_id: int) -> None:
    for model in (SegmentRow, EdgeRestrictionRow, PlaceRow):
        session.execute(delete(model).where(model.dataset_id == dataset_id))
    session.execute(delete(Dataset).where(Dataset.id == dataset_id))


def _get_array_dtypes(network: RoadNetwork) -> dict[str, str]:
    arrays = {
        **vars(network.segments),
        "vertices": network.vertices,
        "vertex_offsets": network.vertex_offsets,
        "edge": network.restrictions.edge,
        "rule_index": network.restrictions.rule_index,
    }
    return {name: array.dtype.name for name, array in arrays.items()}


def _load_restrictions(session: Session, dataset: Dataset) -> Restrictions:
    row_dtype = np.dtype([(name, dataset.array_dtypes[name]) for name in ("edge", "rule_index")])
    rows = np.fromiter(read_rows(session, EdgeRestrictionRow, dataset.id), row_dtype)
    return Restrictions(
        rules=RULES_ADAPTER.validate_python(dataset.restriction_rules),
        edge=rows["edge"].copy(),
        rule_index=rows["rule_index"].copy(),
    )


def _encode_places(places: Sequence[Place]) -> Iterator[tuple[Any, ...]]:
    for place in places:
        aliases = list(place.aliases)
        yield place.id, place.label, place.kind.value, place.lat, place.lng, place.town, aliases


def _load_places(session: Session, dataset: Dataset) -> list[Place]:
    """Towns and aliases repeat on every address, so their strings are interned."""
    rows = read_rows(session, PlaceRow, dataset.id)
    return [
        Place(
            id=place_id,
            label=label,
            kind=PlaceKind(kind),
            lat=lat,
            lng=lng,
            town=town and sys.intern(town),
            aliases=tuple(map(sys.intern, aliases)),
        )
        for place_id, label, kind, lat, lng, town, aliases in rows
    ]
