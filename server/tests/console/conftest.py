import pytest

from firstchai_dev.stand_ins.smtp import SmtpStandIn
from tests.factories.editions import create_edition
from tests.factories.editors import create_editor, sign_in
from tests.factories.jobs import drain_jobs


@pytest.fixture
def editor(session):
    return create_editor(session)


@pytest.fixture
def list_enqueued_jobs(runtime):
    drain_jobs(runtime)
    return lambda: [(job.kind, job.target_date) for job in drain_jobs(runtime)]


@pytest.fixture
def editor_client(client, editor):
    sign_in(client)
    return client


@pytest.fixture
def edition(session):
    return create_edition(session)


@pytest.fixture
def mailbox(settings):
    smtp = SmtpStandIn()
    with smtp.serve_in_background() as setting_values:
        for name, value in setting_values.items():
            setattr(settings, name, value)
        yield smtp.messages
