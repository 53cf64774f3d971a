"""Finds each figure of a text in its source, and splits both into segments to highlight."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache

from firstchai.pipeline.validation.figures import extract_figures, is_figure_supported
from firstchai.pipeline.validation.words import split_sentences

OPENING_SENTENCE_COUNT = 2
MAX_EXCERPTS_PER_FIGURE = 2
MAX_CACHED_COMPARISONS = 128

Span = tuple[int, int]


class Highlight(StrEnum):
    MATCHED = "matched"
    UNMATCHED = "unmatched"


@dataclass(frozen=True)
class Segment:
    text: str
    highlight: Highlight | None = None


@dataclass(frozen=True)
class Comparison:
    texts: list[list[Segment]]
    source: list[Segment]
    excerpts: list[list[Segment]]
    """The source's first sentence and those with a matched figure; without any, its opening."""

    def count_figures(self, highlight: Highlight) -> int:
        return sum(segment.highlight is highlight for text in self.texts for segment in text)


# An editor returns to the review page after each correction, and extraction dominates its cost.
@lru_cache(MAX_CACHED_COMPARISONS)
def compare_with_source(*texts: str, source_text: str) -> Comparison:
    source_figures = extract_figures(source_text)
    source_highlights: dict[Span, Highlight] = {}
    excerpt_offsets: list[int] = []
    segmented_texts = []
    for text in texts:
        highlights: dict[Span, Highlight] = {}
        for figure in extract_figures(text):
            matches = [other for other in source_figures if is_figure_supported(figure, other)]
            source_highlights |= {(match.start, match.end): Highlight.MATCHED for match in matches}
            excerpt_offsets += [match.start for match in matches[:MAX_EXCERPTS_PER_FIGURE]]
            # Both ends of a range share one span, which is matched only if both ends are.
            if matches:
                highlights.setdefault((figure.start, figure.end), Highlight.MATCHED)
            else:
                highlights[figure.start, figure.end] = Highlight.UNMATCHED
        segmented_texts.append(_split_segments(text, (0, len(text)), highlights))
    return Comparison(
        texts=segmented_texts,
        source=_split_segments(source_text, (0, len(source_text)), source_highlights),
        excerpts=[
            _split_segments(source_text, span, source_highlights)
            for span in _select_excerpts(source_text, excerpt_offsets)
        ],
    )


def _select_excerpts(source_text: str, figure_offsets: list[int]) -> list[Span]:
    sentences = _locate_sentences(source_text)
    matching_sentences = [
        (start, end)
        for start, end in sentences
        if any(start <= offset < end for offset in figure_offsets)
    ]
    title_end = source_text.find("\n")
    body_sentences = [(start, end) for start, end in sentences if start > title_end]
    if matching_sentences:
        # The first sentence says what the figures are about.
        return sorted({*body_sentences[:1], *matching_sentences})
    return body_sentences[:OPENING_SENTENCE_COUNT] or sentences


def _locate_sentences(text: str) -> list[Span]:
    spans = []
    end = 0
    for sentence in split_sentences(text):
        start = text.index(sentence, end)
        end = start + len(sentence)
        spans.append((start, end))
    return spans


def _split_segments(text: str, span: Span, highlights: Mapping[Span, Highlight]) -> list[Segment]:
    """Return the segments of the part of text within span."""
    position, span_end = span
    segments = []
    for (start, end), highlight in sorted(highlights.items()):
        if position <= start and end <= span_end:
            segments += [Segment(text[position:start]), Segment(text[start:end], highlight)]
            position = end
    segments.append(Segment(text[position:span_end]))
    return [segment for segment in segments if segment.text]
