import socket
import threading

import pytest
from sqlalchemy import select

from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.editions.models import Edition
from firstchai.pipeline.edition.build import build_edition
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.pipeline.models import Run, RunOutcome, RunStage
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import create_edition
from tests.factories.language_model import (
    answer_invalid_json,
    answer_truncated,
    answer_unavailable,
    answer_unsupported,
)

pytestmark = pytest.mark.usefixtures("news", "exchanges", "language_model")


def assert_build_fails(runtime, session, expected_message):
    with pytest.raises(EditionBuildError, match=expected_message) as error:
        build_edition(runtime, edition_date=TODAY)
    run = session.scalars(select(Run)).one()
    assert (run.outcome, run.error) == (RunOutcome.FAILED, str(error.value))


def get_stage_failures(session, name):
    return session.scalar(select(RunStage.failures).filter_by(name=name))


def test_unconfigured_model_fails_the_build(runtime, session):
    runtime.settings.llm_base_url = None

    assert_build_fails(runtime, session, "set LLM_BASE_URL and LLM_MODEL")


def test_model_server_that_is_down_fails_the_build(runtime, session):
    # A socket that is bound but not listening refuses connections, and reserves the port.
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        runtime.settings.llm_base_url = f"http://127.0.0.1:{server_socket.getsockname()[1]}"

        assert_build_fails(runtime, session, "LLM_BASE_URL is unreachable: Connect")


def test_slow_model_server_fails_the_build(runtime, session, language_model):
    test_finished = threading.Event()
    language_model.handlers["story_ranking"] = lambda data: test_finished.wait(10)
    runtime.settings.llm_timeout_seconds = 0.1

    assert_build_fails(runtime, session, r"did not answer within LLM_TIMEOUT_SECONDS=0\.1")
    test_finished.set()


@pytest.mark.parametrize(
    ("handler", "expected_message", "expected_request_count"),
    [
        (answer_unavailable, "status 503: Loading model", 3),
        (answer_truncated, "3 consecutive requests failed.*finish_reason='length'", 9),
        (answer_invalid_json, "3 consecutive requests failed.*Invalid JSON", 9),
    ],
)
def test_broken_model_fails_the_build_after_bounded_retries(
    runtime, session, language_model, handler, expected_message, expected_request_count
):
    language_model.handlers = dict.fromkeys(language_model.handlers, handler)

    assert_build_fails(runtime, session, expected_message)
    assert len(language_model.requests) == expected_request_count


def test_readers_keep_yesterdays_edition_when_no_story_verifies(
    runtime, session, client, language_model
):
    create_edition(session, YESTERDAY)
    language_model.handlers["claim_verification"] = answer_unsupported

    assert_build_fails(runtime, session, "AI & Tech has 0 and Product & Business has 0")
    assert client.get("/editions/latest").json()["id"] == "2027-01-07"


def test_missing_feed_catalogue_fails_the_build(runtime, session):
    runtime.settings.feed_catalogue_path.unlink()

    assert_build_fails(runtime, session, r"feeds\.toml")


def test_failed_feed_is_recorded_and_the_edition_is_published(runtime, session, news):
    del news[SectionId.STOCK_MARKET]

    build_edition(runtime, edition_date=TODAY)

    [failure] = get_stage_failures(session, "feeds")
    assert failure.startswith("stock_market: ")
    assert session.get(Edition, TODAY).status == EditionStatus.PUBLISHED


def test_exchanges_that_answer_html_leave_an_edition_without_figures(runtime, session, exchanges):
    exchanges.load_file = lambda file_name: b"<!DOCTYPE html><h1>Access denied</h1>"

    build_edition(runtime, edition_date=TODAY)

    edition = session.get(Edition, TODAY)
    assert (edition.status, edition.market_closes, edition.movers) == ("published", [], [])
    assert get_stage_failures(session, "markets") != []


def test_model_failure_on_a_mover_reason_does_not_stop_the_edition(
    runtime, session, news, language_model
):
    news[SectionId.STOCK_MARKET]["Narmada Motors shares climb on scooter demand"] = (
        "Narmada Motors rose after its dealers reported longer waiting lists for scooters."
    )
    language_model.handlers["mover_reason"] = answer_unavailable

    build_edition(runtime, edition_date=TODAY)

    assert session.get(Edition, TODAY).status == EditionStatus.PUBLISHED
    assert get_stage_failures(session, "mover_reasons") == [
        "mover reasons are incomplete: the model server answered with status 503: Loading model"
    ]
