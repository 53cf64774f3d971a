"""Writes one piece from one source."""

import re
import unicodedata
from collections.abc import Iterator
from functools import partial
from typing import Annotated

from pydantic import AfterValidator

from firstchai.pipeline.model.replies import Line, Reply
from firstchai.pipeline.validation.validator import validate_text
from firstchai.pipeline.validation.violation import Violation, ViolationKind
from firstchai.pipeline.voices.markup import check_markup
from firstchai.pipeline.voices.passages import (
    INTRODUCTION_LENGTH,
    MAX_EXCERPT_LENGTH,
    select_excerpt,
)
from firstchai.pipeline.voices.source_store import MAX_CREDIT_LENGTH
from firstchai.pipeline.writing.task import DraftReply, WritingTask
from firstchai.pipeline.writing.verification import define_verification_task
from firstchai.pipeline.writing.writer import Source, Writer
from firstchai.voices.enums import CATEGORY_TITLES
from firstchai.voices.models import VoicesSource

MIN_BODY_WORD_COUNT = 700
MAX_BODY_WORD_COUNT = 1200
MAX_TITLE_LENGTH = 100


def _normalise_markdown(text: str) -> str:
    lines = [line.expandtabs(4).rstrip() for line in text.strip().splitlines()]
    if any(unicodedata.category(character) == "Cc" for line in lines for character in line):
        raise ValueError("text contains a control character")
    return "\n".join(lines)


class PieceDraft(Reply):
    speakers: list[Line]
    """Empty when the ideas are those of the source's author."""
    title: Line
    body: Annotated[str, AfterValidator(_normalise_markdown)]

    def format_credit(self, author: str | None) -> str:
        if len(self.speakers) > 1:
            return f"{', '.join(self.speakers[:-1])} and {self.speakers[-1]}"
        return self.speakers[0] if self.speakers else author or ""


PIECE_TASK = WritingTask(
    "voices_piece",
    DraftReply[PieceDraft],
    verification_task=define_verification_task("voices_verification"),
    max_source_length=MAX_EXCERPT_LENGTH,
)


def write_piece(writer: Writer, source: VoicesSource) -> PieceDraft | None:
    """Return None if the model declines the source or no draft passes the checks."""
    return writer.write_checked_draft(
        PIECE_TASK,
        source=Source(source.outlet, source.url, select_excerpt(writer, source.text)),
        context={"category": CATEGORY_TITLES[source.category], "author": source.person},
        validate=partial(validate_piece, author=source.person),
    )


def validate_piece(draft: PieceDraft, source: Source, *, author: str | None) -> list[Violation]:
    return [
        *_check_lengths(draft),
        *_check_credit(draft, source, author),
        *check_markup(title=draft.title, body=draft.body),
        *validate_text(
            f"{draft.title}\n{draft.body}",
            source_text=f"{source.text}\n{author or ''}",
            source_name=source.name,
            is_long_form=True,
        ),
    ]


def count_words(markdown: str) -> int:
    """Heading, quote and bullet markers are not words."""
    return sum(any(map(str.isalnum, token)) for token in markdown.split())


def _check_lengths(draft: PieceDraft) -> Iterator[Violation]:
    if len(draft.title) > MAX_TITLE_LENGTH:
        yield Violation(
            ViolationKind.LENGTH,
            f"The title has {len(draft.title)} characters; the maximum is {MAX_TITLE_LENGTH}.",
        )
    word_count = count_words(draft.body)
    if not MIN_BODY_WORD_COUNT <= word_count <= MAX_BODY_WORD_COUNT:
        yield Violation(
            ViolationKind.LENGTH,
            f"The body has {word_count} words; "
            f"it needs {MIN_BODY_WORD_COUNT} to {MAX_BODY_WORD_COUNT}.",
        )


def _check_credit(draft: PieceDraft, source: Source, author: str | None) -> Iterator[Violation]:
    introduction = f"{author or ''}\n{source.text[:INTRODUCTION_LENGTH]}"
    for speaker in draft.speakers:
        if not re.search(rf"(?<!\w){re.escape(speaker)}(?!\w)", introduction):
            message = f'The speaker "{speaker}" is not named at the start of the source.'
            yield Violation(ViolationKind.NAME, message)
    if not 0 < len(draft.format_credit(author)) <= MAX_CREDIT_LENGTH:
        message = f"Name the main speakers, in at most {MAX_CREDIT_LENGTH} characters."
        yield Violation(ViolationKind.NAME, message)
