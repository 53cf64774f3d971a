"""Reads the structured reply out of a chat-completions response body."""

from pydantic import BaseModel, Field, ValidationError

from firstchai.pipeline.model.errors import ModelRequestError
from firstchai.pipeline.model.task import ReplyT

REASONING_END_TAG = "</think>"


class _Message(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


def parse_reply(body: bytes, reply_type: type[ReplyT]) -> ReplyT:
    try:
        choice = _Completion.model_validate_json(body).choices[0]
    except ValidationError as error:
        raise ModelRequestError(
            f"the model server's response is not a chat completion: {_describe_error(error)}"
        ) from error
    if choice.finish_reason != "stop":
        raise ModelRequestError(
            f"the model's reply is incomplete: finish_reason={choice.finish_reason!r}"
        )
    try:
        return reply_type.model_validate_json(_remove_reasoning(choice.message.content or ""))
    except ValidationError as error:
        raise ModelRequestError(
            f"the model's reply does not match the schema: {_describe_error(error)}"
        ) from error


def _remove_reasoning(content: str) -> str:
    """Some chat templates put the opening tag in the prompt, so only the closing one is certain."""
    if content.lstrip().startswith("{"):
        return content
    return content.split(REASONING_END_TAG, maxsplit=1)[-1]


def _describe_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])
    return f"{location}: {first_error['msg']}" if location else first_error["msg"]
