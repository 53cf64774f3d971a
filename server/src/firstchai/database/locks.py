"""PostgreSQL advisory locks, which the server releases when their holder dies."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session


@contextmanager
def try_advisory_lock(engine: Engine, name: str) -> Iterator[bool]:
    """Yield whether the lock was acquired, without waiting, and hold it until the block ends."""
    with engine.begin() as connection:
        lock_key = func.hashtextextended(name, 0)
        yield connection.execute(select(func.pg_try_advisory_xact_lock(lock_key))).scalar_one()


def acquire_transaction_lock(session: Session, *, name: str) -> None:
    """Wait for an advisory lock, and hold it until the session's transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
