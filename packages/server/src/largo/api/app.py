"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from largo.api.errors import add_error_handlers
from largo.api.request_log import RequestLogMiddleware
from largo.api.resources import open_resources
from largo.api.routers import admin, planning, sharing, status
from largo.settings import Settings

GZIP_LEVEL = 1


def create_app(settings: Settings | None = None) -> FastAPI:
    """Nothing connects or loads until the application starts."""
    settings = settings or Settings()

    @asynccontextmanager
    async def hold_resources(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings) as resources:
            app.state.resources = resources
            yield

    app = FastAPI(
        title="Largo",
        version=version("largo"),
        lifespan=hold_resources,
        max_body_size=settings.max_body_bytes,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry's spans and logs would hold client addresses and installIds.
        telemetry={"tracing": False, "logs": False},
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    app.include_router(planning.router)
    app.include_router(sharing.router)
    app.include_router(status.router)
    if settings.admin_token:
        app.include_router(admin.router, max_body_size=settings.max_upload_bytes)
    return app
