import httpx
import pytest

from tests.support.processes import LOOPBACK_HOST, run_uvicorn

ORIGIN_HEADERS = {"Origin": "https://app.example"}


def test_health_reports_no_version_before_the_first_import(client):
    assert client.get("/health").json() == {"status": "ok", "referenceVersion": None}


@pytest.mark.usefixtures("published_payload")
def test_health_reports_the_published_version(client):
    assert client.get("/health").json() == {"status": "ok", "referenceVersion": 1}


def test_health_answers_503_on_an_unmigrated_database(create_client, unmigrated_database_url):
    assert create_client(database_url=unmigrated_database_url).get("/health").status_code == 503


@pytest.mark.parametrize(
    ("cors_origins", "expected"),
    [
        ([], None),
        (["https://other.example"], None),
        (["https://app.example"], "https://app.example"),
        (["*"], "*"),
    ],
)
def test_cors_allows_only_the_configured_origins(create_client, cors_origins, expected):
    response = create_client(cors_origins=cors_origins).get("/health", headers=ORIGIN_HEADERS)

    assert response.headers.get("Access-Control-Allow-Origin") == expected


def test_cors_exposes_the_attribution_header(create_client):
    response = create_client(cors_origins=["*"]).get("/health", headers=ORIGIN_HEADERS)

    assert response.headers["Access-Control-Expose-Headers"] == "X-Forecast-Attribution"


def test_uvicorn_logs_no_client_address(tmp_path, database_url):
    log_path = tmp_path / "uvicorn.log"
    # uvicorn takes the client address from this header when the peer is on loopback.
    headers = {"X-Forwarded-For": "203.0.113.7"}

    with run_uvicorn("tillera_server.app:create_app", database_url, log_path) as port:
        httpx.get(f"http://{LOOPBACK_HOST}:{port}/health", headers=headers).raise_for_status()

    log = log_path.read_text()
    assert "Application shutdown complete" in log
    assert "203.0.113.7" not in log
