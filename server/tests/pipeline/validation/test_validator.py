import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from firstchai.pipeline.validation.validator import validate_story, validate_text

SOURCE = {
    "source_name": "Harbour Ledger",
    "source_text": (
        "Kovai Motors Q3 profit rises 18%\nKovai Motors Ltd reported a profit of Rs 412.6 crore on "
        'Tuesday. "Scooters carried the quarter," chief executive Meera Raghunath said.'
    ),
}
STORY = {
    "headline": "Kovai Motors lifts third-quarter profit by 18 per cent",
    "summary": "It earned about ₹413 cr. CEO Meera Raghunath said “scooters carried the quarter”.",
    "takeaway": "Smaller vehicles are driving the business.",
}
FRAGMENTS = [
    *"01²٣ſİ₹%-'\">[]*.& \n\0\ud800",
    *(",000", "Rs", "crore", "half", "a", "third", "about", "May", "FY", "Q", "rose", "doubled"),
]


def list_messages(text):
    return [violation.message for violation in validate_text(text, **SOURCE)]


def test_faithful_story_has_no_violations():
    assert validate_story(**STORY, **SOURCE) == []


@pytest.mark.parametrize("field_name", STORY)
@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("Kovai earned ₹421.6 crore", "number"),
        ("Zentara had a good quarter", "name"),
        ('Kovai had a "dream quarter"', "quote"),
        ("Kovai profit falls 18%", "direction"),
        ("Buy Kovai shares today", "advice"),
        ("I hope this is useful", "commentary"),
    ],
)
def test_each_rule_applies_to_each_field(field_name, text, kind):
    violations = validate_story(**STORY | {field_name: text}, **SOURCE)

    assert [violation.kind for violation in violations] == [kind]


def test_copied_source_is_rejected():
    violations = validate_text(SOURCE["source_text"].replace('"', ""), **SOURCE)

    assert [violation.kind for violation in violations] == ["copying"]


def test_fields_at_their_maximum_lengths_are_accepted():
    assert validate_story(headline="a" * 120, summary="a" * 600, takeaway="a" * 140, **SOURCE) == []


def test_fields_over_their_maximum_lengths_are_rejected():
    violations = validate_story(headline="a" * 121, summary="a" * 601, takeaway="a" * 141, **SOURCE)

    assert [violation.message for violation in violations] == [
        "The headline has 121 characters; the maximum is 120.",
        "The summary has 601 characters; the maximum is 600.",
        "The takeaway has 141 characters; the maximum is 140.",
    ]


def test_blank_field_is_rejected():
    [violation] = validate_story(**STORY | {"takeaway": " … "}, **SOURCE)

    assert violation.message == "The takeaway is empty."


def test_oversized_text_is_refused_without_other_checks():
    assert list_messages("7 " * 10_001) == ["The text has 20002 characters; the maximum is 20000."]


def test_oversized_source_is_refused():
    [violation] = validate_text("Kovai", source_text="a" * 1_000_001, source_name="Ledger")

    assert violation.message == "The source has 1000001 characters; the maximum is 1000000."


def test_source_name_may_be_credited():
    assert list_messages("Profit rose, Harbour Ledger reported.") == []


def test_repeated_fault_is_reported_once():
    assert list_messages("It grew 19%. Yes, 19%.") == ['The figure "19%" is not in the source.']


def test_invisible_characters_are_ignored():
    assert list_messages("Ko\u00advai earned ₹412.6 \u200bcrore.") == []


def test_markdown_syntax_is_not_read_as_content():
    text = (
        "## Small Wheels, Big Returns\n\n1. **Scooters** led.\n2. _Patience_ paid.\n\n"
        "> Scooters carried the quarter.\n> — Meera Raghunath\n\n"
        "See [the report](https://example.com/2031/77)."
    )

    assert list_messages(text) == []


def test_markdown_block_quote_is_checked_as_a_quotation():
    assert list_messages("> Scooters saved us.") == [
        'The quotation "Scooters saved us." is not in the source word for word.'
    ]


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(FRAGMENTS), max_size=20).map("".join))
def test_malformed_source_supports_no_unrelated_name(source_text):
    violations = validate_text("It is Zentara.", source_text=source_text, source_name="Ledger")

    assert [violation.kind for violation in violations] == ["name"]
