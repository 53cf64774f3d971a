"""Decides whether two fingerprints describe one event.

Headline similarity alone fails both ways: two companies' results share most of their words, while
two reports of one announcement may share few.
"""

from firstchai.pipeline.selection.fingerprints import Fingerprint, contains_quantity

# Counts of shared terms. A shared quantity counts as the given number of terms.
MIN_SHARED_COUNT = 2
MIN_SHARED_COUNT_WITHOUT_SUBJECT = 4
MIN_HEADLINE_COUNT_WITHOUT_SUBJECT = 3
MIN_SHARED_RATIO = 0.45
AMOUNT_WEIGHT = 2
PERCENTAGE_WEIGHT = 1


def is_same_event(first: Fingerprint, second: Fingerprint) -> bool:
    return (
        not has_conflicting_names(first, second)
        and _is_similar(first, second)
        and not _has_conflicting_figures(first, second)
    )


def _is_similar(first: Fingerprint, second: Fingerprint) -> bool:
    if first.is_price_move and second.is_price_move and first.names and second.names:
        return first.names[0] <= second.terms or second.names[0] <= first.terms
    confirmations = [
        pair for pair in ((first, second), (second, first)) if _confirms_headline(*pair)
    ]
    # A lead also mentions background events, so a one-sided confirmation needs more evidence.
    return len(confirmations) == 2 or any(_has_specific_overlap(*pair) for pair in confirmations)


def has_conflicting_names(first: Fingerprint, second: Fingerprint) -> bool:
    """Return whether each headline has a name that the other report lacks."""
    return not (
        all(name <= second.terms for name in first.names)
        or all(name <= first.terms for name in second.names)
    )


def _has_conflicting_figures(first: Fingerprint, second: Fingerprint) -> bool:
    """Return whether each headline has a figure, in one unit, that the other report lacks."""
    units = _find_unconfirmed_units(first, second) & _find_unconfirmed_units(second, first)
    # A share's move differs between reports written minutes apart.
    return bool(units - {"percent"})


def _find_unconfirmed_units(report: Fingerprint, other: Fingerprint) -> set[str]:
    return {unit for unit, _ in other.headline_numbers - report.headline_numbers} | {
        quantity.unit
        for quantity in other.headline_quantities
        if not contains_quantity(report.quantities, quantity)
    }


def _confirms_headline(report: Fingerprint, other: Fingerprint) -> bool:
    """Return whether report has the subject of other's headline and much of what it says."""
    subject = _get_subject(other)
    if not subject <= report.terms:
        return False
    detail_terms = other.headline_terms - subject
    shared_count = len(detail_terms & report.terms) + _weigh_shared_quantities(report, other)
    min_count = MIN_SHARED_COUNT if subject else MIN_SHARED_COUNT_WITHOUT_SUBJECT
    return shared_count >= max(min_count, MIN_SHARED_RATIO * len(detail_terms))


def _has_specific_overlap(report: Fingerprint, other: Fingerprint) -> bool:
    """Return whether report has the amount in other's headline, or the headlines share a detail."""
    subject = _get_subject(other)
    shared_terms = (report.headline_terms & other.headline_terms) - subject
    min_count = 1 if subject else MIN_HEADLINE_COUNT_WITHOUT_SUBJECT
    return (
        len(shared_terms) >= min_count or _weigh_shared_quantities(report, other) >= AMOUNT_WEIGHT
    )


def _weigh_shared_quantities(report: Fingerprint, other: Fingerprint) -> int:
    return sum(
        PERCENTAGE_WEIGHT if quantity.unit == "percent" else AMOUNT_WEIGHT
        for quantity in other.headline_quantities
        if contains_quantity(report.quantities, quantity)
    )


def _get_subject(fingerprint: Fingerprint) -> frozenset[str]:
    return fingerprint.names[0] if fingerprint.names else frozenset()
