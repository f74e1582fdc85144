import shutil
from contextlib import nullcontext
from unittest.mock import Mock

import pytest

from largo.db.locks import try_lock
from largo.jobs import runner
from largo.jobs.runner import LOCK_NAME, run_queued_jobs
from largo.jobs.schemas import JobKind, JobState
from largo.scoring.model import ScoringModel
from tests.jobs.builders import add_job, read_job
from tests.service_builders import build_coverage_file, read_active_release

pytestmark = pytest.mark.usefixtures("town_release")


def test_jobs_run_in_the_order_of_their_arrival(settings, engine):
    job_ids = [add_job(settings, engine) for _ in range(3)]

    run_queued_jobs(settings, engine)

    assert [read_job(engine, job_id).model_version for job_id in job_ids] == ["2", "3", "4"]


@pytest.mark.parametrize(
    ("kind", "content", "expected_text"),
    [
        (JobKind.SCORING_MODEL, b'{"hairpinPenalty": -1}', "hairpinPenalty"),
        (JobKind.SCORING_MODEL, b'{"a\\u0000": 1}', "Extra inputs"),
        (JobKind.COVERAGE, build_coverage_file(None), "features.0.properties.name"),
        (JobKind.ROADS, b"<html></html>", "not an OpenStreetMap file"),
    ],
)
def test_invalid_file_fails_the_job_with_its_cause(settings, engine, kind, content, expected_text):
    job_id = add_job(settings, engine, kind, content)

    run_queued_jobs(settings, engine)

    job = read_job(engine, job_id)
    assert job.state == JobState.FAILED
    assert expected_text in job.message
    assert read_active_release(engine).version == 1


def test_unexpected_error_does_not_stop_the_next_job(settings, engine, monkeypatch):
    monkeypatch.setattr(runner, "import_roads", Mock(side_effect=MemoryError))
    job_ids = [add_job(settings, engine, JobKind.ROADS), add_job(settings, engine)]

    run_queued_jobs(settings, engine)

    assert [read_job(engine, job_id).state for job_id in job_ids] == ["failed", "succeeded"]


def test_job_of_a_stopped_worker_fails(settings, engine):
    job_id = add_job(settings, engine, state=JobState.RUNNING)

    run_queued_jobs(settings, engine)

    assert read_job(engine, job_id).state == JobState.FAILED


def test_job_of_a_running_worker_is_not_touched(settings, engine):
    job_id = add_job(settings, engine, state=JobState.RUNNING)

    with try_lock(engine, LOCK_NAME):
        run_queued_jobs(settings, engine)

    assert read_job(engine, job_id).state == JobState.RUNNING


def test_job_that_another_process_failed_activates_nothing(settings, engine, monkeypatch):
    def parse_during_another_sweep(content):
        run_queued_jobs(settings, engine)
        return ScoringModel()

    # The lock is always free, as after a restart of PostgreSQL.
    monkeypatch.setattr(runner, "try_lock", lambda *_: nullcontext(True))
    monkeypatch.setattr(runner, "parse_scoring_model", parse_during_another_sweep)
    add_job(settings, engine)

    run_queued_jobs(settings, engine)

    assert read_active_release(engine).version == 1


def test_missing_upload_names_the_data_directory_setting(settings, engine):
    job_id = add_job(settings, engine)
    shutil.rmtree(settings.data_directory)

    run_queued_jobs(settings, engine)

    assert "DATA_DIRECTORY" in read_job(engine, job_id).message
