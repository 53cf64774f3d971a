"""Applies the Alembic migrations that ship inside the package."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def migrate_database(engine: Engine) -> None:
    config = Config()
    config.set_main_option("script_location", "firstchai:migrations")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
