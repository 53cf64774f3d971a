"""Publishes a draft and attaches its quiz."""

from datetime import date, datetime

from sqlalchemy.orm import Session

from firstchai.database.changes import Topic, notify_change
from firstchai.editions.enums import SECTION_TITLES, EditionStatus, SectionId
from firstchai.editions.models import Edition
from firstchai.editions.service import get_published_edition
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.quizzes.models import Quiz

NEWS_SECTION_IDS = (SectionId.AI_TECH, SectionId.PRODUCT_BUSINESS)
MIN_NEWS_STORY_COUNT = 2


def describe_shortfall(edition: Edition) -> str | None:
    """Return why the edition has too few stories to publish, or None if it has enough."""
    shortfalls = [
        f"{SECTION_TITLES[section.id]} has {len(section.stories)}"
        for section in map(edition.get_section, NEWS_SECTION_IDS)
        if len(section.stories) < MIN_NEWS_STORY_COUNT
    ]
    if not shortfalls:
        return None
    return (
        f"edition {edition.id} needs {MIN_NEWS_STORY_COUNT} stories in each news section, "
        f"but {' and '.join(shortfalls)}"
    )


def publish_edition(session: Session, *, edition_date: date, now: datetime) -> None:
    """Publish the draft, or raise EditionBuildError. A published edition is left unchanged."""
    edition = session.get(Edition, edition_date, with_for_update=True, populate_existing=True)
    if edition is None:
        raise EditionBuildError(f"there is no draft for {edition_date}")
    if edition.status != EditionStatus.DRAFT:
        return
    if shortfall := describe_shortfall(edition):
        raise EditionBuildError(shortfall)
    edition.status = EditionStatus.PUBLISHED
    edition.published_at = now
    notify_change(session, Topic.CONTENT)


def attach_quiz(session: Session, *, quiz: Quiz, source_edition: Edition, now: datetime) -> None:
    """Store quiz, unless the stories have changed since it was written from source_edition."""
    edition = get_published_edition(session, edition_date=quiz.edition_id)
    if _list_story_texts(edition) == _list_story_texts(source_edition):
        quiz.created_at = now
        session.add(quiz)
        notify_change(session, Topic.CONTENT)


def _list_story_texts(edition: Edition) -> list[tuple[str, str, str]]:
    return [(story.headline, story.summary, story.takeaway) for story in edition.list_stories()]
