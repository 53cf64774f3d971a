import pytest
from fastapi.testclient import TestClient

from firstchai.pipeline.feeds.catalogue import Catalogue, CatalogueError, NewsFeed
from firstchai_dev.sources.directory_sources import DirectorySources
from firstchai_dev.stand_ins.feeds import FeedStandIn
from tests.clock import wait_until
from tests.factories.feeds import build_item, build_rss

REAL_CATALOGUE = Catalogue(
    news=[NewsFeed(name="Ledger", publisher="Deccan Ledger", url="https://www.example.com/rss")]
)


def write_feed(directory, file_name, link):
    (directory / "feeds").mkdir()
    (directory / "feeds" / file_name).write_bytes(build_rss(build_item(link=link)))


def build_catalogue(directory):
    return DirectorySources(directory, REAL_CATALOGUE).build_catalogue("http://127.0.0.1")


def test_saved_feed_takes_the_publisher_of_its_host(tmp_path):
    write_feed(tmp_path, "2027_dl_markets.xml", "https://example.com/story")

    assert [feed.publisher for feed in build_catalogue(tmp_path).news] == ["Deccan Ledger"]


def test_saved_feed_of_an_unknown_outlet_takes_its_host_as_publisher(tmp_path):
    write_feed(tmp_path, "2027_wire.xml", "https://wire.example.com/story")

    assert [feed.publisher for feed in build_catalogue(tmp_path).news] == ["wire.example.com"]


def test_voices_prefix_lists_a_saved_feed_under_voices(tmp_path):
    write_feed(tmp_path, "voices_slow_money.xml", "https://letters.example.com/post")

    assert [feed.name for feed in build_catalogue(tmp_path).voices] == ["Slow Money"]


def test_directory_without_feeds_raises_catalogue_error(tmp_path):
    with pytest.raises(CatalogueError, match=r"there is no \.xml feed in"):
        build_catalogue(tmp_path)


def test_ready_reports_a_directory_with_too_few_stories(
    start_dev_server, create_dev_client, tmp_path
):
    write_feed(tmp_path, "wire.xml", "https://wire.example.com/story")
    client = create_dev_client(start_dev_server(sources_directory=tmp_path, seed_day_count=8))

    wait_until(lambda: client.get("/dev/ready").status_code != 503, timeout_seconds=60)

    assert "2027-01-08 needs 2 stories" in client.get("/dev/ready").json()["message"]


def test_feed_stand_in_answers_304_until_the_feed_changes():
    feeds = {"wire.xml": build_rss()}
    client = TestClient(FeedStandIn(feeds.get).application)
    headers = {"If-None-Match": client.get("/wire.xml").headers["ETag"]}

    assert client.get("/wire.xml", headers=headers).status_code == 304
    feeds["wire.xml"] = build_rss(build_item())
    assert client.get("/wire.xml", headers=headers).status_code == 200
