"""Connections to PostgreSQL."""

from sqlalchemy import Engine, create_engine, make_url

CONNECT_TIMEOUT_SECONDS = 3
POOL_SIZE = 10
# Shorter than the app's 10 s request timeout, so that an overloaded worker answers 503.
POOL_TIMEOUT_SECONDS = 8


def replace_driver(database_url: str, driver_name: str) -> str:
    return make_url(database_url).set(drivername=driver_name).render_as_string(hide_password=False)


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        replace_driver(database_url, "postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Parameters hold push tokens and phone numbers, and exception messages reach the logs.
        hide_parameters=True,
    )
