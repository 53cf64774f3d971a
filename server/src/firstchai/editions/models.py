from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, TypedDict

from sqlalchemy import CheckConstraint, Computed, ForeignKey, ForeignKeyConstraint, Index, String
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstchai.database.base import Model
from firstchai.editions.enums import EditionStatus, Market, MarketIndex, SectionId

MAX_HEADLINE_LENGTH = 120
MAX_SUMMARY_LENGTH = 600
MAX_TAKEAWAY_LENGTH = 140
MAX_CORRECTION_NOTE_LENGTH = 400
MAX_MOVER_REASON_LENGTH = 200

UNKNOWN_MOVER_REASON = "No clear reason reported."

SEARCH_TEXT = "headline || ' ' || summary || ' ' || takeaway"

EditionKey = Annotated[date, mapped_column(ForeignKey("editions.id", ondelete="CASCADE"))]


class SourceLink(TypedDict):
    name: str
    url: str


class Correction(Model):
    """A note on a story or, when story_id is null, on the edition's market figures."""

    __tablename__ = "corrections"

    id: Mapped[int] = mapped_column(primary_key=True)
    edition_id: Mapped[EditionKey] = mapped_column(index=True)
    story_id: Mapped[str | None] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), index=True
    )
    note: Mapped[str] = mapped_column(String(MAX_CORRECTION_NOTE_LENGTH))
    previous_values: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    created_by: Mapped[str]
    created_at: Mapped[datetime]


class Story(Model):
    __tablename__ = "stories"
    __table_args__ = (
        ForeignKeyConstraint(
            ["edition_id", "section_id"], ["sections.edition_id", "sections.id"], ondelete="CASCADE"
        ),
        Index(None, "edition_id", "section_id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    """The edition date and the story's number in the edition, such as 2027-01-08-03."""
    edition_id: Mapped[date]
    section_id: Mapped[SectionId]
    order: Mapped[int]
    headline: Mapped[str] = mapped_column(String(MAX_HEADLINE_LENGTH))
    summary: Mapped[str] = mapped_column(String(MAX_SUMMARY_LENGTH))
    takeaway: Mapped[str] = mapped_column(String(MAX_TAKEAWAY_LENGTH))
    source_name: Mapped[str]
    source_url: Mapped[str]
    source_text: Mapped[str] = mapped_column(deferred=True)
    other_sources: Mapped[list[SourceLink]] = mapped_column(JSONB, default=list)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            f"to_tsvector('english', {SEARCH_TEXT}) || to_tsvector('simple', {SEARCH_TEXT})",
            persisted=True,
        ),
        deferred=True,
    )
    """Stems, and also whole words, which a prefix longer than the stem can match."""

    corrections: Mapped[list[Correction]] = relationship(order_by=Correction.id, viewonly=True)


class Section(Model):
    __tablename__ = "sections"

    edition_id: Mapped[EditionKey] = mapped_column(primary_key=True)
    id: Mapped[SectionId] = mapped_column(primary_key=True)
    order: Mapped[int]
    reviewed_by: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]

    stories: Mapped[list[Story]] = relationship(order_by=Story.order, cascade="all, delete-orphan")


class MarketClose(Model):
    """An index without a row is unavailable for that edition."""

    __tablename__ = "market_closes"
    __table_args__ = (CheckConstraint("close > 0", name="close_is_positive"),)

    edition_id: Mapped[EditionKey] = mapped_column(primary_key=True)
    index: Mapped[MarketIndex] = mapped_column(primary_key=True)
    close: Mapped[Decimal]
    """Keeps the number of decimal places that the source gives."""
    change_pct: Mapped[Decimal]
    as_of: Mapped[datetime]
    trading_date: Mapped[date]
    """The date at the exchange. A US close falls on the next day in IST."""
    source_name: Mapped[str]
    source_url: Mapped[str | None]


class Mover(Model):
    __tablename__ = "movers"

    edition_id: Mapped[EditionKey] = mapped_column(primary_key=True)
    market: Mapped[Market] = mapped_column(primary_key=True)
    ticker: Mapped[str] = mapped_column(primary_key=True)
    company_name: Mapped[str]
    change_pct: Mapped[Decimal]
    trading_date: Mapped[date]
    price_source_name: Mapped[str]
    price_source_url: Mapped[str]
    is_withheld: Mapped[bool] = mapped_column(default=False)
    """Set for a move so large that readers see it only after an editor confirms it."""
    reason: Mapped[str] = mapped_column(
        String(MAX_MOVER_REASON_LENGTH), default=UNKNOWN_MOVER_REASON
    )
    source_name: Mapped[str | None]
    source_url: Mapped[str | None]
    source_text: Mapped[str | None] = mapped_column(deferred=True)


class Edition(Model):
    __tablename__ = "editions"
    __table_args__ = (
        CheckConstraint(
            "status = 'draft' OR (published_at IS NOT NULL AND sharpest_story_id IS NOT NULL)",
            name="published_is_complete",
        ),
    )

    id: Mapped[date] = mapped_column(primary_key=True)
    status: Mapped[EditionStatus]
    published_at: Mapped[datetime | None]
    sharpest_story_id: Mapped[str | None]

    sections: Mapped[list[Section]] = relationship(
        order_by=Section.order, cascade="all, delete-orphan"
    )
    market_closes: Mapped[list[MarketClose]] = relationship(cascade="all, delete-orphan")
    movers: Mapped[list[Mover]] = relationship(
        order_by=(Mover.market, Mover.change_pct.desc(), Mover.ticker), cascade="all, delete-orphan"
    )
    corrections: Mapped[list[Correction]] = relationship(
        order_by=Correction.id, cascade="all, delete-orphan"
    )

    def list_stories(self) -> list[Story]:
        return [story for section in self.sections for story in section.stories]

    def list_market_closes(self) -> list[MarketClose]:
        """Return the closes in display order."""
        return sorted(self.market_closes, key=lambda close: list(MarketIndex).index(close.index))

    def list_visible_movers(self) -> list[Mover]:
        return [mover for mover in self.movers if not mover.is_withheld]

    def list_market_corrections(self) -> list[Correction]:
        return [correction for correction in self.corrections if correction.story_id is None]

    def get_section(self, section_id: SectionId) -> Section:
        return next(section for section in self.sections if section.id == section_id)

    def get_sharpest_story(self) -> Story:
        return next(story for story in self.list_stories() if story.id == self.sharpest_story_id)
