from datetime import timedelta

import pytest

from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.speech import SpeechStandIn
from tests.cli import invoke_command


@pytest.fixture(autouse=True)
def _serve_every_source(settings, news, language_model):
    with serve_in_background(SpeechStandIn().application) as settings.speech_base_url:
        yield


def check_sources(runtime):
    result = invoke_command(runtime, "sources", "check")
    lines = result.stdout.splitlines()
    return result.exit_code, [line[6:] for line in lines if line.startswith("FAIL")]


def test_healthy_sources_exit_with_zero(runtime):
    assert check_sources(runtime) == (0, [])


def test_failing_feed_is_named(runtime, news):
    del news["ai_tech"]

    assert check_sources(runtime) == (1, ["ai_tech: HTTP status 404"])


def test_stale_feeds_are_named(runtime, clock, news):
    clock.now += timedelta(days=11)

    expected = [f"{name}: stale: the newest item is 11 days old" for name in news]
    assert check_sources(runtime) == (1, expected)


def test_failing_exchange_is_named(runtime, settings):
    settings.nasdaq_base_url = settings.llm_base_url

    exit_code, [failure] = check_sources(runtime)

    assert (exit_code, failure.split()[0]) == (1, "Nasdaq")


@pytest.mark.parametrize(
    ("setting_name", "expected_name"),
    [("llm_base_url", "Language model"), ("speech_base_url", "Speech server")],
)
def test_unconfigured_server_fails(runtime, settings, setting_name, expected_name):
    setattr(settings, setting_name, None)

    exit_code, [failure] = check_sources(runtime)

    assert (exit_code, failure.partition(":")[0]) == (1, expected_name)


def test_missing_catalogue_is_one_failure(runtime, settings):
    settings.feed_catalogue_path.unlink()

    exit_code, [failure] = check_sources(runtime)

    assert (exit_code, failure.partition(":")[0]) == (1, "Feed catalogue")
