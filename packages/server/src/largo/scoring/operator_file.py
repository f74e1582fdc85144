"""Parsing of the JSON files that an operator uploads."""

import json
from typing import TypeVar

from pydantic import BaseModel, ValidationError

MAX_REPORTED_ERROR_COUNT = 5

ModelT = TypeVar("ModelT", bound=BaseModel)


class InvalidFileError(ValueError):
    """The message names the field, or the line and column, of each error."""


def parse_operator_file(content: bytes, model_class: type[ModelT]) -> ModelT:
    """Validate JSON in UTF-8 or UTF-16, with or without a byte order mark."""
    try:
        document = json.loads(content, object_pairs_hook=_build_object, parse_int=float)
        return model_class.model_validate(document)
    except UnicodeDecodeError as error:
        raise InvalidFileError(f"file is not UTF-8: invalid byte at {error.start}") from error
    except json.JSONDecodeError as error:
        raise InvalidFileError(f"file is not valid JSON: {error}") from error
    except RecursionError as error:
        raise InvalidFileError("file is nested too deeply") from error
    except ValidationError as error:
        raise InvalidFileError(_format_errors(error)) from error


def _build_object(members: list[tuple[str, object]]) -> dict[str, object]:
    json_object: dict[str, object] = {}
    for key, value in members:
        if key in json_object:
            raise InvalidFileError(f"{key}: Field appears twice")
        json_object[key] = value
    return json_object


def _format_errors(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'file'}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_ERROR_COUNT]
    )
