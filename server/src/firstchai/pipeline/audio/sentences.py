"""Splits a summary into sentences."""

import re

ABBREVIATIONS = r"[A-Z]|Mr|Mrs|Ms|Dr|Prof|St|Rs|No|[Vv]s|Pvt|Ltd|Inc|Corp|Co|[ap]\.m"
MONTH_ABBREVIATIONS = "Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec"
# An abbreviation never ends a sentence: joining two sentences is harmless, but a fragment is not.
ABBREVIATION_PATTERN = re.compile(rf"\b(?:{ABBREVIATIONS}|{MONTH_ABBREVIATIONS})\.$")
SENTENCE_END_PATTERN = re.compile(r"[.?!][\"'”’)]*$")


def split_sentences(text: str) -> list[str]:
    sentences: list[list[str]] = []
    for word in text.split():
        if not sentences or _is_sentence_boundary(sentences[-1][-1], word):
            sentences.append([])
        sentences[-1].append(word)
    return [" ".join(words) for words in sentences]


def terminate_sentence(text: str) -> str:
    return text if SENTENCE_END_PATTERN.search(text) else f"{text}."


def _is_sentence_boundary(word: str, next_word: str) -> bool:
    return (
        SENTENCE_END_PATTERN.search(word) is not None
        and ABBREVIATION_PATTERN.search(word) is None
        and not next_word[0].islower()
    )
