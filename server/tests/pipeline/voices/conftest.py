import pytest
from httpx2 import MockTransport, Response

from tests.factories.voices_feeds import serve_voices_feeds


@pytest.fixture
def items_by_category(settings, tmp_path):
    with serve_voices_feeds(settings, tmp_path) as items:
        yield items


@pytest.fixture
def pages():
    """Responses by URL."""
    return {}


@pytest.fixture
def page_transport(pages):
    return MockTransport(lambda request: pages.get(str(request.url), Response(404)))
