"""Serves a set of feeds and exchange files in place of the real hosts."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Protocol

import tomli_w

from firstchai.pipeline.feeds.catalogue import Catalogue
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.runtime import SettingValues
from firstchai_dev.stand_ins.exchanges import ExchangeStandIn
from firstchai_dev.stand_ins.feeds import FeedStandIn


class Sources(Protocol):
    def build_catalogue(self, base_url: str) -> Catalogue:
        """List the feeds, each at base_url followed by a file name that load_feed accepts."""

    def load_feed(self, file_name: str) -> bytes | None: ...

    def load_exchange_file(self, file_name: str) -> bytes | None: ...


@contextmanager
def serve_sources(sources: Sources) -> Iterator[SettingValues]:
    """Yield the settings that point the pipeline at sources."""
    with (
        serve_in_background(FeedStandIn(sources.load_feed).application) as feed_url,
        serve_in_background(ExchangeStandIn(sources.load_exchange_file).application) as market_url,
        TemporaryDirectory(prefix="firstchai-") as directory,
    ):
        catalogue = sources.build_catalogue(feed_url).model_dump(mode="json", exclude_none=True)
        catalogue_path = Path(directory, "catalogue.toml")
        catalogue_path.write_text(tomli_w.dumps(catalogue), encoding="utf-8")
        yield {
            "feed_catalogue_path": str(catalogue_path),
            "nse_base_url": market_url,
            "bse_base_url": market_url,
            "cboe_base_url": market_url,
            "nasdaq_base_url": market_url,
        }
