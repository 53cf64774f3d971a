"""Finds the words that state a direction."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from firstchai.pipeline.validation.vocabulary import load_terms, load_vocabulary, split_terms
from firstchai.pipeline.validation.words import Word, get_lemma


class Direction(NamedTuple):
    axis: str
    is_positive: bool

    def get_opposite(self) -> "Direction":
        return Direction(self.axis, not self.is_positive)


class Term(NamedTuple):
    direction: Direction
    start_index: int
    end_index: int


_DIRECTIONS: dict[str, Direction | None] = {
    term: Direction(axis, pole == "positive")
    for axis, poles in load_vocabulary("directions")["axes"].items()
    for pole, terms in poles.items()
    for term in split_terms(terms)
} | dict.fromkeys(load_terms("directions", "neutral_phrases"))
_FIRST_WORDS = {phrase.split()[0] for phrase in _DIRECTIONS}
_MAX_PHRASE_WORDS = max(len(phrase.split()) for phrase in _DIRECTIONS)


def find_terms(words: Sequence[Word]) -> Iterator[Term]:
    index = 0
    while index < len(words):
        phrase = _match_longest_phrase(words[index : index + _MAX_PHRASE_WORDS])
        # The number in "added 3%" is the claim's figure, not part of the term.
        end_index = index + (len(phrase.removesuffix("#").split()) if phrase else 1)
        if phrase and (direction := _DIRECTIONS[phrase]):
            yield Term(direction, index, end_index)
        index = end_index


def _match_longest_phrase(words: Sequence[Word]) -> str | None:
    if words[0].key not in _FIRST_WORDS and get_lemma(words[0].key) not in _FIRST_WORDS:
        return None
    keys = ["#" if word.key[0].isdigit() else word.key for word in words]
    for length in range(len(keys), 0, -1):
        for phrase in (" ".join(keys[:length]), " ".join(map(get_lemma, keys[:length]))):
            if phrase in _DIRECTIONS:
                return phrase
    return None
