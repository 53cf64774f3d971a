from datetime import timedelta

import feedparser
import pytest
from lxml import etree, html

from firstchai.editions.enums import EditionStatus
from firstchai.podcast.feed import compute_podcast_guid
from tests.clock import TODAY, YESTERDAY, wait_until
from tests.factories.editions import (
    build_mover,
    create_correction,
    create_edition,
    create_episode,
    save_content,
)

BASE_URL = "https://firstchai.example.com"
NAMESPACES = {
    "atom": "http://www.w3.org/2005/Atom",
    "content": "http://purl.org/rss/1.0/modules/content/",
    "itunes": "http://www.itunes.com/dtds/podcast-1.0.dtd",
    "podcast": "https://podcastindex.org/namespace/1.0",
}


@pytest.fixture
def edition(session):
    edition = create_edition(session, stories_per_section=1)
    create_episode(session, edition, id="2027-01-08-abc")
    return edition


def parse_feed(client):
    return feedparser.parse(client.get("/podcast.xml").content)


def read_channel_value(client, xpath):
    root = etree.fromstring(client.get("/podcast.xml").content)
    return root.xpath(f"string(channel/{xpath})", namespaces=NAMESPACES)


def parse_show_notes(client):
    return html.fromstring(read_channel_value(client, "item/content:encoded"))


def create_earlier_episodes(session, episode_count):
    for day_count in range(1, episode_count + 1):
        edition_date = TODAY - timedelta(days=day_count)
        create_episode(session, create_edition(session, edition_date, stories_per_section=4))


def test_feedparser_reads_the_episode(client, edition):
    feed = parse_feed(client)

    [entry] = feed.entries
    assert (feed.version, feed.bozo) == ("rss20", False)
    assert entry.title == "8 Jan 2027: Headline 1"
    assert entry.link == f"{BASE_URL}/brief/2027-01-08"
    assert entry.published == "Fri, 08 Jan 2027 06:00:00 +0530"
    assert entry.itunes_duration == "420"
    assert entry.enclosures == [
        {"href": f"{BASE_URL}/audio/2027-01-08-abc.mp3", "length": "5040000", "type": "audio/mpeg"}
    ]


def test_channel_has_the_psp_1_elements(client):
    expected = {
        "atom:link[@rel='self']/@href": f"{BASE_URL}/podcast.xml",
        "title": "First Chai",
        "link": BASE_URL,
        "language": "en-in",
        "itunes:author": "First Chai",
        "itunes:category/@text": "News",
        "itunes:explicit": "false",
        "itunes:image/@href": f"{BASE_URL}/static/artwork.jpg",
        "podcast:guid": str(compute_podcast_guid(f"{BASE_URL}/podcast.xml")),
        "podcast:locked": "yes",
    }

    assert {xpath: read_channel_value(client, xpath) for xpath in expected} == expected


def test_podcast_guid_matches_the_published_test_vector():
    actual = compute_podcast_guid("https://podnews.net/rss")

    assert str(actual) == "9b024349-ccf0-5f69-a609-6b82873eab3c"


def test_channel_gives_the_configured_owner_email(client, settings):
    settings.podcast_owner_email = "podcast@example.com"

    assert read_channel_value(client, "itunes:owner/itunes:email") == "podcast@example.com"


def test_channel_has_no_owner_without_an_email(client):
    assert read_channel_value(client, "itunes:owner") == ""


@pytest.mark.parametrize("parent", [".", "item"])
def test_show_and_episode_disclose_ai(client, edition, parent):
    assert "read by an AI voice" in read_channel_value(client, f"{parent}/description")
    assert read_channel_value(client, f"{parent}/podcast:txt[@purpose='ai-content']") == "true"


def test_description_lists_chapter_timestamps_from_zero(client, edition):
    description = html.fromstring(read_channel_value(client, "item/description"))

    assert description.xpath("p/text()")[1:] == [
        "00:00:00 Good morning",
        "00:00:10 AI & Tech",
        "00:02:20 Product & Business",
        "00:04:30 Stock Market",
    ]


