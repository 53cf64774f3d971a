import pytest

from firstchai.pipeline.model.client import open_model_client
from firstchai.pipeline.models import RunKind
from firstchai.pipeline.runs import record_run
from firstchai.pipeline.writing.writer import Writer
from tests.clock import TODAY
from tests.factories.language_model import serve_language_model


@pytest.fixture
def no_model_retry_delay(monkeypatch):
    monkeypatch.setattr("firstchai.pipeline.model.client.FIRST_RETRY_DELAY_SECONDS", 0)


@pytest.fixture
def prepared_replies():
    return {}


@pytest.fixture
def language_model(settings, prepared_replies, no_model_retry_delay):
    with serve_language_model(settings, prepared_replies) as stand_in:
        yield stand_in


@pytest.fixture
def writer(runtime, language_model):
    with (
        record_run(runtime, kind=RunKind.EDITION, target_date=TODAY) as run,
        run.record_stage("writing") as stage,
        open_model_client(runtime.settings) as client,
    ):
        yield Writer(client, stage)
