"""Builds and stores forecasts without a source."""

from datetime import UTC, datetime, timedelta, timezone

from sqlalchemy import Engine

from tillera_server.forecast.repository import replace_forecasts
from tillera_server.forecast.schemas import ForecastDay
from tillera_server.forecast.source import PointForecast


def store_forecast(
    engine: Engine,
    region_id: str,
    *,
    fetched_at: datetime | None = None,
    day_count: int = 10,
    time_zone: timezone = UTC,
) -> None:
    """Store `day_count` days that start on the date of `fetched_at`, which defaults to now."""
    fetched_at = fetched_at or datetime.now(UTC)
    days = [
        ForecastDay(date=fetched_at.date() + timedelta(days=index), t_min=4.5, t_max=12, rain_mm=0)
        for index in range(day_count)
    ]
    replace_forecasts(engine, {region_id: PointForecast(time_zone, days)}, fetched_at)
