"""Keeps one subject, publisher or region from filling a section."""

from collections.abc import Sequence
from dataclasses import dataclass

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Candidate, Region
from firstchai.pipeline.selection.classification import classify_region
from firstchai.pipeline.selection.fingerprints import Fingerprint, build_fingerprint

MAX_STORIES_PER_PUBLISHER = 2
PUBLISHER_LOOKAHEAD = 10
"""A candidate further down than this is too weak to promote only for its publisher."""


@dataclass(frozen=True)
class _Entry:
    candidate: Candidate
    fingerprint: Fingerprint
    region: Region


def order_for_variety(candidates: Sequence[Candidate], *, section_id: SectionId) -> list[Candidate]:
    """Reorder ranked candidates so that the first few are varied. None is dropped."""
    remaining = [
        _Entry(
            candidate,
            build_fingerprint(candidate.article.title, candidate.article.text),
            classify_region(candidate.article),
        )
        for candidate in candidates
    ]
    chosen: list[_Entry] = []
    while remaining:
        sort_keys = [
            _build_sort_key(entry, index, chosen, section_id)
            for index, entry in enumerate(remaining)
        ]
        chosen.append(remaining.pop(sort_keys.index(min(sort_keys))))
    return [entry.candidate for entry in chosen]


def _build_sort_key(
    entry: _Entry, index: int, chosen: Sequence[_Entry], section_id: SectionId
) -> tuple[int, ...]:
    """The region matters most, then the subject, then the publisher, then the rank."""
    has_single_region = {other.region for other in chosen} == {entry.region}
    subject_count = sum(_shares_subject(entry.fingerprint, other.fingerprint) for other in chosen)
    publishers = [other.candidate.article.source_name for other in chosen]
    return (
        section_id == SectionId.PRODUCT_BUSINESS and has_single_region,
        subject_count,
        index >= PUBLISHER_LOOKAHEAD,
        publishers.count(entry.candidate.article.source_name) // MAX_STORIES_PER_PUBLISHER,
        index,
    )


def _shares_subject(first: Fingerprint, second: Fingerprint) -> bool:
    return any(
        report.names and report.names[0] <= other.terms
        for report, other in ((first, second), (second, first))
    )
