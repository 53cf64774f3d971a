from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from firstchai.api.body_limit import DEFAULT_MAX_BODY_BYTES
from firstchai.application import create_api, create_application
from firstchai.database.engine import create_database_engine


@pytest.fixture
def api_client():
    api = create_api()

    @api.post("/echo")
    def echo_body(body: list[str]):
        return body

    @api.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    return TestClient(api, raise_server_exceptions=False)


def test_unknown_route_is_404(client):
    assert client.get("/unknown").json() == {"code": "NOT_FOUND", "message": "Not Found"}


def test_unexpected_error_is_500_without_details(api_client):
    response = api_client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {
        "code": "INTERNAL_ERROR",
        "message": "Something went wrong on our side.",
    }


def test_oversized_body_is_413(api_client):
    response = api_client.post("/echo", json=["x" * DEFAULT_MAX_BODY_BYTES])

    assert response.status_code == 413
    assert response.json()["message"] == "The request is larger than 16 KB."


def test_deeply_nested_body_is_400(api_client):
    response = api_client.post(
        "/echo", content="[" * 16_000, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (400, "BAD_REQUEST")


def test_health_check_is_ok_with_a_database(client):
    assert client.get("/healthz").json() == {"status": "ok"}


def test_health_check_is_503_without_a_database(runtime, tmp_path):
    unreachable_engine = create_database_engine(f"postgresql:///firstchai?host={tmp_path}")
    client = TestClient(create_application(replace(runtime, engine=unreachable_engine)))

    response = client.get("/healthz")

    assert (response.status_code, response.json()["code"]) == (503, "SERVICE_UNAVAILABLE")
