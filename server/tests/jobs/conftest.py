import pytest

from firstchai_dev.stand_ins.smtp import SmtpStandIn
from tests.factories.jobs import drain_jobs
from tests.factories.language_model import serve_language_model
from tests.factories.markets import serve_exchanges
from tests.factories.news import serve_news


@pytest.fixture
def empty_broker(runtime):
    drain_jobs(runtime)


@pytest.fixture
def smtp(settings):
    stand_in = SmtpStandIn()
    with stand_in.serve_in_background() as setting_values:
        for name, value in setting_values.items():
            setattr(settings, name, value)
        yield stand_in


@pytest.fixture
def news(settings, clock, tmp_path):
    """Serves the exchanges too."""
    with serve_exchanges(settings, clock), serve_news(settings, tmp_path) as texts_by_section:
        yield texts_by_section


@pytest.fixture
def language_model(settings):
    with serve_language_model(settings, {}) as stand_in:
        yield stand_in
