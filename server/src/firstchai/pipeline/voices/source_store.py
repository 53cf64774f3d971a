"""Stores sources, so that none is published twice or retried without end."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.pipeline.feeds.plain_text import normalise_line, normalise_lines
from firstchai.pipeline.feeds.urls import canonicalise_url, remove_tracking, resolve_http_url
from firstchai.voices.enums import VoicesCategory
from firstchai.voices.models import VoicesPiece, VoicesSource

MIN_SOURCE_WORD_COUNT = 800
"""A piece written from less would have to be padded."""
MAX_SOURCE_LENGTH = 500_000
MAX_CREDIT_LENGTH = 120
MAX_ATTEMPT_COUNT = 3
PASTED_SOURCE_LIFETIME = timedelta(days=8)
"""Reaches the next Monday's build from any day of the week."""
UNUSED_SOURCE_RETENTION = timedelta(days=60)

IS_USED = exists().where(VoicesPiece.source_key == VoicesSource.canonical_url)


class PastedSourceError(Exception):
    """An editor sees the message beside the field that field_name names."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name


def store_pasted_source(
    session: Session,
    *,
    text: str,
    person: str,
    outlet: str,
    url: str,
    category: VoicesCategory,
    now: datetime,
) -> None:
    """Pasting a link again replaces its source, unless a piece has been written from it."""
    url = _parse_url(url)
    canonical_url = canonicalise_url(url)
    if session.scalar(select(exists().where(VoicesPiece.source_key == canonical_url))):
        raise PastedSourceError("url", "A piece has already been written from this link")
    values = {
        "url": url,
        "category": category,
        "person": _parse_credit("person", person),
        "outlet": _parse_credit("outlet", outlet),
        "text": _parse_text(text),
        "stored_at": now,
        "pasted_at": now,
        "attempt_count": 0,
    }
    session.execute(
        insert(VoicesSource)
        .values(canonical_url=canonical_url, **values)
        .on_conflict_do_update(index_elements=[VoicesSource.canonical_url], set_=values)
    )


def list_waiting_sources(session: Session, *, now: datetime) -> list[VoicesSource]:
    """Return the pasted sources that a build may still use, newest first."""
    return list(
        session.scalars(
            select(VoicesSource)
            .where(VoicesSource.pasted_at.between(now - PASTED_SOURCE_LIFETIME, now))
            .where(VoicesSource.attempt_count < MAX_ATTEMPT_COUNT, ~IS_USED)
            .order_by(VoicesSource.pasted_at.desc())
        )
    )


def list_used_urls(session: Session, *, canonical_urls: list[str]) -> set[str]:
    """Return those of canonical_urls that have a piece, published or not."""
    source_key = VoicesPiece.source_key
    return set(session.scalars(select(source_key).where(source_key.in_(canonical_urls))))


def get_attempt_counts(session: Session, *, canonical_urls: list[str]) -> dict[str, int]:
    rows = session.execute(
        select(VoicesSource.canonical_url, VoicesSource.attempt_count).where(
            VoicesSource.canonical_url.in_(canonical_urls)
        )
    )
    return dict.fromkeys(canonical_urls, 0) | dict(rows.all())


def record_attempt(session: Session, *, source: VoicesSource) -> None:
    """Store source if it is new. A stored text stays, since an editor may have just pasted it."""
    values = {column.name: getattr(source, column.name) for column in source.__table__.columns}
    session.execute(
        insert(VoicesSource)
        .values(values | {"attempt_count": 1})
        .on_conflict_do_update(
            index_elements=[VoicesSource.canonical_url],
            set_={"attempt_count": VoicesSource.attempt_count + 1},
        )
    )


def prune_unused_sources(session: Session, *, now: datetime) -> None:
    cutoff = now - UNUSED_SOURCE_RETENTION
    session.execute(delete(VoicesSource).where(VoicesSource.stored_at < cutoff, ~IS_USED))


def _parse_url(link: str) -> str:
    url = resolve_http_url(link, base_url="")
    if url is None:
        raise PastedSourceError("url", "Enter a full link that starts with https://")
    return remove_tracking(url)


def _parse_credit(field_name: str, value: str) -> str:
    credit = normalise_line(value)
    if not 0 < len(credit) <= MAX_CREDIT_LENGTH:
        raise PastedSourceError(field_name, f"Enter a name of up to {MAX_CREDIT_LENGTH} characters")
    return credit


def _parse_text(value: str) -> str:
    if len(value) > MAX_SOURCE_LENGTH:
        raise PastedSourceError("text", f"Paste at most {MAX_SOURCE_LENGTH:,} characters")
    text = normalise_lines(value)
    word_count = len(text.split())
    if word_count < MIN_SOURCE_WORD_COUNT:
        raise PastedSourceError(
            "text", f"Paste at least {MIN_SOURCE_WORD_COUNT} words. This has {word_count}"
        )
    return text
