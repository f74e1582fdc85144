from dataclasses import asdict, replace

import numpy as np
import pytest

from largo.db.engine import begin_session
from largo.db.models import Dataset, EdgeRestrictionRow, PlaceRow, SegmentRow
from largo.road_graph import storage_segments
from largo.road_graph.network import (
    CarPark,
    Place,
    PlaceKind,
    RestrictionKind,
    RestrictionRule,
    TurnRestriction,
)
from largo.road_graph.storage import delete_dataset, load_network, save_network
from tests.builders import add_road, build_network
from tests.service_builders import (
    build_town_document,
    build_town_network,
    count_rows,
    run_transaction,
)

SPECIAL_TEXT = 'Sant\'Agata\t\\N "{città}" 🚐'


@pytest.fixture(scope="module")
def network():
    document = build_town_document()
    add_road(document, [(0, 0), (-50, 10), (-100, 0)], name=SPECIAL_TEXT, maxheight="2.7")
    add_road(document, [(0, 150), (0, 900)], width="2.7", maxweight="heavy")
    return replace(
        build_network(document),
        turn_restrictions=[TurnRestriction((0, 2, 4), is_mandatory=True)],
        places=[
            Place("n1", SPECIAL_TEXT, PlaceKind.HOTEL, 37.3, 14.2, "Enna", ("NULL", SPECIAL_TEXT)),
            Place("n2", "Enna", PlaceKind.TOWN, 37.5, 14.3),
        ],
        car_parks=[
            CarPark(None, 37.3, 14.2, (RestrictionRule(RestrictionKind.HEIGHT, value=2.1),))
        ],
    )


def save_dataset(engine, network):
    dataset = Dataset(is_sample=False, extract_paths=[])
    run_transaction(engine, save_network, dataset, network)
    return dataset.id


def load_dataset(engine, dataset_id):
    with begin_session(engine) as session:
        return load_network(session, session.get_one(Dataset, dataset_id))


@pytest.mark.parametrize("batch_row_count", [1, 3, 1000])
def test_loaded_network_equals_the_saved_one(engine, network, monkeypatch, batch_row_count):
    monkeypatch.setattr(storage_segments, "BATCH_ROW_COUNT", batch_row_count)

    loaded = load_dataset(engine, save_dataset(engine, network))

    np.testing.assert_equal(asdict(loaded), asdict(network))


def test_segment_columns_keep_their_dtypes(engine, network):
    loaded = load_dataset(engine, save_dataset(engine, network))

    for name, column in vars(network.segments).items():
        assert getattr(loaded.segments, name).dtype == column.dtype, name


def test_deletion_removes_every_row_of_the_dataset(engine, network):
    run_transaction(engine, delete_dataset, save_dataset(engine, network))

    models = (Dataset, SegmentRow, EdgeRestrictionRow, PlaceRow)
    assert [count_rows(engine, model) for model in models] == [0, 0, 0, 0]


def test_deletion_leaves_other_datasets_intact(engine, network):
    retained_id = save_dataset(engine, build_town_network())

    run_transaction(engine, delete_dataset, save_dataset(engine, network))

    np.testing.assert_equal(asdict(load_dataset(engine, retained_id)), asdict(build_town_network()))
