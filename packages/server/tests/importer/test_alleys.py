import pytest

from tests.builders import build_network
from tests.scoring.builders import add_walls, build_street


def estimate_probability(document):
    return build_network(document).segments.alley_probability.item()


def test_walled_street_under_three_metres_is_an_alley():
    assert estimate_probability(add_walls(build_street(name="Via Roma"), gap_m=2.8)) == 1


def test_wide_walled_street_is_not_an_alley():
    assert estimate_probability(add_walls(build_street(), gap_m=7)) == 0


@pytest.mark.parametrize(
    "tags", [{"name": "Vicolo Stretto"}, {"name": "RONCO II"}, {"service": "alley"}], ids=str
)
def test_name_or_service_tag_makes_an_alley_likely(tags):
    assert 0.5 < estimate_probability(build_street(tags)) < 1


def test_alley_word_inside_a_name_does_not_count():
    assert estimate_probability(build_street(name="Via Giambattista Vico")) == 0


def test_probability_grows_with_the_walled_share():
    partly_walled = estimate_probability(add_walls(build_street(), gap_m=4, east=20))

    assert 0 < partly_walled < estimate_probability(add_walls(build_street(), gap_m=4))
