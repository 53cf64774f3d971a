"""What became of one request, in terms that every transport shares."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto


class OutcomeKind(Enum):
    SENT = auto()
    UNKNOWN = auto()
    """The service may have accepted the message."""
    FAILED = auto()
    """The service refused this message for good."""
    UNREGISTERED = auto()
    """The recipient has left, so the token or number is deleted."""
    SUSPENDED = auto()
    """The service refuses this recipient, who is skipped for a time."""
    RETRYABLE = auto()
    """This message is retried later. Other recipients are unaffected."""
    THROTTLED = auto()
    """The service is rate-limiting or unreachable, so the whole transport pauses."""
    STOPPED = auto()
    """The operator must fix the configuration. The transport pauses and an alert is mailed."""


@dataclass(frozen=True)
class Outcome:
    kind: OutcomeKind
    error: str | None = None
    """Stored, logged and mailed, so it holds codes and never text that can name a recipient."""
    retry_after: timedelta | None = None
    message_id: str | None = None

    @property
    def pauses_transport(self) -> bool:
        return self.kind in (OutcomeKind.THROTTLED, OutcomeKind.STOPPED)
