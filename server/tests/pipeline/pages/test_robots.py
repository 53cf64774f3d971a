import pytest
from httpx2 import ConnectError, Response

from firstchai.pipeline.download import DownloadError
from firstchai.pipeline.pages.fetching import download_page

PAGE_URL = "https://example.com/news/story?id=1"
ROBOTS_URL = "https://example.com/robots.txt"


@pytest.mark.parametrize(
    "robots_response",
    [
        Response(404),
        Response(200, text=""),
        Response(200, text="User-agent: *\nDisallow: /private/"),
        Response(200, text="User-agent: News\nDisallow: /"),
        Response(200, text="User-agent: *\nDisallow: /\n\nUser-agent: FirstChai\nAllow: /"),
    ],
    ids=["missing", "empty", "other_path", "other_agent", "own_group"],
)
def test_permitted_page_is_downloaded(runtime, responses, robots_response):
    responses[ROBOTS_URL] = robots_response
    responses[PAGE_URL] = Response(200, text="Story")

    assert download_page(runtime, PAGE_URL).content == b"Story"


@pytest.mark.parametrize(
    "robots_response",
    [
        Response(200, text="User-agent: *\nDisallow: /news/"),
        Response(200, text="User-agent: *\nDisallow: /*?id="),
        Response(200, text="\ufeffuser-agent: firstchai\r\ndisallow: /"),
        Response(429),
        Response(503),
        ConnectError("refused"),
    ],
    ids=["path", "wildcard", "own_group", "rate_limited", "server_error", "unreachable"],
)
def test_page_without_permission_is_not_requested(
    runtime, responses, requested_urls, robots_response
):
    responses[ROBOTS_URL] = robots_response

    with pytest.raises(DownloadError):
        download_page(runtime, PAGE_URL)

    assert requested_urls == [ROBOTS_URL]


@pytest.mark.parametrize("origin", ["https://example.com", "https://other.example.com"])
def test_disallowed_redirect_target_is_not_requested(runtime, responses, requested_urls, origin):
    responses[PAGE_URL] = Response(301, headers={"Location": f"{origin}/private/story"})
    responses[f"{origin}/robots.txt"] = Response(200, text="User-agent: *\nDisallow: /private/")

    with pytest.raises(DownloadError, match=r"robots\.txt disallows"):
        download_page(runtime, PAGE_URL)

    assert requested_urls == [ROBOTS_URL, PAGE_URL, f"{origin}/robots.txt"]
