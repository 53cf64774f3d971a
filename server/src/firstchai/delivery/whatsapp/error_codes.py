"""Cloud API error codes. They arrive in a response, or later in a `failed` status."""

from firstchai.delivery.outcomes import OutcomeKind

ERRORS_BY_CODE = {
    4: (OutcomeKind.THROTTLED, "application rate limit"),
    80007: (OutcomeKind.THROTTLED, "account rate limit"),
    130429: (OutcomeKind.THROTTLED, "throughput limit"),
    131056: (OutcomeKind.RETRYABLE, "recipient rate limit"),
    131000: (OutcomeKind.RETRYABLE, "service error"),
    131016: (OutcomeKind.RETRYABLE, "service unavailable"),
    0: (OutcomeKind.STOPPED, "authentication failed"),
    190: (OutcomeKind.STOPPED, "access token expired"),
    10: (OutcomeKind.STOPPED, "permission denied"),
    131042: (OutcomeKind.STOPPED, "payment problem"),
    132000: (OutcomeKind.STOPPED, "template parameter count mismatch"),
    132001: (OutcomeKind.STOPPED, "unknown template"),
    132005: (OutcomeKind.STOPPED, "template text too long"),
    132012: (OutcomeKind.STOPPED, "template parameter format mismatch"),
    132015: (OutcomeKind.STOPPED, "template paused"),
    132016: (OutcomeKind.STOPPED, "template disabled"),
    131063: (OutcomeKind.STOPPED, "marketing messages disabled"),
    131026: (OutcomeKind.FAILED, "undeliverable"),
    131047: (OutcomeKind.FAILED, "24-hour window closed"),
    131049: (OutcomeKind.SUSPENDED, "recipient marketing cap"),
    131050: (OutcomeKind.UNREGISTERED, "recipient stopped marketing messages"),
}


def interpret_error_code(code: int) -> tuple[OutcomeKind | None, str]:
    """Return the code's kind, if documented, and a reason. Meta's own text can hold a number."""
    kind, description = ERRORS_BY_CODE.get(code, (None, "error"))
    return kind, f"{description} (code {code})"
