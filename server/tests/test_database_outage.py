import time

import pytest

from tests.support.forecasts import store_forecast
from tests.support.processes import LOOPBACK_HOST
from tests.support.tcp_proxy import TcpProxy
from tests.support.threads import serve_in_thread

PATHS = ["/reference", "/forecast?regionId=FR-IDF", "/health"]


@pytest.fixture
def proxy(engine):
    with serve_in_thread(TcpProxy((engine.url.host, engine.url.port or 5432))) as proxy:
        yield proxy


@pytest.fixture
def client(create_client, engine, proxy, published_payload):
    store_forecast(engine, "FR-IDF")
    proxy_url = engine.url.set(host=LOOPBACK_HOST, port=proxy.server_address[1])
    return create_client(database_url=proxy_url.render_as_string(hide_password=False))


def assert_503_before_app_timeout(client, path):
    started_at = time.monotonic()

    response = client.get(path)

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unavailable."}
    assert time.monotonic() - started_at < 10


@pytest.mark.parametrize("path", PATHS)
def test_stopped_database_gives_503(client, proxy, path):
    client.get(path)

    proxy.start_outage()

    assert_503_before_app_timeout(client, path)


def test_stalled_new_connection_gives_503(client, proxy):
    proxy.start_stall()

    assert_503_before_app_timeout(client, "/health")


def test_stalled_pooled_connection_gives_503(client, proxy):
    client.get("/health")

    proxy.start_stall()

    assert_503_before_app_timeout(client, "/health")


@pytest.mark.parametrize("path", PATHS)
def test_api_recovers_after_an_outage(client, proxy, path):
    proxy.start_outage()
    client.get(path)

    proxy.restore_service()

    assert client.get(path).status_code == 200


@pytest.mark.parametrize("path", PATHS)
def test_first_request_after_a_database_restart_succeeds(client, proxy, path):
    client.get(path)

    proxy.start_outage()
    proxy.restore_service()

    assert client.get(path).status_code == 200
