from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest

from largo.importer.download import fetch_source
from largo.importer.errors import SourceError

CONTENT = bytes(range(256)) * 2000


class FileHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_response({"/missing": 404, "/latest.osm.pbf": 302}.get(self.path, 200))
        self.send_header("Location", "/island.osm.pbf")
        self.send_header("Content-Length", str(len(CONTENT)))
        self.end_headers()
        if self.path != "/missing":
            self.wfile.write(CONTENT[:1000] if self.path == "/interrupted" else CONTENT)


@pytest.fixture(scope="module")
def base_url():
    with ThreadingHTTPServer(("127.0.0.1", 0), FileHandler) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def test_url_is_downloaded_under_its_file_name(base_url, tmp_path):
    path = fetch_source(f"{base_url}/europe/island.osm.pbf?version=2", tmp_path)

    assert (path.name, path.read_bytes()) == ("island.osm.pbf", CONTENT)


def test_redirect_is_followed(base_url, tmp_path):
    assert fetch_source(f"{base_url}/latest.osm.pbf", tmp_path).read_bytes() == CONTENT


def test_urls_with_the_same_file_name_do_not_overwrite_each_other(base_url, tmp_path):
    paths = {fetch_source(f"{base_url}/{tile}/dem.tif", tmp_path) for tile in ("west", "east")}

    assert len(paths) == 2


def test_progress_rises_from_zero_to_one(base_url, tmp_path):
    fractions = []

    fetch_source(f"{base_url}/a.pbf", tmp_path, lambda stage, fraction: fractions.append(fraction))

    assert fractions == sorted(fractions)
    assert 0 == fractions[0] < fractions[1] < fractions[-1] == 1


@pytest.mark.parametrize(
    ("name", "message"),
    [("missing", "returned HTTP 404"), ("interrupted", "could not be downloaded")],
)
def test_failed_download_names_the_url_and_the_cause(base_url, tmp_path, name, message):
    with pytest.raises(SourceError, match=f"{base_url}/{name} {message}"):
        fetch_source(f"{base_url}/{name}", tmp_path)


def test_local_file_is_not_copied(tmp_path):
    path = tmp_path / "town.osm"
    path.touch()

    assert fetch_source(str(path), tmp_path) == path


def test_missing_local_file_is_refused(tmp_path):
    with pytest.raises(SourceError, match="does not exist"):
        fetch_source(str(tmp_path / "town.osm"), tmp_path)
