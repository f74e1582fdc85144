"""Runs the API with the preview's endpoints and a fixed operator token."""

import typer
from fastapi import FastAPI
from pydantic import SecretStr

from dev import preview_router
from largo.api.app import create_app
from largo.api.server import run_server
from largo.settings import Settings

DEV_ADMIN_TOKEN = "dev-operator-token"


def create_dev_app() -> FastAPI:
    app = create_app(Settings(admin_token=Settings().admin_token or SecretStr(DEV_ADMIN_TOKEN)))
    app.include_router(preview_router.router)
    return app


def run_api(port: int = 8000) -> None:
    # Loopback only, because the operator token is public.
    run_server("127.0.0.1", port, app_factory="dev.api:create_dev_app")


if __name__ == "__main__":
    typer.run(run_api)
