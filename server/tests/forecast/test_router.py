from datetime import UTC, datetime, timedelta

import pytest

from tests.support.database import record_queries
from tests.support.forecasts import store_forecast

pytestmark = pytest.mark.usefixtures("published_payload")

FORECAST_PATH = "/forecast?regionId=FR-IDF"


def test_forecast_is_an_array_of_days(client, engine):
    now = datetime.now(UTC)
    store_forecast(engine, "FR-IDF", fetched_at=now, day_count=1)

    assert client.get(FORECAST_PATH).json() == [
        {"date": str(now.date()), "tMin": 4.5, "tMax": 12, "rainMm": 0}
    ]


def test_unknown_region_gets_404(client):
    assert client.get("/forecast?regionId=ES-AN").status_code == 404


@pytest.mark.parametrize("path", ["/forecast", "/forecast?regionId=", "/forecast?regionId=%00"])
def test_missing_or_malformed_region_id_gets_422(client, path):
    assert client.get(path).status_code == 422


def test_region_without_rows_gets_503(client, engine):
    store_forecast(engine, "DE-BY")

    assert client.get(FORECAST_PATH).status_code == 503


@pytest.mark.parametrize(("age_hours", "expected"), [(23.9, 200), (24.1, 503)])
def test_forecast_expires_after_24_hours(client, engine, age_hours, expected):
    store_forecast(engine, "FR-IDF", fetched_at=datetime.now(UTC) - timedelta(hours=age_hours))

    assert client.get(FORECAST_PATH).status_code == expected


def test_attribution_is_percent_encoded(create_client, engine):
    store_forecast(engine, "FR-IDF")

    response = create_client(forecast_attribution="Météo 100%").get(FORECAST_PATH)

    assert response.headers["X-Forecast-Attribution"] == "M%C3%A9t%C3%A9o%20100%25"


def test_attribution_header_is_absent_by_default(client, engine):
    store_forecast(engine, "FR-IDF")

    assert "X-Forecast-Attribution" not in client.get(FORECAST_PATH).headers


def test_request_runs_one_query(client, engine):
    store_forecast(engine, "FR-IDF")
    queries = record_queries(client.app.state.engine)

    client.get(FORECAST_PATH)

    assert len(queries) == 1
