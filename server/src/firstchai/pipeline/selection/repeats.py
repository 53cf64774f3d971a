"""Keeps an event that a recent edition covered out of the brief, unless there is a new fact."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property

from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Edition, Story
from firstchai.pipeline.article import Article
from firstchai.pipeline.feeds.urls import canonicalise_url
from firstchai.pipeline.selection.event_index import EventIndex
from firstchai.pipeline.selection.fingerprints import (
    Fingerprint,
    build_fingerprint,
    contains_quantity,
    extract_quantities,
    extract_terms,
)
from firstchai.pipeline.validation.figures import Figure

RECENT_EDITION_COUNT = 7


@dataclass(frozen=True)
class CoveredStory:
    published_at: datetime
    canonical_urls: frozenset[str]
    fingerprints: tuple[Fingerprint, ...]
    source_text: str

    @cached_property
    def known_terms(self) -> frozenset[str]:
        return frozenset(extract_terms(self.source_text))

    @cached_property
    def known_quantities(self) -> tuple[Figure, ...]:
        return extract_quantities(self.source_text)


def load_covered_stories(session: Session, *, edition_date: date) -> list[CoveredStory]:
    """Return the stories of the RECENT_EDITION_COUNT published editions before edition_date."""
    editions = (
        select(Edition.id, Edition.published_at)
        .where(Edition.id < edition_date, Edition.status != EditionStatus.DRAFT)
        .order_by(Edition.id.desc())
        .limit(RECENT_EDITION_COUNT)
        .subquery()
    )
    rows = session.execute(
        select(Story, editions.c.published_at)
        .join(editions, editions.c.id == Story.edition_id)
        .options(undefer(Story.source_text))
    )
    return [_build_covered_story(story, published_at) for story, published_at in rows]


def _build_covered_story(story: Story, published_at: datetime) -> CoveredStory:
    source_title, _, source_body = story.source_text.partition("\n")
    urls = [story.source_url, *(link["url"] for link in story.other_sources)]
    return CoveredStory(
        published_at=published_at,
        canonical_urls=frozenset(map(canonicalise_url, urls)),
        fingerprints=(
            build_fingerprint(story.headline, story.summary),
            build_fingerprint(source_title, source_body),
        ),
        source_text=story.source_text,
    )


def remove_repeats(
    events: Iterable[Sequence[Article]], covered_stories: Sequence[CoveredStory]
) -> list[list[Article]]:
    """Reduce each covered event to its reports that have a new fact, and drop it if none has."""
    index: EventIndex[CoveredStory] = EventIndex()
    for story in covered_stories:
        for fingerprint in story.fingerprints:
            index.add_entry(fingerprint, story)

    remaining_events = []
    for articles in events:
        urls = {canonicalise_url(article.url) for article in articles}
        stories = [story for story in covered_stories if story.canonical_urls & urls]
        for article in articles:
            stories += index.find_matches(build_fingerprint(article.title, article.text))
        new_articles = [
            article
            for article in articles
            if all(_has_new_fact(article, story) for story in stories)
        ]
        if new_articles:
            remaining_events.append(new_articles)
    return remaining_events


def _has_new_fact(article: Article, story: CoveredStory) -> bool:
    """A new fact is a name or figure, in a later headline, that the story's source lacked."""
    is_linked = canonicalise_url(article.url) in story.canonical_urls
    if is_linked or article.published_at <= story.published_at:
        return False
    fingerprint = build_fingerprint(article.title, article.text)
    has_new_name = not all(name <= story.known_terms for name in fingerprint.names)
    return has_new_name or not all(
        contains_quantity(story.known_quantities, quantity)
        for quantity in fingerprint.headline_quantities
    )
