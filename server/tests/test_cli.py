import pytest
from typer.testing import CliRunner

from tests.support.paths import DATA_DIRECTORY, SERVER_DIRECTORY
from tests.support.processes import run_process, wait_until
from tillera_server.cli import cli
from tillera_server.reference.repository import read_payload


def run_cli(*arguments, database_url=None):
    return CliRunner().invoke(cli, list(map(str, arguments)), env={"DATABASE_URL": database_url})


def test_committed_openapi_file_is_current(tmp_path):
    output_path = tmp_path / "openapi.json"

    run_cli("export-openapi", output_path)

    assert output_path.read_text() == (SERVER_DIRECTORY / "openapi.json").read_text()


def test_exported_reference_equals_the_served_body(tmp_path, database_url, client):
    output_path = tmp_path / "reference.json"

    run_cli("export-reference", DATA_DIRECTORY, output_path)
    run_cli("import-reference", DATA_DIRECTORY, database_url=database_url)

    assert output_path.read_bytes() == client.get("/reference").content


def test_export_of_invalid_data_writes_no_file(tmp_path, data_files):
    data_files.write_text("version.txt", "0")

    result = run_cli("export-reference", data_files.directory, tmp_path / "reference.json")

    assert result.exit_code == 1
    assert not (tmp_path / "reference.json").exists()


def test_export_to_a_missing_directory_names_the_path(tmp_path):
    result = run_cli("export-openapi", tmp_path / "missing" / "openapi.json")

    assert result.exit_code == 1
    assert "openapi.json" in result.stderr


def test_import_prints_the_row_counts(data_files, database_url):
    result = run_cli("import-reference", data_files.directory, database_url=database_url)

    assert result.stdout == "Imported reference version 1: 2 regions, 2 varieties, 6 standards.\n"


@pytest.mark.usefixtures("published_payload")
def test_repeated_import_succeeds(data_files, database_url):
    result = run_cli("import-reference", data_files.directory, database_url=database_url)

    assert (result.exit_code, result.stdout) == (0, "Reference version 1 is already imported.\n")


def test_import_of_invalid_data_changes_nothing(
    data_files, database_url, engine, published_payload
):
    data_files.write_text("version.txt", "2")
    data_files.replace_text("standards.csv", "80,125", "126,125")

    result = run_cli("import-reference", data_files.directory, database_url=database_url)

    assert result.exit_code == 1
    assert result.stderr.startswith("standards.csv line 2: ")
    assert read_payload(engine) == published_payload


def test_import_without_database_url_names_the_variable(data_files):
    result = run_cli("import-reference", data_files.directory)

    assert result.exit_code == 1
    assert result.stderr == "Environment variable DATABASE_URL: a value is required\n"


def test_import_into_an_unmigrated_database_names_the_remedy(data_files, unmigrated_database_url):
    result = run_cli("import-reference", data_files.directory, database_url=unmigrated_database_url)

    assert result.exit_code == 1
    assert "alembic upgrade head" in result.stderr


def test_scheduler_without_a_source_names_the_variable(database_url):
    result = run_cli("run-scheduler", database_url=database_url)

    assert result.exit_code == 1
    assert result.stderr == "Environment variable FORECAST_SOURCE_URL: a value is required\n"


@pytest.mark.usefixtures("published_payload")
def test_scheduler_refreshes_at_start_and_exits_cleanly_on_sigterm(
    tmp_path, database_url, forecast_source, client
):
    environment = {"DATABASE_URL": database_url, "FORECAST_SOURCE_URL": forecast_source.url}

    with run_process(["tillera-server", "run-scheduler"], environment, tmp_path / "log") as process:
        wait_until(lambda: client.get("/forecast?regionId=DE-BY").status_code == 200)

    assert process.returncode == 0
