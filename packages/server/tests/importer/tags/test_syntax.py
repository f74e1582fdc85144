import pytest

from largo.importer.tags.syntax import parse_conditional


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("no @ (Nov-Apr)", [("no", "Nov-Apr")]),
        ("no@wet", [("no", "wet")]),
        ("no @ (Mo-Fr 08:00-20:00; Sa)", [("no", "Mo-Fr 08:00-20:00; Sa")]),
        ("no @ Mo-Fr 08:00-20:00; Sa", [("no", "Mo-Fr 08:00-20:00; Sa")]),
        ("destination @ (Mo; Tu); no @ Su", [("destination", "Mo; Tu"), ("no", "Su")]),
        ("delivery;destination @ (Mo)", [("delivery;destination", "Mo")]),
        ("no @ (Su);", [("no", "Su")]),
        ("Mo-Fr", [("Mo-Fr", "")]),
        ("", []),
    ],
)
def test_conditional_splits_into_values_and_conditions(text, expected):
    assert parse_conditional(text) == expected
