"""The dev server's database, and the directory that holds that database's media and keys."""

import secrets
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import make_url

from firstchai_dev.databases import (
    REPOSITORY_ROOT,
    DatabaseSettings,
    create_database_if_missing,
    create_temporary_database,
)

DATA_DIRECTORY = REPOSITORY_ROOT / ".dev-data"


@dataclass(frozen=True)
class Storage:
    database_url: str
    directory: Path

    def get_or_create_secret_key(self) -> str:
        """The key is kept, so that an editor stays signed in across restarts."""
        key_path = self.directory / "secret-key"
        if not key_path.exists():
            key_path.write_text(secrets.token_hex(32))
        return key_path.read_text()


@contextmanager
def open_persistent_storage() -> Iterator[Storage]:
    database_url = DatabaseSettings().database_url
    create_database_if_missing(database_url)
    yield _create_storage(database_url)


@contextmanager
def open_temporary_storage() -> Iterator[Storage]:
    """Yield a new database and directory, and delete both when the block ends."""
    with create_temporary_database("firstchai_temporary") as database_url:
        storage = _create_storage(database_url)
        try:
            yield storage
        finally:
            shutil.rmtree(storage.directory)


def _create_storage(database_url: str) -> Storage:
    directory = DATA_DIRECTORY / str(make_url(database_url).database)
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    return Storage(database_url, directory)
