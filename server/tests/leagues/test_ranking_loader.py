import asyncio
import json
import threading

import pytest

from firstchai.leagues.errors import LeagueNotFoundError
from firstchai.leagues.ranking_loader import RankingLoader
from firstchai.leagues.responses import render_rankings
from firstchai.users.device import parse_device_header
from tests.factories.attempts import get_profile
from tests.factories.users import create_device_headers


@pytest.fixture
def load_ranking(runtime, league):
    loader = RankingLoader(runtime)

    async def load_parsed_ranking(headers):
        device = parse_device_header(headers["X-Device-Id"])
        return json.loads(await loader.load_ranking(league_id=league["id"], device=device))

    return load_parsed_ranking


def load_concurrently(load_ranking, *devices):
    async def gather_rankings():
        return await asyncio.gather(*map(load_ranking, devices), return_exceptions=True)

    return asyncio.run(gather_rankings())


def test_concurrent_requests_share_one_query(load_ranking, owner, member, executed_statements):
    executed_statements.clear()

    load_concurrently(load_ranking, owner, member)

    assert len(executed_statements) == 1


def test_each_member_of_a_batch_gets_their_own_user_id(client, load_ranking, owner, member):
    expected_ids = [get_profile(client, headers)["id"] for headers in (owner, member)]

    rankings = load_concurrently(load_ranking, owner, member)

    assert [ranking["userId"] for ranking in rankings] == expected_ids


def test_non_member_in_a_members_batch_is_refused(client, load_ranking, owner):
    non_member = create_device_headers()
    get_profile(client, non_member)

    results = load_concurrently(load_ranking, owner, non_member)

    assert [type(result) for result in results] == [dict, LeagueNotFoundError]


def test_request_never_shares_a_query_that_started_before_it(
    client, load_ranking, owner, league, monkeypatch
):
    has_queried, may_return = threading.Event(), threading.Event()

    def render_and_wait(*arguments, **options):
        rankings = render_rankings(*arguments, **options)
        has_queried.set()
        may_return.wait(timeout=10)
        return rankings

    async def load_around_rename():
        earlier_task = asyncio.create_task(load_ranking(owner))
        await asyncio.to_thread(has_queried.wait, timeout=10)
        client.patch(f"/leagues/{league['id']}", headers=owner, json={"name": "Team B"})
        later_task = asyncio.create_task(load_ranking(owner))
        may_return.set()
        return await asyncio.gather(earlier_task, later_task)

    monkeypatch.setattr("firstchai.leagues.ranking_loader.render_rankings", render_and_wait)

    rankings = asyncio.run(load_around_rename())

    assert [ranking["league"]["name"] for ranking in rankings] == ["Team A", "Team B"]
