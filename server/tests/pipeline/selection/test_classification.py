import pytest

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Region
from firstchai.pipeline.selection.classification import classify_region, classify_section
from tests.factories.feeds import build_report

NEUTRAL_TITLE = "Kaveri Foods ends a long dispute"


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Lipi releases a language model for Tamil", SectionId.AI_TECH),
        ("Kaveri Foods acquires a dairy", SectionId.PRODUCT_BUSINESS),
        ("Sensex ends flat before the budget", SectionId.STOCK_MARKET),
        ("Nasdaq sinks as AI stocks extend their selloff", SectionId.STOCK_MARKET),
        ("Tapti Steel sinks 14% after a fire", SectionId.STOCK_MARKET),
        ("Tapti Steel sales sink 14% after a fire", SectionId.PRODUCT_BUSINESS),
        ("Heavy rain closes schools in the hills", None),
    ],
)
def test_article_without_a_hint_is_classified_by_content(title, expected):
    assert classify_section([build_report(title)]) == expected


def test_feed_hint_decides_a_neutral_headline():
    article = build_report(NEUTRAL_TITLE, section_hint=SectionId.PRODUCT_BUSINESS)

    assert classify_section([article]) == SectionId.PRODUCT_BUSINESS


def test_site_section_is_the_hint_for_a_general_feed():
    article = build_report(NEUTRAL_TITLE, url="https://example.com/companies/news/dispute")

    assert classify_section([article]) == SectionId.PRODUCT_BUSINESS


def test_headline_keyword_outweighs_the_feed_hint():
    article = build_report("Lipi opens a data centre", section_hint=SectionId.STOCK_MARKET)

    assert classify_section([article]) == SectionId.AI_TECH


def test_one_keyword_in_the_lead_is_not_enough():
    article = build_report("Heavy rain closes schools", "A cloud burst over the hills at dawn.")

    assert classify_section([article]) is None


def test_all_reports_of_an_event_contribute():
    articles = [build_report(NEUTRAL_TITLE), build_report("Kaveri Foods settles antitrust case")]

    assert classify_section(articles) == SectionId.PRODUCT_BUSINESS


@pytest.mark.parametrize(
    ("title", "region_hint", "expected"),
    [
        ("Nordwind closes its plant in Germany", Region.INDIA, Region.WORLD),
        ("Nordwind opens a plant in Pune", Region.WORLD, Region.INDIA),
        (NEUTRAL_TITLE, Region.INDIA, Region.INDIA),
        (NEUTRAL_TITLE, Region.WORLD, Region.WORLD),
    ],
)
def test_region_comes_from_content_before_the_feed_hint(title, region_hint, expected):
    assert classify_region(build_report(title, region_hint=region_hint)) == expected
