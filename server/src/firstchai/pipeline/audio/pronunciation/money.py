"""Spells sums of money, moving the currency after the amount."""

import re
from dataclasses import dataclass
from decimal import Decimal

from firstchai.pipeline.audio.pronunciation.numbers import (
    NUMBER,
    spell_number,
    strip_trailing_zeros,
)


@dataclass(frozen=True)
class Currency:
    singular: str
    plural: str
    subunit_plural: str | None = None


RUPEE = Currency("rupee", "rupees", "paise")
CURRENCIES = {
    **dict.fromkeys(["₹", "Rs.", "Rs", "Re", "INR"], RUPEE),
    **dict.fromkeys(["$", "US$", "USD"], Currency("dollar", "dollars", "cents")),
    **dict.fromkeys(["€", "EUR"], Currency("euro", "euros", "cents")),
    **dict.fromkeys(["£", "GBP"], Currency("pound", "pounds", "pence")),
    **dict.fromkeys(["¥", "JPY"], Currency("yen", "yen")),
    "A$": Currency("Australian dollar", "Australian dollars"),
    "C$": Currency("Canadian dollar", "Canadian dollars"),
    "HK$": Currency("Hong Kong dollar", "Hong Kong dollars"),
    "S$": Currency("Singapore dollar", "Singapore dollars"),
}
SCALES = {
    **dict.fromkeys(["thousand", "k"], "thousand"),
    **dict.fromkeys(["lakh", "lakhs", "lac", "lacs", "l"], "lakh"),
    **dict.fromkeys(["crore", "crores", "cr"], "crore"),
    **dict.fromkeys(["million", "mln", "mn", "m"], "million"),
    **dict.fromkeys(["billion", "bln", "bn", "b"], "billion"),
    **dict.fromkeys(["trillion", "trn", "tn", "t"], "trillion"),
}

CURRENCY = "|".join(
    rf"\b{re.escape(symbol)}" if symbol[0].isalpha() else re.escape(symbol) for symbol in CURRENCIES
)
# The lookahead keeps the first letter of "M&A" or "T-bill" from being read as a scale.
SCALE = rf"(?:(?! [A-Z][&-][A-Za-z])[ -]?(?i:{'|'.join(SCALES)})\b){{0,2}}"
MONEY_PATTERN = re.compile(
    r"(?P<article>(?:^An? |\ban? )?)"
    rf"(?P<currency>{CURRENCY}) ?(?P<minus>-)?(?P<number>{NUMBER})(?P<scale>{SCALE})"
    rf"(?:-(?:(?P=currency) ?)?(?P<upper_number>{NUMBER})(?P<upper_scale>{SCALE}))?"
    r"(?:/-| (?:rupees|dollars)\b)?"
)
WORDED_RANGE_PATTERN = re.compile(
    rf"(?P<currency>{CURRENCY}) ?(?P<lower>{NUMBER}) to (?P<upper>{NUMBER})"
    rf"(?= ?(?i:{'|'.join(SCALES)})\b)"
)
LONE_CURRENCY_PATTERN = re.compile(r"[₹$€£¥]|\bRs\b")


def spell_money(text: str) -> str:
    text = WORDED_RANGE_PATTERN.sub(_hyphenate_range, text)
    text = MONEY_PATTERN.sub(_spell_signed_sum, text)
    return LONE_CURRENCY_PATTERN.sub(lambda match: f" {CURRENCIES[match[0]].singular} ", text)


def _hyphenate_range(match: re.Match[str]) -> str:
    """Only an ascending pair is a range: "₹5 to 7 crore", but "₹2,000 to 9 crore farmers"."""
    lower, upper = (Decimal(number.replace(",", "")) for number in match.group("lower", "upper"))
    return match.expand(r"\g<currency>\g<lower>-\g<upper>") if lower < upper else match[0]


def _spell_signed_sum(match: re.Match[str]) -> str:
    return f"{match['article']} {'minus' if match['minus'] else ''} {_spell_sum(match)} "


def _spell_sum(match: re.Match[str]) -> str:
    currency = CURRENCIES[match["currency"]]
    amount = _spell_amount(match["number"], match["scale"], currency)
    if match["upper_number"]:
        upper_amount = _spell_amount(match["upper_number"], match["upper_scale"], currency)
        return f"{amount} to {upper_amount} {currency.plural}"
    if match["article"] or match["scale"].startswith("-"):
        # The sum is an adjective, as in "a $9 billion deal" or "its ₹640-crore issue".
        return f"{amount} {currency.singular}"
    integer, _, fraction = match["number"].partition(".")
    if currency.subunit_plural and not match["scale"] and len(fraction) == 2 and int(fraction) > 1:
        units = _append_currency(_spell_amount(integer, "", currency), currency)
        subunits = f"{spell_number(fraction.lstrip('0'))} {currency.subunit_plural}"
        return subunits if integer == "0" else f"{units} {subunits}"
    return _append_currency(amount, currency)


def _append_currency(amount: str, currency: Currency) -> str:
    return f"{amount} {currency.singular if amount == 'one' else currency.plural}"


def _spell_amount(number: str, scale: str, currency: Currency) -> str:
    words = spell_number(strip_trailing_zeros(number), is_international=currency != RUPEE)
    return " ".join([words, *(SCALES[name] for name in re.findall(r"\w+", scale.lower()))])
