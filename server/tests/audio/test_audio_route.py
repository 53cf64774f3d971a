import pytest

from firstchai.audio.service import get_audio_path

AUDIO_URL = "/audio/2027-01-08-abc.mp3"
CONTENT = b"0123456789"


@pytest.fixture(autouse=True)
def write_audio_file(settings):
    path = get_audio_path(settings, "2027-01-08-abc")
    path.parent.mkdir(parents=True)
    path.write_bytes(CONTENT)


def test_audio_is_served_as_an_immutable_mp3(client):
    response = client.get(AUDIO_URL)

    assert response.content == CONTENT
    assert response.headers["Content-Type"] == "audio/mpeg"
    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_head_reports_the_length_and_range_support(client):
    response = client.head(AUDIO_URL)

    assert response.status_code == 200
    assert response.headers["Content-Length"] == "10"
    assert response.headers["Accept-Ranges"] == "bytes"


@pytest.mark.parametrize(
    ("byte_range", "expected_range", "expected_content"),
    [("0-1", "0-1", b"01"), ("7-", "7-9", b"789"), ("-2", "8-9", b"89"), ("8-99", "8-9", b"89")],
)
def test_range_request_is_206(client, byte_range, expected_range, expected_content):
    response = client.get(AUDIO_URL, headers={"Range": f"bytes={byte_range}"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {expected_range}/10"
    assert response.content == expected_content


def test_range_past_the_end_is_416(client):
    response = client.get(AUDIO_URL, headers={"Range": "bytes=10-"})

    assert response.status_code == 416
    assert response.headers["Content-Range"] == "bytes */10"
    assert response.json().keys() == {"code", "message"}


def test_malformed_range_is_400(client):
    response = client.get(AUDIO_URL, headers={"Range": "bytes=first-last"})

    assert (response.status_code, response.json()["code"]) == (400, "BAD_REQUEST")


@pytest.mark.parametrize("audio_id", ["2027-01-08-def", "%00", "..", "a" * 300])
def test_unknown_audio_id_is_404(client, audio_id):
    response = client.get(f"/audio/{audio_id}.mp3")

    assert (response.status_code, response.json()["code"]) == (404, "AUDIO_NOT_FOUND")
