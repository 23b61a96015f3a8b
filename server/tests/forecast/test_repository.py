from datetime import UTC, date, datetime, timedelta, timezone

import pytest

from tests.support.forecasts import store_forecast
from tillera_server.forecast.repository import read_forecast

pytestmark = pytest.mark.usefixtures("published_payload")

FETCHED_AT = datetime(2026, 10, 20, 21, tzinfo=UTC)


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected"), [(59, date(2026, 10, 20)), (60, date(2026, 10, 21))]
)
def test_first_day_changes_at_local_midnight(engine, elapsed_minutes, expected):
    store_forecast(engine, "FR-IDF", fetched_at=FETCHED_AT, time_zone=timezone(timedelta(hours=2)))

    days = read_forecast(engine, "FR-IDF", now=FETCHED_AT + timedelta(minutes=elapsed_minutes))

    assert days[0].date == expected


def test_forecast_is_limited_to_the_first_ten_days(engine):
    store_forecast(engine, "FR-IDF", fetched_at=FETCHED_AT, day_count=16)

    days = read_forecast(engine, "FR-IDF", now=FETCHED_AT)

    assert [day.date.day for day in days] == list(range(20, 30))
