import pytest

from tests.factories.markets import serve_exchanges


@pytest.fixture
def exchanges(settings, clock):
    with serve_exchanges(settings, clock) as stand_in:
        yield stand_in


@pytest.fixture
def file_overrides(exchanges):
    """Maps a file name to the content served in its place; None removes the file."""
    overrides = {}
    load_default_file = exchanges.load_file
    exchanges.load_file = lambda file_name: overrides.get(file_name, load_default_file(file_name))
    return overrides
