from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from firstchai.editions.enums import EditionStatus
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import create_correction, create_edition

STORY_ID = "2027-01-08-01"


@pytest.fixture
def edition(session):
    edition = create_edition(session)
    story = edition.get_sharpest_story()
    story.headline = "Kaveri Compute raises ₹2,100 crore for data centres"
    story.summary = "India’s largest AI/ML cluster runs Tara-5, and margins rose 6.5%."
    story.takeaway = "Crypto miners and चायवाला owners lose capacity."
    session.commit()
    return edition


def get_page(client, query, **parameters):
    return client.get("/stories", params={"query": query} | parameters).raise_for_status().json()


def list_story_ids(page):
    return [story["id"] for story in page["items"]]


@pytest.mark.parametrize(
    "query",
    [
        "KAVERI", "cluster", "miners", "raising", "centre kaveri", "the centres of", "₹2,100 crore",
        "6.5%", "Tara-5", "AI/ML", "data-centre", "India's", "चायवाला", '"kaveri" & (crore:*',
        "kaveri\0",
    ],
)  # fmt: skip
def test_query_matches_however_it_is_typed(client, edition, query):
    assert list_story_ids(get_page(client, query)) == [STORY_ID]


@pytest.mark.parametrize("query", ["kav", "kaveri clus", "cry", "capacit"])
def test_last_word_matches_as_a_prefix(client, edition, query):
    assert list_story_ids(get_page(client, query)) == [STORY_ID]


@pytest.mark.parametrize("query", ["kaveri tractor", "kav cluster"])
def test_every_word_must_match(client, edition, query):
    assert get_page(client, query)["items"] == []


@pytest.mark.parametrize(
    "query", ["", " ", "\0", "'", "\\", "& | ! <->", "the of", "_", "z" * 5000]
)
def test_query_without_a_matching_word_gives_an_empty_page(client, edition, query):
    assert get_page(client, query) == {"items": [], "nextCursor": None}


@settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(query=st.text() | st.text(alphabet="a1_ '\"\\:*&|!()<->./\0"))
def test_any_text_is_a_valid_query(client, query):
    assert client.get("/stories", params={"query": query}).status_code == 200


def test_drafts_never_appear(client, session):
    create_edition(session, status=EditionStatus.DRAFT)

    assert get_page(client, "headline")["items"] == []


def test_result_equals_the_edition_story_with_its_corrections(client, session, edition):
    create_correction(session, edition)
    expected_story = client.get("/editions/latest").json()["sections"][0]["stories"][0]

    assert get_page(client, "kaveri")["items"] == [expected_story]


def test_pages_hold_each_story_once_when_an_edition_is_published_between_them(client, session):
    editions = [create_edition(session, YESTERDAY - timedelta(days=offset)) for offset in range(4)]
    story_ids = [story.id for edition in editions for story in edition.list_stories()]

    first_page = get_page(client, "headline")
    create_edition(session, TODAY)
    last_page = get_page(client, "headline", cursor=first_page["nextCursor"])

    assert list_story_ids(first_page) + list_story_ids(last_page) == sorted(story_ids, reverse=True)
    assert (len(first_page["items"]), last_page["nextCursor"]) == (20, None)


def test_search_reaches_beyond_the_newest_500_stories(client, session, edition):
    for offset in range(1, 7):
        create_edition(session, TODAY + timedelta(days=offset), stories_per_section=30)

    assert list_story_ids(get_page(client, "kaveri")) == [STORY_ID]
