import re

import pytest
from hypothesis import given, settings, strategies

from firstchai.pipeline.audio.pronunciation.spoken_text import convert_to_spoken_text

FRAGMENTS = [*"0129,.-:/ %₹$xsB२", "000", "9" * 17, "Rs", " cr", "FY", "Q3", " May ", "th", "pm"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("₹2,100 crore", "two thousand one hundred crore rupees"),
        ("Rs 500 cr", "five hundred crore rupees"),
        ("Rs.2025", "two thousand and twenty-five rupees"),
        ("INR 45Cr", "forty-five crore rupees"),
        ("₹1.25 lakh crore", "one point two five lakh crore rupees"),
        ("₹1,25,000", "one lakh twenty-five thousand rupees"),
        ("₹84k", "eighty-four thousand rupees"),
        ("Re 1", "one rupee"),
        ("₹7.50 a share", "seven rupees fifty paise a share"),
        ("₹0.05", "five paise"),
        ("₹12.00", "twelve rupees"),
        ("₹210–225", "two hundred and ten to two hundred and twenty-five rupees"),
        ("Rs 5-Rs 7 crore", "five to seven crore rupees"),
        ("₹5 to 7 crore", "five to seven crore rupees"),
        ("₹2,000 to 9 crore farmers", "two thousand rupees to nine crore farmers"),
        ("from ₹80 to ₹95", "from eighty rupees to ninety-five rupees"),
        ("a $9 billion deal", "a nine billion dollar deal"),
        ("its ₹640-crore issue", "its six hundred and forty crore rupee issue"),
        ("-₹40 crore", "minus forty crore rupees"),
        ("$2.5B", "two point five billion dollars"),
        ("$300M", "three hundred million dollars"),
        ("US$ 4 bn", "four billion dollars"),
        ("$1.2T", "one point two trillion dollars"),
        ("$250,000", "two hundred and fifty thousand dollars"),
        ("$5 billion dollars", "five billion dollars"),
        ("$5 billion M&A deal", "five billion dollars M and A deal"),
        ("$20/month", "twenty dollars per month"),
        ("$70/bbl", "seventy dollars per barrel"),
        ("S$9 million", "nine million Singapore dollars"),
        ("€3m and £2bn", "three million euros and two billion pounds"),
        ("priced in ₹ terms", "priced in rupee terms"),
    ],
)
def test_money_is_converted_to_its_spoken_form(text, expected):
    assert convert_to_spoken_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0.68%", "zero point six eight percent"),
        ("6.20%", "six point two percent"),
        ("7.15-7.20%", "seven point one five to seven point two percent"),
        ("4%-5%", "four percent to five percent"),
        ("−1.5% and +2%", "minus one point five percent and plus two percent"),
        ("up .5%", "up zero point five percent"),
        ("25 bps", "twenty-five basis points"),
        ("1bp", "one basis point"),
        ("a 50-bps cut", "a fifty basis point cut"),
        ("2050 points", "two thousand and fifty points"),
        ("12 lakh", "twelve lakh"),
        ("3.2 mn", "three point two million"),
        ("70B parameters", "seventy billion parameters"),
        ("10x", "ten times"),
        ("2000 MW", "two thousand megawatts"),
        ("64GB", "sixty-four gigabytes"),
        ("2nm", "two nanometres"),
        ("40°C", "forty degrees Celsius"),
        ("300+ stores", "three hundred plus stores"),
        ("a 1:10 split", "a one to ten split"),
        ("2½ years", "two and a half years"),
        ("52-week high", "fifty-two-week high"),
        ("21st", "twenty-first"),
    ],
)
def test_quantity_is_converted_to_its_spoken_form(text, expected):
    assert convert_to_spoken_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("27,018.35", "twenty-seven thousand and eighteen point three five"),
        ("2,027", "two thousand and twenty-seven"),
        ("12,34,567", "twelve lakh thirty-four thousand five hundred and sixty-seven"),
        ("1,500,000", "one million five hundred thousand"),
        ("20,00,00,00,000", "twenty billion"),
        ("007", "zero zero seven"),
        ("3, 4 and 5.", "three, four and five."),
    ],
)
def test_plain_number_is_converted_to_its_spoken_form(text, expected):
    assert convert_to_spoken_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("in 2027", "in twenty twenty-seven"),
        ("since 2008", "since two thousand and eight"),
        ("the 1990s", "the nineteen nineties"),
        ("2026-27", "twenty twenty-six to twenty-seven"),
        ("FY27", "financial year twenty-seven"),
        ("FY 2026-27", "financial year twenty twenty-six to twenty-seven"),
        ("FY27's target", "financial year twenty-seven's target"),
        ("CY26", "calendar year twenty-six"),
        ("Q3 profit", "third quarter profit"),
        ("rose in Q3.", "rose in the third quarter."),
        ("Q3FY27", "third quarter of financial year twenty-seven"),
        ("for 2QFY27", "for the second quarter of financial year twenty-seven"),
        ("in H1 2027", "in the first half of twenty twenty-seven"),
        ("8 January 2027", "the eighth of January twenty twenty-seven"),
        ("on the 3rd Feb", "on the third of February"),
        ("12–14 March", "the twelfth to fourteenth of March"),
        ("Sept. 30, 2026", "September thirtieth, twenty twenty-six"),
        ("2027-01-08", "the eighth of January twenty twenty-seven"),
        ("08/01/2027", "the eighth of January twenty twenty-seven"),
        ("in May 20% of buyers", "in May twenty percent of buyers"),
        ("Nifty 50 January futures", "Nifty fifty January futures"),
        ("9:15 am", "nine fifteen A M"),
        ("opens at 9:15.", "opens at nine fifteen."),
        ("9:05-3:30", "nine oh five to three thirty"),
        ("9-11 am", "nine to eleven A M"),
        ("Q1-Q3", "first quarter to third quarter"),
        ("3.05pm", "three oh five P M"),
        ("07:00 IST", "seven I S T"),
    ],
)
def test_date_is_converted_to_its_spoken_form(text, expected):
    assert convert_to_spoken_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5G", "five G"),
        ("B2B", "B two B"),
        ("S&P 500", "S and P five hundred"),
        ("Nifty50", "Nifty fifty"),
        ("H100 chips", "H one hundred chips"),
        ("H-1B visas", "H-one B visas"),
        ("3M shares fell", "three M shares fell"),
        ("24K gold", "twenty-four K gold"),
        ("Mira-4.10", "Mira-four point one zero"),
        ("v2.1.3", "v two point one point three"),
        ("No. 1", "number one"),
        ("24x7", "twenty-four seven"),
        ("Kaveri.ai", "Kaveri dot ai"),
        ("Café Tulsi™", "Cafe Tulsi"),
        ("Tulsi Pvt. Ltd. said", "Tulsi Private Limited said"),
    ],
)
def test_name_is_converted_to_its_spoken_form(text, expected):
    assert convert_to_spoken_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("up 9% YoY vs. 7%", "up nine percent year on year versus seven percent"),
        ("It’s “done” — for now (again).", "It's done, for now, again."),
        ("buy/sell", "buy sell"),
        ("zero\u200bwidth\x00 🚀 text", "zerowidth text"),
        ("चाय.", ""),
    ],
)
def test_punctuation_is_converted_to_its_spoken_form(text, expected):
    assert convert_to_spoken_text(text) == expected


@settings(derandomize=True, deadline=None, max_examples=500)
@given(strategies.text() | strategies.lists(strategies.sampled_from(FRAGMENTS)).map("".join))
def test_spoken_text_holds_only_letters_and_sentence_punctuation(text):
    assert re.fullmatch(r"[A-Za-z .,;:?!'-]*", convert_to_spoken_text(text))
