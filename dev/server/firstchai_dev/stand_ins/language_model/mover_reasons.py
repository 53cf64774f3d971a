"""Takes a mover's reason from a sentence such as "Its shares rose 6% after sales grew"."""

import re

from firstchai.pipeline.mover_reasons import MoverReasonDraft, validate_reason
from firstchai.pipeline.validation.words import split_sentences
from firstchai.pipeline.writing.writer import Source

VERB_PATTERNS = {
    "up": r"rose|rises?|(?:gain|jump|climb|surg|rall)\w*",
    "down": r"fell|falls?|sank|slid|(?:drop|slip|declin|tumbl|crash)\w*",
}


def extract_mover_reason(source: Source, company: str, direction: str) -> MoverReasonDraft | None:
    pattern = re.compile(
        rf"{re.escape(company)}.*?\b(?:{VERB_PATTERNS[direction]})\b"
        r".*? (?P<cause>(?:after|amid|following|as(?! much| of| \d)) .+?)(?:[,;] |\.?$)",
        re.IGNORECASE,
    )
    # The title is skipped, because its clauses are not complete English.
    for sentence in split_sentences(source.text.partition("\n")[2]):
        if match := pattern.search(sentence):
            draft = MoverReasonDraft(reason=f"The move came {match['cause']}.")
            if not validate_reason(draft, source):
                return draft
    return None
