"""Presents the samples as the feeds and exchange files that exist at a clock's time."""

import re
from dataclasses import dataclass, replace
from datetime import datetime, time, timedelta

from firstchai.clock import Clock, combine_ist, get_ist_date, get_week_start
from firstchai.editions.enums import SECTION_TITLES, Market, SectionId
from firstchai.pipeline.article import Region
from firstchai.pipeline.feeds.catalogue import Catalogue, NewsFeed, VoicesFeed
from firstchai.pipeline.feeds.parser import FeedItem
from firstchai.pipeline.markets.trading_hours import get_closing_time
from firstchai_dev.samples.market_days import (
    MoverReport,
    get_last_trading_date,
    get_trading_day,
    list_movers,
)
from firstchai_dev.samples.news_days import NEWS_DAYS, Report, get_news_day
from firstchai_dev.samples.voices_weeks import VOICES_SAMPLES, VoicesSample, get_voices_week
from firstchai_dev.stand_ins.exchange_loaders import GeneratedFiles
from firstchai_dev.stand_ins.rss import render_rss

# On the evening before the edition, so that a build at any hour of its day finds the articles.
ARTICLE_TIME = time(21)


@dataclass(frozen=True)
class SampleFeed:
    outlet: str
    section: SectionId
    region: Region

    @property
    def name(self) -> str:
        return f"{self.outlet}: {SECTION_TITLES[self.section]}"


MARKETS_BY_FEED = {
    SampleFeed("Scrip Bulletin", SectionId.STOCK_MARKET, Region.INDIA): Market.IN,
    SampleFeed("Hudson Tape", SectionId.STOCK_MARKET, Region.WORLD): Market.US,
}
NEWS_FEEDS = [
    SampleFeed(report.outlet, article.section, article.region)
    for day in NEWS_DAYS
    for article in day.articles
    for report in article.list_reports()
]


class SampleSources:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._feeds_by_file_name = {
            f"{_create_slug(feed.name)}.xml": feed for feed in [*NEWS_FEEDS, *MARKETS_BY_FEED]
        }
        self._voices_samples_by_file_name = {
            f"{_create_slug(sample.outlet)}.xml": sample for sample in VOICES_SAMPLES
        }

    def build_catalogue(self, base_url: str) -> Catalogue:
        return Catalogue(
            news=[
                NewsFeed(
                    name=feed.name,
                    url=f"{base_url}/{file_name}",
                    publisher=feed.outlet,
                    section=feed.section,
                    region=feed.region,
                )
                for file_name, feed in self._feeds_by_file_name.items()
            ],
            voices=[
                VoicesFeed(
                    name=sample.outlet, url=f"{base_url}/{file_name}", category=sample.category
                )
                for file_name, sample in self._voices_samples_by_file_name.items()
            ],
        )

    def load_feed(self, file_name: str) -> bytes | None:
        now = self._clock.get_now()
        if sample := self._voices_samples_by_file_name.get(file_name):
            return render_rss(sample.outlet, _list_voices_items(sample.outlet, now))
        feed = self._feeds_by_file_name.get(file_name)
        if feed is None:
            return None
        return render_rss(feed.name, [*_list_news_items(feed, now), *_list_mover_items(feed, now)])

    def load_exchange_file(self, file_name: str) -> bytes | None:
        return GeneratedFiles(get_trading_day, self._clock).load_file(file_name)


def _list_news_items(feed: SampleFeed, now: datetime) -> list[FeedItem]:
    today = get_ist_date(now)
    published_at = combine_ist(today - timedelta(days=1), ARTICLE_TIME)
    return [
        _create_item(report, published_at)
        for article in get_news_day(today).articles
        for report in article.list_reports()
        if (report.outlet, article.section) == (feed.outlet, feed.section)
    ]


def _list_mover_items(feed: SampleFeed, now: datetime) -> list[FeedItem]:
    market = MARKETS_BY_FEED.get(feed)
    if market is None:
        return []
    trading_date = get_last_trading_date(market, now)
    return [
        _create_item(mover.report, get_closing_time(market, trading_date))
        for mover in list_movers(market, trading_date)
        if mover.report
    ]


def _list_voices_items(outlet: str, now: datetime) -> list[FeedItem]:
    week_of = get_week_start(get_ist_date(now))
    items = []
    for sample in get_voices_week(week_of):
        published_at = combine_ist(week_of + timedelta(days=sample.weekday), time.min)
        if sample.outlet == outlet and published_at <= now:
            items.append(replace(_create_item(sample, published_at), author=sample.author))
    return items


def _create_item(report: Report | MoverReport | VoicesSample, published_at: datetime) -> FeedItem:
    url = f"https://example.com/{published_at:%Y/%m/%d}/{_create_slug(report.title)}"
    return FeedItem(title=report.title, url=url, published_at=published_at, text=report.text)


def _create_slug(text: str) -> str:
    return "-".join(re.findall(r"[a-z0-9]+", text.lower()))
