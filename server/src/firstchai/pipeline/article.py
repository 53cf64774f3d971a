"""The values that pass from ingestion through selection to writing."""

from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class Article:
    url: str
    title: str
    text: str
    source_name: str
    published_at: datetime


@dataclass(frozen=True)
class Candidate:
    """One event: the report to write from, and other outlets' reports of it."""

    article: Article
    other_articles: tuple[Article, ...] = ()
