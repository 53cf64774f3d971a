from dataclasses import replace

import pytest

from firstchai.database.engine import create_database_engine
from firstchai.editions.enums import EditionStatus, SectionId
from tests.clock import NOW, TODAY, YESTERDAY, wait_until
from tests.factories.editions import build_mover, create_correction, create_edition, create_episode
from tests.pages import get_heading, get_texts, parse_page

BRIEF_URL = f"/brief/{TODAY}"


@pytest.fixture
def edition(session):
    return create_edition(session)


def select_values(client, xpath):
    return parse_page(client.get(BRIEF_URL)).xpath(xpath)


def test_each_story_is_anchored_by_its_id(edition, client):
    assert select_values(client, "//article/@id") == [f"{TODAY}-0{n}" for n in range(1, 7)]


def test_story_shows_its_text_and_links_its_source(edition, client):
    story_xpath = f"//article[@id='{TODAY}-02']"

    [text] = get_texts(client.get(BRIEF_URL), story_xpath)

    assert text == "Headline 2 Summary 2. Takeaway 2. Deccan Ledger"
    assert select_values(client, f"{story_xpath}//a/@href") == [f"https://example.com/{TODAY}/2"]


@pytest.mark.parametrize("url", ["javascript:alert(1)", "data:text/html,x", "//example.com"])
def test_source_that_is_not_http_is_not_linked(edition, session, client, url):
    story = edition.get_sharpest_story()
    story.source_url = url
    story.other_sources = [{"name": "Bazaar Wire", "url": url}]
    session.commit()

    assert select_values(client, f"//article[@id='{story.id}']//a") == []


def test_page_has_link_preview_tags(edition, client):
    tags = {
        tag.get("property"): tag.get("content") for tag in select_values(client, "//*[@property]")
    }
    assert tags == {
        "og:site_name": "First Chai",
        "og:type": "website",
        "og:title": "Headline 1",
        "og:description": "The brief for Friday, 8 January 2027. Takeaway 1.",
        "og:url": "https://firstchai.example.com/brief/2027-01-08",
        "og:image": "https://firstchai.example.com/static/artwork.jpg",
    }


def test_page_opens_the_edition_in_the_app(edition, client):
    urls = select_values(client, "//a[.='Open in the app']/@href")
    assert set(urls) == {"firstchai://editions/2027-01-08"}


def test_page_has_the_disclaimer(edition, client):
    assert "Not investment advice." in client.get(BRIEF_URL).text


def test_page_plays_the_episode(edition, session, client):
    episode = create_episode(session, edition)
    assert select_values(client, "//audio/@src") == [f"/audio/{episode.id}.mp3"]


def test_closes_show_their_source_or_that_they_are_unavailable(edition, client):
    closes = get_texts(client.get(BRIEF_URL), "//*[@class='card close']")
    assert closes[:2] == ["Sensex Unavailable", "Nifty 50 27,018.35 0.68% NSE, Thu 7 Jan"]


@pytest.mark.parametrize(("is_withheld", "expected"), [(False, True), (True, False)])
def test_mover_is_shown_unless_withheld(session, client, is_withheld, expected):
    create_edition(session, movers=[build_mover(YESTERDAY, is_withheld=is_withheld)])
    assert ("Narmada Motors" in client.get(BRIEF_URL).text) is expected


@pytest.mark.parametrize(
    ("reviewed_at", "expected"), [(None, "Awaiting review"), (NOW, "Reviewed 7:12 am IST")]
)
def test_stock_market_section_shows_its_review(edition, session, client, reviewed_at, expected):
    edition.get_section(SectionId.STOCK_MARKET).reviewed_at = reviewed_at
    session.commit()

    assert get_texts(client.get(BRIEF_URL), "//*[@id='stock_market']/div[1]/span") == [expected]


@pytest.mark.parametrize("story_id", [f"{TODAY}-01", None])
def test_correction_replaces_the_cached_page(edition, session, client, story_id):
    client.get(BRIEF_URL)

    create_correction(session, edition, story_id=story_id)

    assert wait_until(lambda: get_texts(client.get(BRIEF_URL), "//*[@role='note']")) == [
        "Correction, 7:12 am IST We first gave the wrong figure."
    ]


def test_repeated_request_runs_no_query(edition, client, executed_statements):
    client.get(BRIEF_URL)
    executed_statements.clear()

    assert (client.get(BRIEF_URL).status_code, executed_statements) == (200, [])


@pytest.mark.parametrize("date_text", [TODAY, "2027-02-30", "0001-01-01", "today", "%00"])
def test_draft_or_unknown_date_gets_the_404_page(session, client, date_text):
    create_edition(session, status=EditionStatus.DRAFT)
    response = client.get(f"/brief/{date_text}")
    assert (response.status_code, get_heading(response)) == (404, "We can’t find that page")


def test_database_outage_gets_the_503_page(client, runtime, tmp_path):
    unreachable_engine = create_database_engine(f"postgresql:///missing?host={tmp_path}")
    client.app.state.runtime = replace(runtime, engine=unreachable_engine)

    response = client.get(BRIEF_URL)

    assert (response.status_code, get_heading(response)) == (503, "We’ll be right back")


def test_root_leads_to_the_latest_published_brief(session, client):
    create_edition(session, YESTERDAY)
    create_edition(session, TODAY, status=EditionStatus.DRAFT)
    assert client.get("/").url.path == f"/brief/{YESTERDAY}"


def test_root_says_when_there_is_no_brief_yet(client):
    assert get_heading(client.get("/")) == "The first brief is on its way"
