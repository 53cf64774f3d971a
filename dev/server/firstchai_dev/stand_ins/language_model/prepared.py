"""Replies written in advance for known articles. The pipeline checks them like any other."""

from collections.abc import Mapping
from dataclasses import dataclass

from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.stories.drafting import StoryDraft
from firstchai.pipeline.voices.drafting import PieceDraft


@dataclass(frozen=True)
class PreparedReplies:
    story: StoryDraft | None = None
    question: QuestionDraft | None = None
    mover_reason: str | None = None
    piece: PieceDraft | None = None
    is_sharpest: bool = False


PreparedByTitle = Mapping[str, PreparedReplies]
"""Keyed by article title, in the order in which the stand-in picks stories."""


def get_by_title(prepared: PreparedByTitle, title: str) -> PreparedReplies:
    return prepared.get(title, PreparedReplies())


def get_by_headline(prepared: PreparedByTitle, headline: str) -> PreparedReplies:
    matches = (item for item in prepared.values() if item.story and item.story.headline == headline)
    return next(matches, PreparedReplies())
