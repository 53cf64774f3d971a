"""Compares short phrases regardless of case, punctuation, articles and how a figure is written."""

from firstchai.pipeline.validation.figures import extract_figures
from firstchai.pipeline.validation.words import split_keys

ARTICLES = frozenset({"a", "an", "the"})


def _list_words(text: str) -> list[str]:
    return [word for word in split_keys(text) if word not in ARTICLES]


def _normalise_phrase(text: str) -> str:
    tokens: list[str] = []
    offset = 0
    for figure in extract_figures(text):
        tokens += _list_words(text[offset : figure.start])
        tokens.append(f"<{figure.value.normalize()}:{figure.unit}>")
        offset = figure.end
    return " ".join(tokens + _list_words(text[offset:]))


def contains_phrase(text: str, phrase: str) -> bool:
    return f" {_normalise_phrase(phrase)} " in f" {_normalise_phrase(text)} "
