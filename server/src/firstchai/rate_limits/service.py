"""Limits on failed guesses, counted in PostgreSQL so that every worker shares them."""

import hmac
import math
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.errors import ApiError
from firstchai.rate_limits.models import FailureCounter
from firstchai.runtime import Runtime


@dataclass(frozen=True)
class FailureLimit:
    """Allows max_failures per subject in a window that starts at the first failure."""

    name: str
    max_failures: int
    window: timedelta


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "RATE_LIMITED"

    def __init__(self, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        super().__init__(
            f"Too many tries. Try again in {math.ceil(seconds / 60)} min.",
            headers={"Retry-After": str(seconds)},
        )


@contextmanager
def limit_failures(
    runtime: Runtime, *, subjects: Mapping[FailureLimit, str], failure_type: type[Exception]
) -> Iterator[None]:
    """Raise RateLimitedError if a subject is at its limit; count failure_type from the block.

    Enter it outside the caller's transaction, whose rollback must not undo the count.
    """
    secret = runtime.settings.secret_key.get_secret_value().encode()
    limits_by_key = {
        hmac.digest(secret, f"{limit.name}:{subject}".encode(), "sha256"): limit
        for limit, subject in subjects.items()
    }
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        _check_limits(session, limits_by_key=limits_by_key, now=now)
    try:
        yield
    except failure_type:
        with runtime.begin_transaction() as session:
            for key_hash, limit in limits_by_key.items():
                _record_failure(session, key_hash=key_hash, window=limit.window, now=now)
        raise


def delete_expired_counters(session: Session, *, now: datetime) -> None:
    session.execute(delete(FailureCounter).where(FailureCounter.expires_at <= now))


def _check_limits(
    session: Session, *, limits_by_key: Mapping[bytes, FailureLimit], now: datetime
) -> None:
    counters = session.scalars(
        select(FailureCounter).where(
            FailureCounter.key_hash.in_(list(limits_by_key)), FailureCounter.expires_at > now
        )
    )
    for counter in counters:
        if counter.failure_count >= limits_by_key[counter.key_hash].max_failures:
            raise RateLimitedError(retry_after=counter.expires_at - now)


def _record_failure(session: Session, *, key_hash: bytes, window: timedelta, now: datetime) -> None:
    is_expired = FailureCounter.expires_at <= now
    session.execute(
        insert(FailureCounter)
        .values(key_hash=key_hash, failure_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[FailureCounter.key_hash],
            set_={
                "failure_count": case((is_expired, 1), else_=FailureCounter.failure_count + 1),
                "expires_at": case((is_expired, now + window), else_=FailureCounter.expires_at),
            },
        )
    )
