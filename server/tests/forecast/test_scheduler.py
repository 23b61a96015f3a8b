import json
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.fake_forecast_source import FakeForecastSource, build_point
from tests.support.forecasts import store_forecast
from tillera_server.forecast.repository import read_forecast
from tillera_server.forecast.scheduler import create_scheduler, refresh_forecasts
from tillera_server.reference.repository import import_payload

NULL_POINT = build_point(t_min=None)


def read_minimums(engine, region_id):
    return [day.t_min for day in read_forecast(engine, region_id, datetime.now(UTC))]


def test_refresh_before_the_first_import_sends_no_request(engine, forecast_source):
    assert refresh_forecasts(engine, forecast_source.url) is False
    assert forecast_source.requests == []


def test_refresh_logs_a_database_error(
    create_client, unmigrated_database_url, forecast_source, caplog
):
    engine = create_client(database_url=unmigrated_database_url).app.state.engine

    refresh_forecasts(engine, forecast_source.url)

    assert "is not migrated" in caplog.text


def test_single_region_accepts_an_object_body(engine, data_files, forecast_source):
    data_files.remove_second_region()
    import_payload(engine, data_files.read_payload())
    forecast_source.set_response(build_point(t_min=7))

    refresh_forecasts(engine, forecast_source.url)

    assert read_minimums(engine, "FR-IDF") == [7] * 10


@pytest.mark.usefixtures("published_payload")
class TestRefresh:
    def test_one_request_lists_every_centroid(self, engine, forecast_source):
        refresh_forecasts(engine, f"{forecast_source.url}/weather/")

        expected_parameters = {
            "latitude": "48.5,48.9",
            "longitude": "2.5,11.4",
            "daily": "temperature_2m_min,temperature_2m_max,precipitation_sum",
            "forecast_days": "10",
            "timezone": "auto",
        }
        assert forecast_source.requests == [("/weather/v1/forecast", expected_parameters)]

    def test_points_are_matched_by_index(self, engine, forecast_source):
        forecast_source.set_response([build_point(t_min=1), build_point(t_min=2)])

        refresh_forecasts(engine, forecast_source.url)

        assert read_minimums(engine, "FR-IDF") == [1] * 10
        assert read_minimums(engine, "DE-BY") == [2] * 10

    def test_day_with_a_null_value_is_dropped(self, engine, forecast_source):
        store_forecast(engine, "FR-IDF")
        point = build_point(temperature_2m_min=list(range(10)), precipitation_sum=[0, None] * 5)
        forecast_source.set_response([point, point])

        refresh_forecasts(engine, forecast_source.url)

        assert read_minimums(engine, "FR-IDF") == [0, 2, 4, 6, 8]

    def test_region_with_only_nulls_keeps_its_earlier_rows(self, engine, forecast_source):
        store_forecast(engine, "FR-IDF")
        forecast_source.set_response([NULL_POINT, build_point(t_min=2)])

        refresh_forecasts(engine, forecast_source.url)

        assert read_minimums(engine, "FR-IDF") == [4.5] * 10
        assert read_minimums(engine, "DE-BY") == [2] * 10

    def test_days_end_at_midnight_in_the_time_zone_of_the_source(self, engine, forecast_source):
        point = {**build_point(), "utc_offset_seconds": 7200}
        forecast_source.set_response([point, point])
        local_midnight = datetime.now(UTC).replace(hour=22, minute=0)

        refresh_forecasts(engine, forecast_source.url)

        assert len(read_forecast(engine, "FR-IDF", now=local_midnight)) == 9

    @pytest.mark.parametrize(
        ("status", "body", "expected_cause"),
        [
            (429, {"error": True, "reason": "Too many requests"}, "Too many requests"),
            (503, "Service Unavailable", "status 503"),
            (200, json.dumps([build_point()] * 2)[:-40], "invalid response body"),
            (200, [build_point()], "expected 2 points, received 1"),
            (200, [build_point(precipitation_sum=[0])] * 2, "invalid response body"),
            (200, [build_point(time=["2026-10-20"] * 10)] * 2, "repeats a date"),
            (200, [build_point(t_min=float("nan"))] * 2, "finite number"),
            (200, [NULL_POINT] * 2, "no region has a day without null values"),
        ],
        ids=["429", "503", "truncated", "too few", "short series", "repeated", "NaN", "all null"],
    )
    def test_failure_is_logged_and_keeps_the_earlier_rows(
        self, engine, forecast_source, caplog, status, body, expected_cause
    ):
        store_forecast(engine, "FR-IDF")
        forecast_source.set_response(body, status)

        refresh_forecasts(engine, forecast_source.url)

        assert expected_cause in caplog.text
        assert read_minimums(engine, "FR-IDF") == [4.5] * 10

    def test_unreachable_source_is_logged(self, engine, caplog):
        with FakeForecastSource() as source:
            closed_url = source.url

        refresh_forecasts(engine, closed_url)

        assert "request to FORECAST_SOURCE_URL failed" in caplog.text

    def test_job_repeats_every_three_hours(self, engine, forecast_source):
        [job] = create_scheduler(engine, forecast_source.url).get_jobs()

        assert job.trigger.interval == timedelta(hours=3)

    def test_failed_job_is_retried_after_one_minute(self, engine, forecast_source):
        forecast_source.set_response("Service Unavailable", 503)
        [job] = create_scheduler(engine, forecast_source.url).get_jobs()

        job.func()

        assert (job.next_run_time - datetime.now(UTC)).total_seconds() == pytest.approx(60, abs=5)
