import pytest

from tests.factories.markets import serve_exchanges
from tests.factories.news import serve_news


@pytest.fixture
def news(settings, tmp_path):
    with serve_news(settings, tmp_path) as texts_by_section:
        yield texts_by_section


@pytest.fixture
def exchanges(settings, clock):
    with serve_exchanges(settings, clock) as stand_in:
        yield stand_in
