"""Reads and replaces forecasts in the database."""

from collections.abc import Mapping
from datetime import datetime, time, timedelta

from sqlalchemy import Engine, bindparam, delete, insert, select

from tillera_server.database import fetch_rows
from tillera_server.forecast.models import ForecastDayRecord
from tillera_server.forecast.schemas import FORECAST_DAY_COUNT, ForecastDay
from tillera_server.forecast.source import PointForecast
from tillera_server.reference.models import RegionRecord

MAX_FORECAST_AGE = timedelta(hours=24)

# The outer join yields no row for an unknown region, and one null row for a region without days.
FORECAST_QUERY = (
    select(
        ForecastDayRecord.date,
        ForecastDayRecord.t_min,
        ForecastDayRecord.t_max,
        ForecastDayRecord.rain_mm,
    )
    .select_from(RegionRecord)
    .outerjoin(
        ForecastDayRecord,
        (ForecastDayRecord.region_id == RegionRecord.id)
        & (ForecastDayRecord.ends_at > bindparam("now"))
        & (ForecastDayRecord.fetched_at >= bindparam("min_fetched_at")),
    )
    .where(RegionRecord.id == bindparam("region_id"))
    .order_by(ForecastDayRecord.date)
    .limit(FORECAST_DAY_COUNT)
)


def read_forecast(engine: Engine, region_id: str, now: datetime) -> list[ForecastDay] | None:
    """Return the fresh days from the region's local today on, or None for an unknown region."""
    rows = fetch_rows(
        engine, FORECAST_QUERY, region_id=region_id, now=now, min_fetched_at=now - MAX_FORECAST_AGE
    )
    if not rows:
        return None
    return [ForecastDay.model_validate(row._asdict()) for row in rows if row.date is not None]


def replace_forecasts(
    engine: Engine, forecasts: Mapping[str, PointForecast], fetched_at: datetime
) -> None:
    """Replace the days of the regions in `forecasts`, each of which has at least one day."""
    rows = [
        {
            **day.model_dump(by_alias=False),
            "region_id": region_id,
            "ends_at": datetime.combine(day.date + timedelta(days=1), time.min, forecast.time_zone),
            "fetched_at": fetched_at,
        }
        for region_id, forecast in forecasts.items()
        for day in forecast.days
    ]
    with engine.begin() as connection:
        connection.execute(
            delete(ForecastDayRecord).where(ForecastDayRecord.region_id.in_(forecasts))
        )
        connection.execute(insert(ForecastDayRecord), rows)
