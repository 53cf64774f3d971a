"""Pairs each direction word with the figures and the subject that it describes."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import dropwhile, islice, takewhile

from firstchai.pipeline.validation.directions.terms import Direction, Term, find_terms
from firstchai.pipeline.validation.figures import extract_figures
from firstchai.pipeline.validation.vocabulary import build_alternation, load_term_table, load_terms
from firstchai.pipeline.validation.words import (
    FUNCTION_WORDS,
    Word,
    get_lemma,
    split_sentences,
    split_words,
)

_NEGATIONS = load_terms("directions", "negations")
_REVERSALS = load_terms("directions", "reversals")
_MEASURES = load_term_table("directions", "measures")
_CONCEPTS = load_term_table("directions", "synonyms") | _MEASURES
_HEDGE_PATTERN = re.compile(
    rf"\b(?!May\b)(?i:{build_alternation(load_terms('directions', 'hedges'))})\b"
)
_LINKING_WORDS = load_terms("directions", "linking_words")
_GENERIC_SUBJECTS = load_terms("directions", "generic_subjects")
_CLAUSE_SEPARATOR_PATTERN = re.compile(
    rf"[,:] |[;|—()]|\b{build_alternation(load_terms('directions', 'clause_separators'))}\b",
    re.IGNORECASE,
)
_CONTEXT_WORD_COUNT = 10
_NEGATION_WORD_COUNT = 3
_SUBJECT_WORD_COUNT = 3


@dataclass(frozen=True)
class Claim:
    direction: Direction
    term: str
    excerpt: str
    figures: frozenset[str]
    subject: frozenset[str]
    """Lemmas of the noun phrases next to the term."""
    context: frozenset[str]
    """Lemmas of all content words near the term."""
    measure: str | None
    """What moved, such as "revenue", when the clause names it."""
    is_hypothetical: bool


def extract_claims(text: str) -> Iterator[Claim]:
    for sentence in split_sentences(text):
        is_hypothetical = bool(_HEDGE_PATTERN.search(sentence))
        for clause in _CLAUSE_SEPARATOR_PATTERN.split(sentence):
            words = split_words(clause)
            for term in find_terms(words):
                if not _is_negated(_get_words_before(term, words)):
                    yield _create_claim(term, words, clause, is_hypothetical=is_hypothetical)


def _get_words_before(term: Term, words: list[Word]) -> list[Word]:
    return words[max(0, term.start_index - _CONTEXT_WORD_COUNT) : term.start_index]


def _is_negated(words_before: list[Word]) -> bool:
    lemmas = [get_lemma(word.key) for word in words_before]
    is_denied = not _NEGATIONS.isdisjoint(lemmas[-_NEGATION_WORD_COUNT:])
    return is_denied or not _REVERSALS.isdisjoint(lemmas)


def _create_claim(term: Term, words: list[Word], clause: str, *, is_hypothetical: bool) -> Claim:
    before = _get_words_before(term, words)
    term_words = words[term.start_index : term.end_index]
    after = words[term.end_index : term.end_index + _CONTEXT_WORD_COUNT]
    excerpt = _get_text(clause, [*before, *term_words, *after])
    context = _select_content_lemmas([*before, *after])
    # Words beyond a neighbouring term on the same axis belong to that term.
    axis = term.direction.axis
    previous_ends = [
        other.end_index for other in find_terms(before) if other.direction.axis == axis
    ]
    next_starts = [other.start_index for other in find_terms(after) if other.direction.axis == axis]
    before = before[max(previous_ends, default=0) :]
    after = _truncate_at_verb(after[: min(next_starts, default=len(after))])
    object_lemmas = _find_object(after)
    nearest_first = [*sorted(object_lemmas), *map(_get_concept, reversed(before))]
    return Claim(
        direction=term.direction,
        term=_get_text(clause, term_words),
        excerpt=excerpt,
        figures=_find_amounts(clause, _take_conjunct(after))
        or _find_amounts(clause, _take_conjunct(reversed(before[-6:]))[::-1]),
        subject=_find_noun_phrase(reversed(before)) | object_lemmas,
        context=context,
        measure=next((lemma for lemma in nearest_first if lemma in _MEASURES), None),
        is_hypothetical=is_hypothetical,
    )


def _truncate_at_verb(words_after: list[Word]) -> list[Word]:
    """In "a weaker rupee inflated costs by 5%", the term describes the rupee and nothing later."""
    for index, word in enumerate(takewhile(_is_content_word, words_after)):
        if index > 0 and word.key.endswith("ed") and get_lemma(word.key) != word.key:
            return words_after[:index]
    return words_after


def _get_text(clause: str, words: Sequence[Word]) -> str:
    return clause[words[0].start : words[-1].end] if words else ""


def _take_conjunct(words: Iterable[Word]) -> list[Word]:
    return list(takewhile(lambda word: word.key != "and", words))


def _find_amounts(clause: str, words: Sequence[Word]) -> frozenset[str]:
    if not any(word.key[0].isdigit() for word in words):
        return frozenset()
    # One more character on each side includes a currency symbol or a percent sign.
    figures = extract_figures(clause[max(0, words[0].start - 1) : words[-1].end + 1])
    return frozenset(
        f"{figure.value.normalize()} {figure.unit}" for figure in figures if figure.precision
    )


def _find_object(words: Sequence[Word]) -> frozenset[str]:
    """Return "rate" for "cut its rate" and for "a cut in the rate"."""
    return _find_noun_phrase(dropwhile(lambda word: word.key in ("in", "of"), words))


def _find_noun_phrase(words: Iterable[Word]) -> frozenset[str]:
    remaining = dropwhile(
        lambda word: not _LINKING_WORDS.isdisjoint((word.key, get_lemma(word.key))), words
    )
    phrase = takewhile(_is_content_word, remaining)
    return _select_content_lemmas(islice(phrase, _SUBJECT_WORD_COUNT))


def _is_content_word(word: Word) -> bool:
    return word.key.isalpha() and word.key not in FUNCTION_WORDS


def _select_content_lemmas(words: Iterable[Word]) -> frozenset[str]:
    lemmas = frozenset(_get_concept(word) for word in words if _is_content_word(word))
    return lemmas - _GENERIC_SUBJECTS


def _get_concept(word: Word) -> str:
    """Return the word's lemma, or the name that its synonyms share."""
    lemma = get_lemma(word.key)
    return _CONCEPTS.get(word.key) or _CONCEPTS.get(lemma, lemma)
