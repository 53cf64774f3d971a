"""Turns a source's prose into complete sentences that the validator accepts."""

import re
from collections.abc import Iterator

from firstchai.pipeline.validation.copying import check_copying
from firstchai.pipeline.validation.validator import validate_text
from firstchai.pipeline.validation.words import split_sentences
from firstchai.pipeline.writing.writer import Source
from firstchai_dev.stand_ins.language_model.rewording import lowercase_first_word, replace_wording

MIN_WORD_COUNT = 6

# Each turns a trailing clause into a sentence of its own.
CLAUSE_OPENINGS = {
    r", (?:while|whereas) (?!\w+ing\b|also\b)": "Meanwhile, ",
    r", (amid|despite|even as) ": r"This comes \1 ",
    r", (after|as) (?!well\b|per\b|of\b|against\b|an?\b|part\b|\w+ing\b)": r"This comes \1 ",
    r", following ": "This follows ",
    r", (driven|helped|supported|aided|boosted) by ": r"This is \1 by ",
    r", (highlight|reflect|mark|signal)l?ing ": r"This \1s ",
    r", (emphasi[sz]|rais|underscor|indicat)ing ": r"This \1es ",
    r", (an?) (?=(?:[a-z-]+ ){1,3}(?:for|of|in|from) [^,]+$)": r"This is \1 ",
}
NOT_PROSE = re.compile(
    r"[\"“”|?…:\[]|\.\.\.|^[^A-Z]|^(?:What|Why|How)\b|[a-z]{2}\d"
    r"|\b(?:I|[Ww]e|[Oo]ur|[Yy]our?|[Hh]ere|Check|Read|Subscribe|the following)\b"
)
BACK_REFERENCE = re.compile(
    r"(?:This|These|That|Those|It|Its|He|She|They|Their|Meanwhile|However|But|Besides|Further"
    r"|Furthermore|Moreover|Additionally|Among other|On the other hand)\b"
)


def extract_sentences(text: str, source: Source, *, preceding_text: str) -> Iterator[str]:
    """Yield sentences from text that stay valid when appended in order to preceding_text."""
    has_antecedent = False
    for sentence in list_plain_sentences(text):
        is_dangling = not has_antecedent and BACK_REFERENCE.match(sentence)
        variant = None if is_dangling else _find_valid_variant(sentence, source, preceding_text)
        has_antecedent = variant is not None
        if variant is not None:
            preceding_text += f"\n{variant}"
            yield variant


def list_plain_sentences(text: str) -> list[str]:
    """Return the statements in text, without their full stops."""
    sentences = filter(_is_prose, split_sentences(text))
    return [clause for sentence in sentences for clause in _split_clauses(sentence.rstrip(".!"))]


def _is_prose(sentence: str) -> bool:
    words = sentence.split()
    is_table_row = sum(word.islower() for word in words) < len(words) / 3
    return len(words) >= MIN_WORD_COUNT and not is_table_row and not NOT_PROSE.search(sentence)


def _split_clauses(sentence: str) -> list[str]:
    for pattern, opening in CLAUSE_OPENINGS.items():
        match = re.search(pattern, sentence)
        if match and _is_prose(main_clause := sentence[: match.start()]):
            return [main_clause, match.expand(opening) + sentence[match.end() :]]
    return [sentence]


def _find_valid_variant(sentence: str, source: Source, preceding_text: str) -> str | None:
    """Reword the sentence; if it still copies too much, attribute it, and finally quote it."""
    reworded = replace_wording(sentence)
    variants = [f"{reworded}."]
    is_attributed = source.name in preceding_text
    if not is_attributed and not BACK_REFERENCE.match(sentence):
        variants.append(f"{source.name} reports that {lowercase_first_word(reworded)}.")
    variants.append(f"{source.name} {'adds' if is_attributed else 'reports'}: “{sentence}.”")
    for variant in variants:
        if not any(check_copying(f"{preceding_text}\n{variant}", source.text)):
            violations = validate_text(variant, source_text=source.text, source_name=source.name)
            return None if violations else variant
    return None
