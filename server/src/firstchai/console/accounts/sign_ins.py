"""Checks credentials, and starts, finds and ends sign-ins."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from firstchai.console.accounts.editors import find_editor, verify_password
from firstchai.console.accounts.tokens import Audience, decode_subject, encode_token
from firstchai.console.errors import FormError
from firstchai.console.models import Editor, SignIn
from firstchai.rate_limits.service import FailureLimit, limit_failures
from firstchai.runtime import Runtime

SIGN_IN_LIFETIME = timedelta(days=30)

# One client reaches its own limit first, so it cannot lock an editor out.
CLIENT_LIMIT = FailureLimit("sign_in_client", max_failures=10, window=timedelta(minutes=15))
ACCOUNT_LIMIT = FailureLimit("sign_in_account", max_failures=30, window=timedelta(minutes=15))


class InvalidCredentialsError(FormError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "INVALID_CREDENTIALS"
    message = "That email and password don’t match."


def authenticate_editor(
    runtime: Runtime, *, email: str, password: str, client_address: str
) -> Editor:
    subjects = {CLIENT_LIMIT: client_address, ACCOUNT_LIMIT: email}
    with limit_failures(runtime, subjects=subjects, failure_type=InvalidCredentialsError):
        with runtime.begin_transaction() as session:
            editor = find_editor(session, email=email)
        if not verify_password(editor, password) or editor is None:
            raise InvalidCredentialsError
    return editor


def sign_in(runtime: Runtime, *, email: str, password: str, client_address: str) -> str:
    """Return the token of a new sign-in."""
    editor = authenticate_editor(
        runtime, email=email, password=password, client_address=client_address
    )
    with runtime.begin_transaction() as session:
        # A password change that commits during the check must end this sign-in too.
        current_editor = session.get(Editor, editor.id, with_for_update=True)
        if current_editor is None or current_editor.password_hash != editor.password_hash:
            raise InvalidCredentialsError
        return create_sign_in(runtime, session, editor_id=editor.id)


def create_sign_in(runtime: Runtime, session: Session, *, editor_id: int) -> str:
    """Return its token."""
    now = runtime.clock.get_now()
    session.execute(delete(SignIn).where(SignIn.editor_id == editor_id, SignIn.expires_at <= now))
    row = SignIn(id=uuid4(), editor_id=editor_id, expires_at=now + SIGN_IN_LIFETIME)
    session.add(row)
    return encode_token(
        runtime, audience=Audience.SIGN_IN, subject=str(row.id), expires_at=row.expires_at
    )


def find_signed_in_editor(runtime: Runtime, *, token: str) -> Editor | None:
    sign_in_id = decode_subject(runtime, audience=Audience.SIGN_IN, token=token)
    if sign_in_id is None:
        return None
    with runtime.begin_transaction() as session:
        return session.scalar(select(Editor).join(SignIn).where(SignIn.id == UUID(sign_in_id)))


def delete_sign_in(runtime: Runtime, *, token: str) -> None:
    if sign_in_id := decode_subject(runtime, audience=Audience.SIGN_IN, token=token):
        with runtime.begin_transaction() as session:
            session.execute(delete(SignIn).where(SignIn.id == UUID(sign_in_id)))
