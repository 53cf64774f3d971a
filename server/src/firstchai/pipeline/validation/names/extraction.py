"""Finds names: runs of capitalised words."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from firstchai.pipeline.validation.names.terms import (
    EXTRA_COMMON_WORDS,
    GENERIC_TERMS,
    KNOWN_NAMES,
    TITLES,
)
from firstchai.pipeline.validation.words import (
    FUNCTION_WORDS,
    Word,
    get_lemma,
    get_preceding_text,
    is_common_word,
    is_proper_noun,
    split_sentences,
    split_words,
)

_MIN_TITLE_CASE_COMMON_WORDS = 2
_CLAUSE_START_PATTERN = re.compile(r"(?:[:;|—–.]\s*|\s-\s|[\"“‘(\[]|(?<!\w)')$")
# A name does not continue after "U.S.", where a new sentence may start.
_WORD_GAP_PATTERN = re.compile(r"(?<!\.)\s(?:& )?")
_COMMON_SUFFIX_PATTERN = re.compile(r"...(?:i[sz](?:ation|ed|ing)|maker|ability|ness|ally)s?$")
_PERSON_CUE_PATTERN = re.compile(
    r"['’]s\b| (?:said|says|told|added|adds|argue[sd]|wrote|writes|believes|thinks|expects"
    r"|warn(?:s|ed)|note[sd]|explain(?:s|ed)|describe[sd]|recall(?:s|ed))\b"
)


@dataclass(frozen=True)
class Name:
    text: str
    words: tuple[Word, ...]
    has_ambiguous_start: bool
    """The first word may owe its capital to its position: "Fresh Supreme Court ruling"."""


def extract_names(text: str) -> list[str]:
    """Return each distinct name as written, in order of first appearance."""
    names = (name for sentence in split_sentences(text) for name in find_names(sentence))
    return list(dict.fromkeys(name.text for name in names))


def find_names(sentence: str) -> Iterator[Name]:
    words = split_words(sentence)
    capitalised = [word for word in words if word.text != word.text.lower()]
    if _is_title_case(words):
        capitalised = [word for word in capitalised if _is_name_in_any_position(word)]
    for run in _group_adjacent_words(capitalised, sentence):
        preceding_text = get_preceding_text(sentence, run[0].start)
        starts_clause = run[0] == words[0] or bool(_CLAUSE_START_PATTERN.search(preceding_text))
        is_ambiguous = starts_clause and not _is_name_in_any_position(run[0])
        if is_ambiguous and not _can_start_name(run, sentence):
            run, is_ambiguous = run[1:], False
        if not all(is_generic_term(word) for word in run):
            yield Name(sentence[run[0].start : run[-1].end], tuple(run), is_ambiguous)


def is_generic_term(word: Word) -> bool:
    return word.key in GENERIC_TERMS or (word.text[-1] == "s" and word.key[:-1] in GENERIC_TERMS)


def _is_title_case(words: list[Word]) -> bool:
    content_words = [word for word in words if len(word.key) > 2 and word.key not in FUNCTION_WORDS]
    if any(word.text.islower() for word in content_words):
        return False
    common_words = [word for word in words if word.text.istitle() and is_common_word(word.key)]
    return len(common_words) >= _MIN_TITLE_CASE_COMMON_WORDS


def _group_adjacent_words(words: list[Word], sentence: str) -> list[list[Word]]:
    runs: list[list[Word]] = []
    for word in words:
        if runs and _WORD_GAP_PATTERN.fullmatch(sentence, runs[-1][-1].end, word.start):
            runs[-1].append(word)
        else:
            runs.append([word])
    return runs


def _is_name_in_any_position(word: Word) -> bool:
    if word.key in KNOWN_NAMES or word.text != word.text.capitalize():
        return True
    return not (
        word.key in FUNCTION_WORDS
        or word.text.endswith(("'t", "’t"))
        or is_common_word(word.key)
        or word.key.removesuffix("s") in EXTRA_COMMON_WORDS
        or _COMMON_SUFFIX_PATTERN.search(word.key)
    )


def _can_start_name(run: list[Word], sentence: str) -> bool:
    """Judge a common word that opens a clause by what follows it."""
    first = run[0]
    if first.key in FUNCTION_WORDS or first.key in TITLES:
        return False
    if len(run) == 1:
        return bool(_PERSON_CUE_PATTERN.match(sentence, first.end)) and is_proper_noun(first.key)
    if run[1].key in KNOWN_NAMES or is_generic_term(run[1]):
        return False
    is_uninflected = get_lemma(first.key) == first.key
    return is_proper_noun(first.key) or (is_uninflected and not _is_name_in_any_position(run[1]))
