import pytest

from firstchai.pipeline.validation.directions import check_directions


@pytest.mark.parametrize(
    ("text", "source_text"),
    [
        ("The lender added 3.1%.", "Kovai fell 3.1% while Zentara rose 2%."),
        ("Zentara slipped.", "Kovai fell 3.1% while Zentara rose 2%."),
        ("It made a profit of ₹40 crore.", "It reported a loss of Rs 40 cr."),
        ("Turnover shrank.", "There was a sharp rise in revenue."),
        ("The fund sold Kovai shares.", "The fund bought Kovai shares."),
        ("The bank may cut rates.", "The bank could raise rates."),
        ("The regulator rejected the merger.", "The regulator approved the merger."),
        ("Orders were above forecasts.", "Orders missed forecasts."),
        ("The shares soared.", "The stock plunged."),
        ("Shops had 30% fewer visitors.", "Footfall rose 30%."),
    ],
)
def test_opposite_direction_is_rejected(text, source_text):
    assert [violation.kind for violation in check_directions(text, source_text)] == ["direction"]


@pytest.mark.parametrize(
    ("text", "source_text"),
    [
        ("Kovai slid 3.1% and Zentara gained 2%.", "Kovai fell 3.1% while Zentara rose 2%."),
        ("Its fuel bill swelled.", "A weaker yen affected fuel payments."),
        ("Dearer loans changed the margin by 20 bps.", "The margin narrowed 20 bps."),
        ("Copper orders dried up.", "Copper orders plunged."),
        ("Bonds fell.", "Bond yields rose."),
        ("Fuel could fall.", "Fuel rose."),
        ("Fares did not rise.", "Fares fell."),
        ("That erased the gains in copper.", "Copper fell."),
        ("Kovai set up a plant.", "Kovai cut plant output."),
        ("Kovai raised $5 million.", "Kovai cut jobs."),
        ("Holders voted down the pay plan.", "Holders voted down a plan to raise the pay."),
        ("Kovai loses its auditor.", "The Kovai auditor quit over unexplained advances."),
    ],
)
def test_consistent_direction_is_accepted(text, source_text):
    assert list(check_directions(text, source_text)) == []


def test_message_quotes_the_text_and_the_source():
    [violation] = check_directions("Kovai rose 4% today.", "Kovai fell 4% on Monday.")

    assert violation.message == (
        '"rose" in "Kovai rose 4% today" contradicts the source, '
        'which says "Kovai fell 4% on Monday".'
    )


def test_long_form_claims_are_not_linked_by_subject():
    text, source_text = "Output falls in old mines.", "Output rose in the boom."

    assert list(check_directions(text, source_text, is_long_form=True)) == []


def test_long_form_claims_are_linked_by_figure():
    [violation] = check_directions("Output fell 8%.", "Output rose 8%.", is_long_form=True)

    assert violation.kind == "direction"
