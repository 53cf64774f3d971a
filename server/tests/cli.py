from typer.testing import CliRunner

from firstchai.cli.main import cli


def invoke_command(runtime, *arguments):
    return CliRunner().invoke(cli, arguments, obj=lambda: runtime, catch_exceptions=False)
