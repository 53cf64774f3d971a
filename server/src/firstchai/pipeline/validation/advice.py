"""Rule: the text must not tell the reader to buy or sell. Reporting a trade or rating is fine."""

import re
from collections.abc import Iterator

from firstchai.pipeline.validation.violation import Violation, ViolationKind, shorten_excerpt
from firstchai.pipeline.validation.vocabulary import build_alternation, load_terms
from firstchai.pipeline.validation.words import split_sentences


def _load_alternation(key: str) -> str:
    return rf"\b{build_alternation(load_terms('advice', key))}\b"


_TRADE = rf"{_load_alternation('trading_verbs')}(?!-)"
_ACTION = rf"(?:{_TRADE}|{_load_alternation('ambiguous_verbs')}(?!-))"
_INVESTOR = _load_alternation("investors")
_URGING = _load_alternation("urging_phrases")
_OBLIGATION = _load_alternation("obligation_phrases")
_GAP = r"(?: [\w'’]+){0,2}? "
_IMPERATIVE_START = (
    r"(?:^|[:;—–] ?|\. |\bso |^(?:if|for|with|given) [^,]{1,80}, )(?:just |do not |don['’]t )?"
)
_NOUN_SUFFIX = (
    r" (?:or|of|for|from|by|towards?|could|may|will|would|is|was|has|gives|shows|signals"
    r"|ratings?|calls?|orders?|side|polls?|now,? pay)\b"
)
# "Invest in gold" is an instruction, but "Increase in gold prices" and "Buying in gold" are not.
_IMPERATIVE = rf"(?:{_TRADE}|{_ACTION}(?! (?:in|to)\b))(?<!ing)(?!{_NOUN_SUFFIX})"

_ADVICE_PATTERN = re.compile(
    rf"{_load_alternation('tips')}|{_INVESTOR}(?: \S+){{0,6}}? {_OBLIGATION}{_GAP}{_ACTION}"
    r"|\b(?:is|are|remains?|looks?(?: like)?|it['’]s|makes? (?:it|this|them)) an? (?:[\w-]+ ){0,2}"
    r"(?<!hard )(?<!tough )(?<!easy )(?:buy|sell)\b(?![ -](?:off|out|back|rating|call|side))",
    re.IGNORECASE,
)
# These constructions also give everyday advice ("Avoid long meetings", "Buy yourself time"), so
# they count only when their sentence names a security.
_INSTRUCTION_PATTERN = re.compile(
    rf"(?:{_URGING}|\byou {_OBLIGATION}){_GAP}{_ACTION}"
    rf"|{_IMPERATIVE_START}(?:consider {_ACTION}|{_IMPERATIVE})",
    re.IGNORECASE,
)
_SECURITY_PATTERN = re.compile(
    rf"(?i:{_load_alternation('securities')}|{_INVESTOR})"
    rf"|(?i:{_TRADE})(?: (?:in|into|on|to|of))?(?: [A-Z]| now| today| before| while|[.,!]|$)"
)


def check_advice(text: str) -> Iterator[Violation]:
    for sentence in split_sentences(text):
        is_instruction = _INSTRUCTION_PATTERN.search(sentence)
        if _ADVICE_PATTERN.search(sentence) or (
            is_instruction and _SECURITY_PATTERN.search(sentence)
        ):
            message = f'The sentence "{shorten_excerpt(sentence)}" gives investment advice.'
            yield Violation(ViolationKind.ADVICE, message)
