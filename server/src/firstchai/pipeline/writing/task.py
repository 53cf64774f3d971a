"""A kind of text that the model writes from one source."""

from dataclasses import dataclass
from typing import Generic

from firstchai.pipeline.model.replies import Reply
from firstchai.pipeline.model.task import ReplyT, Task
from firstchai.pipeline.writing.verification import CLAIM_VERIFICATION_TASK, Verification


class DraftReply(Reply, Generic[ReplyT]):
    draft: ReplyT | None
    """None lets the model decline an unsuitable source instead of inventing a draft."""


@dataclass(frozen=True)
class WritingTask(Task[DraftReply[ReplyT]], Generic[ReplyT]):
    shared_prompt_names: tuple[str, ...] = ("shared/accuracy", "shared/revisions")
    verification_task: Task[Verification] = CLAIM_VERIFICATION_TASK
    max_source_length: int = 8000
