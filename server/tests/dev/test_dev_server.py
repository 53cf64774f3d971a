from datetime import timedelta

from httpx2 import MockTransport

from firstchai_dev.clock import SharedClock
from firstchai_dev.runtime import RuntimeConfig
from tests.clock import NOW

PREVIEW_ORIGIN = "http://localhost:8082"


def send_preflight(client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "x-device-id, if-none-match, content-type",
    }
    return client.options("/users/me", headers=headers)


def test_cors_allows_the_request_headers_of_the_app(dev_client):
    assert send_preflight(dev_client, PREVIEW_ORIGIN).status_code == 200


def test_cors_refuses_another_host(dev_client):
    assert send_preflight(dev_client, "http://localhost.example.com").status_code == 400


def test_cors_exposes_etag(dev_client):
    response = dev_client.get("/healthz", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "ETag, Retry-After"


def test_injected_fault_has_cors_headers(dev_client):
    dev_client.put("/dev/faults", json={"statusCode": 503})

    response = dev_client.get("/healthz", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN


def test_page_transport_opens_no_connection(dev_server):
    assert isinstance(dev_server.runtime.page_transport, MockTransport)


def test_configured_language_model_replaces_the_stand_in(start_dev_server, monkeypatch):
    monkeypatch.setenv("LLM_BASE_URL", "https://model.example.com")

    assert start_dev_server().runtime.settings.llm_base_url == "https://model.example.com"


def test_ignored_real_models_are_replaced_by_stand_ins(start_dev_server, monkeypatch):
    monkeypatch.setenv("LLM_BASE_URL", "https://model.example.com")
    monkeypatch.setenv("LLM_API_KEY", "real-key")
    monkeypatch.setenv("SPEECH_BASE_URL", "https://speech.example.com")

    settings = start_dev_server(ignores_real_models=True).runtime.settings

    assert settings.llm_base_url.startswith("http://127.0.0.1:")
    assert settings.speech_base_url.startswith("http://127.0.0.1:")
    assert settings.llm_api_key is None


def test_stand_in_replaces_a_configured_smtp_server(start_dev_server, monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "smtp.example.com")

    assert start_dev_server().runtime.settings.smtp_host == "127.0.0.1"


def test_deserialised_runtime_config_shares_the_clock(tmp_path):
    clock = SharedClock(tmp_path / "frozen-time", timedelta())
    config = RuntimeConfig(setting_values={}, clock=clock, fetches_live_pages=False)
    child_config = RuntimeConfig.model_validate_json(config.model_dump_json())

    clock.freeze_time(NOW)

    assert child_config.clock.get_now() == NOW
