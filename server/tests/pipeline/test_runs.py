from datetime import timedelta

import pytest
from sqlalchemy import select

from firstchai.pipeline.models import Run, RunKind, RunOutcome
from firstchai.pipeline.runs import INTERRUPTED_ERROR, MAX_MESSAGE_LENGTH, record_run
from tests.clock import NOW, TODAY, YESTERDAY
from tests.factories.runs import create_run


def get_only_run(session):
    session.expire_all()
    return session.scalars(select(Run)).one()


def record_edition_run(runtime):
    return record_run(runtime, kind=RunKind.EDITION, target_date=TODAY)


def test_running_stage_is_visible_to_other_sessions(runtime, session):
    with record_edition_run(runtime) as recorder, recorder.record_stage("feeds") as stage:
        stage.record_failure("Deccan Ledger: status 503")

        run = get_only_run(session)
        assert (run.outcome, run.finished_at) == (RunOutcome.RUNNING, None)
        assert [(row.name, row.duration_ms, row.failures) for row in run.stages] == [
            ("feeds", None, ["Deccan Ledger: status 503"])
        ]


def test_completed_block_is_recorded_as_succeeded(runtime, session, clock):
    with record_edition_run(runtime):
        clock.now += timedelta(minutes=3)

    run = get_only_run(session)
    assert (run.outcome, run.error) == (RunOutcome.SUCCEEDED, None)
    assert (run.started_at, run.finished_at) == (NOW, NOW + timedelta(minutes=3))


def test_finished_stage_keeps_its_failures_and_gains_a_duration(runtime, session):
    with record_edition_run(runtime) as recorder, recorder.record_stage("feeds") as stage:
        stage.record_failure("first")
        stage.record_failure("second")

    [row] = get_only_run(session).stages
    assert row.failures == ["first", "second"]
    assert row.duration_ms is not None


def test_exception_fails_the_run_and_propagates(runtime, session):
    with pytest.raises(ValueError, match="no stories"), record_edition_run(runtime):
        raise ValueError("no stories")

    run = get_only_run(session)
    assert (run.outcome, run.error) == (RunOutcome.FAILED, "no stories")


def test_failure_is_stored_as_one_bounded_printable_line(runtime, session):
    with record_edition_run(runtime) as recorder, recorder.record_stage("feeds") as stage:
        stage.record_failure("a\x00b\ud800c\n" + "d" * 5000)

    [failure] = get_only_run(session).stages[0].failures
    assert failure == "a b c ".ljust(MAX_MESSAGE_LENGTH, "d")


def test_new_run_marks_a_killed_run_as_interrupted(runtime, session):
    killed_run = create_run(session, outcome=RunOutcome.RUNNING)

    with record_edition_run(runtime):
        session.refresh(killed_run)

    assert (killed_run.outcome, killed_run.error) == (RunOutcome.INTERRUPTED, INTERRUPTED_ERROR)


@pytest.mark.parametrize("overrides", [{"kind": RunKind.AUDIO}, {"target_date": YESTERDAY}])
def test_new_run_leaves_runs_of_another_kind_or_date(runtime, session, overrides):
    other_run = create_run(session, outcome=RunOutcome.RUNNING, **overrides)

    with record_edition_run(runtime):
        session.refresh(other_run)

    assert other_run.outcome == RunOutcome.RUNNING
