"""Assembles the FastAPI application."""

from importlib.metadata import version

from fastapi import FastAPI

from largo.api.routers import planning, sharing


def create_app() -> FastAPI:
    app = FastAPI(
        title="Largo",
        version=version("largo"),
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.snapshot = None
    app.include_router(planning.router)
    app.include_router(sharing.router)
    return app
