import pytest
from pydantic import ValidationError

from largo.settings import REPOSITORY_DIRECTORY, Settings


def test_redis_prefix_follows_the_database_name():
    assert Settings(database_url="postgresql://localhost/staging").redis_prefix == "largo:staging:"


def test_relative_data_directory_is_below_the_repository():
    assert Settings(data_directory="var").data_directory == REPOSITORY_DIRECTORY / "var"


def test_env_file_may_have_a_byte_order_mark_and_crlf(tmp_path):
    path = tmp_path / ".env"
    path.write_bytes(b"\xef\xbb\xbfMAX_SOCKETS=7\r\nMAPBOX_TOKEN=x\r\n")

    assert Settings(_env_file=path).max_sockets == 7


def test_smtp_host_requires_addresses():
    with pytest.raises(ValidationError, match="SENDER_EMAIL and OPERATOR_EMAIL"):
        Settings(smtp_host="localhost", operator_email="")


def test_invalid_database_url_is_refused_without_quoting_its_password():
    with pytest.raises(ValidationError) as caught:
        Settings(database_url="mysql://largo:secret@localhost/largo")

    assert "secret" not in str(caught.value)
