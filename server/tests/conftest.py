import shutil
from contextlib import ExitStack
from pathlib import Path

import pytest
from alembic import command
from fastapi.testclient import TestClient

from tests.support.data_files import DataFiles
from tests.support.database import create_alembic_config, create_temporary_database
from tests.support.fake_forecast_source import FakeForecastSource
from tests.support.threads import serve_in_thread
from tillera_server.app import create_app
from tillera_server.database import Base, create_database_engine
from tillera_server.reference.repository import import_payload
from tillera_server.settings import ApiSettings


@pytest.fixture(autouse=True)
def clear_optional_settings(monkeypatch):
    for name in ("CORS_ORIGINS", "FORECAST_ATTRIBUTION", "FORECAST_SOURCE_URL"):
        monkeypatch.delenv(name, raising=False)


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        command.upgrade(create_alembic_config(url), "head")
        yield url


@pytest.fixture
def unmigrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def engine(migrated_database_url):
    """An engine on the migrated database, whose tables are empty."""
    engine = create_database_engine(migrated_database_url)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    yield engine
    engine.dispose()


@pytest.fixture
def database_url(engine):
    return engine.url.render_as_string(hide_password=False)


@pytest.fixture
def data_files(tmp_path):
    return DataFiles(shutil.copytree(Path(__file__).with_name("sample_data"), tmp_path / "data"))


@pytest.fixture
def published_payload(engine, data_files):
    payload = data_files.read_payload()
    import_payload(engine, payload)
    return payload


@pytest.fixture
def create_client(database_url):
    with ExitStack() as stack:

        def create(**overrides):
            settings = ApiSettings(**{"database_url": database_url, **overrides})
            return stack.enter_context(TestClient(create_app(settings)))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def forecast_source():
    with serve_in_thread(FakeForecastSource()) as source:
        yield source
