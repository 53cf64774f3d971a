"""Chooses the sentences that fit in an episode."""

from dataclasses import dataclass
from functools import cached_property

from firstchai.pipeline.audio.pronunciation.spoken_text import convert_to_spoken_text

# At 145 words a minute, with pauses, this is about 7 minutes 15 seconds.
MAX_WORD_COUNT = 1000

REQUIRED_RANK = 0
TAKEAWAY_RANK = 1
FIRST_SENTENCE_RANK = 2
MOVER_REASON_RANK = 3
LATER_SENTENCE_RANK = 4


@dataclass(frozen=True, eq=False)
class Line:
    """One sentence: an input to the speech server, and a cue in the transcript."""

    text: str
    rank: tuple[int, ...] = (REQUIRED_RANK,)
    """A rank constant, then any tie-breakers. Lower ranks are selected first."""
    prerequisite: "Line | None" = None
    """A line of lower rank without which this one is not read."""

    @cached_property
    def spoken_text(self) -> str:
        return convert_to_spoken_text(self.text)


def select_lines(lines: list[Line]) -> set[Line]:
    """Return the required lines, and as many of the others as MAX_WORD_COUNT allows."""
    selected_lines: set[Line] = set()
    remaining_word_count = MAX_WORD_COUNT
    for line in sorted(lines, key=lambda line: line.rank):
        word_count = len(line.spoken_text.split())
        is_within_budget = line.rank[0] == REQUIRED_RANK or word_count <= remaining_word_count
        has_prerequisite = line.prerequisite is None or line.prerequisite in selected_lines
        # A line in another script has no spoken words, and Indic-TTS fails on an empty input.
        if word_count > 0 and is_within_budget and has_prerequisite:
            selected_lines.add(line)
            remaining_word_count -= word_count
    return selected_lines
