from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from firstchai_dev.server import ServerOptions, open_dev_server
from firstchai_dev.storage import Storage
from tests.clock import NOW


@pytest.fixture
def start_dev_server(settings, engine, tmp_path, monkeypatch):
    """Ignores the developer's .env, which may name a real language model."""
    monkeypatch.setattr("firstchai_dev.runtime.ENV_FILE_PATH", None)
    with ExitStack() as stack:

        def start_server(**overrides):
            defaults = {"public_base_url": "http://localhost:8000", "seed_day_count": 0, "now": NOW}
            options = ServerOptions(**(defaults | overrides))
            storage = Storage(settings.database_url, tmp_path)
            return stack.enter_context(open_dev_server(storage, options))

        yield start_server


@pytest.fixture
def dev_server(start_dev_server):
    return start_dev_server()


@pytest.fixture
def create_dev_client():
    return lambda server, host="127.0.0.1": TestClient(server.application, client=(host, 50000))


@pytest.fixture
def dev_client(dev_server, create_dev_client):
    return create_dev_client(dev_server)
