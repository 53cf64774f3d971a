"""Rewrites text as it is read aloud, leaving only letters and sentence punctuation."""

import re
import unicodedata
from collections.abc import Callable

from firstchai.pipeline.audio.pronunciation.dates import ORDINAL_SUFFIX, spell_dates
from firstchai.pipeline.audio.pronunciation.money import spell_money
from firstchai.pipeline.audio.pronunciation.numbers import (
    NUMBER,
    spell_number,
    spell_ordinal,
    spell_year,
)
from firstchai.pipeline.audio.pronunciation.units import spell_units

Rules = dict[str, str | Callable[[re.Match[str]], str]]
"""Patterns and their replacements, applied in order."""

FRACTIONS = {"½": "a half", "¼": "a quarter", "¾": "three quarters"}
# Unicode decomposition has no ASCII form for these characters.
ASCII_EQUIVALENTS = str.maketrans("‘’–−‐‑×øØłŁı", "''----xoOlLi")

# Decomposition would turn these characters into digits and letters: "2½" into "21/2".
COMPATIBILITY_CHARACTER_RULES: Rules = {
    r"(?<=\d)(?=[½¼¾])": " and ",
    r"[½¼¾]": lambda match: FRACTIONS[match[0]],
    r"²": " squared",
    r"³": " cubed",
    r"™": "",
}
IDIOM_RULES: Rules = {
    r"\b24[x/]7\b": "twenty-four seven",
    r"(?<=\d)-(?=[\d:.]+ ?[ap]m\b|\d\d?:\d\d)|(?<=Q[1-4])-(?=Q[1-4])": " to ",
    r"(?:\bNo\. ?|#)(?=\d)": "number ",
    r"(?<![^\s(])-(?=[\d₹$])": "minus ",
    r"(?<![^\s(₹$])\.(?=\d)": "0.",
    r"/(?=10 ?(?:g|gm|grams)\b)": " per ",
    r"(?i)\by-?o-?y\b": "year on year",
    r"(?i)\bq-?o-?q\b": "quarter on quarter",
    r"\b(?:MoM|m-o-m)\b": "month on month",
    r"\b[Vv]s\b\.?": "versus",
    r"\b(Ltd|Pvt|Inc|Corp|Co)\.(?= [a-z]| Ltd)": r"\1",
    r"\bLtd\b": "Limited",
    r"\bPvt\b": "Private",
    r"(?<=\w)\.(?=(?:com|ai|in|io|org)\b)": " dot ",
}
RANGE_RULES: Rules = {
    r"(\d(?:%|k)?)[-:](?=\d)": r"\1 to ",
    r"(?<=\d)/(?=\d)": " by ",
}
NUMBER_RULES: Rules = {
    rf"\b(\d{{1,6}}(?:,\d{{3}})?){ORDINAL_SUFFIX}\b": lambda match: spell_ordinal(
        match[1].replace(",", "")
    ),
    r"'?\b((?:19|20)?\d0)s\b": lambda match: re.sub("y$", "ie", spell_year(match[1])) + "s",
    r"(?<!\d\.)\b(?:19|20)\d\d\b(?!\.\d)": lambda match: spell_year(match[0]),
    r"\d+(?:\.\d+){2,}": lambda match: match[0].replace(".", " point "),
    r"(?<=[A-Za-z])(?=\d)|(?<=\d)(?!s\b)(?=[A-Za-z])": " ",
    NUMBER: lambda match: spell_number(match[0]),
}
SYMBOL_RULES: Rules = {
    r"&": " and ",
    r"%": " percent ",
    r"\+": " plus ",
    r"±": " plus or minus ",
    r"@": " at ",
    r"=": " equals ",
    r"°": " degrees ",
    r"[~≈]": " about ",
    r">": " over ",
    r"<": " under ",
    r"≥": " at least ",
    r"≤": " at most ",
}
PUNCTUATION_RULES: Rules = {
    r"[—|()\[\]]| -+ ": ", ",
    r"[^A-Za-z.,;:?!'-]+": " ",
    r" (?='s\b)": "",
    r"(?<![A-Za-z])['-]|['-](?![A-Za-z])": " ",
    r" +": " ",
    r"^[ .,;:?!]+|[ ,]+(?=[.,;:?!])|[ ,]+$": "",
}


def convert_to_spoken_text(text: str) -> str:
    """Each step spells the digits that it recognises, so the most specific steps run first."""
    text = _apply_rules(_normalise_characters(text), IDIOM_RULES)
    text = spell_dates(spell_money(text))
    text = spell_units(_apply_rules(text, RANGE_RULES))
    return _apply_rules(text, NUMBER_RULES | SYMBOL_RULES | PUNCTUATION_RULES)


def _normalise_characters(text: str) -> str:
    """Remove accents and zero-width characters, and collapse whitespace."""
    decomposed = unicodedata.normalize("NFKD", _apply_rules(text, COMPATIBILITY_CHARACTER_RULES))
    visible_text = "".join(
        character for character in decomposed if unicodedata.category(character) not in ("Mn", "Cf")
    )
    return " ".join(visible_text.translate(ASCII_EQUIVALENTS).split())


def _apply_rules(text: str, rules: Rules) -> str:
    for pattern, replacement in rules.items():
        text = re.sub(pattern, replacement, text)
    return text
