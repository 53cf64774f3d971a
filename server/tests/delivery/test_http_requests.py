import asyncio
from datetime import timedelta

import httpx2
import pytest
from pydantic import TypeAdapter

from firstchai.delivery.http_requests import build_error_outcome, send_request
from firstchai.delivery.outcomes import OutcomeKind


def send_to_handler(handler):
    client = httpx2.AsyncClient(transport=httpx2.MockTransport(handler))
    request = client.build_request("POST", "https://push.example.com")

    def parse_response(response):
        return TypeAdapter(dict).validate_json(response.content)

    return asyncio.run(send_request(client, request, parse_response=parse_response))


@pytest.mark.parametrize(
    ("error_type", "expected_kind"),
    [
        (httpx2.ConnectError, OutcomeKind.THROTTLED),
        (httpx2.ConnectTimeout, OutcomeKind.THROTTLED),
        (httpx2.WriteTimeout, OutcomeKind.UNKNOWN),
        (httpx2.ReadError, OutcomeKind.UNKNOWN),
        (httpx2.RemoteProtocolError, OutcomeKind.UNKNOWN),
    ],
)
def test_only_an_unsent_request_is_retryable(error_type, expected_kind):
    def raise_error(request):
        raise error_type("failure")

    assert send_to_handler(raise_error).kind is expected_kind


@pytest.mark.parametrize(
    ("status_code", "expected_kind"),
    [
        (200, OutcomeKind.UNKNOWN),
        (400, OutcomeKind.FAILED),
        (429, OutcomeKind.THROTTLED),
        (502, OutcomeKind.UNKNOWN),
        (503, OutcomeKind.RETRYABLE),
        (504, OutcomeKind.UNKNOWN),
    ],
)
def test_status_decides_for_an_unreadable_body(status_code, expected_kind):
    outcome = send_to_handler(lambda request: httpx2.Response(status_code, html="<h1>Gateway</h1>"))

    assert outcome.kind is expected_kind


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("90", timedelta(seconds=90)),
        ("Fri, 08 Jan 2027 01:45:00 GMT", timedelta(minutes=3)),
        ("9" * 400, timedelta(days=1)),
        ("-5", None),
        ("soon", None),
    ],
)
def test_retry_after_header_is_parsed(value, expected):
    headers = {"Retry-After": value, "Date": "Fri, 08 Jan 2027 01:42:00 GMT"}

    outcome = build_error_outcome(httpx2.Response(429, headers=headers), reason="", kind=None)

    assert outcome.retry_after == expected
