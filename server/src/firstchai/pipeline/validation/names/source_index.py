"""Indexes the words and names of a source."""

from collections.abc import Iterator, Sequence
from itertools import groupby

from firstchai.pipeline.validation.names.extraction import find_names, is_generic_term
from firstchai.pipeline.validation.names.terms import (
    CALENDAR_AND_REGION_NAMES,
    KNOWN_NAMES,
    LEGAL_SUFFIXES,
    TITLES,
)
from firstchai.pipeline.validation.words import FUNCTION_WORDS, Word, split_sentences, split_words

_MAX_PHRASE_WORDS = 7
_MIN_ACRONYM_LENGTH = 3
_CONNECTORS = frozenset({"of", "and", "for", "the"})
_MODIFIERS = CALENDAR_AND_REGION_NAMES | TITLES | LEGAL_SUFFIXES | FUNCTION_WORDS


class SourceIndex:
    def __init__(self, source_text: str) -> None:
        self.capitalised_keys: set[str] = set()
        self.acronyms: set[str] = set()
        self.initials: set[str] = set()
        """The acronyms that the source's names would have."""
        self.joined_names: set[str] = set()
        """Names of several words, without their spaces."""
        self.first_keys: set[str] = set()
        self.last_keys: set[str] = set()
        self.key_pairs: set[tuple[str, str]] = set()
        """Words in the same name, at most two words apart."""
        keys: list[str] = []
        for sentence in split_sentences(source_text):
            words = split_words(sentence)
            keys.extend(word.key for word in words)
            self.capitalised_keys.update(word.key for word in words if not word.text.islower())
            self.acronyms.update(word.key for word in words if word.text[-1].isupper())
            for phrase in list_capitalised_phrases(words):
                self.initials.update(list_acronyms(phrase))
                self.joined_names.add("".join(word.key for word in phrase))
            for name in find_names(sentence):
                self._add_name(name.words)
        if "₹" in source_text:
            keys.append("rupee")
        self._keys = set(keys)
        self._normalised_text = f" {' '.join(keys)} "

    def _add_name(self, words: Sequence[Word]) -> None:
        for is_modifier_group, group in groupby(words, is_modifier):
            keys = [word.key for word in group]
            if not is_modifier_group:
                self.first_keys.add(keys[0])
                self.last_keys.add(keys[-1])
                for distance in (1, 2, 3):
                    self.key_pairs.update(zip(keys, keys[distance:], strict=False))

    def contains_phrase(self, phrase: str) -> bool:
        """Return whether the source has the normalised phrase, in the singular or the plural."""
        if phrase in KNOWN_NAMES or phrase == "may":
            # In lower case, "us", "apple" and "may" support no name.
            return not self.capitalised_keys.isdisjoint((phrase, f"{phrase}s"))
        forms = (phrase, f"{phrase}s", phrase.removesuffix("s"))
        if " " not in phrase:
            return not self._keys.isdisjoint(forms)
        return any(f" {form} " in self._normalised_text for form in forms)


def is_modifier(word: Word) -> bool:
    """Return whether word can stand beside any name: a title, month, country or legal suffix."""
    return word.key in _MODIFIERS or is_generic_term(word)


def list_capitalised_phrases(words: Sequence[Word]) -> Iterator[Sequence[Word]]:
    """Yield each sequence of capitalised words, which may contain connectors such as "of"."""
    for start, first in enumerate(words):
        if first.text == first.text.lower():
            continue
        for end, last in enumerate(words[start : start + _MAX_PHRASE_WORDS], start + 1):
            if last.text != last.text.lower():
                yield words[start:end]
            elif last.key not in _CONNECTORS:
                break


def list_acronyms(phrase: Sequence[Word]) -> set[str]:
    """Return the initials of phrase, with and without its connectors."""
    acronyms = (
        "".join(word.key[0] for word in phrase),
        "".join(word.key[0] for word in phrase if word.key not in _CONNECTORS),
    )
    return {acronym for acronym in acronyms if len(acronym) >= _MIN_ACRONYM_LENGTH}
