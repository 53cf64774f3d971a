"""Finds the complete, free text of a feed item: its transcript, its content or its page."""

import re
from datetime import datetime

import structlog

from firstchai.pipeline.article import Article
from firstchai.pipeline.download import DownloadError
from firstchai.pipeline.feeds.parser import FeedItem
from firstchai.pipeline.pages.fetching import download_page
from firstchai.pipeline.pages.source_text import load_source_text
from firstchai.pipeline.voices.source_store import MIN_SOURCE_WORD_COUNT
from firstchai.pipeline.voices.transcripts import parse_transcript
from firstchai.pipeline.writing.writer import truncate_text
from firstchai.runtime import Runtime

LONG_TEXT_WORD_COUNT = 1500
"""Shorter content may be show notes or an introduction to more text on the page."""
MAX_TRANSCRIPT_LINK_COUNT = 5
INTRODUCTION_LENGTH = 600
ENDING_LENGTH = 400
# The free part of a paid post can run to thousands of words, so length does not reveal it.
TRUNCATED_ENDING_PATTERN = re.compile(
    r"(?:^|\n)(?:read more|(?:continue|keep) reading)\W*\Z|\[(?:…|\.\.\.)\]\Z"
    r"|\b(?:post|article|episode|content) is (?:only )?for (?:paid|paying|premium) "
    r"|\b(?:subscriber?|upgrade|member|sign (?:in|up))\b[^.\n]{0,60}"
    r" to (?:(?:continue|keep) reading|(?:read|view|unlock) the (?:rest|full))",
    re.IGNORECASE,
)
CHAPTER_LIST_PATTERN = re.compile(r"(?:^\W?\d{1,2}:\d\d.{1,200}\n){3}", re.MULTILINE)
"""Consecutive lines that start with a timestamp, which mark a text as show notes."""

logger = structlog.get_logger(__name__)


class IncompleteTextError(Exception):
    """Only an excerpt, show notes or the preview of a paid post is available."""


def is_long_form(item: FeedItem) -> bool:
    return bool(item.transcript_links) or len(item.text.split()) >= LONG_TEXT_WORD_COUNT


def load_full_text(runtime: Runtime, item: FeedItem, *, published_at: datetime) -> str:
    introduction = truncate_text(item.text, INTRODUCTION_LENGTH)
    if transcript := _fetch_transcript(runtime, item):
        # Show notes spell the guest's name, which a transcript may omit or mishear.
        return f"{introduction}\n{transcript}"

    text = item.text
    if item.transcript_links or not is_long_form(item):
        article = Article(item.url, item.title, introduction, "", published_at)
        page_text = load_source_text(runtime, article).partition("\n")[2]
        text = _choose_fuller_text(item, page_text)
    if _has_truncated_ending(text):
        raise IncompleteTextError("the text is an excerpt or the preview of a paid post")
    if (word_count := len(text.split())) < MIN_SOURCE_WORD_COUNT:
        raise IncompleteTextError(
            f"the text has {word_count} words; the minimum is {MIN_SOURCE_WORD_COUNT}"
        )
    return text


def _fetch_transcript(runtime: Runtime, item: FeedItem) -> str | None:
    for link in item.transcript_links[:MAX_TRANSCRIPT_LINK_COUNT]:
        try:
            content = download_page(runtime, link.url).content
            transcript = parse_transcript(content, media_type=link.media_type)
        except (DownloadError, ValueError) as error:
            logger.info("transcript_skipped", url=link.url, reason=str(error))
            continue
        if len(transcript.split()) >= MIN_SOURCE_WORD_COUNT:
            return transcript
    return None


def _choose_fuller_text(item: FeedItem, page_text: str) -> str:
    """A page that adds little repeats the feed's notes or preview, perhaps without its ending."""
    if len(page_text) >= 2 * len(item.text):
        return page_text
    if item.transcript_links or CHAPTER_LIST_PATTERN.search(item.text):
        raise IncompleteTextError("the episode's transcript is unavailable")
    return item.text


def _has_truncated_ending(text: str) -> bool:
    return TRUNCATED_ENDING_PATTERN.search(text[-ENDING_LENGTH:]) is not None
