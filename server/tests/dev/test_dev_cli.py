import os
import socket
import subprocess
import sys

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from firstchai_dev.cli import cli
from firstchai_dev.databases import REPOSITORY_ROOT
from firstchai_dev.storage import open_temporary_storage


def test_used_port_gives_one_line_with_the_fix():
    with socket.create_server(("127.0.0.1", 0)) as other_server:
        port = other_server.getsockname()[1]
        result = CliRunner().invoke(cli, env={"PORT": str(port)})

    assert (result.exit_code, result.output) == (
        1,
        f"error: port {port} is in use. Stop the process that holds it, or set PORT.\n",
    )


def test_unreachable_database_gives_one_line_with_the_fix():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{non_listening_socket.getsockname()[1]}/firstchai"
        result = CliRunner().invoke(cli, env={"PORT": "0", "DATABASE_URL": database_url})

    [line] = result.output.splitlines()
    assert line.startswith("error: cannot connect to PostgreSQL. Start it, or set DATABASE_URL.")


@pytest.mark.parametrize("database_url", ["localhost:5432/firstchai", "postgresql://localhost"])
def test_malformed_database_url_gives_one_line_with_the_format(database_url):
    result = CliRunner().invoke(cli, env={"PORT": "0", "DATABASE_URL": database_url})

    assert result.output == (
        "error: DATABASE_URL is invalid: must have the form postgresql://user:password@host/name\n"
    )


def test_temporary_storage_is_deleted_at_exit(session):
    with open_temporary_storage() as storage:
        (storage.directory / "episode.mp3").touch()

    assert not storage.directory.exists()
    assert storage.directory.name not in session.scalars(text("SELECT datname FROM pg_database"))


def test_sigterm_stops_the_server_with_exit_code_zero():
    variables = {"PORT": "0", "PYTHONPATH": str(REPOSITORY_ROOT / "dev/server")}
    command = [sys.executable, "-m", "firstchai_dev", "--temporary-database", "--seed-days=0"]
    with subprocess.Popen(
        command, env=os.environ | variables, stdout=subprocess.PIPE, text=True
    ) as process:
        next(line for line in process.stdout if line.startswith("API"))

        process.terminate()

        assert process.wait(timeout=60) == 0
