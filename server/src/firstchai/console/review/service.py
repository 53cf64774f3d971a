"""Compares a section with its sources, and records the Stock Market review."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlalchemy.orm import Session

from firstchai.console.corrections.revisions import compute_revision
from firstchai.console.editions import lock_edition
from firstchai.console.errors import ActionUnavailableError, StalePageError
from firstchai.console.models import Editor
from firstchai.console.review.highlighting import Comparison, Highlight, compare_with_source
from firstchai.database.changes import Topic, notify_change
from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.editions.models import Edition, Mover, Story


@dataclass(frozen=True)
class SectionComparison:
    stories: dict[Story, Comparison]
    movers: dict[Mover, Comparison]

    def count_figures(self, highlight: Highlight) -> int:
        comparisons = [*self.stories.values(), *self.movers.values()]
        return sum(comparison.count_figures(highlight) for comparison in comparisons)


def compare_section(edition: Edition, section_id: SectionId) -> SectionComparison:
    movers = edition.movers if section_id is SectionId.STOCK_MARKET else []
    return SectionComparison(
        stories={
            story: compare_with_source(
                story.headline, story.summary, story.takeaway, source_text=story.source_text
            )
            for story in edition.get_section(section_id).stories
        },
        movers={
            mover: compare_with_source(mover.reason, source_text=mover.source_text or "")
            for mover in movers
        },
    )


def compute_review_revision(edition: Edition) -> str:
    stories = edition.get_section(SectionId.STOCK_MARKET).stories
    return compute_revision(edition, [None, *(story.id for story in stories)])


def record_review(
    session: Session, *, edition_date: date, revision: str | None, editor: Editor, now: datetime
) -> None:
    """A section that is already reviewed keeps its first reviewer and time."""
    edition = lock_edition(session, edition_date=edition_date)
    if edition.status is EditionStatus.DRAFT:
        raise ActionUnavailableError("A brief is reviewed after it is published")
    section = edition.get_section(SectionId.STOCK_MARKET)
    if section.reviewed_at is not None:
        return
    if revision != compute_review_revision(edition):
        raise StalePageError
    section.reviewed_by = editor.email
    section.reviewed_at = now
    notify_change(session, Topic.CONTENT)
