"""The summary of an import, as the command prints it and a job reports it."""

from itertools import islice

from largo.importer.summary import ImportSummary

MAX_LISTED_VALUE_COUNT = 10


def format_summary(summary: ImportSummary) -> str:
    unreadable_values = islice(summary.unreadable_values.items(), MAX_LISTED_VALUE_COUNT)
    return "\n".join(
        [
            f"Drivable roads: {summary.drivable_length_km:,} km",
            f"Segments: {summary.segment_count:,} from {summary.way_count:,} ways",
            f"Segments with measured clearance: {summary.measured_segment_count:,}",
            f"Building footprints: {summary.footprint_count:,}",
            f"Limited traffic zones: {summary.zone_count:,}",
            f"Turn restrictions: {summary.turn_restriction_count:,}",
            f"Places: {summary.place_count:,}",
            f"Car parks: {summary.car_park_count:,}",
            f"Elevation: {'yes' if summary.has_elevation else 'none'}",
            f"Ways with missing nodes: {summary.incomplete_way_count:,}",
            f"Unreadable limits: {sum(summary.unreadable_values.values()):,}",
            *(f"  {value!r}: {way_count:,}" for value, way_count in unreadable_values),
        ]
    )
