import json
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest
from typer.testing import CliRunner

from dev.database import reserve_database_url
from dev.processes import find_free_port
from largo.cli import app
from largo.db.creation import create_database
from largo.importer import sicily
from tests.service_builders import build_coverage_file, read_active_release, write_town_extract


@pytest.fixture
def run_command(settings):
    def run_command(*arguments, database_url=settings.database_url):
        environment = {"DATABASE_URL": database_url, "DATA_DIRECTORY": str(settings.data_directory)}
        return CliRunner().invoke(app, list(map(str, arguments)), env=environment)

    return run_command


@pytest.fixture
def absent_database_url(database_url):
    with reserve_database_url(database_url) as url:
        yield url


@pytest.fixture
def extract_url(tmp_path):
    extract_path = write_town_extract(tmp_path)
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield f"http://127.0.0.1:{server.server_port}/{extract_path.name}"
        server.shutdown()


def test_import_prints_a_summary_and_the_new_version(run_command, tmp_path):
    result = run_command("roads", "import", write_town_extract(tmp_path))

    assert "Drivable roads: 0.6 km" in result.output
    assert result.output.endswith("Model version 1 is active.\n")


def test_sicily_import_downloads_its_extract(run_command, engine, extract_url, monkeypatch):
    monkeypatch.setattr(sicily, "EXTRACT_URL", extract_url)
    monkeypatch.setattr(sicily, "ELEVATION_URLS", [])

    run_command("roads", "import-sicily")

    assert read_active_release(engine).version == 1


def test_failed_import_leaves_no_download(run_command, settings, extract_url):
    result = run_command("roads", "import", extract_url, "--elevation", f"{extract_url}.tif")

    assert "HTTP 404" in result.output
    assert list(settings.sources_directory.iterdir()) == []


def test_truncated_extract_leaves_the_active_release(run_command, engine, town_release, tmp_path):
    path = write_town_extract(tmp_path)
    path.write_bytes(path.read_bytes()[:-20])

    result = run_command("roads", "import", path)

    assert result.exit_code == 1
    assert result.output.splitlines()[-1].startswith(f"Error: {path.name}")
    assert read_active_release(engine).version == 1


def test_imported_coverage_is_exported(run_command, town_release, tmp_path):
    path = tmp_path / "areas.geojson"
    path.write_bytes(build_coverage_file("Cefalù"))

    run_command("coverage", "import", path)

    assert json.loads(run_command("coverage", "export").output) == json.loads(path.read_bytes())


def test_rollback_undoes_a_scoring_import(run_command, town_release, tmp_path):
    path = tmp_path / "model.json"
    path.write_text('{"hairpinPenalty": 1}')
    run_command("scoring", "import", path)
    assert json.loads(run_command("scoring", "export").output)["hairpinPenalty"] == 1

    run_command("rollback")

    assert json.loads(run_command("scoring", "export").output)["hairpinPenalty"] == 15


@pytest.mark.parametrize("command", ["serve", "worker", "db migrate", "roads import town.osm"])
def test_unreachable_database_gives_one_line_that_names_the_setting(run_command, command):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/largo"

    result = run_command(*command.split(), database_url=database_url)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "DATABASE_URL" in line


def test_unmigrated_database_names_the_migration_command(run_command, absent_database_url):
    create_database(absent_database_url)

    assert "db:migrate" in run_command("serve", database_url=absent_database_url).output


def test_migration_creates_an_absent_database(run_command, absent_database_url):
    result = run_command("db", "migrate", database_url=absent_database_url)

    assert result.output.endswith("The database schema is current.\n")


def test_first_import_creates_an_absent_database(run_command, absent_database_url, tmp_path):
    extract_path = write_town_extract(tmp_path)

    result = run_command("roads", "import", extract_path, database_url=absent_database_url)

    assert result.output.endswith("Model version 1 is active.\n")


def test_invalid_setting_gives_one_line_that_names_it(run_command):
    result = run_command("db", "migrate", database_url="localhost/largo")

    assert result.output == "Error: Invalid DATABASE_URL: the URL must start with postgresql://\n"
