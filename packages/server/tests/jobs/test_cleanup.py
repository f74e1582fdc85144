import os
import time
from uuid import uuid4

import pytest

from largo.jobs.cleanup import clean_up_storage
from largo.jobs.runner import run_queued_jobs
from largo.jobs.schemas import JobKind
from largo.jobs.uploads import JobFiles
from largo.updates.releases import roll_back_release
from tests.jobs.builders import add_job
from tests.service_builders import run_transaction, write_town_extract

pytestmark = pytest.mark.usefixtures("town_release")


@pytest.fixture
def extract_directory(settings, engine, tmp_path):
    job_id = add_job(settings, engine, JobKind.ROADS, write_town_extract(tmp_path).read_bytes())
    run_queued_jobs(settings, engine)
    return JobFiles(settings, job_id).directory


def test_upload_of_a_queued_job_is_kept(settings, engine):
    job_id = add_job(settings, engine)

    clean_up_storage(settings, engine)

    assert JobFiles(settings, job_id).directory.exists()


def test_upload_of_a_finished_job_is_deleted(settings, engine):
    job_id = add_job(settings, engine)
    run_queued_jobs(settings, engine)

    clean_up_storage(settings, engine)

    assert not JobFiles(settings, job_id).directory.exists()


def test_extract_of_a_retained_dataset_is_kept(settings, engine, extract_directory):
    clean_up_storage(settings, engine)

    assert extract_directory.exists()


def test_extract_is_deleted_with_its_dataset(settings, engine, extract_directory):
    run_transaction(engine, roll_back_release)

    clean_up_storage(settings, engine)

    assert not extract_directory.exists()


@pytest.mark.parametrize(
    ("name", "age_hours", "is_kept"),
    [(str(uuid4()), 1, True), (str(uuid4()), 25, False), ("operator-files", 25, True)],
    ids=["download in progress", "abandoned download", "not a download"],
)
def test_directory_without_a_job_is_deleted_once_abandoned(
    settings, engine, name, age_hours, is_kept
):
    directory = settings.sources_directory / name
    directory.mkdir(parents=True)
    modified_at = time.time() - age_hours * 3600
    os.utime(directory, (modified_at, modified_at))

    clean_up_storage(settings, engine)

    assert directory.exists() == is_kept
