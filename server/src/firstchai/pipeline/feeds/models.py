from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model
from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Region


class FeedArticle(Model):
    """The stored form of an Article, with the same fields."""

    __tablename__ = "feed_articles"

    url: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    text: Mapped[str]
    source_name: Mapped[str]
    published_at: Mapped[datetime] = mapped_column(index=True)
    section_hint: Mapped[SectionId | None]
    region_hint: Mapped[Region]


class FeedState(Model):
    __tablename__ = "feed_states"

    url: Mapped[str] = mapped_column(primary_key=True)
    polled_at: Mapped[datetime]
    last_error: Mapped[str | None]
    """Null when the latest poll succeeded."""
    newest_item_at: Mapped[datetime | None]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
