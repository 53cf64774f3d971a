import sys

import typer

from firstchai.cli.context import exit_with_error, load_runtime
from firstchai.console.accounts.editors import create_editor, find_editor, normalise_email
from firstchai.console.errors import FormError

commands = typer.Typer(help="Manage console accounts.", no_args_is_help=True)


@commands.command("create")
def run_editor_creation(context: typer.Context, email: str) -> None:
    """Create an editor. Prompts for the password, or reads it from piped standard input."""
    runtime = load_runtime(context)
    email = _parse_email(email)
    password = _read_password()
    try:
        with runtime.begin_transaction() as session:
            create_editor(session, email=email, password=password, now=runtime.clock.get_now())
    except FormError as error:
        exit_with_error(error.message)
    typer.echo(f"Created {email}. Sign in at {runtime.settings.public_base_url}/console")


@commands.command("delete")
def run_editor_deletion(context: typer.Context, email: str) -> None:
    """Delete an editor and end their sign-ins. Their reviews and corrections stay."""
    with load_runtime(context).begin_transaction() as session:
        editor = find_editor(session, email=_parse_email(email))
        if editor is None:
            exit_with_error(f"no editor has the address {email}")
        session.delete(editor)
    typer.echo(f"Deleted {editor.email}.")


def _parse_email(text: str) -> str:
    try:
        return normalise_email(text)
    except ValueError:
        exit_with_error(f"{text!r} is not a valid email address")


def _read_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")
