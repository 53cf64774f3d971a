"""Splits text into sentences and words, and looks words up in the English dictionary."""

import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple

import simplemma

from firstchai.pipeline.validation.vocabulary import build_alternation, load_terms

FUNCTION_WORDS = load_terms("words", "function_words")

_ABBREVIATION_PATTERN = re.compile(
    rf"\b(?:[A-Z]|{build_alternation(load_terms('words', 'abbreviations'))})\.\Z"
)
_WORD_CACHE_SIZE = 50_000
_WORD_PATTERN = re.compile(
    r"(?P<stem>(?:[A-Z]\.){2,6}|\d+(?:[.,]\d+)*|[^\W\d_]+(?:&[^\W\d_]+|['’]t\b)?)"
    r"(?:['’](?:s|d|m|ll|re|ve)\b)?"
)
_SENTENCE_END_PATTERN = re.compile(r"[.!?…][\"'”’)]{0,3}(?=\s(?![a-z]))|\n")


class Word(NamedTuple):
    text: str
    """As written, without a possessive or contraction suffix."""
    key: str
    start: int
    end: int


@lru_cache(maxsize=_WORD_CACHE_SIZE)
def _normalise_word(text: str) -> str:
    if text[0].isdigit():
        return text.replace(",", "")
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold())) or text


def split_words(text: str) -> list[Word]:
    """Split at hyphens and between letters and digits, so that GPT-5 and GPT5 have equal keys."""
    return [
        Word(match["stem"], _normalise_word(match["stem"]), *match.span("stem"))
        for match in _WORD_PATTERN.finditer(text)
    ]


def split_keys(text: str) -> list[str]:
    """Return the words of text without case, accents or punctuation."""
    return [_normalise_word(stem) for stem in _WORD_PATTERN.findall(text)]


def split_sentences(text: str) -> list[str]:
    sentences = []
    start = 0
    for match in _SENTENCE_END_PATTERN.finditer(text):
        if not _ABBREVIATION_PATTERN.search(get_preceding_text(text, match.end())):
            sentences.append(text[start : match.end()].strip())
            start = match.end()
    sentences.append(text[start:].strip())
    return [sentence for sentence in sentences if sentence]


def get_preceding_text(text: str, index: int) -> str:
    """Return a window of fixed size, which keeps a backward search from being quadratic."""
    return text[max(0, index - 30) : index]


@lru_cache(maxsize=_WORD_CACHE_SIZE)
def get_lemma(key: str) -> str:
    # The dictionary reads the abbreviations "Rs" and "US" as forms of "r" and "we".
    return simplemma.lemmatize(key, lang="en").lower() if len(key) > 2 else key


def is_common_word(key: str) -> bool:
    """Return whether the dictionary lists key in lower case."""
    return simplemma.is_known(key, lang="en") and simplemma.lemmatize(key, lang="en").islower()


def is_proper_noun(key: str) -> bool:
    """Return whether the dictionary lists key with a capital. "Mark" is a common word too."""
    return (
        simplemma.is_known(key, lang="en")
        and not simplemma.lemmatize(key.capitalize(), lang="en").islower()
    )
