import os
import secrets

import pytest

from firstchai.settings import Settings
from firstchai_dev.databases import create_temporary_database


@pytest.fixture(scope="module")
def production_environment():
    """The required variables, with an empty database, and none of the developer's settings."""
    inherited_variables = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields and name != "PYTHONPATH"
    }
    with create_temporary_database("firstchai_test") as database_url:
        yield inherited_variables | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": secrets.token_urlsafe(),
            "PUBLIC_BASE_URL": "https://firstchai.example.com",
        }
