import pytest

from tests.pages import get_texts, parse_page


@pytest.mark.parametrize("code", ["K7MQ4X", "k7mq4x", "k7m q4x", "K7MQ4X."])
def test_invite_shows_the_code_and_opens_the_app(client, code):
    response = client.get(f"/join/{code}")

    [app_url] = parse_page(response).xpath("//a[.='Open in the app']/@href")
    assert get_texts(response, "//*[@class='invite-code']") == ["K7MQ4X"]
    assert app_url == "firstchai://join/K7MQ4X"


def test_invite_never_looks_the_league_up(client, executed_statements):
    assert (client.get("/join/K7MQ4X").status_code, executed_statements) == (200, [])


@pytest.mark.parametrize("code", ["K7MQ4", "K7MQ4XX", "K7MQ40", "%00"])
def test_malformed_code_gets_the_404_page(client, code):
    response = client.get(f"/join/{code}")

    assert response.status_code == 404
    assert get_texts(response, "//main//p") == ["That invite link is incomplete. Ask for it again."]
