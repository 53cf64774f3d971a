"""Presents saved copies of real feeds and exchange files: DIR/feeds/*.xml and DIR/market/*."""

from pathlib import Path
from urllib.parse import quote, urlsplit

from firstchai.pipeline.feeds.catalogue import (
    Catalogue,
    CatalogueError,
    NewsFeed,
    VoicesFeed,
)
from firstchai.pipeline.feeds.document import FeedFormatError
from firstchai.pipeline.feeds.parser import parse_feed
from firstchai.voices.enums import VoicesCategory
from firstchai_dev.stand_ins.exchange_loaders import DirectoryFiles

VOICES_PREFIX = "voices_"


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
        for feed in self._real_catalogue.news:
            if _get_host(feed.url) == host:
                # One host has feeds of several sections, so the section is left to classification.
                return feed.model_copy(update={"name": path.stem, "url": url, "section": None})
        return NewsFeed(name=path.stem, url=url, publisher=host or path.stem)

    def _describe_voices_feed(self, path: Path, url: str) -> VoicesFeed:
        host = _find_linked_host(path)
        name = path.stem.removeprefix(VOICES_PREFIX).replace("_", " ").title()
        for feed in self._real_catalogue.voices:
            if _get_host(feed.url) == host or feed.name == name:
                return feed.model_copy(update={"url": url})
        return VoicesFeed(name=name, url=url, category=VoicesCategory.BUSINESS)


def _find_linked_host(path: Path) -> str | None:
    try:
        items = parse_feed(path.read_bytes())
    except FeedFormatError:
        # The file is still served, so that the pipeline reports the error.
        return None
    return _get_host(items[0].url) if items else None


def _get_host(url: str) -> str:
    return urlsplit(url).netloc.removeprefix("www.")
