import pytest
from pydantic import ValidationError

from tillera_server.settings import ApiSettings, DatabaseSettings


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_database_url_selects_the_psycopg_driver(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://user:p%40ss@localhost:5432/name")

    assert settings.database_url == "postgresql+psycopg://user:p%40ss@localhost:5432/name"


@pytest.mark.parametrize(
    "url", ["mysql://user:secret@localhost/a", "secret", "postgresql://user:secret@localhost:x/a"]
)
def test_invalid_database_url_is_refused_without_echoing_the_password(url):
    with pytest.raises(ValidationError, match="expected postgresql://") as error:
        DatabaseSettings(database_url=url)

    assert "secret" not in str(error.value)


def test_cors_origins_is_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example")

    settings = ApiSettings(database_url="postgresql://localhost/name")

    assert settings.cors_origins == ["https://a.example", "https://b.example"]
