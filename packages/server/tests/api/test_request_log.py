import logging

import pytest

from largo.api.request_log import RedactingFormatter


def find_street(name):
    return {}[name]


def test_logged_exception_has_its_stack_and_type_but_not_its_message():
    search_text = "Via Segreta"
    with pytest.raises(KeyError) as caught:
        find_street(search_text)
    record = logging.makeLogRecord({"exc_info": (caught.type, caught.value, caught.tb)})

    text = RedactingFormatter().format(record)

    assert "find_street" in text
    assert "KeyError" in text
    assert search_text not in text
