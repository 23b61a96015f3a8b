"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic.config import Config
from pydantic_settings import SettingsConfigDict
from sqlalchemy import Engine, NullPool, create_engine, event, make_url, text

from tests.support.paths import SERVER_DIRECTORY
from tillera_server.settings import DatabaseSettings


class DevelopmentSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql://postgres@127.0.0.1:5432/tillera_dev"


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    server_url = make_url(DevelopmentSettings().database_url)
    name = f"tillera_test_{uuid4().hex}"
    maintenance_engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with maintenance_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def record_queries(engine: Engine) -> list[str]:
    """Return a list that receives every statement that `engine` executes from now on."""
    statements: list[str] = []

    @event.listens_for(engine, "before_cursor_execute", named=True)
    def append_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    return statements
