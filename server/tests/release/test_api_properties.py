"""No request to any route gives a 5xx, and every refusal is {code, message}."""

import json
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings

from firstchai.settings import Settings
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.apns import ApnsStandIn
from firstchai_dev.stand_ins.whatsapp import WhatsAppStandIn
from tests.clock import TODAY
from tests.factories.attempts import get_profile
from tests.factories.delivery import create_episode_with_file
from tests.factories.editions import create_edition, create_quiz
from tests.factories.leagues import create_league, create_member
from tests.factories.users import create_device_headers
from tests.factories.voices import create_piece
from tests.factories.whatsapp import build_failure_event, build_text_event
from tests.release.request_strategies import (
    BOUNDARY_VALUES,
    OPERATIONS,
    generate_device_headers,
    generate_overrides,
    get_field_schemas,
    send_request,
)

OWNER = create_device_headers("owner")
WHATSAPP = WhatsAppStandIn()
# Examples share one database, so a failure is reported as it was found, without shrinking.
SEEDED_SETTINGS = hypothesis_settings(
    derandomize=True,
    max_examples=40,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.too_slow],
)

# The OpenAPI file does not describe the webhook's signed body, so that route has its own test.
for_each_operation = pytest.mark.parametrize(
    ("method", "path"), [item for item in OPERATIONS if item != ("post", "/webhooks/whatsapp")]
)


@pytest.fixture
def settings(settings, clock, tmp_path):
    apns = ApnsStandIn(clock=clock)
    with serve_in_background(apns.application) as url:
        values = apns.create_settings(url, key_directory=tmp_path) | WHATSAPP.create_settings(url)
        yield Settings(**dict(settings) | values)


@pytest.fixture
def league(client):
    return create_league(client, OWNER)


@pytest.fixture
def member(client, league):
    return create_member(client, league)


@pytest.fixture
def valid_fields(client, session, settings, league, member, method, path):
    """The operation's inputs, with the ids and codes of stored rows."""
    edition = create_edition(session)
    quiz_id = create_quiz(session, edition).id
    ids = {"leagues": league["id"], "quizzes": quiz_id, "voices": create_piece(session).id}
    values = {
        **dict.fromkeys(["date", "edition_date", "week"], TODAY),
        "id": str(ids.get(path.split("/")[1], uuid4())),
        "month": f"{TODAY:%Y-%m}",
        "audio_id": create_episode_with_file(session, settings, edition).id,
        "query": edition.get_sharpest_story().headline,
        "cursor": f"{TODAY}-99",
        "quizId": quiz_id,
        "answers": [0, 1, 2, 3, 0],
        "durationMs": 41_000,
        "name": "Team B",
        "nickname": "early_bird",
        "userId": get_profile(client, member)["id"],
        "code": league["code"],
        "token": "ab" * 32,
        "platform": "ios",
        "reminderTime": "07:30",
        "eveningTeaser": True,
        "hub.verify_token": WHATSAPP.verify_token,
        "hub.challenge": "1",
    }
    if path == "/users/recover":
        values |= client.post("/users/me/recovery-code", headers=OWNER).json()
    return {(location, name): values[name] for location, name in get_field_schemas(method, path)}


def assert_success_or_refusal(response):
    assert response.status_code < 500
    if response.is_error:
        field_types = {name: type(value) for name, value in response.json().items()}
        assert field_types == {"code": str, "message": str}


@for_each_operation
def test_boundary_value_in_one_field_of_a_valid_request(client, valid_fields, method, path):
    send_request(client, method, path, fields=valid_fields, headers=OWNER).raise_for_status()

    for field in valid_fields:
        for value in BOUNDARY_VALUES:
            fields = valid_fields | {field: value}
            response = send_request(client, method, path, fields=fields, headers=OWNER)
            assert_success_or_refusal(response)


@for_each_operation
def test_generated_requests_from_any_device(client, valid_fields, member, method, path):
    @SEEDED_SETTINGS
    @given(
        overrides=generate_overrides(get_field_schemas(method, path)),
        headers=generate_device_headers([OWNER, member]),
    )
    def check_request(overrides, headers):
        fields = valid_fields | overrides
        response = send_request(client, method, path, fields=fields, headers=headers)
        assert_success_or_refusal(response)

    check_request()


@pytest.mark.parametrize(
    "batch",
    [build_text_event("START"), build_text_event("STOP"), build_failure_event("wamid.1", 131049)],
)
def test_boundary_value_in_one_field_of_a_signed_webhook(client, batch):
    [(event_type, [event])] = batch.items()

    for field in event:
        for value in BOUNDARY_VALUES:
            change = {"value": {event_type: [event | {field: value}]}}
            body = json.dumps({"entry": [{"changes": [change]}]}).encode()
            headers = WHATSAPP.sign_webhook(body)
            response = client.post("/webhooks/whatsapp", content=body, headers=headers)
            assert_success_or_refusal(response)
