import pytest

from firstchai.editions.enums import SectionId
from firstchai.pipeline.feeds.catalogue import CatalogueError, NewsFeed, load_catalogue

ENTRY = '[[news]]\nname = "Ledger"\npublisher = "Deccan Ledger"\nurl = "https://example.com/rss"\n'


@pytest.fixture
def catalogue_path(settings, tmp_path):
    settings.feed_catalogue_path = tmp_path / "feeds.toml"
    return settings.feed_catalogue_path


def test_default_catalogue_covers_every_section(settings):
    assert {feed.section for feed in load_catalogue(settings).news} == {*SectionId, None}


def test_default_catalogue_covers_every_voices_category(settings):
    categories = {feed.category for feed in load_catalogue(settings).voices}

    assert categories == {"tech_ai", "business", "product", "finance", "weekend_essay"}


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_configured_catalogue_replaces_the_default(settings, catalogue_path, encoding):
    catalogue_path.write_text(ENTRY, encoding=encoding)

    assert load_catalogue(settings).list_feeds() == [
        NewsFeed(name="Ledger", publisher="Deccan Ledger", url="https://example.com/rss")
    ]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("", "there is no [[news]] or [[voices]] entry"),
        (ENTRY + ENTRY, "name 'Ledger' is used by 2 feeds"),
        (ENTRY + "region = world\n", "line 5"),
        (ENTRY + 'section = "sport"', "news entry 1 section: Input should be 'ai_tech'"),
        (ENTRY + 'timezone = "Mars/Base"', "news entry 1 timezone: invalid timezone: Mars/Base"),
        (ENTRY + 'secton = "ai_tech"', "news entry 1 secton: Extra inputs are not permitted"),
        (ENTRY.replace("https", "ftp"), "news entry 1 url: URL scheme should be 'http' or 'https'"),
        (ENTRY.replace("news", "voices"), "voices entry 1 category: Field required"),
    ],
)
def test_invalid_catalogue_error_names_the_cause(settings, catalogue_path, content, expected_cause):
    catalogue_path.write_text(content)

    with pytest.raises(CatalogueError) as raised:
        load_catalogue(settings)

    assert expected_cause in str(raised.value)


def test_missing_catalogue_error_names_the_path(settings, catalogue_path):
    with pytest.raises(CatalogueError) as raised:
        load_catalogue(settings)

    assert str(raised.value).startswith(f"cannot read feed catalogue {catalogue_path}")
