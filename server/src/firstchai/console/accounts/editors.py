"""Editor accounts and their passwords."""

from datetime import datetime

from email_validator import EmailNotValidError, validate_email
from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.console.errors import FormError
from firstchai.console.models import Editor, SignIn

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256

# OWASP's parameters for Argon2id. The default of 64 MiB per hash would let a burst of sign-in
# requests exhaust a small server's memory.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


class EditorExistsError(FormError):
    message = "An editor with that address already exists."


def normalise_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter an email address, such as name@example.com.") from error


def create_editor(session: Session, *, email: str, password: str, now: datetime) -> Editor:
    """Raise ValueError for an invalid address, and FormError for a taken one or a weak password."""
    editor = session.scalar(
        insert(Editor)
        .values(
            email=normalise_email(email), password_hash=_hash_password(password), created_at=now
        )
        .on_conflict_do_nothing()
        .returning(Editor)
    )
    if editor is None:
        raise EditorExistsError
    return editor


def find_editor(session: Session, *, email: str) -> Editor | None:
    return session.scalar(select(Editor).where(Editor.email == normalise_email(email)))


def verify_password(editor: Editor | None, password: str) -> bool:
    """Takes as long without an editor, so that timing does not reveal which addresses exist."""
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    return password_context.verify(password, editor.password_hash if editor else None)


def change_password(session: Session, *, editor_id: int, password: str) -> None:
    """Also ends the editor's sign-ins and invalidates their reset links."""
    editor = session.get_one(Editor, editor_id, with_for_update=True)
    editor.password_hash = _hash_password(password)
    session.execute(delete(SignIn).where(SignIn.editor_id == editor_id))


def _hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise FormError(
            f"A password needs {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.",
            field_name="new_password",
        )
    return password_context.hash(password)
