"""Spells dates, times of day and reporting periods."""

import re

from firstchai.pipeline.audio.pronunciation.numbers import spell_number, spell_ordinal, spell_year

MONTH_NAMES = (
    *("January", "February", "March", "April", "May", "June"),
    *("July", "August", "September", "October", "November", "December"),
)
MONTHS_BY_PREFIX = {name[:3]: name for name in MONTH_NAMES}
YEAR_KINDS = {"FY": "financial year", "CY": "calendar year"}

MONTH = rf"(?P<month>{'|'.join([*MONTH_NAMES, *MONTHS_BY_PREFIX, 'Sept'])})\b"
MONTH_NUMBER = r"(?P<month>0?[1-9]|1[0-2])"
DAY = r"(?:[12][0-9]|3[01]|0?[1-9])"
ORDINAL_SUFFIX = r"(?:st|nd|rd|th)"
DAYS = rf"(?P<day>{DAY}){ORDINAL_SUFFIX}?(?:-(?P<last_day>{DAY}){ORDINAL_SUFFIX}?)?\b"

NUMERIC_DATE_PATTERNS = (
    re.compile(rf"\b(?P<year>\d{{4}})-{MONTH_NUMBER}-(?P<day>{DAY})\b"),
    re.compile(rf"\b(?P<day>{DAY})[-/.]{MONTH_NUMBER}[-/.](?P<year>20\d\d)\b"),
)
DAY_FIRST_PATTERN = re.compile(rf"(?:\b(?P<article>[Tt]he) )?(?<![\w.,]){DAYS} {MONTH}")
# The lookahead excludes a quantity that follows a month, as in "in May 20% of buyers".
MONTH_FIRST_PATTERN = re.compile(
    rf"\b{MONTH} {DAYS}(?![.,:]\d|-\w| ?(?:%|(?:per ?cent|lakh|crore|million|billion)\b))"
)
ABBREVIATED_MONTH_PATTERN = re.compile(
    r"\b(Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sep|Oct|Nov|Dec)t?\.?(?= \d)"
)
TIME_PATTERNS = (
    re.compile(r"\b(?P<hour>1[0-2]|0?\d)(?:[:.](?P<minute>[0-5]\d))? ?(?P<suffix>(?i:[ap]\.?m))\b"),
    re.compile(r"\b(?P<hour>[0-2]?\d):(?P<minute>[0-5]\d) (?P<suffix>IST|GMT|UTC|ET)\b"),
)
BARE_TIME_PATTERN = re.compile(
    r"(?<![\d.,:])(?P<hour>[01]?\d|2[0-3]):(?P<minute>[0-5]\d)(?![.,:]?\d)(?P<suffix>)"
)
RATIO_CONTEXT_PATTERN = re.compile(r"\b(?:ratio|split|bonus|rights|swap|odds|scale)", re.IGNORECASE)
PERIOD_PATTERN = re.compile(
    r"\b(?P<preposition>(?i:in|for|of|by|from|during|since|until) )?"
    r"(?P<period>Q[1-4]|[1-4]Q|H[12]|[12]H(?=FY))"
    r"(?:(?P<year_separator>[ -]?)(?=[FC]Y ?'?\d|20\d\d\b)|\b(?!-B))"
)
NAMED_YEAR_PATTERN = re.compile(
    r"\b(?P<kind>FY|CY) ?'?(?P<year>\d{4}|\d\d)(?:[-/](?P=kind)?(?P<last_year>\d{4}|\d\d))?(?!\d)"
)


def spell_dates(text: str) -> str:
    text = ABBREVIATED_MONTH_PATTERN.sub(lambda match: MONTHS_BY_PREFIX[match[1]], text)
    for pattern in NUMERIC_DATE_PATTERNS:
        text = pattern.sub(_insert_month_name, text)
    for pattern in TIME_PATTERNS:
        text = pattern.sub(_spell_time, text)
    if not RATIO_CONTEXT_PATTERN.search(text):
        text = BARE_TIME_PATTERN.sub(_spell_time, text)
    text = PERIOD_PATTERN.sub(_spell_period, text)
    text = NAMED_YEAR_PATTERN.sub(_spell_named_year, text)
    text = DAY_FIRST_PATTERN.sub(_spell_day_first_date, text)
    return MONTH_FIRST_PATTERN.sub(lambda match: f"{match['month']} {_spell_days(match)}", text)


def _insert_month_name(match: re.Match[str]) -> str:
    return f"{match['day']} {MONTH_NAMES[int(match['month']) - 1]} {match['year']}"


def _spell_days(match: re.Match[str]) -> str:
    return " to ".join(spell_ordinal(day) for day in match.group("day", "last_day") if day)


def _spell_day_first_date(match: re.Match[str]) -> str:
    month_name = MONTHS_BY_PREFIX[match["month"][:3]]
    return f"{match['article'] or 'the'} {_spell_days(match)} of {month_name}"


def _spell_time(match: re.Match[str]) -> str:
    words = [spell_number(str(int(match["hour"])))]
    if match["minute"] not in (None, "00"):
        words.append(spell_number(match["minute"]).replace("zero", "oh"))
    return " ".join([*words, *match["suffix"].replace(".", "").upper()])


def _spell_period(match: re.Match[str]) -> str:
    ordinal = spell_ordinal(match["period"].strip("QH"))
    words = f"{ordinal} {'quarter' if 'Q' in match['period'] else 'half'}"
    if match["preposition"]:
        words = f"{match['preposition']}the {words}"
    return words if match["year_separator"] is None else f"{words} of "


def _spell_named_year(match: re.Match[str]) -> str:
    years = " to ".join(spell_year(year) for year in match.group("year", "last_year") if year)
    return f"{YEAR_KINDS[match['kind']]} {years} "
