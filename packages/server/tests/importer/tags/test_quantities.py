import pytest

from largo.importer.tags.quantities import (
    parse_incline_percent,
    parse_length_m,
    parse_speed_kmh,
    parse_weight_t,
)


@pytest.mark.parametrize(
    "value", ["2.8", "2,80", " 2.8 ", "2.8m", "2,8 M", "2.8 m.", "2.8 metri", "280 cm", "~2.8"]
)
def test_metric_length_is_exact_in_any_notation(value):
    assert parse_length_m(value) == 2.8


@pytest.mark.parametrize(
    ("value", "expected_m"),
    [("9'", 2.743), ("11'6\"", 3.505), ("11 ft 6 in", 3.505), ("6′6″", 1.981), ("7' 0''", 2.134)],
)
def test_feet_and_inches_convert_to_metres(value, expected_m):
    assert parse_length_m(value) == pytest.approx(expected_m, abs=0.001)


@pytest.mark.parametrize("value", ["3.5;2.5", "2.5-4", "4|2.5|default"])
def test_list_or_range_gives_its_minimum(value):
    assert parse_length_m(value) == 2.5


@pytest.mark.parametrize("value", ["", "narrow", "0", "-2", "nan", "inf", "1e3", "2.5 t", "2.5.1"])
def test_invalid_length_is_unreadable(value):
    assert parse_length_m(value) is None


@pytest.mark.parametrize("value", ["3.5", "3,5", "3.5t", "3.5 T", "3500 kg", "3.500 kg", "35 q"])
def test_metric_weight_is_exact_in_any_notation(value):
    assert parse_weight_t(value) == 3.5


@pytest.mark.parametrize(
    ("value", "expected_t"), [("8 st", 7.257), ("7500 lbs", 3.402), ("8,000 lbs", 3.629)]
)
def test_imperial_weight_converts_to_tonnes(value, expected_t):
    assert parse_weight_t(value) == pytest.approx(expected_t, abs=0.001)


@pytest.mark.parametrize(
    ("value", "expected_kmh"),
    [("50", 50), ("30 mph", 48.28), ("IT:urban", 50), ("DE:zone:30", 30), ("signals", None)],
)
def test_speed_limit_is_in_kilometres_per_hour(value, expected_kmh):
    assert parse_speed_kmh(value) == pytest.approx(expected_kmh, abs=0.01)


@pytest.mark.parametrize(
    ("value", "expected_percent"),
    [("15%", 15), ("-12,5 %", 12.5), ("10°", 17.63), ("0%", 0), ("up", None), ("400%", None)],
)
def test_incline_is_an_unsigned_percentage(value, expected_percent):
    assert parse_incline_percent(value) == pytest.approx(expected_percent, abs=0.01)
