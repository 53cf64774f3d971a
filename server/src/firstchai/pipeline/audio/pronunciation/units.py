"""Spells quantities that have a unit or an abbreviated scale."""

import re

from firstchai.pipeline.audio.pronunciation.money import SCALES
from firstchai.pipeline.audio.pronunciation.numbers import (
    NUMBER,
    spell_number,
    strip_trailing_zeros,
)

COUNTABLE_UNITS = {
    **dict.fromkeys(["bps", "bp"], "basis point"),
    **dict.fromkeys(["points", "pts", "pt"], "point"),
    "pp": "percentage point",
    "kW": "kilowatt",
    "MW": "megawatt",
    "GW": "gigawatt",
    "kWh": "kilowatt hour",
    "MWh": "megawatt hour",
    "GWh": "gigawatt hour",
    "MB": "megabyte",
    "GB": "gigabyte",
    "TB": "terabyte",
    "nm": "nanometre",
    "mm": "millimetre",
    "km": "kilometre",
    **dict.fromkeys(["g", "gm"], "gram"),
    "kg": "kilogram",
    "oz": "ounce",
    "bbl": "barrel",
    **dict.fromkeys(["hrs", "hr"], "hour"),
    **dict.fromkeys(["yrs", "yr"], "year"),
}
INVARIANT_UNITS = {
    **dict.fromkeys(["%", "pc", "pct"], "percent"),
    "x": "times",
    "°C": "degrees Celsius",
    "sq ft": "square feet",
    **dict.fromkeys(["kmph", "km/h"], "kilometres per hour"),
    "MHz": "megahertz",
    "GHz": "gigahertz",
    "Mbps": "megabits per second",
    "Gbps": "gigabits per second",
}
RATE_DENOMINATORS = "share|unit|user|litre|barrel|tonne|ton|gram|ounce|dollar|hour|day|month|year"
COUNTED_NOUNS = (
    "users|customers|subscribers|people|jobs|downloads|views|orders|transactions|units"
    "|devices|tokens?|parameters?"
)

STANDALONE_NUMBER = rf"(?<!\w)(?<![A-Z]-)(?P<number>{NUMBER})"
UNAMBIGUOUS_SCALES = "|".join(name for name in SCALES if len(name) > 1)
# Without a currency, one capital is a scale only before a counted noun: "5M users", not "24K gold".
SCALED_NUMBER_PATTERN = re.compile(
    rf"{STANDALONE_NUMBER}[ -]?"
    rf"(?P<scale>(?i:{UNAMBIGUOUS_SCALES})|k|[KLMmBT](?=\+?[ -](?:{COUNTED_NOUNS})\b))\b"
)
QUANTITY_PATTERN = re.compile(
    rf"{STANDALONE_NUMBER}(?P<separator>[ -]?)"
    rf"(?P<unit>{'|'.join(INVARIANT_UNITS | COUNTABLE_UNITS)})(?!\w)"
)
RATE_PATTERN = re.compile(rf"(?:/|\bper )({'|'.join(COUNTABLE_UNITS)}|{RATE_DENOMINATORS})\b")


def spell_units(text: str) -> str:
    text = SCALED_NUMBER_PATTERN.sub(_spell_scaled_number, text)
    text = QUANTITY_PATTERN.sub(_spell_quantity, text)
    return RATE_PATTERN.sub(lambda match: f" per {COUNTABLE_UNITS.get(match[1], match[1])}", text)


def _spell_scaled_number(match: re.Match[str]) -> str:
    return f"{spell_number(strip_trailing_zeros(match['number']))} {SCALES[match['scale'].lower()]}"


def _spell_quantity(match: re.Match[str]) -> str:
    amount = spell_number(strip_trailing_zeros(match["number"]))
    if match["unit"] in INVARIANT_UNITS:
        return f"{amount} {INVARIANT_UNITS[match['unit']]}"
    is_singular = amount == "one" or match["separator"] == "-"
    return f"{amount} {COUNTABLE_UNITS[match['unit']]}{'' if is_singular else 's'}"
