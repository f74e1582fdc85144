from uuid import uuid4

import pytest

from largo.jobs.uploads import FileRole, JobFiles
from tests.jobs.builders import save_upload


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("N37E014.hgt.zip", "N37E014.hgt.zip"),
        ("../../terrain.tif", "terrain.tif"),
        ("C:\\Dati\\città alta.tif", "citt__alta.tif"),
        ("..", "upload"),
        (None, "upload"),
        ("a" * 300 + ".tif", "a" * 96 + ".tif"),
    ],
)
def test_upload_is_saved_in_the_job_directory_under_a_safe_name(settings, name, expected_name):
    files = JobFiles(settings, uuid4())

    save_upload(files, FileRole.ELEVATION, b"content", name)

    assert [path.name for path in files.list_paths(FileRole.ELEVATION)] == [expected_name]
