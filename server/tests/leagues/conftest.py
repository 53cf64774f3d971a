import pytest

from tests.factories.leagues import create_league, create_member
from tests.factories.users import create_device_headers


@pytest.fixture
def owner():
    return create_device_headers("owner")


@pytest.fixture
def league(client, owner):
    return create_league(client, owner)


@pytest.fixture
def member(client, league):
    return create_member(client, league)
