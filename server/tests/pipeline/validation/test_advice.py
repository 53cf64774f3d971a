import pytest

from firstchai.pipeline.validation.advice import check_advice


@pytest.mark.parametrize(
    "sentence",
    [
        "Investors should buy Kovai before the results.",
        "Cautious shareholders may want to trim.",
        "Sell Kovai now.",
        "Kovai is a must-own.",
        "Avoid the stock until margins recover.",
        "If you own the shares, book profits.",
        "Consider adding gold.",
        "It is a good time to accumulate bank stocks.",
        "You should subscribe to the IPO.",
        "Kovai looks like a strong buy.",
        "The fall is a buying opportunity.",
    ],
)
def test_advice_is_rejected(sentence):
    [violation] = check_advice(f"Kovai fell. {sentence}")

    assert violation.message == f'The sentence "{sentence}" gives investment advice.'


@pytest.mark.parametrize(
    "sentence",
    [
        "The fund plans to buy more bonds.",
        "The broker kept its Buy rating on the stock.",
        "Sell-off in bank stocks deepens.",
        "Buying in bank stocks lifted the index.",
        "Investors should learn the result on Monday.",
        "The plan is a hard sell.",
        "Avoid long meetings.",
        "A carmaker must own its software.",
        "Sell the outcome, not the tool.",
        "The board will consider buying back shares.",
    ],
)
def test_reporting_and_everyday_advice_are_accepted(sentence):
    assert list(check_advice(sentence)) == []
