"""Resolves a source, given as a path or a URL, to a local file."""

import tempfile
from pathlib import Path, PurePosixPath

import httpx

from largo.importer.errors import SourceError
from largo.importer.progress import ProgressCallback, ignore_progress, report_stage

TIMEOUT_S = 60


def fetch_source(
    source: str, directory: Path, on_progress: ProgressCallback = ignore_progress
) -> Path:
    """Return the path of source. An HTTP or HTTPS URL is downloaded below directory."""
    if not source.lower().startswith(("http://", "https://")):
        path = Path(source).expanduser()
        if not path.is_file():
            raise SourceError(f"{source} does not exist or is not a file")
        return path
    try:
        return _download_file(httpx.URL(source), directory, on_progress)
    except httpx.HTTPStatusError as error:
        raise SourceError(f"{source} returned HTTP {error.response.status_code}") from error
    except (httpx.HTTPError, httpx.InvalidURL, OSError) as error:
        raise SourceError(f"{source} could not be downloaded: {error}") from error


def _download_file(url: httpx.URL, directory: Path, on_progress: ProgressCallback) -> Path:
    # The name is kept, since it holds the location of an SRTM tile. Two URLs may share a name.
    name = PurePosixPath(url.path).name.strip(".") or "download"
    path = Path(tempfile.mkdtemp(dir=directory)) / name
    stage = f"Downloading {name}"
    with (
        report_stage(on_progress, stage),
        httpx.stream("GET", url, follow_redirects=True, timeout=TIMEOUT_S) as response,
        path.open("wb") as output,
    ):
        response.raise_for_status()
        total_bytes = int(response.headers.get("content-length", 0))
        for chunk in response.iter_bytes():
            output.write(chunk)
            if total_bytes:
                on_progress(stage, response.num_bytes_downloaded / total_bytes)
    return path
