"""Assembles an episode's script from the edition's own text and figures."""

import hashlib
import json
import re
from dataclasses import dataclass, replace
from datetime import date

from firstchai.editions.enums import Market, SectionId
from firstchai.editions.models import Edition, Section, Story
from firstchai.pipeline.audio.market_script import build_close_lines, build_mover_lines
from firstchai.pipeline.audio.word_budget import (
    FIRST_SENTENCE_RANK,
    LATER_SENTENCE_RANK,
    TAKEAWAY_RANK,
    Line,
    select_lines,
)
from firstchai.pipeline.validation.words import split_sentences

SENTENCE_END_PATTERN = re.compile(r"[.?!][\"'”’)]*$")
TRANSITIONS = {
    SectionId.AI_TECH: "We begin with AI and tech.",
    SectionId.PRODUCT_BUSINESS: "Now to product and business.",
    SectionId.STOCK_MARKET: "And finally, the stock market.",
}
CLOSING_SENTENCES = (
    "That is today’s First Chai.",
    "It was written with AI and read by an AI voice, and it is not investment advice.",
    "See you tomorrow.",
)


@dataclass(frozen=True)
class Segment:
    """The lines of one request to the speech server."""

    lines: list[Line]
    section_id: SectionId | None = None
    """Set on the segment that starts the section's chapter."""
    story_id: str | None = None


def build_script(edition: Edition) -> list[Segment]:
    segments = [_build_greeting(edition.id)]
    for section in edition.sections:
        segments += _build_section_segments(edition, section)
    segments.append(Segment([Line(sentence) for sentence in CLOSING_SENTENCES]))

    selected_lines = select_lines([line for segment in segments for line in segment.lines])
    return [
        replace(segment, lines=lines)
        for segment in segments
        if (lines := [line for line in segment.lines if line in selected_lines])
    ]


def hash_script(script: list[Segment]) -> str:
    content = [
        [segment.section_id, segment.story_id, [line.text for line in segment.lines]]
        for segment in script
    ]
    return hashlib.sha256(json.dumps(content).encode()).hexdigest()


def _build_greeting(edition_date: date) -> Segment:
    day = f"{edition_date:%A}, {edition_date.day} {edition_date:%B %Y}"
    # The disclosure is also here because hiding the last section skips the closing sentences.
    return Segment(
        [Line("Good morning."), Line(f"This is First Chai for {day}, read by an AI voice.")]
    )


def _build_section_segments(edition: Edition, section: Section) -> list[Segment]:
    segments = []
    if section.id == SectionId.STOCK_MARKET:
        segments.append(Segment(build_close_lines(edition)))
        segments += [Segment(build_mover_lines(edition, market)) for market in Market]
    segments += [_build_story_segment(story, index) for index, story in enumerate(section.stories)]
    if not segments:
        return []
    return [Segment([Line(TRANSITIONS[section.id])], section_id=section.id), *segments]


def _build_story_segment(story: Story, story_index: int) -> Segment:
    summary_lines: list[Line] = []
    for sentence_index, sentence in enumerate(split_sentences(story.summary)):
        if sentence_index == 0:
            summary_lines.append(Line(sentence, (FIRST_SENTENCE_RANK, story_index)))
        else:
            rank = (LATER_SENTENCE_RANK, sentence_index, story_index)
            summary_lines.append(Line(sentence, rank, prerequisite=summary_lines[-1]))
    headline = Line(_terminate_sentence(story.headline))
    takeaway = Line(_terminate_sentence(story.takeaway), (TAKEAWAY_RANK, story_index))
    return Segment([headline, *summary_lines, takeaway], story_id=story.id)


def _terminate_sentence(text: str) -> str:
    return text if SENTENCE_END_PATTERN.search(text) else f"{text}."
