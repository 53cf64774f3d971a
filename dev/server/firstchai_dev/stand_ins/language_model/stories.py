"""Writes a story from an article's title and opening sentences."""

import re
from itertools import islice

from firstchai.editions.models import MAX_HEADLINE_LENGTH, MAX_SUMMARY_LENGTH, MAX_TAKEAWAY_LENGTH
from firstchai.pipeline.stories.drafting import StoryDraft
from firstchai.pipeline.validation.validator import validate_text
from firstchai.pipeline.writing.writer import Source
from firstchai_dev.stand_ins.language_model.sentences import extract_sentences

MAX_SENTENCE_COUNT = 3
MIN_HEADLINE_WORD_COUNT = 5

TITLE_SEPARATOR = re.compile(r"[;:] | [|–—-] |(?<=\?) |(?<=[a-z]{3})\. ")
TEASER = re.compile(r"\?|^(?:why|what|how|here|check|should|all you)\b", re.IGNORECASE)


def extract_story(source: Source) -> StoryDraft | None:
    """Return None if the source has no statement for a headline, or no prose for a summary."""
    title, _, body = source.text.partition("\n")
    headline = _extract_headline(title, source)
    if headline is None:
        return None
    sentences = list(
        islice(extract_sentences(body, source, preceding_text=headline), MAX_SENTENCE_COUNT)
    )
    summary, takeaway = " ".join(sentences[:2]), f"The full report is at {source.name}."
    for index, sentence in enumerate(sentences[1:], start=1):
        if len(sentence) <= MAX_TAKEAWAY_LENGTH:
            summary, takeaway = " ".join(sentences[:index]), sentence
    if not 0 < len(summary) <= MAX_SUMMARY_LENGTH:
        return None
    return StoryDraft(headline=headline, summary=summary, takeaway=takeaway)


def _extract_headline(title: str, source: Source) -> str | None:
    for part in TITLE_SEPARATOR.split(title):
        if (
            len(part.split()) >= MIN_HEADLINE_WORD_COUNT
            and len(part) <= MAX_HEADLINE_LENGTH
            and not TEASER.search(part)
            and not validate_text(part, source_text=source.text, source_name=source.name)
        ):
            return part[0].upper() + part[1:]
    return None
