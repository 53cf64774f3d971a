import pytest
from pydantic import SecretStr

from firstchai.pipeline.model.check import check_model_server
from firstchai.pipeline.model.errors import ModelUnavailableError
from firstchai_dev.background_server import serve_in_background


@pytest.mark.parametrize("suffix", ["", "/v1"])
def test_check_reaches_a_base_url_with_or_without_v1(settings, language_model, suffix):
    settings.llm_base_url += suffix

    check_model_server(settings)

    assert len(language_model.list_prompts("context_check")) == 1


def test_check_names_a_context_that_is_too_small(settings, language_model):
    language_model.handlers["context_check"] = lambda data: {
        "first_word": "Revenue",
        "last_word": data["last_word"],
    }

    with pytest.raises(ModelUnavailableError, match="context of at least 16384 tokens"):
        check_model_server(settings)


def test_check_names_the_missing_settings(settings):
    with pytest.raises(ModelUnavailableError, match="set LLM_BASE_URL and LLM_MODEL"):
        check_model_server(settings)


def test_api_key_is_sent_as_a_bearer_token(settings, language_model):
    headers = {}

    async def record_headers(scope, receive, send):
        headers.update(scope.get("headers", []))
        await language_model.application(scope, receive, send)

    settings.llm_api_key = SecretStr("test-key")
    with serve_in_background(record_headers) as settings.llm_base_url:
        check_model_server(settings)

    assert headers[b"authorization"] == b"Bearer test-key"
