"""Commands that change the coverage or the scoring model, or restore an earlier release."""

import json
from pathlib import Path
from typing import Annotated

import typer

from largo.cli.database import begin_update, read_active_release
from largo.scoring.coverage import parse_coverage
from largo.scoring.model import parse_scoring_model
from largo.settings import Settings
from largo.updates.releases import activate_coverage, activate_scoring_model, roll_back_release

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]

commands = typer.Typer()
coverage_commands = typer.Typer(no_args_is_help=True)
scoring_commands = typer.Typer(no_args_is_help=True)


@coverage_commands.command("import")
def import_coverage(file: InputFile) -> None:
    """Replace the covered areas with those of a GeoJSON file."""
    with begin_update(Settings()) as session:
        activate_coverage(session, parse_coverage(file.read_bytes()))


@coverage_commands.command("export")
def export_coverage() -> None:
    """Print the covered areas as GeoJSON."""
    typer.echo(json.dumps(read_active_release(Settings()).coverage))


@scoring_commands.command("import")
def import_scoring_model(file: InputFile) -> None:
    """Replace the scoring model with that of a JSON file."""
    with begin_update(Settings()) as session:
        activate_scoring_model(session, parse_scoring_model(file.read_bytes()))


@scoring_commands.command("export")
def export_scoring_model() -> None:
    """Print the scoring model as JSON."""
    typer.echo(json.dumps(read_active_release(Settings()).scoring_model, indent=2, sort_keys=True))


@commands.command("rollback")
def restore_previous_release() -> None:
    """Undo the latest change of road data, coverage or scoring model."""
    with begin_update(Settings()) as session:
        roll_back_release(session)
