import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from tests.support.forecasts import store_forecast
from tests.support.paths import SERVER_DIRECTORY
from tests.support.processes import LOOPBACK_HOST, run_uvicorn

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def base_url(tmp_path, database_url, engine, published_payload):
    for region in published_payload.regions:
        store_forecast(engine, region.id)
    with run_uvicorn("tillera_server.app:create_app", database_url, tmp_path / "log") as port:
        yield f"http://{LOOPBACK_HOST}:{port}"


# The API is read-only, so the examples of one operation can share a server.
@schema.parametrize()
@settings(
    max_examples=100,
    derandomize=True,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
def test_generated_request_gets_a_documented_response(case, base_url):
    response = case.call_and_validate(base_url=base_url)

    assert response.status_code < 500


def test_forecast_of_a_known_region_matches_the_schema(base_url):
    case = schema["/forecast"]["GET"].Case(query={"regionId": "FR-IDF"})

    assert case.call_and_validate(base_url=base_url).status_code == 200
