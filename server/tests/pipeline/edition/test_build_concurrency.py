import pickle
import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from firstchai.database.locks import try_advisory_lock
from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Edition, Story
from firstchai.pipeline.edition.build import build_edition, is_build_complete
from firstchai.pipeline.edition.errors import BuildInProgressError, EditionBuildError
from firstchai.pipeline.edition.publication import publish_edition
from firstchai.pipeline.models import Run, RunOutcome
from firstchai_dev.stand_ins.language_model.handlers import verify_draft
from tests.clock import NOW, TODAY, wait_until
from tests.factories.editions import create_edition

pytestmark = pytest.mark.usefixtures("news", "exchanges")

TIMEOUT_SECONDS = 60
BUILD_SCRIPT = """
import pickle, sys
from httpx2 import MockTransport, Response
from firstchai.database.engine import create_database_engine
from firstchai.pipeline.edition.build import build_edition
from firstchai.runtime import Runtime
from tests.clock import TODAY, FrozenClock

settings = pickle.load(sys.stdin.buffer)
engine = create_database_engine(settings.database_url)
runtime = Runtime(settings, engine, FrozenClock(), MockTransport(lambda request: Response(404)))
build_edition(runtime, edition_date=TODAY)
"""


@pytest.fixture
def resume_event(language_model):
    """A build blocks after writing its stories, until this event is set."""
    event = threading.Event()

    def choose_after_event(data):
        event.wait(TIMEOUT_SECONDS)
        return {"id": 1}

    language_model.handlers["sharpest_story"] = choose_after_event
    yield event
    event.set()


def wait_until_build_blocks(language_model):
    wait_until(lambda: language_model.list_prompts("sharpest_story"), TIMEOUT_SECONDS)


def list_run_outcomes(session):
    return session.scalars(select(Run.outcome).order_by(Run.id)).all()


def is_lock_free(engine):
    with try_advisory_lock(engine, f"edition:{TODAY}") as is_acquired:
        return is_acquired


def test_second_build_is_refused_while_the_first_runs(
    runtime, session, language_model, resume_event
):
    with ThreadPoolExecutor() as executor:
        first_build = executor.submit(build_edition, runtime, edition_date=TODAY)
        wait_until_build_blocks(language_model)

        with pytest.raises(BuildInProgressError):
            build_edition(runtime, edition_date=TODAY)

        resume_event.set()
        first_build.result()
    assert list_run_outcomes(session) == [RunOutcome.SUCCEEDED]


def test_draft_published_during_a_rebuild_keeps_its_text(
    runtime, session, language_model, resume_event
):
    create_edition(session, status=EditionStatus.DRAFT)
    with ThreadPoolExecutor() as executor:
        rebuild = executor.submit(build_edition, runtime, edition_date=TODAY)
        wait_until_build_blocks(language_model)

        publish_edition(session, edition_date=TODAY, now=NOW)
        session.commit()
        resume_event.set()

        with pytest.raises(EditionBuildError, match="was published during this build"):
            rebuild.result()
    assert session.get(Edition, TODAY).list_stories()[0].headline == "Headline 1"


def test_quiz_is_discarded_when_a_story_changes_while_it_is_written(
    runtime, session, language_model
):
    def verify_after_correction(data):
        with runtime.begin_transaction() as editor_session:
            editor_session.get(Story, "2027-01-08-01").headline = "A corrected headline"
        return verify_draft(data)

    language_model.handlers["question_verification"] = verify_after_correction

    build_edition(runtime, edition_date=TODAY)

    assert session.get(Edition, TODAY).status == EditionStatus.PUBLISHED
    assert not is_build_complete(session, edition_date=TODAY)


def test_build_takes_over_from_a_killed_process(
    runtime, session, language_model, resume_event, pytestconfig
):
    command = [sys.executable, "-c", BUILD_SCRIPT]
    with subprocess.Popen(command, stdin=subprocess.PIPE, cwd=pytestconfig.rootpath) as process:
        pickle.dump(runtime.settings, process.stdin)
        process.stdin.close()
        wait_until_build_blocks(language_model)
        process.kill()
    resume_event.set()
    wait_until(lambda: is_lock_free(runtime.engine))

    build_edition(runtime, edition_date=TODAY)

    assert list_run_outcomes(session) == [RunOutcome.INTERRUPTED, RunOutcome.SUCCEEDED]
    assert is_build_complete(session, edition_date=TODAY)
