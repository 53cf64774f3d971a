from datetime import timedelta
from uuid import uuid4

import pytest

from firstchai.voices.enums import VoicesCategory
from firstchai.voices.service import PieceNotFoundError, unpublish_piece
from tests.clock import NOW, wait_until
from tests.factories.voices import THIS_WEEK, create_piece

WEEK = timedelta(weeks=1)


def test_piece_has_its_credit_body_and_reading_time(client, session):
    piece = create_piece(session, body="word " * 950, source_url="https://example.com/depots")

    assert client.get(f"/voices/{piece.id}").json() == {
        "id": str(piece.id),
        "weekOf": "2027-01-04",
        "category": "business",
        "title": "Why small depots beat large ones",
        "body": "word " * 950,
        "readingMinutes": 5,
        "sourcePerson": "Meera Kulkarni",
        "sourceOutlet": "The Margin Letter",
        "sourceUrl": "https://example.com/depots",
        "publishedAt": "2027-01-08T01:42:00Z",
    }


def test_empty_server_gives_the_current_week_without_pieces(client):
    expected = {"weekOf": "2027-01-04", "previousWeek": None, "nextWeek": None, "pieces": []}

    assert client.get("/voices").json() == expected


def test_default_week_is_the_latest_with_a_published_piece(client, session):
    create_piece(session, week_of=THIS_WEEK - 3 * WEEK)
    create_piece(session, week_of=THIS_WEEK - WEEK)
    create_piece(session, unpublished_at=NOW)

    assert client.get("/voices").json()["weekOf"] == "2026-12-28"


@pytest.mark.parametrize("week", ["2027-01-04", "2027-01-07", "2027-01-10"])
def test_any_date_selects_its_week(client, session, week):
    piece = create_piece(session)
    create_piece(session, week_of=THIS_WEEK - WEEK)

    pieces = client.get("/voices", params={"week": week}).json()["pieces"]

    assert [item["id"] for item in pieces] == [str(piece.id)]


def test_adjacent_weeks_skip_weeks_without_published_pieces(client, session):
    for week_count in (0, 2, 4, 5):
        create_piece(session, week_of=THIS_WEEK - week_count * WEEK)
    create_piece(session, week_of=THIS_WEEK - WEEK, unpublished_at=NOW)

    body = client.get("/voices", params={"week": "2026-12-21"}).json()

    assert (body["previousWeek"], body["nextWeek"]) == ("2026-12-07", "2027-01-04")


def test_pieces_are_in_category_order_with_essays_by_day(client, session):
    essay = VoicesCategory.WEEKEND_ESSAY
    create_piece(session, title="Sunday", category=essay, slot_date=THIS_WEEK + timedelta(6))
    create_piece(session, title="Saturday", category=essay, slot_date=THIS_WEEK + timedelta(5))
    create_piece(session, title="Finance", category=VoicesCategory.FINANCE)
    create_piece(session, title="Tech", category=VoicesCategory.TECH_AI)

    titles = [piece["title"] for piece in client.get("/voices").json()["pieces"]]

    assert titles == ["Tech", "Finance", "Saturday", "Sunday"]


def test_repeated_read_runs_no_query(session, start_client, executed_statements):
    create_piece(session)
    with start_client() as client:
        etag = client.get("/voices").headers["ETag"]
        executed_statements.clear()

        response = client.get("/voices", headers={"If-None-Match": etag})

    assert (response.status_code, executed_statements) == (304, [])


def test_unpublishing_removes_a_cached_piece(client, session):
    piece = create_piece(session)
    client.get("/voices")
    client.get(f"/voices/{piece.id}")

    unpublish_piece(session, piece_id=piece.id, now=NOW)
    session.commit()

    wait_until(lambda: client.get("/voices").json()["pieces"] == [])
    assert client.get(f"/voices/{piece.id}").json()["code"] == "PIECE_NOT_FOUND"


def test_unpublishing_twice_keeps_the_first_time(session):
    piece = create_piece(session, unpublished_at=NOW)

    assert unpublish_piece(session, piece_id=piece.id, now=NOW + WEEK).unpublished_at == NOW


def test_unpublishing_an_unknown_piece_raises(session):
    with pytest.raises(PieceNotFoundError):
        unpublish_piece(session, piece_id=uuid4(), now=NOW)


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/voices?week=0001-01-01", 200),
        ("/voices?week=9999-12-31", 200),
        ("/voices?week=2027-02-30", 422),
        ("/voices?week=%00", 422),
        ("/voices/not-an-id", 422),
        ("/voices/00000000-0000-4000-8000-000000000000", 404),
    ],
)
def test_unusual_parameter_gives_no_server_error(client, path, expected_status):
    assert client.get(path).status_code == expected_status
