"""Full-text search over published stories."""

from typing import Any

import regex
from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session, selectinload

from firstchai.editions.models import Edition, Story
from firstchai.editions.service import IS_PUBLISHED
from firstchai.search.schemas import StorySearchResponse

PAGE_SIZE = 20
MAX_QUERY_LENGTH = 200

# Keeps the punctuation that PostgreSQL indexes as part of a token: 6.5, AI/ML, Model-5.
WORD_PATTERN = regex.compile(r"\w+(?:(?:[./]|-(?=\d))\w+)*")


def search_stories(session: Session, *, query: str, cursor: str | None) -> StorySearchResponse:
    """Return a page of the stories that hold every word of query, from the id before cursor."""
    words = WORD_PATTERN.findall(query[:MAX_QUERY_LENGTH])
    if not words:
        return StorySearchResponse(items=[], next_cursor=None)
    statement = (
        select(Story)
        .join(Edition, Edition.id == Story.edition_id)
        .where(Story.search_vector.bool_op("@@")(_build_tsquery(words)), IS_PUBLISHED)
        .order_by(Story.id.desc())
        .limit(PAGE_SIZE + 1)
        .options(selectinload(Story.corrections))
    )
    if cursor:
        statement = statement.where(Story.id < cursor)
    stories = session.scalars(statement).all()
    page = stories[:PAGE_SIZE]
    return StorySearchResponse(
        items=page, next_cursor=page[-1].id if len(stories) > PAGE_SIZE else None
    )


def _build_tsquery(words: list[str]) -> ColumnElement[Any]:
    """Require every word except stop words. The last may be incomplete, so it is a prefix."""
    *complete_words, last_word = words
    prefix = f"'{last_word}':*"  # WORD_PATTERN admits no quote or backslash.
    stemmed_prefix = func.to_tsquery("english", prefix)
    # Stemming can alter an incomplete word: "cry" becomes "cri", which misses "crypto".
    either_prefix = stemmed_prefix.op("||")(func.to_tsquery("simple", prefix))
    is_stop_word = func.numnode(stemmed_prefix) == 0
    last_term = case((is_stop_word, stemmed_prefix), else_=either_prefix)
    return func.plainto_tsquery("english", " ".join(complete_words)).op("&&")(last_term)
