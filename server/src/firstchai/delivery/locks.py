from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_transaction_lock(session: Session, *, name: str) -> None:
    """Wait for an advisory lock, and hold it until the session's transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
