import pytest

from firstchai.pipeline.validation.commentary import check_commentary


@pytest.mark.parametrize(
    "sentence",
    [
        "As an AI language model, forecasts are beyond me.",
        "I could not confirm the date.",
        "Here is a short summary of the news.",
        "The article does not name the buyer.",
        "No price appears in the provided text.",
        "Note: figures are rounded.",
        "Let me know if this works.",
        "[Add a takeaway]",
        "<think>",
    ],
)
def test_commentary_is_rejected(sentence):
    [violation] = check_commentary(f"Kovai fell. {sentence}")

    assert violation.message == (
        f'The sentence "{sentence}" is commentary or a placeholder, not reporting.'
    )


@pytest.mark.parametrize(
    "sentence",
    [
        "“I have never seen such demand,” Rao said.",
        "Kovai markets it as an AI assistant for doctors.",
        "The language model can summarise any article.",
        "Phase I ended in March.",
        "The company did not name the buyer.",
        "The information provided by the bank was wrong.",
    ],
)
def test_reporting_is_accepted(sentence):
    assert list(check_commentary(sentence)) == []
