"""Chooses the text that a story is written from and checked against."""

import re

import structlog

from firstchai.pipeline.article import Article
from firstchai.pipeline.download import DownloadError
from firstchai.pipeline.pages.fetching import fetch_page_text
from firstchai.runtime import Runtime

MIN_FULL_TEXT_LENGTH = 2000
MIN_SHARED_WORD_RATIO = 0.4

logger = structlog.get_logger()


def load_source_text(runtime: Runtime, article: Article) -> str:
    """Return the title, a newline, and the page's text or, failing that, the feed's."""
    return f"{article.title}\n{_load_body(runtime, article)}"


def _load_body(runtime: Runtime, article: Article) -> str:
    if len(article.text) >= MIN_FULL_TEXT_LENGTH:
        return article.text
    try:
        page_text = fetch_page_text(runtime, article.url).removeprefix(f"{article.title}\n")
    except DownloadError as error:
        logger.info("article_page_skipped", url=article.url, reason=str(error))
        return article.text
    except Exception:
        # Every retry of a build selects the same article, so one page could block the edition.
        logger.exception("article_page_failed", url=article.url)
        return article.text
    is_fuller = len(page_text) > len(article.text) and _is_same_article(page_text, article)
    return page_text if is_fuller else article.text


def _is_same_article(page_text: str, article: Article) -> bool:
    """A consent form, a sign-in page or a home page also answers 200."""
    feed_words = _extract_long_words(f"{article.title} {article.text}")
    shared_words = feed_words & _extract_long_words(page_text)
    return len(shared_words) >= MIN_SHARED_WORD_RATIO * len(feed_words)


def _extract_long_words(text: str) -> set[str]:
    return set(re.findall(r"\w{5,}", text.casefold()))
