"""The loop that every published text passes: draft, validate, verify and revise."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass

from firstchai.pipeline.model.client import ModelClient
from firstchai.pipeline.model.errors import ModelRequestError
from firstchai.pipeline.model.task import ReplyT
from firstchai.pipeline.models import RejectedDraft
from firstchai.pipeline.runs import StageRecorder
from firstchai.pipeline.validation.violation import Violation
from firstchai.pipeline.writing.task import WritingTask

MAX_REVISION_COUNT = 2


@dataclass(frozen=True)
class Source:
    name: str
    url: str
    text: str


@dataclass(frozen=True)
class Writer:
    client: ModelClient
    stage: StageRecorder

    def write_checked_draft(
        self,
        task: WritingTask[ReplyT],
        *,
        source: Source,
        context: Mapping[str, object],
        validate: Callable[[ReplyT, Source], list[Violation]],
    ) -> ReplyT | None:
        """Return a draft that passed both checks, or None if this source yields none.

        Both model calls receive context beside the source. ModelUnavailableError propagates.
        """
        try:
            return self._revise_until_valid(task, source, context, validate)
        except ModelRequestError as error:
            self.stage.record_failure(f"{task.name} from {source.url}: {error}")
            return None

    def _revise_until_valid(
        self,
        task: WritingTask[ReplyT],
        source: Source,
        context: Mapping[str, object],
        validate: Callable[[ReplyT, Source], list[Violation]],
    ) -> ReplyT | None:
        excerpt = truncate_text(source.text, task.max_source_length)
        data = {**context, "source": {"name": source.name, "text": excerpt}}
        feedback: dict[str, object] = {}
        for revision_number in range(MAX_REVISION_COUNT + 1):
            draft = self.client.request_reply(task, data | feedback).draft
            if draft is None:
                self.stage.record_failure(f"{task.name} from {source.url}: the model declined")
                return None
            content = draft.model_dump()
            violations = validate(draft, source)
            if not violations:
                reply = self.client.request_reply(task.verification_task, data | {"draft": content})
                violations = reply.list_violations()
            if not violations:
                return draft
            self.stage.record_rejected_draft(
                RejectedDraft(
                    task_name=task.name,
                    source_name=source.name,
                    source_url=source.url,
                    revision_number=revision_number,
                    content=content,
                    violations=[
                        {"kind": item.kind, "message": item.message} for item in violations
                    ],
                )
            )
            feedback = {
                "rejected_draft": content,
                "violations": [violation.message for violation in violations],
            }
        return None


def truncate_text(text: str, max_length: int) -> str:
    """Cut at a space, because half of a figure is a different figure."""
    if len(text) <= max_length:
        return text
    return text[:max_length].rsplit(" ", maxsplit=1)[0]
