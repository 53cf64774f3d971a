"""A kind of request to the model, with its prompt file and its reply type."""

from dataclasses import dataclass
from importlib.resources import files
from typing import Generic, TypeVar

from firstchai.pipeline.model.replies import Reply

ReplyT = TypeVar("ReplyT", bound=Reply)


def read_prompt(name: str) -> str:
    return (files("firstchai.pipeline") / "prompts" / f"{name}.md").read_text(encoding="utf-8")


@dataclass(frozen=True)
class Task(Generic[ReplyT]):
    name: str
    """Names both the file in prompts/ and the JSON schema in the request."""
    reply_type: type[ReplyT]
    shared_prompt_names: tuple[str, ...] = ()

    def build_system_prompt(self) -> str:
        names = (self.name, *self.shared_prompt_names, "shared/input")
        return "\n".join(read_prompt(name) for name in names)
