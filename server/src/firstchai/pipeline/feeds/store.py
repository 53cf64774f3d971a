"""Stores articles between polls, since a busy feed lists only its last few hours."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.pipeline.article import Article
from firstchai.pipeline.feeds.models import FeedArticle, FeedState

RETENTION_PERIOD = timedelta(days=14)


def save_articles(session: Session, *, articles: Iterable[Article]) -> None:
    """Insert new articles and apply the publisher's edits to stored ones."""
    rows_by_url = {article.url: vars(article) for article in articles}
    if not rows_by_url:
        return
    statement = insert(FeedArticle)
    new_row = statement.excluded
    changes = {
        "title": new_row.title,
        "text": new_row.text,
        "published_at": new_row.published_at,
        # A publisher's general feed repeats the articles of its section feeds.
        "section_hint": func.coalesce(new_row.section_hint, FeedArticle.section_hint),
    }
    session.execute(
        statement.on_conflict_do_update(index_elements=[FeedArticle.url], set_=changes),
        # Concurrent polls lock rows in the same order, so they cannot deadlock.
        [rows_by_url[url] for url in sorted(rows_by_url)],
    )


def list_articles(session: Session, *, since: datetime, until: datetime) -> list[Article]:
    """Return the articles published from since to until inclusive, newest first."""
    rows = session.execute(
        select(FeedArticle.__table__)
        .where(FeedArticle.published_at.between(since, until))
        .order_by(FeedArticle.published_at.desc(), FeedArticle.url)
    )
    return [Article(**row) for row in rows.mappings()]


def load_feed_states(session: Session) -> dict[str, FeedState]:
    return {state.url: state for state in session.scalars(select(FeedState))}


def save_feed_state(session: Session, *, url: str, **changes: str | datetime | None) -> FeedState:
    """Create or update the state of the feed at url. Columns not in changes keep their values."""
    return session.scalars(
        insert(FeedState)
        .values(url=url, **changes)
        .on_conflict_do_update(index_elements=[FeedState.url], set_=changes)
        .returning(FeedState)
    ).one()


def prune_feed_data(session: Session, *, now: datetime) -> None:
    """Delete articles, and the states of feeds no longer polled, after RETENTION_PERIOD."""
    cutoff = now - RETENTION_PERIOD
    session.execute(delete(FeedArticle).where(FeedArticle.published_at < cutoff))
    session.execute(delete(FeedState).where(FeedState.polled_at < cutoff))
