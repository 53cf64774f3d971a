"""Alembic's entry point. migrate_database passes a connection; the alembic command does not."""

import os

from alembic import context
from sqlalchemy import Connection

from firstchai.database.engine import create_database_engine
from firstchai.database.metadata import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(os.environ["DATABASE_URL"]).begin() as new_connection:
        run_migrations(new_connection)
