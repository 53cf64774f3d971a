"""Rule: the text must not contain the model's remarks about itself, its input or its output."""

import re
from collections.abc import Iterator

from firstchai.pipeline.validation.quotations import QUOTATION_PATTERN
from firstchai.pipeline.validation.violation import Violation, ViolationKind, shorten_excerpt
from firstchai.pipeline.validation.words import split_sentences

_INPUT = r"(?:source|text|article|excerpt|passage|snippet|transcript)"
_OUTPUT = r"(?:summary|headline|takeaway|rewrite|draft|response|version|brief|story|json)"

_SELF_REFERENCES = (
    r"\bas an? (?:AI|(?:AI |large )?language model|(?:AI )?assistant|AI model)(?:,| I\b)",
    r"\bmy (?:training|knowledge|instructions|last update|summary|response|answer|apologies)\b",
    r"(?<!phase )(?<!tier )(?<!war )\b(?-i:I)(?:['’](?:m|ve|ll|d)| (?:am|was|have|had|can|cannot"
    r"|could|do|don['’]t|did|will|would|hope|think|believe|kept|left|need|apologi[sz]e|\w+ed))\b",
)
_INPUT_REFERENCES = (
    rf"\b(?:provided|supplied|given|above|available|truncated|partial) {_INPUT}\b"
    r"(?! (?:code|messages?))",
    rf"\bthe (?:{_INPUT}|information|content|context|material|report) (?:you |was )?"
    r"(?:provided|supplied|shared|given|above)\b(?! (?:by|to|with|an?|the|no)\b)",
    r"\b(?:the|this) (?:source (?:text|article)|excerpt|snippet|provided information)\b",
    rf"\b(?:the|this) (?:original )?{_INPUT} (?:(?:does|did)(?: not|n['’]t)|(?:gives|has|offers"
    r"|provides|contains|makes) no|cuts? off|ends|(?:is|was|appears) (?:truncated|cut|incomplete))",
    rf"\b(?:not \w+|unclear) (?:in|from) the {_INPUT}\b",
    rf"\b(?:based on|according to) the (?!source\b){_INPUT}\b",
)
_OUTPUT_REFERENCES = (
    rf"\b(?:here|below)(?: is| are|['’]s) (?:an?|the|your|my) (?:[\w,-]+ ){{0,3}}{_OUTPUT}\b",
    r"\bthis (?:summary|takeaway|rewrite)\b|\bsummary (?:is |was )?(?:based|generated|written)\b",
    rf"^\W?(?:(?:revised|final|editor['’]s) )?(?:{_OUTPUT}|note|disclaimer|assistant|output) ?:",
    r"\b(?:word|character) count\b|\(\d+ (?:words|characters)\)|\bknowledge cut-?off\b",
    r"\b(?:fit|meet|within|under) the (?:[\w-]+ )?(?:\d+-)?(?:word|character|length) limit\b",
)
_CONVERSATION = (
    r"^(?:sure|certainly|okay|sorry|understood|got it)[,!.]|^(?:of course|absolutely)!",
    r"\b(?:let me know|hope (?:this|that) helps|would you like|do you want me|if you['’]d like)\b",
    r"\b(?:as (?:you )?(?:requested|instructed)(?! by)|per your|you asked for|feel free to ask)\b",
)
_TEMPLATE_RESIDUE = (
    r"\[[^\[\]]{2,80}\]|\{[^{}]{1,80}\}|</?[a-z|][^<>]{0,80}>|```",
    r"\b(?:lorem ipsum|(?-i:TODO|TBD|N/A)|read the full (?:story|article)|click here)\b",
    rf"\b{_OUTPUT} (?:goes )?here\W?$|^(?:placeholder|none|null|undefined)\W?$",
)
_COMMENTARY_PATTERN = re.compile(
    "|".join(
        _SELF_REFERENCES
        + _INPUT_REFERENCES
        + _OUTPUT_REFERENCES
        + _CONVERSATION
        + _TEMPLATE_RESIDUE
    ),
    re.IGNORECASE,
)


def check_commentary(text: str) -> Iterator[Violation]:
    # A quoted speaker may say "I"; the quotation rule checks those words.
    for sentence in split_sentences(QUOTATION_PATTERN.sub("“…”", text)):
        if _COMMENTARY_PATTERN.search(sentence):
            yield Violation(
                ViolationKind.COMMENTARY,
                f'The sentence "{shorten_excerpt(sentence)}" is commentary or a placeholder, '
                "not reporting.",
            )
