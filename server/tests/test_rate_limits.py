from contextlib import suppress
from datetime import timedelta

import pytest

from firstchai.rate_limits.service import FailureLimit, RateLimitedError, limit_failures

LIMIT = FailureLimit("guesses", max_failures=2, window=timedelta(minutes=10))


def run_guarded(runtime, subject="first", error=None):
    with (
        suppress(KeyError, ValueError),
        limit_failures(runtime, subjects={LIMIT: subject}, failure_type=KeyError),
    ):
        if error:
            raise error
    return "allowed"


def exhaust_limit(runtime, error=KeyError):
    for _ in range(LIMIT.max_failures):
        run_guarded(runtime, error=error)


def test_subject_is_refused_at_max_failures(runtime):
    exhaust_limit(runtime)

    with pytest.raises(RateLimitedError) as raised:
        run_guarded(runtime)

    assert raised.value.headers == {"Retry-After": "600"}


def test_other_subjects_are_unaffected(runtime):
    exhaust_limit(runtime)

    assert run_guarded(runtime, subject="second") == "allowed"


def test_other_error_types_are_not_counted(runtime):
    exhaust_limit(runtime, error=ValueError)

    assert run_guarded(runtime) == "allowed"


def test_count_restarts_after_the_window(runtime, clock):
    exhaust_limit(runtime)
    clock.now += LIMIT.window
    run_guarded(runtime, error=KeyError)

    assert run_guarded(runtime) == "allowed"
