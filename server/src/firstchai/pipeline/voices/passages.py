"""Reduces a long source to its introduction and the passage that the model chooses."""

import math

from firstchai.pipeline.model.errors import ModelRequestError
from firstchai.pipeline.model.replies import Reply
from firstchai.pipeline.model.task import Task
from firstchai.pipeline.writing.writer import Writer, truncate_text

MAX_EXCERPT_LENGTH = 22_000
"""Leaves room in the prompt for the instructions, a rejected draft and its violations."""
INTRODUCTION_LENGTH = 2000
"""A source introduces its speakers at the start. Later names belong to people it discusses."""
OMISSION_MARKER = "\n[…]\n"
MAX_PASSAGE_LENGTH = MAX_EXCERPT_LENGTH - INTRODUCTION_LENGTH - len(OMISSION_MARKER)
SAMPLES_PER_PASSAGE = 4


class PassageChoice(Reply):
    id: int


PASSAGE_TASK = Task("voices_passage", PassageChoice)


def select_excerpt(writer: Writer, text: str) -> str:
    if len(text) <= MAX_EXCERPT_LENGTH:
        return text
    introduction = truncate_text(text, INTRODUCTION_LENGTH)
    passages = _list_passages(text.removeprefix(introduction))
    index = _choose_passage_index(writer, introduction, passages)
    return f"{introduction}{OMISSION_MARKER if index else ' '}{passages[index]}"


def _list_passages(text: str) -> list[str]:
    """Passages overlap as needed, so that the last is as long as the others."""
    return _list_windows(text, math.ceil(len(text) / MAX_PASSAGE_LENGTH), MAX_PASSAGE_LENGTH)


def _list_windows(text: str, count: int, length: int) -> list[str]:
    """Return count evenly spaced slices of text, each without a partial word at either end."""
    starts = ((len(text) - length) * index // (count - 1) for index in range(count))
    return [truncate_text(text[start:], length).split(" ", maxsplit=1)[-1] for start in starts]


def _choose_passage_index(writer: Writer, introduction: str, passages: list[str]) -> int:
    """Return 0 if the model makes no usable choice."""
    sample_length = MAX_PASSAGE_LENGTH // (len(passages) * SAMPLES_PER_PASSAGE)
    data = {
        "introduction": introduction,
        "passages": [
            {"id": index, "samples": _list_windows(passage, SAMPLES_PER_PASSAGE, sample_length)}
            for index, passage in enumerate(passages)
        ],
    }
    try:
        choice = writer.client.request_reply(PASSAGE_TASK, data)
    except ModelRequestError as error:
        writer.stage.record_failure(f"choice of a passage: {error}")
        return 0
    return choice.id if 0 <= choice.id < len(passages) else 0
