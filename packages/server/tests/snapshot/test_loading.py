from largo.scoring.model import ScoringModel
from largo.sharing.records import store_report
from largo.snapshot.loading import load_snapshot
from largo.updates.releases import activate_scoring_model
from tests.service_builders import activate_town, build_report, run_transaction


def test_empty_database_has_no_snapshot(engine):
    assert load_snapshot(engine) is None


def test_unchanged_database_keeps_the_snapshot(engine, town_release):
    snapshot = load_snapshot(engine)

    assert load_snapshot(engine, snapshot) is snapshot


def test_new_scoring_model_reuses_the_loaded_dataset(engine, town_release):
    previous = load_snapshot(engine)
    run_transaction(engine, activate_scoring_model, ScoringModel(hairpin_penalty=1))

    snapshot = load_snapshot(engine, previous)

    assert snapshot.context.model.hairpin_penalty == 1
    assert snapshot.dataset is previous.dataset


def test_new_report_leaves_the_previous_snapshot_unchanged(engine, town_release):
    previous = load_snapshot(engine)
    run_transaction(engine, store_report, build_report())

    snapshot = load_snapshot(engine, previous)

    assert snapshot.context.report_counts.sum() == 1
    assert previous.context.report_counts.sum() == 0


def test_report_survives_a_new_import(engine, town_release):
    run_transaction(engine, store_report, build_report())
    previous = load_snapshot(engine)
    release = run_transaction(engine, activate_town)

    snapshot = load_snapshot(engine, previous)

    assert snapshot.dataset.id == release.dataset_id
    assert snapshot.context.report_counts.sum() == 1
