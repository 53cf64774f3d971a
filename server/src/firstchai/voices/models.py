from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, column
from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model
from firstchai.voices.enums import VoicesCategory

WORDS_PER_MINUTE = 200


class VoicesSource(Model):
    """A text that an editor pasted, or a feed item that the pipeline has tried to write from."""

    __tablename__ = "voices_sources"

    canonical_url: Mapped[str] = mapped_column(primary_key=True)
    url: Mapped[str]
    category: Mapped[VoicesCategory]
    person: Mapped[str | None]
    """Null when the feed names no author."""
    outlet: Mapped[str]
    text: Mapped[str]
    stored_at: Mapped[datetime]
    pasted_at: Mapped[datetime | None]
    """Null for a feed item."""
    attempt_count: Mapped[int]
    """The number of builds that have given this source to the model."""


class VoicesPiece(Model):
    __tablename__ = "voices_pieces"
    __table_args__ = (
        Index(
            None,
            "category",
            "slot_date",
            unique=True,
            postgresql_where=column("unpublished_at").is_(None),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    week_of: Mapped[date] = mapped_column(index=True)
    category: Mapped[VoicesCategory]
    slot_date: Mapped[date]
    """The week's Saturday or Sunday for an essay, and its Monday for any other piece."""
    title: Mapped[str]
    body: Mapped[str]
    source_person: Mapped[str]
    source_outlet: Mapped[str]
    source_url: Mapped[str]
    source_key: Mapped[str] = mapped_column(ForeignKey(VoicesSource.canonical_url), unique=True)
    published_at: Mapped[datetime]
    unpublished_at: Mapped[datetime | None]
    """An unpublished piece keeps its row, so that its source is never used again."""

    @property
    def reading_minutes(self) -> int:
        return max(1, round(len(self.body.split()) / WORDS_PER_MINUTE))
