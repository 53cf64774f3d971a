"""Rule: the text must not reproduce a long passage of the source."""

from collections.abc import Iterator
from itertools import groupby

from firstchai.pipeline.validation.quotations import QUOTATION_PATTERN
from firstchai.pipeline.validation.violation import Violation, ViolationKind, shorten_excerpt
from firstchai.pipeline.validation.words import split_keys, split_words

MAX_COPIED_WORDS = 24
MAX_QUOTED_WORDS = 60

_WINDOW_SIZE = MAX_COPIED_WORDS + 1


def check_copying(text: str, source_text: str) -> Iterator[Violation]:
    unquoted_text = QUOTATION_PATTERN.sub(
        lambda match: match[0] if len(split_keys(match[0])) > MAX_QUOTED_WORDS else " ", text
    )
    words = split_words(unquoted_text)
    windows = list(_list_windows([word.key for word in words]))
    copied_windows = set(windows).intersection(_list_windows(split_keys(source_text)))
    for is_copied, group in groupby(range(len(windows)), lambda i: windows[i] in copied_windows):
        if is_copied:
            indexes = list(group)
            passage = words[indexes[0] : indexes[-1] + _WINDOW_SIZE]
            excerpt = shorten_excerpt(unquoted_text[passage[0].start : passage[-1].end])
            yield Violation(
                ViolationKind.COPYING,
                f'The passage "{excerpt}" copies {len(passage)} consecutive words from the source; '
                f"the maximum is {MAX_COPIED_WORDS}.",
            )


def _list_windows(keys: list[str]) -> Iterator[tuple[str, ...]]:
    for start in range(len(keys) - _WINDOW_SIZE + 1):
        yield tuple(keys[start : start + _WINDOW_SIZE])
