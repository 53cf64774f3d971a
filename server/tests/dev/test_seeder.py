import threading
from unittest.mock import Mock

from firstchai_dev.seeding.plan import SeedStep, limit_audio_steps, plan_sample_seeding
from firstchai_dev.seeding.seeder import Seeder
from tests.clock import TODAY, YESTERDAY, wait_until


def test_sample_plan_starts_with_today_and_ends_with_past_audio():
    assert [step.name for step in plan_sample_seeding(TODAY, [YESTERDAY])] == [
        "edition 2027-01-08",
        "audio 2027-01-08",
        "edition 2027-01-07",
        "reviews",
        "leagues",
        "quiz attempts",
        "voices 2027-01-04",
        "voices 2026-12-28",
        "audio 2027-01-07",
    ]


def test_audio_limit_drops_only_the_older_episodes():
    steps = plan_sample_seeding(TODAY, [YESTERDAY])

    kept_steps = limit_audio_steps(steps, max_count=1)

    assert [step.name for step in steps if step not in kept_steps] == ["audio 2027-01-07"]


def test_day_count_includes_today(runtime):
    plan_steps = Mock(return_value=[])

    with Seeder(runtime, plan_steps).seed_in_background(day_count=2, on_finish=Mock()):
        plan_steps.assert_called_once_with(TODAY, [YESTERDAY])


def test_seeder_is_unfinished_while_a_step_runs(runtime):
    release_event = threading.Event()
    step = SeedStep("blocked", lambda runtime: release_event.wait())
    seeder = Seeder(runtime, Mock(return_value=[step]))

    with seeder.seed_in_background(day_count=1, on_finish=Mock()):
        assert not seeder.is_finished
        release_event.set()
        wait_until(lambda: seeder.is_finished)


def test_on_finish_is_called_after_the_last_step(runtime):
    events = []
    step = SeedStep("only", lambda runtime: events.append("step"))
    seeder = Seeder(runtime, Mock(return_value=[step]))

    with seeder.seed_in_background(day_count=1, on_finish=lambda: events.append("finish")):
        wait_until(lambda: seeder.is_finished)

    assert events == ["step", "finish"]


def test_failed_step_does_not_stop_later_steps(runtime):
    steps = [
        SeedStep("first", Mock(side_effect=ValueError("no feeds"))),
        SeedStep("second", Mock(side_effect=OSError("disk full"))),
    ]

    failures = Seeder(runtime, Mock(return_value=steps)).seed_current_day(includes_audio=False)

    assert failures == ["first: ValueError: no feeds", "second: OSError: disk full"]
