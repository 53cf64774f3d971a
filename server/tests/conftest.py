from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from httpx2 import MockTransport, Response
from sqlalchemy import event
from sqlalchemy.orm import Session

from firstchai.application import create_application
from firstchai.database.engine import create_database_engine
from firstchai.database.metadata import metadata
from firstchai.database.migration import migrate_database
from firstchai.runtime import Runtime
from firstchai.settings import Settings
from firstchai_dev.databases import create_temporary_database
from tests.clock import FrozenClock, wait_until


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("firstchai_test") as url:
        yield url


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """Tests commit for real, so every table is emptied before each one."""
    statements = [f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables)]
    with migrated_engine.begin() as connection:
        connection.exec_driver_sql("; ".join(statements))
    return migrated_engine


@pytest.fixture
def settings(database_url, tmp_path, monkeypatch):
    """Independent of the developer's environment. A test assigns the fields that it needs."""
    for field_name in Settings.model_fields.keys() - {"database_url"}:
        monkeypatch.delenv(field_name.upper(), raising=False)
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key="test-secret-0123456789-abcdefghijklmnop",
        public_base_url="https://firstchai.example.com",
        media_directory=tmp_path / "media",
    )


@pytest.fixture(autouse=True)
def skip_logging_configuration(monkeypatch):
    """A command would otherwise leave later tests logging to its runner's closed stream."""
    monkeypatch.setattr("firstchai.cli.context.configure_logging", lambda: None)


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def page_transport():
    return MockTransport(lambda request: Response(404))


@pytest.fixture
def runtime(settings, engine, clock, page_transport):
    return Runtime(settings=settings, engine=engine, clock=clock, page_transport=page_transport)


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def start_client(runtime):
    """Each call starts a separate application, as another worker process would."""

    @contextmanager
    def start_application():
        application = create_application(runtime)
        with TestClient(application, base_url=runtime.settings.public_base_url) as client:
            wait_until(lambda: application.state.change_listener.is_connected)
            yield client

    return start_application


@pytest.fixture
def client(start_client):
    with start_client() as client:
        yield client


@pytest.fixture
def executed_statements(engine):
    """The SQL statements that the engine has run. Clear it before the call under test."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
