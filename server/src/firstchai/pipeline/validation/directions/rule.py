from collections import defaultdict
from collections.abc import Iterator

from firstchai.pipeline.validation.directions.claims import Claim, extract_claims
from firstchai.pipeline.validation.directions.terms import Direction
from firstchai.pipeline.validation.violation import Violation, ViolationKind

_MIN_SHARED_CONTEXT_WORDS = 2


class _WordIndex:
    def __init__(self) -> None:
        self.words: set[str] = set()
        self._claims: dict[tuple[str, str | None, bool], Claim] = {}

    def add_claim(self, claim: Claim, words: frozenset[str]) -> None:
        self.words.update(words)
        for word in words:
            # A fact is indexed only for factual claims: "oil could fall" is consistent with
            # a source that says "oil rose".
            for is_hypothetical in (False, claim.is_hypothetical):
                self._claims.setdefault((word, claim.measure, is_hypothetical), claim)

    def list_comparable_claims(self, claim: Claim, words: frozenset[str]) -> list[Claim]:
        """Return one claim about the same measure for each of words that has one."""
        keys = [(word, claim.measure, claim.is_hypothetical) for word in sorted(words)]
        return [self._claims[key] for key in keys if key in self._claims]


class _Evidence:
    """The source's claims in one direction."""

    def __init__(self) -> None:
        self.claims_by_figure: dict[str, Claim] = {}
        self.subjects = _WordIndex()
        self.contexts = _WordIndex()

    def add_claim(self, claim: Claim) -> None:
        self.claims_by_figure.update(dict.fromkeys(claim.figures, claim))
        self.subjects.add_claim(claim, claim.subject)
        self.contexts.add_claim(claim, claim.context)


def check_directions(
    text: str, source_text: str, *, is_long_form: bool = False
) -> Iterator[Violation]:
    evidence: defaultdict[Direction, _Evidence] = defaultdict(_Evidence)
    for claim in extract_claims(source_text):
        evidence[claim.direction].add_claim(claim)
    for claim in extract_claims(text):
        contradiction = _find_contradiction(
            claim,
            supporting=evidence[claim.direction],
            opposing=evidence[claim.direction.get_opposite()],
            is_long_form=is_long_form,
        )
        if contradiction:
            yield Violation(
                ViolationKind.DIRECTION,
                f'"{claim.term}" in "{claim.excerpt}" contradicts the source, '
                f'which says "{contradiction.excerpt}".',
            )


def _find_contradiction(
    claim: Claim, *, supporting: _Evidence, opposing: _Evidence, is_long_form: bool
) -> Claim | None:
    """Decide by the strongest link that exists: a figure, then the subject, then nearby words."""
    if any(figure in supporting.claims_by_figure for figure in claim.figures):
        return None
    for figure in sorted(claim.figures):
        if figure in opposing.claims_by_figure:
            return opposing.claims_by_figure[figure]
    # A long text has one subject rise in one passage and fall in another.
    if is_long_form:
        return None

    is_context_supported = bool(claim.context & supporting.contexts.words)
    # "Shares" identifies what moved only when nothing more specific does.
    subject = claim.subject - {"share"} or claim.subject
    conflicts = opposing.subjects.list_comparable_claims(claim, subject)
    has_more_conflicts = len(conflicts) > len(subject & supporting.subjects.words)
    if has_more_conflicts and (2 * len(conflicts) >= len(subject) or not is_context_supported):
        return conflicts[0]

    # Movement words are so frequent that nearby words alone do not link two of them.
    if is_context_supported or claim.direction.axis == "movement":
        return None
    conflicts = opposing.contexts.list_comparable_claims(claim, claim.context)
    return conflicts[0] if len(conflicts) >= _MIN_SHARED_CONTEXT_WORDS else None
