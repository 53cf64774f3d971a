import pytest

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.stories.ranking import choose_sharpest_story, rank_candidates
from tests.clock import TODAY
from tests.factories.editions import build_story
from tests.factories.feeds import build_report
from tests.factories.language_model import answer_invalid_json, answer_unavailable


def rank_titles(writer, titles="ABCD", text=""):
    candidates = rank_candidates(
        writer,
        candidates=[Candidate(build_report(title, text)) for title in titles],
        section_id=SectionId.AI_TECH,
        covered_headlines=[],
    )
    return [candidate.article.title for candidate in candidates]


@pytest.mark.parametrize(
    ("chosen_ids", "rejected_ids", "expected"),
    [
        pytest.param([3, 1], [], "CABD", id="unmentioned_follow_chosen"),
        pytest.param([3], [1, 4], "CB", id="rejected_are_dropped"),
        pytest.param([0, 2, -1, 10**30], [99], "BACD", id="unknown_ids"),
        pytest.param([2, 2, 4, 2], [], "BDAC", id="repeated_ids"),
        pytest.param([], [], "ABCD", id="no_choice"),
    ],
)
def test_ranking_applies_the_models_ids(writer, language_model, chosen_ids, rejected_ids, expected):
    reply = {"chosen_ids": chosen_ids, "rejected_ids": rejected_ids}
    language_model.handlers["story_ranking"] = lambda data: reply

    assert rank_titles(writer) == list(expected)


def test_unusable_ranking_keeps_the_given_order(writer, language_model):
    language_model.handlers["story_ranking"] = answer_invalid_json

    assert rank_titles(writer) == list("ABCD")


def test_section_without_candidates_makes_no_request(writer, language_model):
    assert rank_titles(writer, titles=[]) == []
    assert list(language_model.requests) == []


def test_many_long_candidates_fit_one_prompt(writer):
    assert len(rank_titles(writer, titles=["word " * 2000] * 300, text="word " * 20_000)) == 20


@pytest.mark.parametrize(
    ("handler", "expected"),
    [
        pytest.param(lambda data: {"id": 3}, "Headline 3", id="known_id"),
        pytest.param(lambda data: {"id": 4}, "Headline 1", id="unknown_id"),
        pytest.param(answer_unavailable, "Headline 1", id="server_down"),
    ],
)
def test_sharpest_story_is_the_models_choice_or_the_first(
    writer, language_model, handler, expected
):
    language_model.handlers["sharpest_story"] = handler
    stories = [build_story(TODAY, number) for number in (1, 2, 3)]

    assert choose_sharpest_story(writer, stories=stories).headline == expected
