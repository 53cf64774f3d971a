"""Turns the exchanges' security names into the names that readers know."""

import re

# NSE cuts names at 25 characters, so LIMITED and the word before it appear in shortened forms.
NSE_SUFFIX_PATTERN = re.compile(r"(L|LT|LTD|LI|LIM|LIMI|LIMIT|LIMITED?|CO|INS|IND|ENTER|&)\.?")
NSE_SPELLINGS = {
    "AND": "and",
    "OF": "of",
    "CORP.": "Corp",
    "FIN": "Financial",
    "SERV": "Services",
    "PASS": "Passenger",
    "VEH": "Vehicles",
    "PORT": "Ports",
    "PRODUCT": "Products",
    "INDUSIND": "IndusInd",
    "INTERGLOBE": "InterGlobe",
    "MOTOCORP": "MotoCorp",
    "ULTRATECH": "UltraTech",
}
# A word without a vowel is an acronym; the others need listing.
ACRONYM_PATTERN = re.compile(
    r"[^AEIOUY.]+|ABB|ACC|AMC|AU|BSE|GAIL|ICICI|IDBI|IDFC|ITC|LIC|NSE|REC|SBI|SEZ|UPL|UTI"
)

US_SECURITY_TYPE_PATTERN = re.compile(
    r" ((Class|Series) [A-Z]|(Common|Capital|Ordinary) (Stock|Shares?)"
    r"|American Deposit[ao]ry|New York Registry)\b"
)
US_SUFFIX_PATTERN = re.compile(
    r"(Inc|Incorporated|Corp|Corporation|Co|Company|Holdings?|Ltd|Limited|plc|N\.V|S\.A|SE|&"
    r"|\(\w+\))\.?,?",
    re.IGNORECASE,
)


def format_nse_company_name(security_name: str) -> str:
    words = _remove_suffixes(security_name.upper().split(), NSE_SUFFIX_PATTERN)
    name = " ".join(_format_nse_word(word) for word in words)
    # NSE writes the apostrophe of a possessive as a space.
    return re.sub(r"(?<=[a-z])[ ']S(?= |$)", "’s", name)


def format_us_company_name(security_name: str) -> str:
    legal_name = US_SECURITY_TYPE_PATTERN.split(security_name, maxsplit=1)[0]
    words = _remove_suffixes(legal_name.split(), US_SUFFIX_PATTERN)
    return " ".join(words).removesuffix(",")


def _remove_suffixes(words: list[str], suffix_pattern: re.Pattern[str]) -> list[str]:
    word_count = len(words)
    while word_count > 1 and suffix_pattern.fullmatch(words[word_count - 1]):
        word_count -= 1
    return words[:word_count]


def _format_nse_word(word: str) -> str:
    return word if ACRONYM_PATTERN.fullmatch(word) else NSE_SPELLINGS.get(word, word.title())
