from collections.abc import Iterator, Sequence
from itertools import pairwise

from firstchai.pipeline.validation.names.extraction import Name, find_names, is_generic_term
from firstchai.pipeline.validation.names.source_index import (
    SourceIndex,
    is_modifier,
    list_acronyms,
    list_capitalised_phrases,
)
from firstchai.pipeline.validation.names.terms import (
    GENERIC_TERMS,
    LEGAL_SUFFIXES,
    SUPPORTING_PHRASES,
)
from firstchai.pipeline.validation.violation import Violation, ViolationKind
from firstchai.pipeline.validation.words import Word, split_sentences, split_words


def check_names(text: str, source_text: str) -> Iterator[Violation]:
    source = SourceIndex(source_text)
    for sentence in split_sentences(text):
        aliased_words = {
            word
            for phrase in list_capitalised_phrases(split_words(sentence))
            if _has_alias_in_source(phrase, source)
            for word in phrase
        }
        for name in find_names(sentence):
            if not _is_name_supported(name, aliased_words, source):
                message = f'The name "{name.text}" is not in the source.'
                yield Violation(ViolationKind.NAME, message)


def _has_alias_in_source(phrase: Sequence[Word], source: SourceIndex) -> bool:
    """Return whether the source has phrase in another form: acronym, demonym or other spacing."""
    key = " ".join(word.key for word in phrase)
    aliases = SUPPORTING_PHRASES.get(key) or SUPPORTING_PHRASES.get(key.removesuffix("s")) or ()
    if key in GENERIC_TERMS or any(source.contains_phrase(alias) for alias in aliases):
        return True
    if len(phrase) > 1:
        is_expansion = not source.acronyms.isdisjoint(list_acronyms(phrase))
        return is_expansion or key.replace(" ", "") in source.capitalised_keys
    singular = phrase[0].text.removesuffix("s")
    is_acronym = singular[-1].isupper() and singular.lower() in source.initials
    return is_acronym or (key in source.joined_names and key not in source.capitalised_keys)


def _is_name_supported(name: Name, aliased_words: set[Word], source: SourceIndex) -> bool:
    words = name.words
    has_optional_start = name.has_ambiguous_start and len(words) > 1
    if has_optional_start and (words[1].key in source.first_keys or words[1] in aliased_words):
        words = words[1:]
    has_every_word = all(
        word in aliased_words
        or word.key in LEGAL_SUFFIXES
        or is_generic_term(word)
        or source.contains_phrase(word.key)
        for word in words
    )
    return has_every_word and not any(
        _is_recombination(first, second, source)
        for first, second in pairwise(words)
        if aliased_words.isdisjoint((first, second))
    )


def _is_recombination(first: Word, second: Word, source: SourceIndex) -> bool:
    """Detect a name made of parts of others, such as one person's surname on another."""
    if is_modifier(first) or is_modifier(second) or (first.key, second.key) in source.key_pairs:
        return False
    are_whole_names = first.key in source.last_keys and second.key in source.first_keys
    return not are_whole_names and not source.contains_phrase(f"{first.key} {second.key}")
