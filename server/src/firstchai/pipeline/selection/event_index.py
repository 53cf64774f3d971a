"""An inverted index of fingerprints, which avoids comparing every pair of reports."""

from collections import Counter, defaultdict
from typing import Generic, TypeVar

from firstchai.pipeline.selection.fingerprints import Fingerprint
from firstchai.pipeline.selection.matching import is_same_event

MAX_COMPARISON_COUNT = 20
MAX_POSTING_COUNT = 200

Value = TypeVar("Value")


class EventIndex(Generic[Value]):
    """Finds values by event. The work of a lookup is bounded, however large the index grows."""

    def __init__(self) -> None:
        self._entries: list[tuple[Fingerprint, Value]] = []
        self._postings: defaultdict[str, list[int]] = defaultdict(list)

    def add_entry(self, fingerprint: Fingerprint, value: Value) -> None:
        for term in fingerprint.terms:
            self._postings[term].append(len(self._entries))
        self._entries.append((fingerprint, value))

    def find_matches(self, fingerprint: Fingerprint) -> list[Value]:
        """Return the values stored for the same event, those with most terms in common first."""
        shared_term_counts: Counter[int] = Counter()
        # Sorted so that ties do not depend on the hash seed.
        for term in sorted(fingerprint.terms):
            shared_term_counts.update(self._postings[term][-MAX_POSTING_COUNT:])
        nearest = shared_term_counts.most_common(MAX_COMPARISON_COUNT)
        entries = (self._entries[index] for index, _ in nearest)
        return [value for other, value in entries if is_same_event(fingerprint, other)]
