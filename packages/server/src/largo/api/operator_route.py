"""Authenticates the operator."""

import secrets
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response, status
from fastapi.routing import APIRoute
from fastapi.security.utils import get_authorization_scheme_param

from largo.api.dependencies import get_resources


class OperatorRoute(APIRoute):
    """Checks the token before the body is read. A dependency would run after the upload."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_operator_request(request: Request) -> Response:
            resources = await get_resources(request)
            _check_token(request, resources.settings.admin_token.get_secret_value())
            return await handle_request(request)

        return handle_operator_request


def _check_token(request: Request, expected_token: str) -> None:
    scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
    # Starlette decodes headers as Latin-1, so this restores the bytes that were sent.
    is_match = secrets.compare_digest(token.encode("latin-1"), expected_token.encode())
    if scheme.lower() != "bearer" or not is_match:
        raise HTTPException(
            status.HTTP_401_UNAUTHORIZED,
            "The Authorization header must be `Bearer ADMIN_TOKEN`.",
            {"WWW-Authenticate": "Bearer"},
        )
