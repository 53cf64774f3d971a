from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field

from firstchai.pipeline.validation.directions.claims import Claim, extract_claims
from firstchai.pipeline.validation.directions.terms import Direction
from firstchai.pipeline.validation.violation import Violation, ViolationKind

_MIN_SHARED_CONTEXT_WORDS = 2


@dataclass
class _Evidence:
    """The source's claims in one direction, by each figure and word that they mention."""

    by_figure: dict[str, Claim] = field(default_factory=dict)
    by_subject: dict[str, Claim] = field(default_factory=dict)
    by_context: dict[str, Claim] = field(default_factory=dict)


def check_directions(text: str, source_text: str) -> Iterator[Violation]:
    evidence: defaultdict[Direction, _Evidence] = defaultdict(_Evidence)
    for claim in extract_claims(source_text):
        evidence[claim.direction].by_figure.update(dict.fromkeys(claim.figures, claim))
        evidence[claim.direction].by_subject.update(dict.fromkeys(claim.subject, claim))
        evidence[claim.direction].by_context.update(dict.fromkeys(claim.context, claim))
    for claim in extract_claims(text):
        contradiction = _find_contradiction(
            claim,
            supporting=evidence[claim.direction],
            opposing=evidence[claim.direction.get_opposite()],
        )
        if contradiction:
            yield Violation(
                ViolationKind.DIRECTION,
                f'"{claim.term}" in "{claim.excerpt}" contradicts the source, '
                f'which says "{contradiction.excerpt}".',
            )


def _find_contradiction(
    claim: Claim, *, supporting: _Evidence, opposing: _Evidence
) -> Claim | None:
    """Decide by the strongest link that exists: a figure, then the subject, then nearby words."""
    if _look_up_claims(claim.figures, supporting.by_figure):
        return None
    if conflicts := _look_up_claims(claim.figures, opposing.by_figure):
        return conflicts[0]

    agreements = _look_up_claims(claim.subject, supporting.by_subject)
    conflicts = _select_comparable(claim, _look_up_claims(claim.subject, opposing.by_subject))
    if len(conflicts) > len(agreements) and 2 * len(conflicts) >= len(claim.subject):
        return conflicts[0]

    if _look_up_claims(claim.context, supporting.by_context):
        return None
    conflicts = _select_comparable(claim, _look_up_claims(claim.context, opposing.by_context))
    return conflicts[0] if len(conflicts) >= _MIN_SHARED_CONTEXT_WORDS else None


def _look_up_claims(keys: frozenset[str], claims: dict[str, Claim]) -> list[Claim]:
    return [claims[key] for key in sorted(keys) if key in claims]


def _select_comparable(claim: Claim, source_claims: list[Claim]) -> list[Claim]:
    """A possibility ("oil could fall") does not contradict a fact ("oil rose")."""
    return [other for other in source_claims if other.is_hypothetical or not claim.is_hypothetical]
