import pytest
from httpx2 import MockTransport, Response


@pytest.fixture
def responses():
    """Maps a URL to its response, or to the exception that a request for it raises."""
    return {}


@pytest.fixture
def requested_urls():
    return []


@pytest.fixture
def page_transport(responses, requested_urls):
    def handle_request(request):
        requested_urls.append(str(request.url))
        response = responses.get(str(request.url), Response(404))
        if isinstance(response, Exception):
            raise response
        return response

    return MockTransport(handle_request)
