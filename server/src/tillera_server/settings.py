"""Settings, read from environment variables with the same names in upper case."""

from typing import Annotated

from pydantic import HttpUrl, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class DatabaseSettings(BaseSettings):
    # DATABASE_URL can hold a password, so validation errors must not echo their input.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        message = "expected postgresql://user:password@host:port/name"
        try:
            url = make_url(database_url)
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if url.get_backend_name() not in {"postgresql", "postgres"}:
            raise ValueError(message)
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


class ApiSettings(DatabaseSettings):
    cors_origins: Annotated[list[str], NoDecode] = []
    forecast_attribution: str = ""

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        if isinstance(origins, str):
            return origins.replace(",", " ").split()
        return origins


class SchedulerSettings(DatabaseSettings):
    forecast_source_url: HttpUrl
