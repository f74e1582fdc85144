"""Turns exceptions into replies, and describes those replies for OpenAPI."""

import json
from typing import Any

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from largo.db.engine import CONNECTION_ERRORS
from largo.sharing.records import DeletedInstallError
from largo.updates.errors import UpdateError

MAX_REPORTED_ERROR_COUNT = 20
DATABASE_RETRY_AFTER_S = 5
ERROR_DESCRIPTIONS = {
    400: "The body cannot be decoded",
    410: "The data of the install was deleted",
    413: "The body is too large",
    429: "A rate or concurrency limit is exceeded",
    503: "No road data is loaded, or the database is unavailable",
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {code: {"description": ERROR_DESCRIPTIONS[code]} for code in status_codes}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(RequestValidationError)(_handle_invalid_request)
    app.exception_handler(DeletedInstallError)(_handle_deleted_install)
    app.exception_handler(UpdateError)(_handle_refused_update)
    for error_class in CONNECTION_ERRORS:
        app.exception_handler(error_class)(_handle_database_outage)


async def _handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
    """Leave out the input, which may be huge, NaN or a lone surrogate. The body is ASCII."""
    details = [
        {key: detail[key] for key in ("loc", "msg", "type")}
        for detail in error.errors()[:MAX_REPORTED_ERROR_COUNT]
    ]
    return Response(
        json.dumps({"detail": details}),
        status.HTTP_422_UNPROCESSABLE_CONTENT,
        media_type="application/json",
    )


async def _handle_deleted_install(request: Request, error: DeletedInstallError) -> Response:
    return JSONResponse({"detail": str(error)}, status.HTTP_410_GONE)


async def _handle_refused_update(request: Request, error: UpdateError) -> Response:
    return JSONResponse({"detail": str(error)}, status.HTTP_409_CONFLICT)


async def _handle_database_outage(request: Request, error: Exception) -> Response:
    return JSONResponse(
        {"detail": "The database is unavailable."},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        {"Retry-After": str(DATABASE_RETRY_AFTER_S)},
    )
