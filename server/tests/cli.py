from unittest.mock import patch

from typer.testing import CliRunner

from firstchai.cli.main import cli


def invoke_command(runtime, *arguments):
    # The real configuration would leave later tests logging to this runner's closed stream.
    with patch("firstchai.cli.context.configure_logging"):
        return CliRunner().invoke(cli, arguments, obj=lambda: runtime, catch_exceptions=False)
