from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until
from largo.db.engine import begin_session
from largo.scoring.coverage import parse_coverage
from largo.scoring.model import ScoringModel
from largo.updates.errors import UpdateError
from largo.updates.releases import activate_coverage, activate_scoring_model, roll_back_release
from tests.service_builders import (
    activate_town,
    build_coverage_file,
    has_blocked_connection,
    read_active_release,
    run_transaction,
)

COVERAGE = parse_coverage(build_coverage_file("Gangi"))


def set_hairpin_penalty(engine, penalty):
    return run_transaction(engine, activate_scoring_model, ScoringModel(hairpin_penalty=penalty))


def test_first_release_covers_the_nine_towns(town_release):
    assert len(town_release.coverage["features"]) == 9


def test_new_dataset_keeps_the_coverage_and_the_scoring_model(engine, town_release):
    run_transaction(engine, activate_coverage, COVERAGE)
    previous = set_hairpin_penalty(engine, 1)

    release = run_transaction(engine, activate_town)

    assert (release.coverage, release.scoring_model) == (previous.coverage, previous.scoring_model)


def test_concurrent_updates_both_take_effect(engine, town_release):
    with ThreadPoolExecutor() as executor, begin_session(engine) as session:
        activate_coverage(session, COVERAGE)
        other_update = executor.submit(set_hairpin_penalty, engine, 1)
        wait_until(lambda: other_update.done() or has_blocked_connection(engine))

    release = read_active_release(engine)
    assert len(release.coverage["features"]) == 1
    assert release.scoring_model["hairpinPenalty"] == 1


def test_rollback_restores_the_previous_dataset_under_a_new_version(engine, town_release):
    run_transaction(engine, activate_town)

    release = run_transaction(engine, roll_back_release)

    assert (release.version, release.dataset_id) == (3, town_release.dataset_id)


def test_repeated_rollback_goes_further_back(engine, town_release):
    for penalty in (1, 2, 3):
        set_hairpin_penalty(engine, penalty)

    run_transaction(engine, roll_back_release)
    release = run_transaction(engine, roll_back_release)

    assert release.scoring_model["hairpinPenalty"] == 1


def test_update_before_the_first_import_is_refused(engine):
    with pytest.raises(UpdateError, match="roads:import"):
        set_hairpin_penalty(engine, 1)
