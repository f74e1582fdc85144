"""The `largo` command.

A command that needs the importer imports it when it runs, so that `serve` does not load GDAL.
"""

import typer

from largo.cli import releases, roads, service
from largo.cli.errors import ErrorReportingGroup

app = typer.Typer(
    cls=ErrorReportingGroup,
    help="Run and operate the Largo server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(service.commands)
app.add_typer(releases.commands)
app.add_typer(service.database_commands, name="db", help="Manage the database schema.")
app.add_typer(roads.commands, name="roads", help="Import road data.")
app.add_typer(releases.coverage_commands, name="coverage", help="Manage the covered areas.")
app.add_typer(releases.scoring_commands, name="scoring", help="Manage the scoring model.")
