"""The error that refuses an import, and its wording."""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from pydantic_core import ErrorDetails

MAX_VALUE_LENGTH = 80


class ReferenceDataError(Exception):
    """The reference data is invalid. The message names the file, the line and the value."""


def get_error_reason(details: ErrorDetails) -> str:
    if details["type"] == "missing" or details["input"] == "":
        return "a value is required"
    return details["msg"].removeprefix("Value error, ")


@contextmanager
def locate_validation_error(location: str) -> Iterator[None]:
    """Re-raise the first pydantic error as a ReferenceDataError that starts with `location`."""
    try:
        yield
    except ValidationError as error:
        details = error.errors()[0]
        field = ".".join(str(part) for part in details["loc"])
        if field and details["type"] != "missing":
            field += f"={details['input']!r:.{MAX_VALUE_LENGTH}}"
        parts = [location, field, get_error_reason(details)]
        raise ReferenceDataError(": ".join(filter(None, parts))) from error
