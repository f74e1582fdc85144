"""Reports an expected failure of a command as one line, without a traceback."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from psycopg.errors import InsufficientPrivilege
from pydantic import ValidationError
from typer.core import TyperGroup

from largo.db.engine import CONNECTION_ERRORS, describe_connection_error
from largo.settings import Settings
from largo.updates.errors import REFUSAL_ERRORS


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except CONNECTION_ERRORS as error:
        sys.exit(f"Error: {describe_connection_error(error)}")
    except InsufficientPrivilege as error:
        sys.exit(f"Error: The role of DATABASE_URL lacks a privilege ({error})")
    except REFUSAL_ERRORS as error:
        sys.exit(f"Error: {error}")
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        sys.exit(f"Error: {_describe_invalid_setting(error)}")


class ErrorReportingGroup(TyperGroup):
    def invoke(self, ctx: Any) -> object:  # noqa: ANN401 (the base type of ctx is private)
        with exit_on_error():
            return super().invoke(ctx)


def _describe_invalid_setting(error: ValidationError) -> str:
    detail = error.errors()[0]
    name = str(detail["loc"][0]).upper() if detail["loc"] else "settings"
    return f"Invalid {name}: {detail['msg'].removeprefix('Value error, ')}"
