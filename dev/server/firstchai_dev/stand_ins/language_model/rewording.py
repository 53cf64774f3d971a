"""Changes of wording that keep a sentence's grammar and meaning."""

import re

from firstchai.pipeline.validation.names import extract_names
from firstchai.pipeline.validation.words import FUNCTION_WORDS, is_common_word

# Each replacement takes the same indefinite article as the word that it replaces.
REPLACEMENTS = {
    r" per ?cent\b": "%",
    r"\bRs\.? ?(?=\d)": "₹",
    r" \([^()]*\)": "",
    r"\bnearly (?=[₹$\d])": "almost ",
    r"\b(?:around|approximately) (?=[₹$\d])": "about ",
    r"\bper share\b": "a share",
    r"(?<=\b[Tt]he )company\b": "firm",
    r"\bamidst\b": "amid",
    r"\bahead of (?=an?\b|the\b)": "before ",
    r"\b(?<!the )concerns\b": "worries",
    r"\bsignificant\b": "notable",
    r"\brobust\b": "strong",
    r"\blargest\b": "biggest",
    r"\badditional\b": "extra",
    r"\bregarding\b": "about",
    r"\bwitnessing\b": "seeing",
    r"\bvarious\b": "several",
}


def replace_wording(text: str) -> str:
    for pattern, replacement in REPLACEMENTS.items():
        text = re.sub(pattern, replacement, text)
    return text


def lowercase_first_word(sentence: str) -> str:
    """Leave a name or an acronym as it is."""
    first_word, _, remainder = sentence.partition(" ")
    is_name = first_word.lower() not in FUNCTION_WORDS and (
        not is_common_word(first_word.lower())
        or remainder.removeprefix("of ")[:1].isupper()
        or sentence.startswith(tuple(extract_names(sentence)))
    )
    is_acronym = len(first_word) > 1 and first_word.isupper()
    return sentence if is_name or is_acronym else sentence[0].lower() + sentence[1:]
