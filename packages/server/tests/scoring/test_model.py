import pytest

from largo.scoring.model import ScoringModel, parse_scoring_model
from largo.scoring.operator_file import InvalidFileError


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_file_changes_only_the_fields_that_it_names(encoding):
    content = '{\r\n  "narrowPenalty": 70\r\n}\r\n'.encode(encoding)

    assert parse_scoring_model(content) == ScoringModel(narrow_penalty=70)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b'{"narowPenalty": 70}', "narowPenalty: Extra inputs are not permitted"),
        (b'{"narrowPenalty": 170}', "narrowPenalty: .* less than or equal to 100"),
        (b'{"narrowPenalty": NaN}', "narrowPenalty"),
        (b'{"narrowPenalty": true}', "narrowPenalty"),
        (b'{"narrowMarginM": "0,3"}', "narrowMarginM"),
        (b'{"steepPenalty": 5, "steepPenalty": 50}', "steepPenalty: Field appears twice"),
        (b'{"tightScore": 90}', "tightScore must not exceed goodScore"),
        (b'{\n"narrowMarginM": 0,3}', "not valid JSON: .* line 2"),
        (b"", "not valid JSON"),
        (b'{"\xe8": 1}', "not UTF-8"),
        (b"[]", "file: "),
    ],
)
def test_invalid_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        parse_scoring_model(content)
