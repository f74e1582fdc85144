"""The reasons for which an operator's update is refused."""

from largo.importer.errors import SourceError
from largo.scoring.operator_file import InvalidFileError


class UpdateError(Exception):
    """The update does not apply to the current releases."""


# The message of each is written for the operator.
REFUSAL_ERRORS = (UpdateError, SourceError, InvalidFileError)
