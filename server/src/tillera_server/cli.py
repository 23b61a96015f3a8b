"""The `tillera-server` command."""

import json
import logging
import signal
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from tillera_server.app import create_api
from tillera_server.database import create_database_engine, describe_database_error
from tillera_server.forecast.scheduler import create_scheduler
from tillera_server.reference.errors import ReferenceDataError, get_error_reason
from tillera_server.reference.files.directory import read_directory
from tillera_server.reference.repository import import_payload
from tillera_server.settings import DatabaseSettings, SchedulerSettings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

DataDirectory = Annotated[
    Path, typer.Argument(exists=True, file_okay=False, help="Directory with the five data files.")
]
OutputFile = Annotated[Path, typer.Argument(dir_okay=False, help="File to write.")]
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


@cli.command()
def import_reference(directory: DataDirectory) -> None:
    """Validate the reference data in DIRECTORY and publish it in one transaction."""
    settings = load_settings(DatabaseSettings)
    with report_errors(), open_engine(settings) as engine:
        payload = read_directory(directory)
        has_changed = import_payload(engine, payload)
    if has_changed:
        typer.echo(
            f"Imported reference version {payload.version}: {len(payload.regions)} regions, "
            f"{len(payload.varieties)} varieties, {len(payload.standards)} standards."
        )
    else:
        typer.echo(f"Reference version {payload.version} is already imported.")


@cli.command()
def export_reference(directory: DataDirectory, file: OutputFile) -> None:
    """Write to FILE what GET /reference serves after importing DIRECTORY. Needs no database."""
    with report_errors():
        file.write_bytes(read_directory(directory).serialize_body())


@cli.command()
def export_openapi(file: OutputFile) -> None:
    """Write the OpenAPI document to FILE. Needs no database."""
    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    with report_errors():
        file.write_bytes(document.encode())


@cli.command()
def run_scheduler() -> None:
    """Refresh the forecast from FORECAST_SOURCE_URL now and every three hours."""
    settings = load_settings(SchedulerSettings)
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("tillera_server").setLevel(logging.INFO)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with open_engine(settings) as engine, suppress(KeyboardInterrupt):
        create_scheduler(engine, str(settings.forecast_source_url)).start()


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(
            "\n".join(
                f"Environment variable {str(details['loc'][0]).upper()}: "
                f"{get_error_reason(details)}"
                for details in error.errors()
            )
        )


@contextmanager
def open_engine(settings: DatabaseSettings) -> Iterator[Engine]:
    engine = create_database_engine(settings.database_url)
    try:
        yield engine
    finally:
        engine.dispose()


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn the errors that an operator can correct into one line without a traceback."""
    try:
        yield
    except (ReferenceDataError, OSError) as error:
        exit_with_error(str(error))
    except SQLAlchemyError as error:
        exit_with_error(describe_database_error(error))


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(code=1)
