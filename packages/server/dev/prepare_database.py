"""Creates and migrates the development database, and seeds it if it has no roads."""

from dev.sample.region import write_sample
from largo.cli.database import begin_update, initialize_database
from largo.cli.errors import exit_on_error
from largo.db.active_release import get_active_version
from largo.db.engine import begin_session, open_engine
from largo.db.migration import migrate_database
from largo.settings import Settings
from largo.snapshot.loading import load_snapshot
from largo.updates.roads import RoadSources, import_roads


def has_roads(settings: Settings) -> bool:
    with open_engine(settings.database_url) as engine, begin_session(engine) as session:
        return get_active_version(session) is not None


def import_sample(settings: Settings) -> None:
    print("Generating and importing the sample towns...", flush=True)
    files = write_sample(settings.sources_directory / "sample")
    sources = RoadSources([files.extract_path], files.elevation_paths, is_sample=True)
    with begin_update(settings) as session:
        import_roads(session, sources)


def compile_search(settings: Settings) -> None:
    """Fill Numba's cache, so that the API is ready soon after the preview's address is printed."""
    print("Compiling the route search...", flush=True)
    with open_engine(settings.database_url) as engine:
        load_snapshot(engine)


def prepare_database(settings: Settings) -> None:
    initialize_database(settings)
    migrate_database(settings.database_url)
    if not has_roads(settings):
        import_sample(settings)
        compile_search(settings)


if __name__ == "__main__":
    with exit_on_error():
        prepare_database(Settings())
