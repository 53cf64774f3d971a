import pytest

from firstchai.pipeline.validation.names import check_names, extract_names

SOURCE = (
    "Kovai Motors Ltd will buy cells from Japanese supplier Zentara Steel, Meera Devi Raghunath "
    "said on Tuesday. Farhan Qureshi of the Harbour Trade Authority expects an OTB ruling in Sept."
)


def list_messages(text, source_text=SOURCE):
    return [violation.message for violation in check_names(text, source_text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Zentara hired Meera Raghunath. Zentara grew.", ["Zentara", "Meera Raghunath"]),
        ("Costlier fuel hurt Kovai's margins.", ["Kovai"]),
        ("Chipmaker Zentara sells the eVolt.", ["Zentara", "eVolt"]),
        ("Harbour Bank opened a branch.", ["Harbour Bank"]),
        ("Smith said that demand is firm.", ["Smith"]),
        ("Why Zentara Keeps Winning Orders", ["Zentara"]),
        ("Tokenisation helps AI firms plan IPOs.", []),
    ],
)
def test_extract_names(text, expected):
    assert extract_names(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "KOVAI's order is large.",
        "It helps Zentara Steel Limited.",
        "The cells come from Japan.",
        "Meera Raghunath announced it.",
        "It was announced by Kovai Motors' Raghunath.",
        "The HTA is involved.",
        "The Overseas Tariff Board will rule.",
        "A ruling is due in September.",
        "Fresh Harbour Trade Authority rules are due.",
        "The result: Cheaper cells.",
    ],
)
def test_other_form_of_a_source_name_is_accepted(text):
    assert list_messages(text) == []


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("The cells come from Norvik.", "Norvik"),
        ("Norvik will buy cells.", "Norvik"),
        ("Anjali Raghunath announced it.", "Anjali Raghunath"),
        ("Farhan Raghunath announced it.", "Farhan Raghunath"),
        ("Kovai Steel will buy cells.", "Kovai Steel"),
        ("Summit Motors will buy cells.", "Summit Motors"),
        ("The supplier is Korean.", "Korean"),
        ("China supplies the cells.", "China"),
        ("It was announced on Friday.", "Friday"),
        ("The HTC is involved.", "HTC"),
    ],
)
def test_name_absent_from_the_source_is_rejected(text, name):
    assert list_messages(text) == [f'The name "{name}" is not in the source.']


def test_lower_case_word_does_not_support_a_name():
    actual = list_messages("It sells in the US.", "They told us about it.")

    assert actual == ['The name "US" is not in the source.']


def test_rupee_amount_supports_india():
    assert list_messages("An Indian lender grew.", "The lender earned ₹40.") == []
