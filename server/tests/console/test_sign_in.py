from datetime import timedelta

import jwt
import pytest

from firstchai.console.cookies import SIGN_IN_COOKIE
from tests.factories.editors import EMAIL, PASSWORD, is_signed_in, sign_in
from tests.pages import get_field_errors, get_form_values, get_heading, get_texts, submit_form

NEW_PASSWORD = "a second cup at noon"
OTHER_KEY = jwt.Key.load("another-secret-" * 3, "HS256")

pytestmark = pytest.mark.usefixtures("editor")


def get_cookie_attributes(response):
    return response.history[0].headers["set-cookie"].split("; ")[1:]


def change_password(client, **overrides):
    values = {"current_password": PASSWORD, "new_password": NEW_PASSWORD} | overrides
    return submit_form(client, client.get("/console/account"), "Change password", **values)


def test_password_is_stored_as_an_argon2id_hash(editor):
    assert editor.password_hash.startswith("$argon2id$")


@pytest.mark.parametrize("email", [EMAIL, " Meera@Example.COM "])
def test_sign_in_opens_the_queue(client, email):
    assert get_heading(sign_in(client, email=email)) == "Editions"


def test_cookie_is_http_only_same_site_and_secure(client):
    expected = ["HttpOnly", "Max-Age=2592000", "Path=/console", "SameSite=lax", "Secure"]
    assert get_cookie_attributes(sign_in(client)) == expected


def test_cookie_is_not_secure_for_an_http_base_url(client, settings):
    settings.public_base_url = "http://localhost:8000"
    assert "Secure" not in get_cookie_attributes(sign_in(client))


@pytest.mark.parametrize(
    "credentials",
    [
        {"password": "wrong password"},
        {"password": "\0"},
        {"password": "x" * 5000},
        {"email": "nobody@example.com"},
    ],
)
def test_wrong_credentials_get_one_message(client, credentials):
    response = sign_in(client, **credentials)

    assert response.status_code == 401
    assert get_texts(response, "//*[@role='alert']") == ["That email and password don’t match."]
    assert not is_signed_in(client)


def test_refused_sign_in_keeps_the_email_but_not_the_password(client):
    values = get_form_values(sign_in(client, password="wrong password"))
    assert (values["email"], values["password"]) == (EMAIL, "")


def test_sign_in_is_throttled_for_15_minutes_after_10_failures(client, clock):
    for _ in range(10):
        sign_in(client, password="wrong password")

    response = sign_in(client)
    clock.now += timedelta(minutes=15)

    assert (response.status_code, response.headers["retry-after"]) == (429, "900")
    assert get_texts(response, "//*[@role='alert']") == ["Too many tries. Try again in 15 min."]
    assert get_heading(sign_in(client)) == "Editions"


def test_sign_in_returns_to_the_requested_page(client, edition):
    path = f"/console/editions/{edition.id}?section=ai_tech"
    response = submit_form(client, client.get(path), email=EMAIL, password=PASSWORD)
    assert response.url == f"https://firstchai.example.com{path}"


@pytest.mark.parametrize("next_url", ["https://example.com/", "//example.com", "/console/\n"])
def test_sign_in_ignores_a_next_url_outside_the_console(client, next_url):
    page = client.get("/console/sign-in", params={"next": next_url})
    response = submit_form(client, page, email=EMAIL, password=PASSWORD)
    assert response.url == "https://firstchai.example.com/console/"


def test_sign_in_expires_after_30_days(editor_client, clock):
    clock.now += timedelta(days=30)
    assert not is_signed_in(editor_client)


@pytest.mark.parametrize(("key", "algorithm"), [(OTHER_KEY, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(editor_client, key, algorithm):
    claims = jwt.decode(editor_client.cookies[SIGN_IN_COOKIE], options={"verify_signature": False})
    editor_client.cookies = {SIGN_IN_COOKIE: jwt.encode(claims, key, algorithm)}
    assert not is_signed_in(editor_client)


def test_sign_out_invalidates_a_copy_of_the_token(editor_client):
    token = editor_client.cookies[SIGN_IN_COOKIE]

    submit_form(editor_client, editor_client.get("/console/account"), "Sign out")
    editor_client.cookies = {SIGN_IN_COOKIE: token}

    assert not is_signed_in(editor_client)


def test_sign_out_leaves_other_browsers_signed_in(editor_client, start_client):
    with start_client() as other_client:
        sign_in(other_client)
        submit_form(other_client, other_client.get("/console/account"), "Sign out")
    assert is_signed_in(editor_client)


def test_password_change_ends_only_the_other_sign_ins(editor_client, start_client):
    with start_client() as other_client:
        sign_in(other_client)
        change_password(editor_client)
        assert (is_signed_in(editor_client), is_signed_in(other_client)) == (True, False)


def test_password_change_replaces_the_password(editor_client):
    change_password(editor_client)

    assert sign_in(editor_client).status_code == 401
    assert sign_in(editor_client, password=NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("current_password", "wrong password", "That isn’t your current password."),
        ("new_password", "eleven char", "A password needs 12 to 256 characters."),
    ],
)
def test_refused_password_change_names_the_field(editor_client, field_name, value, expected):
    response = change_password(editor_client, **{field_name: value})
    assert get_field_errors(response) == {field_name: expected}
