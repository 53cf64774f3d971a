from functools import partial
from unittest.mock import ANY

from sqlalchemy import func, select

from firstchai.database.metadata import metadata
from tests.clock import TODAY, YESTERDAY
from tests.concurrency import run_concurrently
from tests.factories.attempts import create_daily_quizzes, get_profile, play_quizzes, post_attempt
from tests.factories.leagues import create_league, create_member, get_ranking
from tests.factories.users import create_device_headers

HEADERS = create_device_headers("प्रिया")


def put_nickname(client, headers, nickname):
    return client.put("/users/me", headers=headers, json={"nickname": nickname})


def count_rows_by_table(session):
    return {
        name: session.scalar(select(func.count()).select_from(table))
        for name, table in metadata.tables.items()
    }


def test_first_call_creates_an_empty_profile(client):
    assert get_profile(client, HEADERS) == {
        "id": ANY,
        "nickname": "प्रिया",
        "streak": {"current": 0, "best": 0},
        "badges": [],
        "quizzesPlayed": 0,
        "perfectRun": 0,
        "recentAttempts": [],
        "hasRecoveryCode": False,
    }


def test_concurrent_first_calls_create_one_user(client):
    profiles = run_concurrently([partial(get_profile, client, HEADERS)] * 20)

    assert len({profile["id"] for profile in profiles}) == 1


def test_missing_device_header_is_refused(client):
    assert client.get("/users/me").json()["code"] == "INVALID_DEVICE_ID"


def test_invalid_nickname_in_the_header_is_refused(client):
    response = client.get("/users/me", headers=create_device_headers("f_u_c_k"))

    assert (response.status_code, response.json()["code"]) == (422, "INVALID_NICKNAME")


def test_put_creates_a_user_whose_header_nickname_was_refused(client):
    response = put_nickname(client, create_device_headers("f_u_c_k"), "Kshitij")

    assert response.json()["nickname"] == "Kshitij"


def test_changed_nickname_overrides_the_header(client):
    get_profile(client, HEADERS)

    put_nickname(client, HEADERS, " filter  kaapi ")

    assert get_profile(client, HEADERS)["nickname"] == "filter kaapi"


def test_refused_nickname_keeps_the_previous_one(client):
    get_profile(client, HEADERS)

    assert put_nickname(client, HEADERS, "a\0b").json()["code"] == "INVALID_NICKNAME"
    assert get_profile(client, HEADERS)["nickname"] == "प्रिया"


def test_profile_lists_counted_attempts_only(client, session):
    create_daily_quizzes(session, 2)
    attempt_id = post_attempt(client, HEADERS, TODAY).json()["id"]
    post_attempt(client, HEADERS, TODAY, score=5)
    post_attempt(client, HEADERS, YESTERDAY)

    assert get_profile(client, HEADERS)["recentAttempts"] == [
        {
            "id": attempt_id,
            "quizId": "quiz-2027-01-08",
            "date": "2027-01-08",
            "answers": [0, 1, 2, 3, 1],
            "score": 4,
            "durationMs": 41_000,
            "newBadges": ["first_quiz"],
        }
    ]


def test_quizzes_played_includes_attempts_older_than_the_recent_62(client, session, clock):
    play_quizzes(client, clock, HEADERS, create_daily_quizzes(session, 63))

    profile = get_profile(client, HEADERS)

    assert (profile["quizzesPlayed"], len(profile["recentAttempts"])) == (63, 62)
    assert profile["recentAttempts"][0]["date"] == "2027-01-08"


def test_deletion_removes_every_row_of_the_user(client, session):
    create_daily_quizzes(session)
    expected_row_counts = count_rows_by_table(session)
    post_attempt(client, HEADERS, score=5).raise_for_status()
    create_league(client, HEADERS)

    assert client.delete("/users/me", headers=HEADERS).status_code == 204
    assert count_rows_by_table(session) == expected_row_counts


def test_deletion_passes_each_owned_league_to_its_earliest_member(client):
    leagues = [create_league(client, HEADERS) for _ in range(2)]
    earliest_members = [create_member(client, league) for league in leagues]
    create_member(client, leagues[0])

    client.delete("/users/me", headers=HEADERS)

    for league, member in zip(leagues, earliest_members, strict=True):
        ranking = get_ranking(client, member, league)
        assert ranking["league"]["ownerId"] == ranking["userId"]


def test_deletion_without_a_user_succeeds(client):
    assert client.delete("/users/me", headers=create_device_headers("")).status_code == 204
