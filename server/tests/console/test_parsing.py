import pytest

from firstchai.console.forms.parsing import parse_close, parse_index_change


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("25,144.30", "25144.30"),
        ("1,02,144.3", "102144.3"),
        ("₹ 25 144.30", "25144.30"),
        ("25.144,30", "25144.30"),
        ("50,117", "50117"),
    ],
)
def test_close_is_read_as_people_type_it(text, expected):
    assert str(parse_close(text)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0", "more than zero"),
        ("-25144", "more than zero"),
        ("25.100", "two decimal places"),
        ("NaN", "Enter a number"),
        ("1e9", "Enter a number"),
        ("9" * 20, "Enter a number"),
    ],
)
def test_invalid_close_names_the_cause(text, expected):
    with pytest.raises(ValueError, match=expected):
        parse_close(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("−0.61%", "-0.61"),
        ("– 0.61 %", "-0.61"),
        ("▼ 0.61%", "-0.61"),
        ("+0.7", "0.70"),
        (".7", "0.70"),
        ("0,7", "0.70"),
        ("-0.001", "0.00"),
    ],
)
def test_change_is_read_as_people_type_it(text, expected):
    assert str(parse_index_change(text)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("182.40", "not points"), ("(0.61%)", "brackets"), ("%", "Enter a number")],
)
def test_invalid_change_names_the_cause(text, expected):
    with pytest.raises(ValueError, match=expected):
        parse_index_change(text)
