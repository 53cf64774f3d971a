"""An editor's work on past editions. Today's is left for the developer to review."""

from collections.abc import Sequence
from datetime import date, datetime, time

from firstchai.clock import combine_ist
from firstchai.database.changes import Topic, notify_change
from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.editions.models import Correction, Edition, Story
from firstchai.editions.service import get_published_edition
from firstchai.runtime import Runtime
from firstchai_dev.seeding.editor import EDITOR_EMAIL

REVIEW_TIME = time(7, 40)


def seed_reviews(runtime: Runtime, *, edition_dates: Sequence[date]) -> None:
    """Review each edition that awaits it. The review of the newest one adds a correction."""
    with runtime.begin_transaction() as session:
        for edition_date in edition_dates:
            edition = get_published_edition(session, edition_date=edition_date)
            section = edition.get_section(SectionId.STOCK_MARKET)
            if section.reviewed_at is not None:
                continue
            section.reviewed_by = EDITOR_EMAIL
            section.reviewed_at = combine_ist(edition_date, REVIEW_TIME)
            if edition_date == max(edition_dates):
                _add_correction(edition, section.stories[0], section.reviewed_at)
        notify_change(session, Topic.CONTENT)


def _add_correction(edition: Edition, story: Story, now: datetime) -> None:
    note = f"An earlier version credited the wrong outlet. The report is from {story.source_name}."
    edition.corrections.append(
        Correction(story_id=story.id, note=note, created_at=now, created_by=EDITOR_EMAIL)
    )
    edition.status = EditionStatus.CORRECTED
