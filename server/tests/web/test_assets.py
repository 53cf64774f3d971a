import pytest

from firstchai.application import create_api
from tests.pages import parse_page

INVITE_URL = "/join/K7MQ4X"
TRUETYPE_SIGNATURE = b"\x00\x01\x00\x00"


def test_linked_assets_are_cached_for_a_year(client):
    urls = parse_page(client.get(INVITE_URL)).xpath("//link[@rel='stylesheet']/@href | //@src")
    cache_controls = {client.get(url).headers["cache-control"] for url in urls}
    assert cache_controls == {"public, max-age=31536000, immutable"}


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_font_is_served_in_an_accepted_encoding(client, accepted, expected):
    response = client.get("/fonts/inter.ttf", headers={"Accept-Encoding": accepted})

    assert response.headers.get("content-encoding") == expected
    assert response.content.startswith(TRUETYPE_SIGNATURE)


@pytest.mark.parametrize("url", ["/", INVITE_URL, "/brief/2027-01-08"])
def test_public_page_has_a_content_security_policy(client, url):
    policy = client.get(url).headers["content-security-policy"]
    assert policy.startswith("default-src 'none'; script-src 'self'; style-src 'self';")


def test_html_routes_are_not_in_the_openapi_document(client):
    assert client.app.openapi()["paths"].keys() == create_api().openapi()["paths"].keys()
