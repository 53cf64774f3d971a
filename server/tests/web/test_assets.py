import pytest

from firstchai.application import create_api
from tests.pages import parse_page

INVITE_URL = "/join/K7MQ4X"


def test_linked_assets_are_cached_for_a_year(client):
    urls = parse_page(client.get(INVITE_URL)).xpath("//link[@rel='stylesheet']/@href | //@src")
    cache_controls = {client.get(url).headers["cache-control"] for url in urls}
    assert cache_controls == {"public, max-age=31536000, immutable"}


@pytest.mark.parametrize("url", ["/static/styles/base.css", "/console/sign-in"])
def test_stylesheets_and_console_pages_are_compressed(client, url):
    assert client.get(url).headers["content-encoding"] == "gzip"


@pytest.mark.parametrize("url", ["/", INVITE_URL, "/brief/2027-01-08"])
def test_public_page_has_a_content_security_policy(client, url):
    policy = client.get(url).headers["content-security-policy"]
    assert policy.startswith("default-src 'none'; script-src 'self'; style-src 'self';")


def test_html_routes_are_not_in_the_openapi_document(client):
    assert client.app.openapi()["paths"].keys() == create_api().openapi()["paths"].keys()
