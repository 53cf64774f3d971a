"""The default broker: tables that kombu's SQLAlchemy transport creates in our own database."""

from kombu.transport.sqlalchemy import Channel
from sqlalchemy import Boolean, column, delete, table
from sqlalchemy.orm import Session
from sqlalchemy.schema import CreateSchema

from firstchai.database.engine import CONNECT_TIMEOUT_SECONDS, replace_driver
from firstchai.database.locks import acquire_transaction_lock
from firstchai.jobs.job import QueueName
from firstchai.runtime import Runtime

SCHEMA_NAME = "broker"
"""Keeps kombu's tables apart from those that Alembic manages."""

MESSAGES_TABLE = table("kombu_message", column("visible", Boolean), schema=SCHEMA_NAME)


def build_database_broker_config(database_url: str) -> dict[str, object]:
    return {
        "broker_url": f"sqla+{replace_driver(database_url, 'postgresql+psycopg')}",
        # The transport passes these to create_engine.
        "broker_transport_options": {
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
            "execution_options": {"schema_translate_map": {None: SCHEMA_NAME}},
            "pool_pre_ping": True,
        },
    }


def create_broker_tables(runtime: Runtime, channel: Channel) -> None:
    """kombu creates tables and queues on first use, which fails in two processes at once."""
    with runtime.begin_transaction() as session:
        acquire_transaction_lock(session, name=SCHEMA_NAME)
        session.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
    # kombu has its own connection, which sees the schema only after the commit above.
    with runtime.begin_transaction() as session:
        acquire_transaction_lock(session, name=SCHEMA_NAME)
        for queue_name in QueueName:
            channel.queue_declare(queue_name.value)


def delete_consumed_messages(session: Session) -> None:
    """The transport only hides a message that a worker has taken."""
    session.execute(delete(MESSAGES_TABLE).where(~MESSAGES_TABLE.c.visible))
