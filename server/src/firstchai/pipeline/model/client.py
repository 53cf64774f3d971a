"""A chat-completions client for llama.cpp, vLLM and Ollama."""

import json
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from http import HTTPStatus

import httpx2
from tenacity import Retrying, retry_if_exception_type, stop_after_attempt, wait_exponential

from firstchai.pipeline.model.completion import parse_reply
from firstchai.pipeline.model.errors import ModelRequestError, ModelUnavailableError
from firstchai.pipeline.model.replies import build_inlined_schema
from firstchai.pipeline.model.task import ReplyT, Task
from firstchai.settings import Settings

# Together these fit a context of 16,384 tokens. Ollama truncates a longer prompt without an error.
MAX_PROMPT_LENGTH = 40_000
MAX_REPLY_TOKEN_COUNT = 4096
# Above zero, so that a retry can produce a different reply.
TEMPERATURE = 0.3
CONNECT_TIMEOUT_SECONDS = 10
MAX_ATTEMPT_COUNT = 3
FIRST_RETRY_DELAY_SECONDS = 1
MAX_CONSECUTIVE_FAILURE_COUNT = 3
MAX_ERROR_BODY_LENGTH = 300


class _TransientError(ModelUnavailableError):
    """A connection failure, a timeout or an overloaded server."""


class ModelClient:
    def __init__(self, http_client: httpx2.Client, model_name: str) -> None:
        self._http_client = http_client
        self._model_name = model_name
        self._consecutive_failure_count = 0

    def request_reply(self, task: Task[ReplyT], data: Mapping[str, object]) -> ReplyT:
        """Send the task's prompt as the system message, and data as JSON in the user message."""
        body = self._build_body(task, data)
        retrying = Retrying(
            retry=retry_if_exception_type((_TransientError, ModelRequestError)),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=wait_exponential(multiplier=FIRST_RETRY_DELAY_SECONDS),
            reraise=True,
        )
        try:
            reply = retrying(lambda: parse_reply(self._post_body(body), task.reply_type))
        except ModelRequestError as error:
            self._consecutive_failure_count += 1
            if self._consecutive_failure_count < MAX_CONSECUTIVE_FAILURE_COUNT:
                raise
            raise ModelUnavailableError(
                f"{self._consecutive_failure_count} consecutive requests failed; {error}"
            ) from error
        self._consecutive_failure_count = 0
        return reply

    def _build_body(self, task: Task[ReplyT], data: Mapping[str, object]) -> dict[str, object]:
        system_prompt = task.build_system_prompt()
        user_prompt = json.dumps(data, ensure_ascii=False)
        prompt_length = len(system_prompt) + len(user_prompt)
        if prompt_length > MAX_PROMPT_LENGTH:
            raise ModelRequestError(
                f"prompt length {prompt_length} exceeds max_length={MAX_PROMPT_LENGTH}"
            )
        return {
            "model": self._model_name,
            "messages": [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": user_prompt},
            ],
            "max_tokens": MAX_REPLY_TOKEN_COUNT,
            "temperature": TEMPERATURE,
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": task.name, "schema": build_inlined_schema(task.reply_type)},
            },
        }

    def _post_body(self, body: Mapping[str, object]) -> bytes:
        try:
            response = self._http_client.post("/v1/chat/completions", json=body)
        except httpx2.ReadTimeout as error:
            raise _TransientError(
                "the model server did not answer within "
                f"LLM_TIMEOUT_SECONDS={self._http_client.timeout.read:g}"
            ) from error
        except httpx2.HTTPError as error:
            raise _TransientError(
                f"the model server at LLM_BASE_URL is unreachable: {type(error).__name__}"
            ) from error
        if response.is_success:
            return response.content
        message = (
            f"the model server answered with status {response.status_code}: "
            f"{response.text[:MAX_ERROR_BODY_LENGTH]}"
        )
        if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise _TransientError(message)
        # llama.cpp and vLLM answer 400 when this one prompt exceeds their context.
        if response.status_code == HTTPStatus.BAD_REQUEST:
            raise ModelRequestError(message)
        raise ModelUnavailableError(message)


@contextmanager
def open_model_client(settings: Settings) -> Iterator[ModelClient]:
    if settings.llm_base_url is None or settings.llm_model is None:
        raise ModelUnavailableError("no model server is configured: set LLM_BASE_URL and LLM_MODEL")
    api_key = settings.llm_api_key
    with httpx2.Client(
        # The servers' own manuals give the address both with and without /v1.
        base_url=settings.llm_base_url.removesuffix("/v1"),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else None,
        timeout=httpx2.Timeout(settings.llm_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
    ) as http_client:
        yield ModelClient(http_client, settings.llm_model)
