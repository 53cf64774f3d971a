import re
from uuid import uuid4

import pytest
from fastapi import FastAPI
from fastapi.routing import iter_route_contexts

from firstchai.console.application import mount_console
from tests.clock import TODAY
from tests.factories.editors import is_signed_in, sign_in
from tests.pages import get_form_values

ANONYMOUS_PATHS = {"/sign-in", "/forgot-password", "/reset-password/{token}"}
PATH_VALUES = {
    "edition_date": TODAY,
    "story_id": f"{TODAY}-01",
    "index": "NIFTY50",
    "market": "IN",
    "ticker:path": "NARMADA",
    "question_id": f"quiz-{TODAY}-1",
    "file_name": f"{'0' * 32}.csv",
    "piece_id": uuid4(),
    "token": "token",
}


def list_routes():
    application = FastAPI()
    mount_console(application, runtime=None)
    routes = iter_route_contexts(application.routes[-1].routes)
    return [(method, route.path) for route in routes for method in route.methods]


def build_url(path):
    return "/console" + re.sub(r"\{(.+?)\}", lambda match: str(PATH_VALUES[match[1]]), path)


ROUTES = list_routes()
EDITOR_ROUTES = [(method, path) for method, path in ROUTES if path not in ANONYMOUS_PATHS]
POST_PATHS = [path for method, path in ROUTES if method == "POST"]


def test_route_list_includes_nested_routers():
    assert ("POST", "/editions/{edition_date}/stories/{story_id}") in EDITOR_ROUTES


@pytest.mark.parametrize("headers", [{}, {"X-Device-Id": f"{uuid4()}; nickname=Asha"}])
def test_every_route_refuses_a_caller_who_is_not_signed_in(client, edition, headers):
    csrf_token = get_form_values(client.get("/console/sign-in"))["csrf_token"]

    for method, path in EDITOR_ROUTES:
        response = client.request(
            method, build_url(path), headers=headers, data={"csrf_token": csrf_token}
        )
        if method == "GET":
            assert response.url.path == "/console/sign-in", path
        else:
            assert response.status_code == 401, path


@pytest.mark.parametrize("data", [{}, {"csrf_token": "0" * 64}, {"csrf_token": "चाय"}])
def test_every_post_route_refuses_an_invalid_csrf_token(editor_client, edition, data):
    statuses = {
        path: editor_client.post(build_url(path), data=data).status_code for path in POST_PATHS
    }
    assert statuses == dict.fromkeys(POST_PATHS, 403)


def test_csrf_token_of_another_sign_in_is_refused(editor_client, start_client):
    with start_client() as other_client:
        sign_in(other_client)
        values = get_form_values(other_client.get("/console/account"), "Sign out")

    assert editor_client.post("/console/sign-out", data=values).status_code == 403
    assert is_signed_in(editor_client)


def test_console_path_works_without_a_trailing_slash(client):
    assert client.get("/console", follow_redirects=False).headers["location"] == "/console/"


@pytest.mark.parametrize("path", ["/console/", "/console/sign-in", "/console/missing"])
def test_pages_are_never_stored_framed_or_scripted_inline(editor_client, path):
    headers = editor_client.get(path).headers
    directives = set(headers["content-security-policy"].split("; "))

    assert headers["cache-control"] == "no-store"
    assert {"script-src 'self'", "style-src 'self'", "frame-ancestors 'none'"} <= directives
