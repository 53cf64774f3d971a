"""Writes a Voices piece from a source's own sentences."""

import re
from collections.abc import Iterator

from firstchai.pipeline.validation.copying import MAX_QUOTED_WORDS, check_copying
from firstchai.pipeline.validation.validator import validate_text
from firstchai.pipeline.validation.words import split_sentences
from firstchai.pipeline.voices.drafting import (
    MAX_TITLE_LENGTH,
    MIN_BODY_WORD_COUNT,
    PieceDraft,
    count_words,
)
from firstchai.pipeline.voices.markup import check_markup
from firstchai.pipeline.writing.writer import Source, truncate_text

SENTENCES_PER_PARAGRAPH = 3
MIN_SENTENCE_WORD_COUNT = 4

NAME = r"[A-Z][a-z]+ (?:[A-Z]\. )?[A-Z][\w'’-]+"
GUEST_PATTERN = re.compile(
    rf"^({NAME})(?: (?:and|&) ({NAME}))? [–—] "
    rf"| (?:[–—]|with) ({NAME})(?: (?:and|&) ({NAME}))?$"
    rf"|Interview with .*?({NAME})(?: and .*?({NAME}))? [Aa]bout "
)
SPEAKER_LABEL_PATTERN = re.compile(r"^[A-Z][\w .'’-]{0,40}: ", re.MULTILINE)
MARKUP_PATTERN = re.compile(r"[\"“”«»*_`<>\[\]{}|~#]")


def extract_piece(source: Source, author: str | None) -> PieceDraft | None:
    """Return None if the source names nobody or has too few usable sentences."""
    first_line = MARKUP_PATTERN.sub("", source.text.partition("\n")[0])
    title = truncate_text(first_line, MAX_TITLE_LENGTH)
    guests = GUEST_PATTERN.search(first_line)
    speakers = [name for name in guests.groups() if name] if guests else []
    if not (speakers or author):
        return None
    if not _is_valid(title, source_text=title):
        title = f"Notes from {source.name}"

    body = f"These passages come from {source.name}."
    for index, sentence in enumerate(_extract_sentences(source)):
        body += f"\n\n{sentence}" if index % SENTENCES_PER_PARAGRAPH == 0 else f" {sentence}"
        if count_words(body) >= MIN_BODY_WORD_COUNT:
            return PieceDraft(speakers=speakers, title=title, body=body)
    return None


def _extract_sentences(source: Source) -> Iterator[str]:
    """Quote a sentence if it is in the first person or would make too long a copied run."""
    preceding_text = ""
    for sentence in _split_passages(_remove_title(source.text)):
        for variant in (sentence, f"“{sentence}”"):
            extended_text = f"{preceding_text} {variant}"
            is_copied = any(check_copying(extended_text, source.text))
            if not is_copied and _is_valid(variant, source_text=sentence):
                preceding_text = extended_text
                yield variant
                break


def _remove_title(text: str) -> str:
    """A pasted source may have no title line."""
    first_line, _, remainder = text.partition("\n")
    return remainder if len(first_line) <= 2 * MAX_TITLE_LENGTH else text


def _split_passages(text: str) -> Iterator[str]:
    """Yield sentences, cutting long ones because a transcript may have no punctuation."""
    for sentence in split_sentences(SPEAKER_LABEL_PATTERN.sub("", text)):
        words = sentence.split()
        for start in range(0, len(words), MAX_QUOTED_WORDS):
            passage_words = words[start : start + MAX_QUOTED_WORDS]
            passage = " ".join(passage_words)
            if len(passage_words) >= MIN_SENTENCE_WORD_COUNT and not MARKUP_PATTERN.search(passage):
                yield passage


def _is_valid(text: str, *, source_text: str) -> bool:
    has_markup = any(check_markup(title=text, body=""))
    return not has_markup and not validate_text(text, source_text=source_text, source_name="")
