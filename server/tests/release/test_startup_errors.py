import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from firstchai.cli.main import cli
from firstchai.database.engine import create_database_engine
from firstchai.database.migration import has_pending_migrations, migrate_database
from firstchai_dev.databases import create_temporary_database


@pytest.fixture
def run_command(production_environment, settings, tmp_path, monkeypatch):
    """Runs where there is no .env file."""
    monkeypatch.chdir(tmp_path)

    def invoke_cli(command, **variables):
        result = CliRunner().invoke(cli, command, env=production_environment | variables)
        return result.exit_code, result.output

    return invoke_cli


def test_serve_refuses_a_missing_secret(run_command):
    assert run_command("serve", SECRET_KEY=None) == (
        1,
        "error: invalid settings: SECRET_KEY: Field required\n",
    )


@pytest.mark.parametrize("secret", ["change-me", "changeme" * 8])
def test_serve_refuses_a_weak_secret(run_command, secret):
    assert run_command("serve", SECRET_KEY=secret) == (
        1,
        "error: invalid settings: SECRET_KEY: must be at least 32 random characters; "
        "generate one with `openssl rand -hex 32`\n",
    )


@pytest.mark.parametrize(
    "command",
    [
        "serve",
        "worker",
        "scheduler",
        "editions build",
        "voices build",
        "editors delete a@example.com",
    ],
)
def test_unmigrated_database_gives_one_line_with_the_fix(run_command, command):
    assert run_command(command) == (
        1,
        "error: the database at DATABASE_URL is not up to date; run `firstchai migrate`\n",
    )


@pytest.mark.parametrize("command", ["serve", "migrate"])
def test_unreachable_database_gives_one_line(run_command, tmp_path, command):
    _, output = run_command(command, DATABASE_URL=f"postgresql:///firstchai?host={tmp_path}")

    [line] = output.splitlines()
    assert line.startswith("error: the database at DATABASE_URL is unavailable: ")


def test_schema_from_a_newer_release_needs_no_migration():
    with create_temporary_database("firstchai_test") as database_url:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        with engine.begin() as connection:
            connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))

        is_pending = has_pending_migrations(engine)
        engine.dispose()

    assert not is_pending
