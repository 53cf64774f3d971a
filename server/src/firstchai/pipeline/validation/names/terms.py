"""The name vocabulary, as phrases of normalised words."""

from collections.abc import Iterable

from firstchai.pipeline.validation.figures.ordinals import ORDINALS
from firstchai.pipeline.validation.vocabulary import load_vocabulary, split_terms
from firstchai.pipeline.validation.words import split_keys

_VOCABULARY = load_vocabulary("names")


def _parse_phrases(entries: Iterable[str]) -> frozenset[str]:
    return frozenset(" ".join(split_keys(term)) for entry in entries for term in split_terms(entry))


def _build_supporting_phrases() -> dict[str, frozenset[str]]:
    supporting_phrases = {}
    for entry in (*_VOCABULARY["calendar"], *_VOCABULARY["regions"], *_VOCABULARY["aliases"]):
        forms = _parse_phrases([entry])
        implying = [terms for name, terms in _VOCABULARY["implied_by"].items() if name in forms]
        supporting_phrases.update(dict.fromkeys(forms, forms | _parse_phrases(implying)))
    return supporting_phrases


GENERIC_TERMS = _parse_phrases([_VOCABULARY["generic_terms"], *ORDINALS])
LEGAL_SUFFIXES = _parse_phrases([_VOCABULARY["legal_suffixes"]])
TITLES = _parse_phrases([_VOCABULARY["titles"]])
EXTRA_COMMON_WORDS = _parse_phrases([_VOCABULARY["extra_common_words"]])
CALENDAR_AND_REGION_NAMES = _parse_phrases([*_VOCABULARY["calendar"], *_VOCABULARY["regions"]])
KNOWN_NAMES = _parse_phrases([_VOCABULARY["homographs"]]) | CALENDAR_AND_REGION_NAMES
SUPPORTING_PHRASES = _build_supporting_phrases()
"""Maps a name to the phrases whose presence in a source supports it."""
