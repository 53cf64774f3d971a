"""A chat-completions server that answers from the prompt alone, with one handler for each task."""

import json
from collections import deque
from collections.abc import Callable
from functools import partial
from http import HTTPStatus
from types import MappingProxyType
from typing import Literal

from fastapi import FastAPI
from fastapi.responses import JSONResponse, Response
from pydantic import BaseModel, Field, JsonValue, PositiveInt
from pydantic_core import to_json

from firstchai_dev.stand_ins.language_model import handlers
from firstchai_dev.stand_ins.language_model.handlers import PromptData
from firstchai_dev.stand_ins.language_model.prepared import PreparedByTitle

MAX_RECORDED_REQUEST_COUNT = 1000

Handler = Callable[[PromptData], object]
"""Returns the reply to serialise as JSON or, to simulate a fault, a whole Response."""


class Message(BaseModel):
    role: Literal["system", "user", "assistant"]
    content: str


class NamedSchema(BaseModel):
    name: str = Field(pattern=r"^[\w-]{1,64}$")
    definition: dict[str, JsonValue] = Field(alias="schema")


class ResponseFormat(BaseModel):
    type: Literal["json_schema"]
    json_schema: NamedSchema


class CompletionRequest(BaseModel):
    model: str
    messages: list[Message] = Field(min_length=1)
    max_tokens: PositiveInt
    response_format: ResponseFormat


def build_completion(content: str, finish_reason: str = "stop") -> Response:
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return JSONResponse({"object": "chat.completion", "choices": [choice]})


class LanguageModelStandIn:
    def __init__(self, prepared: PreparedByTitle = MappingProxyType({})) -> None:
        self.handlers: dict[str, Handler] = {
            "context_check": handlers.repeat_words,
            "story_ranking": partial(handlers.rank_candidates, prepared),
            "sharpest_story": partial(handlers.choose_sharpest_story, prepared),
            "story": partial(handlers.write_story, prepared),
            "mover_reason": partial(handlers.write_mover_reason, prepared),
            "question": partial(handlers.write_question, prepared),
            "voices_passage": handlers.choose_first_passage,
            "voices_piece": partial(handlers.write_piece, prepared),
            "claim_verification": handlers.verify_draft,
            "mover_reason_verification": handlers.verify_draft,
            "question_verification": handlers.verify_draft,
            "voices_verification": handlers.verify_draft,
        }
        self.requests: deque[tuple[str, PromptData]] = deque(maxlen=MAX_RECORDED_REQUEST_COUNT)
        self.application = FastAPI()
        self.application.post("/v1/chat/completions")(self._complete_chat)

    def list_prompts(self, task_name: str) -> list[PromptData]:
        # Iterates a copy, because a server thread may append meanwhile.
        return [data for name, data in self.requests.copy() if name == task_name]

    def _complete_chat(self, request: CompletionRequest) -> Response:
        task_name = request.response_format.json_schema.name
        if task_name not in self.handlers:
            error = {"type": "invalid_request_error", "message": f"no handler for {task_name}"}
            return JSONResponse({"error": error}, HTTPStatus.BAD_REQUEST)
        data = json.loads(request.messages[-1].content)
        self.requests.append((task_name, data))
        reply = self.handlers[task_name](data)
        return reply if isinstance(reply, Response) else build_completion(to_json(reply).decode())
