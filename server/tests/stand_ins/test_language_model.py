import pytest

from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.stories.drafting import StoryDraft
from firstchai.pipeline.stories.ranking import StoryRanking
from firstchai.pipeline.validation.validator import validate_story
from firstchai.pipeline.writing.writer import Source
from firstchai_dev.stand_ins.language_model import handlers
from firstchai_dev.stand_ins.language_model.mover_reasons import extract_mover_reason
from firstchai_dev.stand_ins.language_model.prepared import PreparedReplies
from firstchai_dev.stand_ins.language_model.questions import extract_question
from firstchai_dev.stand_ins.language_model.stories import extract_story

TITLE = "Narmada Motors opens a battery plant"
QUESTION = QuestionDraft(text="Where?", answer="Hosur", distractors=["Pune", "Sanand", "Noida"])
FIRST_STORY = StoryDraft(headline="First", summary="Summary.", takeaway="Takeaway.")
SECOND_STORY = StoryDraft(headline="Second", summary="Summary.", takeaway="Takeaway.")
PREPARED = {
    "First title": PreparedReplies(story=FIRST_STORY, question=QUESTION),
    "Second title": PreparedReplies(story=SECOND_STORY, is_sharpest=True),
    "Mover title": PreparedReplies(mover_reason="Sales grew."),
}


def build_source(text):
    return Source("Deccan Ledger", "https://example.com/article", text)


def build_prompt(title):
    return {"source": {"name": "Deccan Ledger", "text": f"{title}\nBody."}}


def test_trailing_clause_becomes_the_takeaway():
    text = f"{TITLE}; here's why\nThe site cost Rs 90 crore to build, despite a steel shortage"

    assert extract_story(build_source(text)) == StoryDraft(
        headline=TITLE,
        summary="The site cost ₹90 crore to build.",
        takeaway="This comes despite a steel shortage.",
    )


@pytest.mark.parametrize("word_count", [8, 20, 24, 25, 40])
def test_extracted_story_passes_the_copying_rule(word_count):
    sentence = " ".join(["The plant makes", *["very"] * (word_count - 5), "small cells."])
    source = build_source(f"{TITLE}\n{sentence} Workers will start at the site in March.")

    story = extract_story(source).model_dump()

    assert "small cells" in story["summary"]
    assert validate_story(**story, source_text=source.text, source_name=source.name) == []


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("", id="empty"),
        pytest.param(TITLE, id="title_only"),
        pytest.param(f"{TITLE}\nSegment Volume Rate 1,200 6.25 4.10", id="table"),
        pytest.param(f"{TITLE}\nThe plant will supply cells for the…", id="cut_off"),
        pytest.param("Is the plant a good idea?\nThe plant will supply many cells.", id="teaser"),
    ],
)
def test_source_without_a_complete_statement_is_declined(text):
    assert extract_story(build_source(text)) is None


@pytest.mark.parametrize(
    ("text", "expected_options"),
    [
        ("Kaveri raises ₹320 crore", ["₹320 crore", "₹160 crore", "₹480 crore", "₹640 crore"]),
        ("Kaveri moves to Pune from Mumbai", ["Pune", "Bengaluru", "Hyderabad", "Chennai"]),
    ],
)
def test_extracted_question_has_options_of_one_kind(text, expected_options):
    assert extract_question(build_source(text), []).list_options() == expected_options


@pytest.mark.parametrize(
    ("direction", "expected"), [("up", "The move came after sales grew 31%."), ("down", None)]
)
def test_extracted_mover_reason_needs_a_move_in_that_direction(direction, expected):
    source = build_source(f"{TITLE}\nNarmada Motors rose as much as 4.5% after sales grew 31%.")

    draft = extract_mover_reason(source, "Narmada Motors", direction)

    assert (draft and draft.reason) == expected


def test_prepared_stories_are_chosen_in_order_and_the_rest_rejected():
    titles = ["Mover title", "Second title", "First title"]
    candidates = [
        {"id": index, "title": title, "excerpt": "", "report_count": 1}
        for index, title in enumerate(titles)
    ]

    ranking = handlers.rank_candidates(PREPARED, {"candidates": candidates})

    assert ranking == StoryRanking(chosen_ids=[2, 1], rejected_ids=[0])


def test_prepared_sharpest_story_is_chosen():
    stories = [{"id": 1, "headline": "First"}, {"id": 2, "headline": "Second"}]

    assert handlers.choose_sharpest_story(PREPARED, {"stories": stories}).id == 2


@pytest.mark.parametrize(("headline", "expected"), [("First", QUESTION), ("Second", None)])
def test_prepared_story_gets_only_its_prepared_question(headline, expected):
    assert handlers.write_question(PREPARED, build_prompt(headline)).draft == expected


def test_prepared_mover_reason_is_found_by_title():
    reply = handlers.write_mover_reason(PREPARED, build_prompt("Mover title"))

    assert reply.draft.reason == "Sales grew."
