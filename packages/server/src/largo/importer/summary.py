"""What an import found, for the operator."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

import numpy as np

from largo.importer.extract import Extract
from largo.road_graph.network import RestrictionBasis, RoadNetwork


@dataclass(frozen=True)
class ImportSummary:
    # The date of the oldest extract, from its header or else its last edit.
    data_date: date | None
    # True if a raster covers at least one road.
    has_elevation: bool
    way_count: int
    segment_count: int
    drivable_length_km: float
    footprint_count: int
    measured_segment_count: int
    zone_count: int
    turn_restriction_count: int
    place_count: int
    car_park_count: int
    # Roads and buildings that refer to nodes which are not in their file.
    incomplete_way_count: int
    # The number of ways with each unreadable value, keyed like "height=low".
    unreadable_values: dict[str, int]


def summarize_import(
    network: RoadNetwork, extracts: list[Extract], has_elevation: bool
) -> ImportSummary:
    segments = network.segments
    is_drivable = segments.allows_forward | segments.allows_backward
    return ImportSummary(
        data_date=min(filter(None, (extract.data_date for extract in extracts)), default=None),
        has_elevation=has_elevation,
        way_count=len(np.unique(segments.way_id)),
        segment_count=len(segments.way_id),
        drivable_length_km=round(float(segments.length_m[is_drivable].sum()) / 1000, 1),
        footprint_count=sum(
            len(batch.ring_counts) for extract in extracts for batch in extract.footprint_batches
        ),
        measured_segment_count=int(np.isfinite(segments.clearance_m).sum()),
        zone_count=sum(len(extract.zones) for extract in extracts),
        turn_restriction_count=len(network.turn_restrictions),
        place_count=len(network.places),
        car_park_count=len(network.car_parks),
        incomplete_way_count=sum(extract.incomplete_way_count for extract in extracts),
        unreadable_values=_count_unreadable_values(network),
    )


def _count_unreadable_values(network: RoadNetwork) -> dict[str, int]:
    restrictions = network.restrictions
    labels = {
        index: f"{rule.kind}={rule.raw_value}"
        for index, rule in enumerate(restrictions.rules)
        if rule.basis is RestrictionBasis.UNREADABLE
    }
    rows = np.isin(restrictions.rule_index, list(labels))
    way_ids = network.segments.way_id[restrictions.edge[rows] >> 1]
    way_rules = set(zip(way_ids, restrictions.rule_index[rows], strict=True))
    return dict(Counter(labels[index] for _, index in way_rules).most_common())
