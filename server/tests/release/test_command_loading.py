import subprocess
import sys

import pytest
from typer.testing import CliRunner

from firstchai.cli.main import MODULE_NAMES_BY_COMMAND, cli

LIST_MODULES_SCRIPT = """
import sys
from firstchai.cli.main import cli
cli(standalone_mode=False)
print(*sys.modules)
"""


@pytest.mark.parametrize("command", MODULE_NAMES_BY_COMMAND)
def test_every_listed_command_loads(command):
    assert CliRunner().invoke(cli, [command, "--help"]).exit_code == 0


@pytest.mark.parametrize("command", ["feeds", "markets", "stories"])
def test_diagnostic_does_not_import_the_server(command):
    output = subprocess.check_output(
        [sys.executable, "-c", LIST_MODULES_SCRIPT, command, "--help"], text=True
    )

    assert {"celery", "fastapi", "psycopg", "typer"} & set(output.split()) == {"typer"}
