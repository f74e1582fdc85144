"""Builds the in-memory form of the active release."""

from dataclasses import dataclass, replace
from datetime import datetime

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from largo.db.active_release import get_active_version
from largo.db.engine import begin_session
from largo.db.models import Dataset, Release
from largo.geocoding.place_index import PlaceIndex
from largo.road_graph.graph import RoadGraph
from largo.road_graph.storage import load_network
from largo.routing.planner import RoutePlanner
from largo.routing.search_graph import SearchGraph
from largo.scoring.compilation import compile_scorer
from largo.scoring.context import ScoringContext, build_scoring_context
from largo.scoring.coverage import Coverage
from largo.scoring.coverage_list import list_coverage_areas, list_covered_towns
from largo.scoring.model import ScoringModel
from largo.scoring.schemas import CoverageArea
from largo.sharing.report_counts import count_reports, get_report_revision


@dataclass(frozen=True)
class LoadedDataset:
    """The expensive part of a snapshot, which the releases of one dataset share."""

    id: int
    data_timestamp: datetime
    is_sample: bool
    graph: RoadGraph
    search_graph: SearchGraph


@dataclass(frozen=True)
class Snapshot:
    """Everything that one request reads. An update replaces the snapshot and never changes it."""

    version: int
    report_revision: int
    dataset: LoadedDataset
    planner: RoutePlanner
    place_index: PlaceIndex
    coverage_areas: list[CoverageArea]

    @property
    def context(self) -> ScoringContext:
        return self.planner.context

    @property
    def model_version(self) -> str:
        return self.context.model_version


def load_snapshot(engine: Engine, previous: Snapshot | None = None) -> Snapshot | None:
    """Return the current snapshot, or None before the first import. Reuse what is unchanged."""
    # One consistent view, even if the dataset is replaced and pruned while it loads.
    with begin_session(engine.execution_options(isolation_level="REPEATABLE READ")) as session:
        version = get_active_version(session)
        if version is None:
            return None
        if previous is None or previous.version != version:
            return _load_release(session, session.get_one(Release, version), previous)
        if previous.report_revision != get_report_revision(session):
            return _reload_reports(session, previous)
        return previous


def _load_release(session: Session, release: Release, previous: Snapshot | None) -> Snapshot:
    if previous is not None and previous.dataset.id == release.dataset_id:
        dataset = previous.dataset
    else:
        dataset = _load_dataset(session, session.get_one(Dataset, release.dataset_id))
    context = build_scoring_context(
        dataset.graph,
        Coverage.model_validate(release.coverage),
        ScoringModel.model_validate(release.scoring_model),
        count_reports(session),
        model_version=str(release.version),
    )
    planner = RoutePlanner(dataset.search_graph, context)
    planner.warm_up()
    return Snapshot(
        version=release.version,
        report_revision=get_report_revision(session),
        dataset=dataset,
        planner=planner,
        place_index=PlaceIndex(dataset.graph.network.places, list_covered_towns(context)),
        coverage_areas=list_coverage_areas(context),
    )


def _load_dataset(session: Session, dataset: Dataset) -> LoadedDataset:
    graph = RoadGraph(load_network(session, dataset))
    compile_scorer(graph)
    return LoadedDataset(
        dataset.id, dataset.data_timestamp, dataset.is_sample, graph, SearchGraph(graph)
    )


def _reload_reports(session: Session, snapshot: Snapshot) -> Snapshot:
    return replace(
        snapshot,
        report_revision=get_report_revision(session),
        planner=snapshot.planner.with_report_counts(count_reports(session)),
    )
