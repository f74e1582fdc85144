from largo.db.models import Dataset, Release
from largo.scoring.model import ScoringModel
from largo.updates.pruning import MAX_DATASET_COUNT, MAX_RELEASE_COUNT, prune_releases
from largo.updates.releases import activate_scoring_model, roll_back_release
from tests.service_builders import activate_town, count_rows, run_transaction


def test_oldest_datasets_are_pruned(engine):
    for _ in range(MAX_DATASET_COUNT + 2):
        run_transaction(engine, activate_town)

    run_transaction(engine, prune_releases)

    assert count_rows(engine, Dataset) == MAX_DATASET_COUNT


def test_oldest_releases_of_one_dataset_are_pruned(engine, town_release):
    for _ in range(MAX_RELEASE_COUNT):
        run_transaction(engine, activate_scoring_model, ScoringModel())

    run_transaction(engine, prune_releases)

    assert count_rows(engine, Release) == MAX_RELEASE_COUNT


def test_rollback_works_after_pruning(engine):
    releases = [run_transaction(engine, activate_town) for _ in range(MAX_DATASET_COUNT + 1)]
    run_transaction(engine, prune_releases)

    restored = run_transaction(engine, roll_back_release)

    assert restored.dataset_id == releases[-2].dataset_id


def test_rolled_back_dataset_is_pruned(engine, town_release):
    run_transaction(engine, activate_town)
    run_transaction(engine, roll_back_release)

    run_transaction(engine, prune_releases)

    assert count_rows(engine, Dataset) == 1
