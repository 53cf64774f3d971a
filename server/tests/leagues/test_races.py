import random
from functools import partial

import pytest
from sqlalchemy import exists, select

from firstchai.leagues.models import League, Membership
from tests.concurrency import run_concurrently
from tests.factories.attempts import create_daily_quizzes, get_profile, post_attempt
from tests.factories.leagues import (
    create_league,
    delete_member,
    fill_league,
    get_ranking,
    post_join,
    post_league,
)
from tests.factories.users import create_device_headers


def create_shared_leagues(client, devices):
    """Each device owns one league and is a member of all the others."""
    leagues = [create_league(client, headers) for headers in devices]
    for headers in devices:
        for league in leagues:
            post_join(client, headers, league["code"]).raise_for_status()
    return leagues


def test_50_concurrent_joins_at_299_members_admit_one(client, session, owner, league):
    fill_league(session, league, 299)

    responses = run_concurrently(
        [partial(post_join, client, create_device_headers(), league["code"]) for _ in range(50)]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 49
    assert len(get_ranking(client, owner, league)["entries"]) == 300


def test_concurrent_joins_by_one_device_add_one_member(client, league):
    join_league = partial(post_join, client, create_device_headers(), league["code"])

    responses = run_concurrently([join_league] * 20)

    assert [response.json()["memberCount"] for response in responses] == [2] * 20


def test_concurrent_joins_and_creations_stop_at_10_leagues(client):
    headers = create_device_headers()
    codes = [create_league(client, create_device_headers())["code"] for _ in range(12)]
    joins = [partial(post_join, client, headers, code) for code in codes]

    responses = run_concurrently(joins + [partial(post_league, client, headers)] * 12)

    assert [response.status_code for response in responses].count(409) == 14
    assert len(client.get("/leagues", headers=headers).json()) == 10


def test_concurrent_deletion_of_every_member_deletes_their_leagues(client, session):
    devices = [create_device_headers() for _ in range(6)]
    create_shared_leagues(client, devices)

    responses = run_concurrently(
        [partial(client.delete, "/users/me", headers=headers) for headers in devices]
    )

    assert [response.status_code for response in responses] == [204] * 6
    assert session.scalars(select(League)).all() == []


@pytest.mark.parametrize("seed", range(4))
def test_mixed_concurrent_changes_neither_deadlock_nor_orphan_a_league(client, session, seed):
    generator = random.Random(seed)
    create_daily_quizzes(session)
    devices = [create_device_headers() for _ in range(6)]
    leagues = create_shared_leagues(client, devices)
    user_ids = [get_profile(client, headers)["id"] for headers in devices]
    calls = []
    for headers, league in zip(devices, leagues, strict=True):
        calls += [
            partial(post_join, client, headers, generator.choice(leagues)["code"]),
            partial(post_join, client, create_device_headers(), league["code"]),
            partial(delete_member, client, headers, generator.choice(leagues), league["ownerId"]),
            partial(delete_member, client, headers, league, generator.choice(user_ids)),
            partial(client.delete, f"/leagues/{league['id']}", headers=headers),
            partial(client.delete, "/users/me", headers=headers),
            partial(post_attempt, client, headers),
        ]

    responses = run_concurrently(generator.sample(calls, 30))

    assert {response.status_code for response in responses} <= {200, 204, 403, 404}
    is_owner_a_member = exists().where(
        Membership.league_id == League.id, Membership.user_id == League.owner_id
    )
    assert session.scalars(select(League).where(~is_owner_a_member)).all() == []
