"""Chooses the sources to try for a slot, best first."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from firstchai.clock import get_ist_date, get_week_start
from firstchai.pipeline.feeds.catalogue import VoicesFeed, load_catalogue
from firstchai.pipeline.feeds.fetching import fetch_feeds
from firstchai.pipeline.feeds.parser import FeedItem
from firstchai.pipeline.feeds.urls import canonicalise_url, remove_tracking
from firstchai.pipeline.runs import StageRecorder
from firstchai.pipeline.selection.exclusions import PROMOTION_PATTERN
from firstchai.pipeline.voices.full_text import IncompleteTextError, is_long_form, load_full_text
from firstchai.pipeline.voices.slots import Slot
from firstchai.pipeline.voices.source_store import (
    MAX_ATTEMPT_COUNT,
    MAX_SOURCE_LENGTH,
    get_attempt_counts,
    list_used_urls,
    list_waiting_sources,
)
from firstchai.pipeline.writing.writer import truncate_text
from firstchai.runtime import Runtime
from firstchai.voices.enums import VoicesCategory
from firstchai.voices.models import VoicesSource

MAX_ESSAY_AGE = timedelta(weeks=3)
"""Before the slot's week. Essays do not date, and their feeds seldom publish two in a week."""
MAX_ITEMS_PER_SLOT = 12


@dataclass(frozen=True)
class Candidate:
    feed: VoicesFeed
    item: FeedItem
    published_at: datetime
    canonical_url: str


def fetch_candidates(
    runtime: Runtime, stage: StageRecorder, *, slots: Sequence[Slot]
) -> list[Candidate]:
    categories = {slot.category for slot in slots}
    feeds = [
        feed for feed in load_catalogue(runtime.settings).voices if feed.category in categories
    ]
    now = runtime.clock.get_now()
    candidates = []
    for feed, fetched in zip(feeds, fetch_feeds(runtime.settings, feeds), strict=True):
        if fetched.error:
            stage.record_failure(f"{feed.name}: {fetched.error}")
        candidates += [
            Candidate(feed, item, item.published_at, canonicalise_url(item.url))
            for item in fetched.items
            if item.published_at
            and item.published_at <= now
            and not PROMOTION_PATTERN.search(item.title.lower())
        ]
    return candidates


def iterate_sources(
    runtime: Runtime, stage: StageRecorder, *, slot: Slot, candidates: Sequence[Candidate]
) -> Iterator[VoicesSource]:
    """Yield pasted sources and then feed items, whose text is fetched only when it is needed."""
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        pasted_sources = list_waiting_sources(session, now=now)
    yield from (source for source in pasted_sources if source.category == slot.category)

    pasted_urls = {source.canonical_url for source in pasted_sources}
    eligible_candidates = [
        candidate
        for candidate in candidates
        if _is_eligible(candidate, slot) and candidate.canonical_url not in pasted_urls
    ]
    for candidate in _rank_candidates(runtime, eligible_candidates)[:MAX_ITEMS_PER_SLOT]:
        item = candidate.item
        try:
            text = load_full_text(runtime, item, published_at=candidate.published_at)
        except IncompleteTextError as error:
            stage.record_failure(f"skipped {item.url}: {error}")
            continue
        yield VoicesSource(
            canonical_url=candidate.canonical_url,
            url=remove_tracking(item.url),
            category=slot.category,
            person=item.author,
            outlet=candidate.feed.name,
            text=truncate_text(f"{item.title}\n{text}", MAX_SOURCE_LENGTH),
            stored_at=now,
        )


def _is_eligible(candidate: Candidate, slot: Slot) -> bool:
    age = get_week_start(slot.opens_on) - get_week_start(get_ist_date(candidate.published_at))
    max_age = MAX_ESSAY_AGE if slot.category == VoicesCategory.WEEKEND_ESSAY else timedelta()
    return candidate.feed.category == slot.category and timedelta() <= age <= max_age


def _rank_candidates(runtime: Runtime, candidates: Sequence[Candidate]) -> list[Candidate]:
    """Drop used and exhausted items. Prefer the least tried, then long forms, then the newest."""
    candidates_by_url = {candidate.canonical_url: candidate for candidate in candidates}
    with runtime.begin_transaction() as session:
        used_urls = list_used_urls(session, canonical_urls=list(candidates_by_url))
        attempt_counts = get_attempt_counts(session, canonical_urls=list(candidates_by_url))
    return sorted(
        (
            candidate
            for url, candidate in candidates_by_url.items()
            if url not in used_urls and attempt_counts[url] < MAX_ATTEMPT_COUNT
        ),
        key=lambda candidate: (
            attempt_counts[candidate.canonical_url],
            not is_long_form(candidate.item),
            -candidate.published_at.timestamp(),
        ),
    )
