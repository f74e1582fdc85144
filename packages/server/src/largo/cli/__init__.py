"""The `largo` command."""

import json
from pathlib import Path

import typer

from largo.api.app import create_app

app = typer.Typer()


@app.callback()
def describe_command() -> None:
    """Run and operate the Largo server."""


@app.command("openapi")
def write_openapi(path: Path) -> None:
    """Write openapi.json."""
    path.write_text(json.dumps(create_app().openapi(), indent=2) + "\n")
