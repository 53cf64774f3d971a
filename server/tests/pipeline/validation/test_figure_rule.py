import pytest

from firstchai.pipeline.validation.figures import check_figures


def list_kinds(text, source_text):
    return [violation.kind for violation in check_figures(text, source_text)]


@pytest.mark.parametrize(
    ("text", "source_text"),
    [
        ("₹640 cr", "Rs 640 crore"),
        ("₹7 lakh crore", "₹7 trillion"),
        ("five per cent", "5%"),
        ("0.5 percentage points", "50 bps"),
        ("24 months", "two years"),
        ("a third less", "down by a third"),
        ("a fourth straight day", "four consecutive sessions"),
        ("from eight minutes to three", "to three minutes from eight"),
        ("Q3 FY28", "the third quarter of 2027-28"),
        ("6 March", "March 06"),
        ("₹91.45 a dollar", "The rupee ended at 91.45."),
        ("₹4,200 crore", "Amount (₹ crore)\nTotal 4,200"),
    ],
)
def test_other_notation_is_accepted(text, source_text):
    assert list_kinds(text, source_text) == []


@pytest.mark.parametrize(
    "text", ["about ₹4,300 crore", "nearly ₹4,300 crore", "over ₹4,000 crore", "₹4,276 crore"]
)
def test_correct_rounding_is_accepted(text):
    assert list_kinds(text, "Rs 4,276.18 crore") == []


@pytest.mark.parametrize(
    "text",
    [
        "₹4,300 crore",
        "₹4,277 crore",
        "about ₹4,400 crore",
        "over ₹4,300 crore",
        "nearly ₹4,200 crore",
        "nearly ₹5,000 crore",
    ],
)
def test_wrong_or_unstated_rounding_is_rejected(text):
    assert list_kinds(text, "Rs 4,276.18 crore") == ["number"]


def test_rounded_source_figure_is_not_rounded_again():
    assert list_kinds("about 700 vans", "about 680 vans") == ["number"]


@pytest.mark.parametrize(
    ("text", "source_text"),
    [
        ("$72 million", "₹72 million"),
        ("₹72 lakh", "₹72 crore"),
        ("40%", "40 basis points"),
        ("3 percentage points", "3 per cent"),
        ("212%", "212 points"),
        ("six years", "six months"),
        ("₹4.1 crore", "4.1 crore shares"),
    ],
)
def test_changed_unit_is_rejected(text, source_text):
    assert list_kinds(text, source_text) == ["unit"]


@pytest.mark.parametrize(
    ("text", "source_text"),
    [
        ("around 2030", "in 2031"),
        ("Q4", "Q3, with 4 plants"),
        ("March 9", "March 6 and April 9"),
        ("the K200 chip", "the K100 chip"),
        ("five plants", "nine plants in five cities"),
        ("two variants", "three models"),
        ("sales tripled", "sales rose 104%"),
    ],
)
def test_changed_value_is_rejected(text, source_text):
    assert list_kinds(text, source_text) == ["number"]


@pytest.mark.parametrize(
    ("text", "source_text"),
    [
        ("the three lenders", "Kovai, Tulsi and Neem signed."),
        ("Two lenders signed", "Kovai and Tulsi signed."),
        ("sales doubled", "sales rose 104%"),
        ("profit more than doubled", "profit rose to ₹52 crore from ₹20 crore"),
        ("two-thirds of orders", "66% of orders"),
    ],
)
def test_figure_that_follows_from_the_source_is_accepted(text, source_text):
    assert list_kinds(text, source_text) == []


def test_reversed_bound_is_rejected():
    assert list_kinds("fewer than 300 stores", "more than 300 stores") == ["direction"]


def test_unit_message_quotes_both_figures():
    [violation] = check_figures("It raised $72 million.", "It raised Rs 72 crore.")

    assert violation.message == (
        'The figure "$72 million" differs in unit, scale or currency '
        'from "Rs 72 crore" in the source.'
    )


@pytest.mark.parametrize("text", ["It has four steps.", "The second problem is cash."])
def test_long_form_text_may_count_its_own_points(text):
    assert list(check_figures(text, "She ran nine plants.", is_long_form=True)) == []


@pytest.mark.parametrize("text", ["four plants", "four years", "4 steps", "twelve steps"])
def test_long_form_text_may_not_add_other_figures(text):
    [violation] = check_figures(text, "She ran nine plants.", is_long_form=True)

    assert violation.kind == "number"
