import re
from datetime import timedelta
from functools import partial

import pytest

from firstchai.console.cookies import SIGN_IN_COOKIE
from tests.concurrency import run_concurrently
from tests.factories.editors import EMAIL, is_signed_in, sign_in
from tests.pages import get_heading, submit_form

NEW_PASSWORD = "a second cup at noon"

pytestmark = pytest.mark.usefixtures("editor")


def request_reset(client, email=EMAIL):
    return submit_form(client, client.get("/console/forgot-password"), email=email)


def reset_password(client, link, password=NEW_PASSWORD):
    return submit_form(client, client.get(link), new_password=password)


@pytest.fixture
def reset_link(client, editor, mailbox):
    request_reset(client)
    return re.search(r"https://\S+", mailbox[0].body)[0]


def test_reset_link_sets_a_new_password(client, reset_link):
    reset_password(client, reset_link)
    assert get_heading(sign_in(client, password=NEW_PASSWORD)) == "Editions"


def test_reset_ends_earlier_sign_ins(client, start_client, reset_link):
    with start_client() as other_client:
        sign_in(other_client)
        reset_password(client, reset_link)
        assert (is_signed_in(client), is_signed_in(other_client)) == (True, False)


def test_reset_link_works_once(client, reset_link):
    reset_password(client, reset_link)
    response = client.get(reset_link)
    assert (response.status_code, get_heading(response)) == (410, "That link no longer works")


def test_only_one_of_two_simultaneous_resets_succeeds(client, start_client, reset_link):
    with start_client() as other_client:
        responses = run_concurrently(
            [
                partial(submit_form, browser, browser.get(reset_link), new_password=NEW_PASSWORD)
                for browser in (client, other_client)
            ]
        )
    assert sorted(response.status_code for response in responses) == [200, 410]


def test_reset_link_expires_after_an_hour(client, clock, reset_link):
    clock.now += timedelta(hours=1)
    assert client.get(reset_link).status_code == 410


def test_weak_password_leaves_the_link_usable(client, reset_link):
    assert reset_password(client, reset_link, "short").status_code == 422
    assert get_heading(reset_password(client, reset_link)) == "Editions"


def test_reset_token_is_not_a_sign_in_token(client, reset_link):
    client.cookies = {SIGN_IN_COOKIE: reset_link.rpartition("/")[2]}
    assert not is_signed_in(client)


@pytest.mark.parametrize("token", ["x", "a.b.c", "चाय", "%00"])
def test_malformed_reset_token_is_refused(client, token):
    assert client.get(f"/console/reset-password/{token}").status_code == 410


def test_unknown_address_gets_the_same_page_and_no_mail(client, mailbox):
    assert request_reset(client, "nobody@example.com").text == request_reset(client).text
    assert [message.recipients for message in mailbox] == [[EMAIL]]


def test_reset_link_uses_the_public_base_url_not_the_host_header(client, settings, mailbox):
    settings.public_base_url = "https://brief.example.com"
    request_reset(client)
    assert "\nhttps://brief.example.com/console/reset-password/" in mailbox[0].body


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_sixth_reset_request_is_throttled(client, mailbox, email):
    assert [request_reset(client, email).status_code for _ in range(6)] == [200] * 5 + [429]


def test_reset_page_says_when_mail_is_not_configured(client):
    assert get_heading(client.get("/console/forgot-password")) == "Mail isn’t set up"
