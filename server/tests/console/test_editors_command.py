import pytest
from typer.testing import CliRunner

from firstchai.cli.main import cli
from tests.factories.editors import EMAIL, PASSWORD, is_signed_in, sign_in


@pytest.fixture
def run_command(runtime):
    def run_editors_command(*arguments, stdin=f"{PASSWORD}\n"):
        return CliRunner().invoke(cli, ["editors", *arguments], input=stdin, obj=lambda: runtime)

    return run_editors_command


def test_created_editor_can_sign_in(run_command, client):
    result = run_command("create", "Meera@Example.com")
    sign_in(client)

    assert result.stdout == f"Created {EMAIL}. Sign in at https://firstchai.example.com/console\n"
    assert is_signed_in(client)


@pytest.mark.parametrize(
    ("email", "stdin", "expected"),
    [
        (EMAIL.upper(), PASSWORD, "An editor with that address already exists."),
        ("rohan", PASSWORD, "'rohan' is not a valid email address"),
        ("rohan@example.com", "", "A password needs 12 to 256 characters."),
    ],
)
def test_refused_creation_names_the_cause(run_command, editor, email, stdin, expected):
    result = run_command("create", email, stdin=stdin)
    assert (result.exit_code, result.stderr) == (1, f"error: {expected}\n")


def test_deletion_ends_the_editors_sign_ins(run_command, editor_client):
    run_command("delete", EMAIL)
    assert not is_signed_in(editor_client)


def test_deletion_of_an_unknown_address_fails(run_command):
    result = run_command("delete", EMAIL)
    assert (result.exit_code, result.stderr) == (1, f"error: no editor has the address {EMAIL}\n")
