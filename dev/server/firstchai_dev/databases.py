"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from firstchai.database.engine import CONNECT_TIMEOUT_SECONDS, replace_driver

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=REPOSITORY_ROOT / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql:///firstchai_dev"


def _connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_driver(database_url, "postgresql"),
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it when the block ends."""
    server_url = DatabaseSettings().database_url
    name = f"{name_prefix}_{secrets.token_hex(4)}"
    database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_maintenance_database(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
