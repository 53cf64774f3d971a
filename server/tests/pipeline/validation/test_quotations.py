import pytest

from firstchai.pipeline.validation.quotations import check_quotations

SOURCE = "“We don’t chase volume, and we never will, because margins pay the bills,” Rao said."


@pytest.mark.parametrize(
    "text",
    [
        'Rao said "we don\'t chase volume."',
        "Rao said ‘margins pay the bills’.",
        "“We don’t chase volume … because margins pay the bills.”",
        "“We never will, because [profit] margins pay the bills.”",
        "Rao's rivals' plans date from the '90s and use 14\" screens.",
    ],
)
def test_text_without_an_altered_quotation_is_accepted(text):
    assert list(check_quotations(text, SOURCE)) == []


@pytest.mark.parametrize(
    ("text", "quotation"),
    [
        ('Rao said "margins pay the rent".', "margins pay the rent"),
        ("Rao called it 'a fool's errand'.", "a fool's errand"),
        ("“margins pay … we never will”", "margins pay … we never will"),
        ('Rao said "volume is vanity', "volume is vanity"),
        ('Rao said "margins pay the bill".', "margins pay the bill"),
    ],
)
def test_altered_quotation_is_rejected(text, quotation):
    [violation] = check_quotations(text, SOURCE)

    assert violation.message == f'The quotation "{quotation}" is not in the source word for word.'
