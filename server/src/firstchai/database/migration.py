"""Applies the Alembic migrations that ship inside the package."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine


def migrate_database(engine: Engine) -> None:
    config = _create_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def has_pending_migrations(engine: Engine) -> bool:
    """False for a schema that is newer than this package, as it is during a rolling upgrade."""
    with engine.connect() as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(_create_config()).walk_revisions()
    return any(script.down_revision == current_revision for script in scripts)


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "firstchai:migrations")
    return config
