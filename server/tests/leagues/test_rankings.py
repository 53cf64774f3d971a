from datetime import date, datetime, timedelta

import pytest

from firstchai.leagues.schemas import RankingResponse
from tests.clock import YESTERDAY
from tests.factories.attempts import create_daily_quizzes, get_profile, play_quizzes, post_attempt
from tests.factories.leagues import create_league, create_member, fill_league, get_ranking


@pytest.fixture(autouse=True)
def quiz_dates(session):
    return create_daily_quizzes(session, 2)


def list_ranks(entries, field="rank"):
    return [(entry["nickname"], entry[field]) for entry in entries]


def test_ranking_describes_the_league_and_every_member(client, owner, league, member):
    post_attempt(client, member)

    assert get_ranking(client, owner, league) == {
        "asOf": "2027-01-08T07:12:00+05:30",
        "date": "2027-01-08",
        "userId": league["ownerId"],
        "league": league | {"memberCount": 2},
        "successorId": get_profile(client, member)["id"],
        "entries": [
            {
                "userId": get_profile(client, member)["id"],
                "nickname": "member",
                "rank": 1,
                "score": 4,
                "durationMs": 41_000,
                "weeklyTotal": 4,
                "weeklyRank": 1,
            },
            {
                "userId": league["ownerId"],
                "nickname": "owner",
                "rank": None,
                "score": None,
                "durationMs": None,
                "weeklyTotal": 0,
                "weeklyRank": None,
            },
        ],
    }


def test_ranking_matches_its_published_schema(client, owner, league):
    post_attempt(client, create_member(client, league, "கார்த்திக்"))

    ranking = get_ranking(client, owner, league)

    assert RankingResponse.model_validate(ranking).model_dump(mode="json") == ranking


def test_only_member_has_no_successor(client, owner, league):
    assert get_ranking(client, owner, league)["successorId"] is None


def test_successor_is_the_earliest_member_whatever_their_rank(client, owner, league, member):
    post_attempt(client, create_member(client, league, "leader"))

    assert get_ranking(client, owner, league)["successorId"] == get_profile(client, member)["id"]


def test_ranking_orders_by_score_then_duration_then_submission(client, clock, owner, league):
    results = {
        "zero": (0, 5_000),
        "earlier": (4, 40_000),
        "later": (4, 40_000),
        "faster": (4, 30_000),
        "highest": (5, 90_000),
    }
    devices = {nickname: create_member(client, league, nickname) for nickname in reversed(results)}
    for nickname, (score, duration_ms) in results.items():
        clock.now += timedelta(seconds=1)
        post_attempt(client, devices[nickname], score=score, durationMs=duration_ms)

    assert list_ranks(get_ranking(client, owner, league)["entries"]) == [
        ("highest", 1),
        ("faster", 2),
        ("earlier", 3),
        ("later", 4),
        ("zero", 5),
        ("owner", None),
    ]


def test_ranking_ignores_practice_attempts(client, owner, league):
    post_attempt(client, owner, score=2)
    post_attempt(client, owner, score=5)
    post_attempt(client, owner, YESTERDAY, score=5)

    [entry] = get_ranking(client, owner, league)["entries"]

    assert (entry["score"], entry["weeklyTotal"]) == (2, 2)


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-01-03T18:29:59Z", (4, 28)), ("2027-01-03T18:30:00Z", (None, 0))]
)
def test_week_spans_the_year_end_and_restarts_on_monday_ist(
    client, session, clock, owner, league, now, expected
):
    play_quizzes(client, clock, owner, create_daily_quizzes(session, 8, date(2027, 1, 3)))
    clock.now = datetime.fromisoformat(now)

    [entry] = get_ranking(client, owner, league)["entries"]

    assert (entry["score"], entry["weeklyTotal"]) == expected


def test_equal_weekly_totals_share_a_rank(client, clock, owner, league, member):
    for headers, score in [(owner, 3), (member, 5), (create_member(client, league, "third"), 5)]:
        play_quizzes(client, clock, headers, [YESTERDAY], score)
    clock.now += timedelta(days=1)

    entries = get_ranking(client, owner, league)["entries"]

    assert list_ranks(entries, "weeklyRank") == [("owner", 3), ("member", 1), ("third", 1)]


def test_list_has_no_rank_before_anyone_plays(client, owner, league):
    assert client.get("/leagues", headers=owner).json() == [
        league | {"rank": None, "playedCount": 0, "standings": []}
    ]


def test_list_gives_the_leaders_and_the_caller(client, owner, league, member):
    post_attempt(client, owner, score=2)
    for score in [1, 3, 4, 5]:
        post_attempt(client, create_member(client, league, f"scored_{score}"), score=score)

    [summary] = client.get("/leagues", headers=owner).json()

    assert (summary["rank"], summary["playedCount"], summary["memberCount"]) == (4, 5, 6)
    assert list_ranks(summary["standings"]) == [("scored_5", 1), ("scored_4", 2), ("owner", 4)]


def test_list_ranks_each_league_separately(client, owner, member):
    create_league(client, owner, "Team B")
    post_attempt(client, owner, score=2)
    post_attempt(client, member, score=3)

    summaries = client.get("/leagues", headers=owner).json()

    assert [(row["name"], row["rank"]) for row in summaries] == [("Team A", 2), ("Team B", 1)]


@pytest.mark.parametrize(("path", "expected"), [("/leagues", 3), ("/leagues/{id}/ranking", 1)])
def test_query_count_is_constant(client, session, owner, executed_statements, path, expected):
    for _ in range(3):
        league = create_league(client, owner)
        fill_league(session, league, 20)
    executed_statements.clear()

    client.get(path.format(**league), headers=owner).raise_for_status()

    assert len(executed_statements) == expected


@pytest.mark.parametrize("path", ["/users/me", "/leagues", "/leagues/{id}/ranking"])
def test_responses_hold_no_device_id(client, owner, league, path):
    post_attempt(client, owner)
    device_id = owner["X-Device-Id"].partition(";")[0]

    assert device_id not in client.get(path.format(**league), headers=owner).raise_for_status().text
