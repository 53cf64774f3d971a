"""The values that pass from ingestion through selection to writing."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from firstchai.editions.enums import SectionId


class Region(StrEnum):
    INDIA = "india"
    WORLD = "world"


@dataclass(frozen=True)
class Article:
    url: str
    title: str
    text: str
    source_name: str
    published_at: datetime
    section_hint: SectionId | None = None
    """The section that the catalogue gives the article's feed."""
    region_hint: Region = Region.INDIA
    """The region that the catalogue gives the article's feed."""


@dataclass(frozen=True)
class Candidate:
    """One event: the report to write from, and other outlets' reports of it."""

    article: Article
    other_articles: tuple[Article, ...] = ()
