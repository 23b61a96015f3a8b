from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from sqlalchemy import event
from sqlalchemy.exc import IntegrityError

from tests.support.forecasts import store_forecast
from tillera_server.forecast.repository import read_forecast
from tillera_server.reference.errors import ReferenceDataError
from tillera_server.reference.repository import import_payload, read_payload


@pytest.fixture
def second_payload(published_payload, data_files):
    """Version 2, which differs from the published version in every table."""
    data_files.write_text("version.txt", "2")
    data_files.remove_second_region()
    data_files.replace_text("regions.geojson", "-de-France", " de France")
    data_files.replace_text("varieties.csv", "60.5", "65")
    data_files.replace_text("standards.csv", "115", "120")
    return data_files.read_payload()


def test_higher_version_replaces_the_data(engine, second_payload):
    assert import_payload(engine, second_payload) is True
    assert read_payload(engine) == second_payload


def test_same_version_with_same_content_is_not_imported(engine, published_payload):
    assert import_payload(engine, published_payload) is False


def test_same_version_with_other_content_is_refused(engine, published_payload, second_payload):
    with pytest.raises(ReferenceDataError, match=r"version\.txt line 1: version=1: .* 2 or higher"):
        import_payload(engine, second_payload.model_copy(update={"version": 1}))

    assert read_payload(engine) == published_payload


def test_lower_version_is_refused(engine, published_payload, second_payload):
    import_payload(engine, second_payload)

    with pytest.raises(ReferenceDataError, match="3 or higher"):
        import_payload(engine, published_payload)


def test_import_that_fails_midway_changes_nothing(engine, published_payload, second_payload):
    second_payload.standards[-1].variety_id = "unknown"

    with pytest.raises(IntegrityError):
        import_payload(engine, second_payload)

    assert read_payload(engine) == published_payload


def test_import_keeps_the_forecast_of_a_remaining_region(engine, second_payload):
    store_forecast(engine, "FR-IDF")

    import_payload(engine, second_payload)

    assert len(read_forecast(engine, "FR-IDF", datetime.now(UTC))) == 10


def test_import_removes_a_withdrawn_region_that_has_a_forecast(engine, second_payload):
    store_forecast(engine, "DE-BY")

    import_payload(engine, second_payload)

    assert read_forecast(engine, "DE-BY", datetime.now(UTC)) is None


def test_concurrent_imports_publish_once(engine, second_payload):
    with ThreadPoolExecutor(4) as executor:
        results = executor.map(import_payload, [engine] * 4, [second_payload] * 4)

    assert sorted(results) == [False, False, False, True]


def test_reader_gets_the_old_version_after_each_statement_of_an_import(
    engine, create_client, published_payload, second_payload
):
    bodies = []

    @event.listens_for(engine, "after_cursor_execute")
    def request_reference(*_):
        # A new app has an empty body cache, so it reads every table.
        bodies.append(create_client().get("/reference").content)

    import_payload(engine, second_payload)

    assert set(bodies) == {published_payload.serialize_body()}


def test_import_committed_between_the_queries_of_a_reader_is_not_mixed_in(
    engine, client, published_payload, second_payload
):
    import_results = []

    @event.listens_for(client.app.state.engine, "after_cursor_execute", named=True)
    def import_after_regions_query(statement, **_):
        if "FROM regions" in statement:
            import_results.append(import_payload(engine, second_payload))

    response = client.get("/reference")

    assert import_results == [True]
    assert response.content == published_payload.serialize_body()
