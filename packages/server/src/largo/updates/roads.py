"""Imports road data as a new release."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, time
from pathlib import Path

from sqlalchemy.orm import Session

from largo.db.models import Dataset, Release
from largo.importer.extract import Bounds
from largo.importer.pipeline import import_network
from largo.importer.progress import ProgressCallback, ignore_progress, report_stage
from largo.importer.summary import ImportSummary
from largo.road_graph.storage import save_network
from largo.scoring.coverage import parse_coverage
from largo.updates.releases import activate_dataset

# Noon in UTC falls on the same date in nearly every time zone.
DATA_DATE_TIME = time(12, tzinfo=UTC)


@dataclass(frozen=True)
class RoadSources:
    extract_paths: Sequence[Path]
    elevation_paths: Sequence[Path] = ()
    coverage_path: Path | None = None
    bounds: Bounds | None = None
    is_sample: bool = False


def import_roads(
    session: Session, sources: RoadSources, on_progress: ProgressCallback = ignore_progress
) -> tuple[Release, ImportSummary]:
    """Store and activate a dataset. The session is not used until every file has been read."""
    coverage = parse_coverage(sources.coverage_path.read_bytes()) if sources.coverage_path else None
    result = import_network(
        sources.extract_paths, sources.elevation_paths, on_progress, sources.bounds
    )
    dataset = Dataset(
        is_sample=sources.is_sample,
        extract_paths=[str(path.resolve()) for path in sources.extract_paths],
    )
    if result.summary.data_date is not None:
        dataset.data_timestamp = datetime.combine(result.summary.data_date, DATA_DATE_TIME)
    with report_stage(on_progress, "Saving the dataset"):
        save_network(session, dataset, result.network)
    return activate_dataset(session, dataset.id, coverage), result.summary
