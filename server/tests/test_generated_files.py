import json
from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from firstchai.application import create_api
from firstchai.database.metadata import metadata

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_openapi_file_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_text()) == create_api().openapi()
