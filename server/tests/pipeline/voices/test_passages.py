import pytest

from firstchai.pipeline.voices.passages import MAX_EXCERPT_LENGTH, OMISSION_MARKER, select_excerpt
from tests.factories.language_model import answer_invalid_json

TRANSCRIPT = " ".join(f"word{index}" for index in range(50_000))


def test_source_that_fits_the_prompt_is_used_whole(writer, language_model):
    text = TRANSCRIPT[:MAX_EXCERPT_LENGTH]

    assert select_excerpt(writer, text) == text
    assert language_model.list_prompts("voices_passage") == []


def test_excerpt_is_the_introduction_and_the_chosen_passage(writer, language_model):
    language_model.handlers["voices_passage"] = lambda data: {"id": data["passages"][-1]["id"]}

    introduction, passage = select_excerpt(writer, TRANSCRIPT).split(OMISSION_MARKER)

    assert TRANSCRIPT.startswith(f"{introduction} ")
    assert TRANSCRIPT.endswith(f" {passage}")


@pytest.mark.parametrize("source_length", [MAX_EXCERPT_LENGTH + 1, len(TRANSCRIPT)])
def test_excerpt_fills_the_prompt(writer, language_model, source_length):
    language_model.handlers["voices_passage"] = lambda data: {"id": 1}

    excerpt = select_excerpt(writer, TRANSCRIPT[:source_length])

    assert MAX_EXCERPT_LENGTH - 50 < len(excerpt) <= MAX_EXCERPT_LENGTH


@pytest.mark.parametrize(
    "handler", [answer_invalid_json, lambda data: {"id": 99}], ids=["invalid_json", "unknown_id"]
)
def test_unusable_choice_gives_the_start_of_the_source(writer, language_model, handler):
    language_model.handlers["voices_passage"] = handler

    assert TRANSCRIPT.startswith(select_excerpt(writer, TRANSCRIPT))
