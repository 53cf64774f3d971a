import pytest

from firstchai.pipeline.selection.exclusions import is_excluded
from tests.factories.feeds import build_report


@pytest.mark.parametrize(
    "title",
    [
        "Sensex, Nifty open lower as Kosi Finance drags",
        "Narmada Motors Share Price Live Updates: the latest moves",
        "Budget LIVE: the minister begins her speech",
        "Stocks to buy: Kaveri Foods, Tapti Steel",
        "Kaveri Foods after its results: buy, sell or hold?",
        "This multibagger has tripled since March",
        "Tapti Steel IPO GMP climbs on day two",
        "Broker sees 28% upside in Tapti Steel",
        "Gold rate today: what 22 carat costs in your city",
        "Petrol prices today in the four metros",
        "Week ahead: five events that could move shares",
        "Auction of 182-day Treasury Bills",
        "Deccan Lions beat Konkan Kings by six wickets",
        "[Sponsored] A better way to run payroll",
    ],
)
def test_headline_that_is_not_news_is_excluded(title):
    assert is_excluded(build_report(title))


@pytest.mark.parametrize(
    "directory", ["sports/hockey", "news/live", "stock-liveblog", "brand-stories"]
)
def test_site_section_that_is_not_news_is_excluded(directory):
    assert is_excluded(build_report(url=f"https://example.com/{directory}/story"))


def test_sponsorship_notice_in_the_lead_is_excluded():
    assert is_excluded(build_report(text="This is a sponsored post. Payroll is hard."))


@pytest.mark.parametrize(
    "title",
    [
        "Instant settlement goes live: what changes for brokers",
        "Kaveri Foods to buy a dairy for ₹400 crore",
        "State-sponsored hackers breach a telecom operator",
        "Streamly pays ₹900 crore for cricket rights",
        "Tapti Steel share price falls 9% after a fire",
        "Gold prices hit a record as the dollar weakens",
        "Regulator bars a broker for giving unregistered stock tips",
        "Drug regulator tightens GMP rules for small plants",
        "Index provider adds four stocks to its India benchmark",
        "Sponsored listings lift Bazaarly's revenue",
    ],
)
def test_news_with_similar_words_is_kept(title):
    assert not is_excluded(build_report(title))


def test_last_url_segment_is_not_a_site_section():
    assert not is_excluded(build_report(url="https://example.com/news/sports-brand-raises-funds/"))
