"""The job that fills the forecast table, and its schedule."""

import logging
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from tillera_server.database import describe_database_error
from tillera_server.forecast.repository import replace_forecasts
from tillera_server.forecast.source import ForecastSourceError, fetch_forecasts
from tillera_server.reference.repository import read_centroids

REFRESH_INTERVAL = timedelta(hours=3)
RETRY_DELAY = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def create_scheduler(engine: Engine, source_url: str) -> BlockingScheduler:
    def run_job() -> None:
        if not refresh_forecasts(engine, source_url):
            job.modify(next_run_time=datetime.now(UTC) + RETRY_DELAY)

    scheduler = BlockingScheduler(timezone=UTC)
    job = scheduler.add_job(
        run_job,
        "interval",
        seconds=REFRESH_INTERVAL.total_seconds(),
        # By default the first run waits a whole interval, and a run 1 second late is skipped.
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    return scheduler


def refresh_forecasts(engine: Engine, source_url: str) -> bool:
    """Refresh every region and return True, or log the cause and keep the stored rows."""
    try:
        centroids = read_centroids(engine)
        if not centroids:
            logger.error("Forecast refresh failed: no regions; run `import-reference` first.")
            return False
        points = fetch_forecasts(source_url, list(centroids.values()))
        # The source returns the coordinates of its grid cells, so points are matched by index.
        forecasts = {
            region_id: point
            for region_id, point in zip(centroids, points, strict=True)
            if point.days
        }
        if not forecasts:
            raise ForecastSourceError("no region has a day without null values")
        replace_forecasts(engine, forecasts, fetched_at=datetime.now(UTC))
    except ForecastSourceError as error:
        logger.error("Forecast refresh failed: %s", error)
        return False
    except SQLAlchemyError as error:
        logger.error("Forecast refresh failed: %s", describe_database_error(error))
        return False
    logger.info("Refreshed the forecast of %d of %d regions.", len(forecasts), len(centroids))
    return True
