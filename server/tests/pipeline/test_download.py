import gzip
import itertools
import tracemalloc

import pytest
from httpx2 import MockTransport, ReadTimeout, Response

from firstchai.pipeline import download
from firstchai.pipeline.download import DownloadError, create_source_client, download_url

URL = "https://example.com/file"
MEBIBYTE = 1024 * 1024


@pytest.fixture
def create_client(settings):
    return lambda handler: create_source_client(settings, MockTransport(handler))


def test_error_status_is_returned_with_its_content(create_client):
    result = download_url(create_client(lambda request: Response(404, content=b"missing")), URL)

    assert (result.status_code, result.content) == (404, b"missing")


def test_request_has_the_configured_user_agent(settings, create_client):
    settings.source_user_agent = "TestBrief/2.0"
    client = create_client(lambda request: Response(200, text=request.headers["User-Agent"]))

    assert download_url(client, URL).content == b"TestBrief/2.0"


def test_response_of_exactly_max_bytes_is_accepted(create_client):
    client = create_client(lambda request: Response(200, content=b"12345"))

    assert download_url(client, URL, max_bytes=5).content == b"12345"


def test_endless_response_is_refused_at_max_bytes(create_client):
    client = create_client(lambda request: Response(200, content=itertools.repeat(b"1")))

    with pytest.raises(DownloadError, match="response exceeds max_bytes=5"):
        download_url(client, URL, max_bytes=5)


@pytest.mark.parametrize("layer_count", [1, 2])
def test_compressed_response_is_refused_before_it_is_fully_decompressed(create_client, layer_count):
    content = bytes(64 * MEBIBYTE)
    for _ in range(layer_count):
        content = gzip.compress(content)
    headers = {"Content-Encoding": ", ".join(["gzip"] * layer_count)}
    client = create_client(lambda request: Response(200, headers=headers, content=iter([content])))

    tracemalloc.start()
    try:
        with pytest.raises(DownloadError, match="response exceeds max_bytes"):
            download_url(client, URL, max_bytes=MEBIBYTE)
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_bytes < 10 * MEBIBYTE


def test_redirect_is_followed_without_reading_its_body(create_client):
    redirect_body = iter([b"unread"])

    def handle_request(request):
        if request.url.path == "/file":
            return Response(302, headers={"Location": "/moved"}, content=redirect_body)
        return Response(200)

    result = download_url(create_client(handle_request), URL)

    assert (result.url, list(redirect_body)) == ("https://example.com/moved", [b"unread"])


def test_redirect_loop_is_refused(create_client):
    client = create_client(lambda request: Response(302, headers={"Location": URL}))

    with pytest.raises(DownloadError, match="more than 5 redirects"):
        download_url(client, URL)


@pytest.mark.parametrize("status_code", [200, 302])
def test_download_is_refused_after_the_deadline(create_client, monkeypatch, status_code):
    monkeypatch.setattr(download, "MAX_TOTAL_SECONDS", -1)
    response = Response(status_code, headers={"Location": URL}, content=b"late")

    with pytest.raises(DownloadError, match="response took more than"):
        download_url(create_client(lambda request: response), URL)


def test_timeout_raises_download_error(create_client):
    def handle_request(request):
        raise ReadTimeout("timed out")

    with pytest.raises(DownloadError, match="ReadTimeout: timed out"):
        download_url(create_client(handle_request), URL)


def test_invalid_url_raises_download_error(create_client):
    with pytest.raises(DownloadError, match="InvalidURL"):
        download_url(create_client(lambda request: Response(200)), "https://example.com:port/")
