"""Presents saved copies of real feeds and exchange files: DIR/feeds/*.xml and DIR/market/*."""

from collections.abc import Sequence
from pathlib import Path
from typing import TypeVar
from urllib.parse import quote, urlsplit

from firstchai.pipeline.feeds.catalogue import (
    Catalogue,
    CatalogueError,
    Feed,
    NewsFeed,
    VoicesFeed,
)
from firstchai.pipeline.feeds.document import FeedFormatError
from firstchai.pipeline.feeds.parser import parse_feed
from firstchai_dev.stand_ins.exchange_loaders import DirectoryFiles

VOICES_PREFIX = "voices_"

FeedT = TypeVar("FeedT", bound=Feed)


class DirectorySources:
    """A feed takes its outlet from the entry of real_catalogue on the host that it links to."""

    def __init__(self, directory: Path, real_catalogue: Catalogue) -> None:
        self._feed_paths = {path.name: path for path in sorted(directory.glob("feeds/*.xml"))}
        if not self._feed_paths:
            raise CatalogueError(f"there is no .xml feed in {directory / 'feeds'}")
        self._exchange_files = DirectoryFiles(directory / "market")
        self._real_catalogue = real_catalogue

    def build_catalogue(self, base_url: str) -> Catalogue:
        news_feeds, voices_feeds = [], []
        for file_name, path in self._feed_paths.items():
            url = f"{base_url}/{quote(file_name)}"
            if file_name.startswith(VOICES_PREFIX):
                voices_feeds.append(self._describe_voices_feed(path, url))
            else:
                news_feeds.append(self._describe_news_feed(path, url))
        return Catalogue(news=news_feeds, voices=voices_feeds)

    def load_feed(self, file_name: str) -> bytes | None:
        path = self._feed_paths.get(file_name)
        return path.read_bytes() if path else None

    def load_exchange_file(self, file_name: str) -> bytes | None:
        return self._exchange_files.load_file(file_name)

    def _describe_news_feed(self, path: Path, url: str) -> NewsFeed:
        host = _find_linked_host(path)
        if real_feed := _find_feed_on_host(self._real_catalogue.news, host):
            # The section is left to classification, since one host has feeds of several sections.
            return real_feed.model_copy(update={"name": path.stem, "url": url, "section": None})
        return NewsFeed(name=path.stem, url=url, publisher=host or path.stem)

    def _describe_voices_feed(self, path: Path, url: str) -> VoicesFeed:
        if real_feed := _find_feed_on_host(self._real_catalogue.voices, _find_linked_host(path)):
            return real_feed.model_copy(update={"url": url})
        name = path.stem.removeprefix(VOICES_PREFIX).replace("_", " ").title()
        return VoicesFeed(name=name, url=url, category="business")


def _find_linked_host(path: Path) -> str | None:
    try:
        items = parse_feed(path.read_bytes())
    except FeedFormatError:
        # The file is still served, so that the pipeline reports the error.
        return None
    return _get_host(items[0].url) if items else None


def _find_feed_on_host(feeds: Sequence[FeedT], host: str | None) -> FeedT | None:
    return next((feed for feed in feeds if _get_host(feed.url) == host), None)


def _get_host(url: str) -> str:
    return urlsplit(url).netloc.removeprefix("www.")
