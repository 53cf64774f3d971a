import pytest

from firstchai.pipeline.validation.words import split_keys, split_sentences


@pytest.mark.parametrize(
    "expected",
    [
        ["Orders grew 2.5%.", "It raised $3B.", "12 funds joined."],
        ["Rao said, “It works.”", "Why?"],
        ["Prof. M. Rao of Kovai Pvt. Ltd. paid Rs. 90 on Feb. 2 at 4 p.m. IST."],
        ["It weighs approx. two tonnes."],
    ],
)
def test_split_sentences_ignores_full_stops_inside_a_sentence(expected):
    assert split_sentences(" ".join(expected)) == expected


def test_line_break_ends_a_sentence():
    assert split_sentences("Kovai Ltd.\n\nOrders grew") == ["Kovai Ltd.", "Orders grew"]


def test_split_keys_drops_case_accents_and_possessives():
    assert split_keys("Café’s U.S. R&D-2 cost 1,200") == ["cafe", "us", "rd", "2", "cost", "1200"]