@pytest.mark.parametrize("element", ["podcast_chapters", "podcast_transcript"])
def test_linked_file_is_served_with_its_declared_type(client, edition, element):
    link = parse_feed(client).entries[0][element]

    assert client.get(link["url"]).headers["Content-Type"].partition(";")[0] == link["type"]


def test_show_notes_link_every_source(client, edition):
    assert parse_show_notes(client).xpath("//li/a/@href") == [
        "https://example.com/2027-01-08/1",
        "https://example.com/2027-01-08/2",
        "https://example.com/2027-01-08/3",
        "https://example.com/narmada",
    ]


def test_show_notes_give_story_and_market_corrections(client, session, edition):
    create_correction(session, edition, note="The round was smaller.")
    create_correction(session, edition, story_id=None, note="The Nifty closed lower.")

    assert parse_show_notes(client).xpath("//p[starts-with(., 'Correction')]/text()") == [
        "Correction: The round was smaller.",
        "Correction to the market figures: The Nifty closed lower.",
    ]


def test_show_notes_omit_a_withheld_mover(client, session):
    movers = [build_mover(YESTERDAY, is_withheld=True)]
    create_episode(session, create_edition(session, movers=movers))

    assert "Narmada" not in parse_show_notes(client).text_content()


def test_markup_and_control_characters_in_a_headline_stay_text(client, session, edition):
    edition.get_sharpest_story().headline = "<b>R&D</b>\x08]]>\uffff&amp; ₹5"
    session.commit()

    assert read_channel_value(client, "item/title") == "8 Jan 2027: <b>R&D</b> ]]> &amp; ₹5"
    assert parse_show_notes(client).find(".//li").text == "<b>R&D</b> ]]> &amp; ₹5 ("


def test_quote_in_a_source_url_stays_inside_the_attribute(client, session, edition):
    source_url = 'https://example.com/?a=1&b=" title="x'
    edition.get_sharpest_story().source_url = source_url
    session.commit()

    assert parse_show_notes(client).find(".//li/a").attrib == {"href": source_url}


def test_guid_is_unchanged_by_a_new_rendering(client, session):
    episode = create_episode(session, create_edition(session))
    first_guid = parse_feed(client).entries[0].id

    episode.id = "2027-01-08-def"
    save_content(session, episode)
    wait_until(lambda: "2027-01-08-def.mp3" in client.get("/podcast.xml").text)

    assert parse_feed(client).entries[0].id == first_guid == "firstchai-2027-01-08"


@pytest.mark.parametrize(
    "edition_fields", [{"status": EditionStatus.DRAFT}, {"edition_date": TODAY + timedelta(days=1)}]
)
def test_feed_omits_a_draft_or_future_edition(client, session, edition_fields):
    create_episode(session, create_edition(session, **edition_fields))

    assert parse_feed(client).entries == []


def test_feed_omits_an_edition_without_audio(client, session):
    create_edition(session)

    assert parse_feed(client).entries == []


def test_feed_holds_the_newest_30_episodes(client, session, edition):
    create_earlier_episodes(session, 30)

    assert [entry.id for entry in parse_feed(client).entries] == [
        f"firstchai-{TODAY - timedelta(days=day_count)}" for day_count in range(30)
    ]


def test_query_count_does_not_grow_with_episodes(
    start_client, session, edition, executed_statements
):
    def count_feed_queries():
        with start_client() as client:
            executed_statements.clear()
            client.get("/podcast.xml")
        return len(executed_statements)

    expected_count = count_feed_queries()
    create_earlier_episodes(session, 30)

    assert count_feed_queries() == expected_count


def test_feed_answers_head(client):
    response = client.head("/podcast.xml")

    assert response.status_code == 200
    assert response.headers["Content-Type"] == "application/rss+xml; charset=utf-8"
