import pytest

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.stories.drafting import StoryDraft
from firstchai.pipeline.stories.sections import write_sections
from firstchai_dev.stand_ins.language_model.prepared import PreparedReplies
from tests.clock import TODAY
from tests.factories.feeds import build_report
from tests.factories.language_model import queue_drafts
from tests.factories.news import TEXTS_BY_SECTION

TEXTS = {title: text for texts in TEXTS_BY_SECTION.values() for title, text in texts.items()}
TITLES = list(TEXTS)


def build_candidates(publishers="ABCDEF"):
    return [
        Candidate(build_report(title, TEXTS[title], source_name=publisher))
        for title, publisher in zip(TITLES, publishers, strict=False)
    ]


def write_stories(runtime, writer, **candidates_by_section):
    sections = write_sections(
        runtime,
        writer,
        edition_date=TODAY,
        candidates_by_section=dict.fromkeys(SectionId, ()) | candidates_by_section,
    )
    return [story for section in sections for story in section.stories]


def list_title_indexes(stories):
    return [TITLES.index(story.headline) for story in stories]


def prepare_first_story(prepared_replies, **overrides):
    fields = {
        "headline": TITLES[0],
        "summary": "The model works offline on a phone.",
        "takeaway": "Rural schools get it first.",
    }
    prepared_replies[TITLES[0]] = PreparedReplies(story=StoryDraft(**fields | overrides))


@pytest.fixture(autouse=True)
def choose_in_order(language_model):
    reply = {"chosen_ids": [1, 2, 3, 4], "rejected_ids": []}
    language_model.handlers["story_ranking"] = lambda data: reply


def test_section_stops_at_four_stories(runtime, writer):
    stories = write_stories(runtime, writer, ai_tech=build_candidates())

    assert list_title_indexes(stories) == [0, 1, 2, 3]


def test_stories_are_numbered_through_the_edition(runtime, writer):
    candidates = build_candidates()

    stories = write_stories(runtime, writer, ai_tech=candidates[:2], stock_market=candidates[5:])

    assert [(story.id, story.order, story.section_id) for story in stories] == [
        ("2027-01-08-01", 1, SectionId.AI_TECH),
        ("2027-01-08-02", 2, SectionId.AI_TECH),
        ("2027-01-08-03", 3, SectionId.STOCK_MARKET),
    ]


def test_later_section_is_told_what_is_already_covered(runtime, writer, language_model):
    candidates = build_candidates()

    write_stories(runtime, writer, ai_tech=candidates[:2], stock_market=candidates[5:])

    assert language_model.list_prompts("story_ranking")[1]["covered_headlines"] == TITLES[:2]


def test_code_supplies_the_sources_of_a_story(runtime, writer, prepared_replies):
    prepare_first_story(prepared_replies)
    article = build_report(TITLES[0], TEXTS[TITLES[0]], url="https://example.com/lead")
    other_article = build_report(source_name="Bazaar Wire", url="https://example.com/other")

    [story] = write_stories(runtime, writer, ai_tech=[Candidate(article, (other_article,))])

    assert (story.source_name, story.source_url) == ("Deccan Ledger", "https://example.com/lead")
    assert story.source_text == f"{article.title}\n{article.text}"
    assert story.other_sources == [{"name": "Bazaar Wire", "url": "https://example.com/other"}]


@pytest.mark.parametrize(
    "fault",
    [
        pytest.param({"summary": "The model knows 22 languages."}, id="figure"),
        pytest.param({"summary": "Meera Pillai built the model."}, id="name"),
        pytest.param({"takeaway": "Rural schools get it first. " * 6}, id="length"),
    ],
)
def test_failing_draft_gives_way_to_the_next_candidate(runtime, writer, prepared_replies, fault):
    prepare_first_story(prepared_replies, **fault)

    stories = write_stories(runtime, writer, ai_tech=build_candidates())

    assert list_title_indexes(stories) == [1, 2, 3, 4]


def test_publishers_are_varied_after_the_models_choice(runtime, writer):
    stories = write_stories(runtime, writer, ai_tech=build_candidates("AAAABC"))

    assert list_title_indexes(stories) == [0, 1, 4, 5]


def test_failed_draft_does_not_count_against_its_publisher(runtime, writer, prepared_replies):
    prepare_first_story(prepared_replies, summary="The model knows 22 languages.")

    stories = write_stories(runtime, writer, ai_tech=build_candidates("AAABCD"))

    assert list_title_indexes(stories) == [1, 2, 3, 4]


def test_section_tries_at_most_ten_candidates(runtime, writer, language_model):
    queue_drafts(language_model, "story", None)
    candidates = [Candidate(build_report(f"Title {number}")) for number in range(15)]

    assert write_stories(runtime, writer, ai_tech=candidates) == []
    assert len(language_model.list_prompts("story")) == 10
