"""Commands that import road data."""

import shutil
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import typer
from rich.progress import BarColumn, Progress, TaskID, TextColumn, TimeElapsedColumn

from largo.cli.database import begin_update, initialize_database
from largo.importer import sicily
from largo.importer.download import fetch_source
from largo.importer.extract import Bounds
from largo.importer.progress import ProgressCallback
from largo.settings import Settings
from largo.updates.summary_text import format_summary

commands = typer.Typer(no_args_is_help=True)


@commands.command("import")
def import_extracts(
    extracts: Annotated[list[str], typer.Argument(help="Paths or URLs of .osm.pbf or .osm files.")],
    elevation: Annotated[
        list[str] | None, typer.Option(help="Path or URL of an elevation raster. Repeatable.")
    ] = None,
    coverage: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="GeoJSON that replaces the covered areas."),
    ] = None,
) -> None:
    """Import OpenStreetMap extracts, and activate them in place of the current road data."""
    _import_sources(extracts, elevation or [], coverage_path=coverage)


@commands.command("import-sicily")
def import_sicily() -> None:
    """Download, import and activate Sicily's roads and terrain."""
    _import_sources([sicily.EXTRACT_URL], sicily.ELEVATION_URLS, bounds=sicily.BOUNDS)


def _import_sources(
    extracts: Sequence[str],
    rasters: Sequence[str],
    coverage_path: Path | None = None,
    bounds: Bounds | None = None,
) -> None:
    from largo.updates.roads import RoadSources, import_roads

    settings = Settings()
    initialize_database(settings)
    with _create_download_directory(settings) as directory, begin_update(settings) as session:
        with show_progress() as on_progress:
            sources = RoadSources(
                extract_paths=[fetch_source(source, directory, on_progress) for source in extracts],
                elevation_paths=[
                    fetch_source(source, directory, on_progress) for source in rasters
                ],
                coverage_path=coverage_path,
                bounds=bounds,
            )
            _, summary = import_roads(session, sources, on_progress)
        typer.echo(format_summary(summary))


@contextmanager
def _create_download_directory(settings: Settings) -> Iterator[Path]:
    """After a successful import the downloads stay until their dataset is pruned."""
    directory = settings.sources_directory / str(uuid4())
    directory.mkdir(parents=True)
    try:
        yield directory
    except BaseException:
        shutil.rmtree(directory)
        raise
    if not any(directory.iterdir()):
        directory.rmdir()


@contextmanager
def show_progress() -> Iterator[ProgressCallback]:
    """Draw one bar per stage. A bar pulses until its stage reports some progress."""
    columns = (TextColumn("{task.description}", markup=False), BarColumn(), TimeElapsedColumn())
    task_ids: dict[str, TaskID] = {}
    with Progress(*columns) as progress:

        def update_bar(stage: str, fraction: float) -> None:
            if stage not in task_ids:
                task_ids[stage] = progress.add_task(stage, total=None)
            if fraction > 0:
                progress.update(task_ids[stage], total=1, completed=fraction)

        yield update_bar
