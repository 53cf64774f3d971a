"""The dependencies that an entry point hands to routes, commands and tasks."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from httpx2 import BaseTransport
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from firstchai.clock import Clock, SystemClock
from firstchai.database.engine import create_database_engine
from firstchai.public_address_transport import PublicAddressTransport
from firstchai.settings import Settings


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: Engine
    clock: Clock
    page_transport: BaseTransport
    """Carries requests to URLs that a feed supplied: article pages, robots.txt and transcripts."""

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Yield a session that commits when the block ends and rolls back when it raises."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session

    @contextmanager
    def begin_snapshot(self) -> Iterator[Session]:
        """Yield a session for reads, whose queries all see the same committed state."""
        with self.begin_transaction() as session:
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            yield session


def create_runtime(settings: Settings) -> Runtime:
    return Runtime(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        clock=SystemClock(),
        page_transport=PublicAddressTransport(),
    )
