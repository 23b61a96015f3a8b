import pytest

from tests.support.database import record_queries
from tillera_server.reference.repository import import_payload


def test_reference_answers_503_before_the_first_import(client):
    response = client.get("/reference")

    assert response.status_code == 503
    assert response.json() == {"detail": "No reference data has been imported."}


@pytest.mark.usefixtures("published_payload")
class TestPublishedReference:
    def test_fields_are_camel_case(self, client):
        assert client.get("/reference").json()["varieties"][0] == {
            "id": "other-hybrid",
            "name": "Other hybrid",
            "type": "hybrid",
            "seedsPerUnit": 500_000,
            "defaultUnitPrice": 60.5,
            "defaultTgw": 48,
        }

    def test_current_version_gets_304_without_a_body(self, client):
        response = client.get("/reference?since=1")

        assert (response.status_code, response.content) == (304, b"")

    @pytest.mark.parametrize("since", [0, 2, 10**30])
    def test_other_version_gets_the_full_payload(self, client, since):
        assert client.get(f"/reference?since={since}").json()["version"] == 1

    @pytest.mark.parametrize("since", ["-1", "abc", "1.5"])
    def test_invalid_since_gets_422(self, client, since):
        assert client.get(f"/reference?since={since}").status_code == 422

    @pytest.mark.parametrize(
        ("accept_encoding", "expected"),
        [("gzip", "gzip"), ("br, GZIP; q=0.5", "gzip"), ("identity", None), ("gzip;q=0.0", None)],
    )
    def test_body_is_compressed_only_when_accepted(
        self, client, published_payload, accept_encoding, expected
    ):
        response = client.get("/reference", headers={"Accept-Encoding": accept_encoding})

        assert response.headers.get("Content-Encoding") == expected
        assert response.content == published_payload.serialize_body()

    def test_only_shared_caches_may_reuse_the_response(self, client):
        response = client.get("/reference")

        assert response.headers["Cache-Control"] == "public, max-age=0, s-maxage=60"
        assert "Accept-Encoding" in response.headers["Vary"]

    def test_new_version_is_served_without_a_restart(self, client, engine, published_payload):
        client.get("/reference")

        import_payload(engine, published_payload.model_copy(update={"version": 2}))

        assert client.get("/reference?since=1").json()["version"] == 2

    @pytest.mark.parametrize("path", ["/reference", "/reference?since=1"])
    def test_repeated_request_runs_one_query(self, client, path):
        client.get(path)
        queries = record_queries(client.app.state.engine)

        client.get(path)

        assert len(queries) == 1
