import pytest

from firstchai.pipeline.validation.words import split_sentences


@pytest.mark.parametrize(
    "expected",
    [
        ["Sales rose 4.5%.", "Profit fell.", "Why?"],
        ["It raised $2B.", "20 funds took part."],
        ["She said, “We are done.”", "Shares rose."],
        ["Dr. K. Rao paid Rs. 500 on Jan. 5 at 9 a.m. IST."],
        ["The U.S. Treasury fined Tulsi Pvt. Ltd. Chairman Rao."],
        ["It costs approx. ten rupees."],
    ],
)
def test_text_is_split_only_at_the_end_of_a_sentence(expected):
    assert split_sentences(" ".join(expected)) == expected
