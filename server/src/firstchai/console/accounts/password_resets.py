"""Reset links. Each is bound to the current password hash, so a change invalidates it."""

import hashlib
from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus

import structlog
from sqlalchemy.orm import Session

from firstchai.console.accounts.editors import find_editor
from firstchai.console.accounts.tokens import Audience, decode_subject, encode_token
from firstchai.console.models import Editor
from firstchai.errors import ApiError
from firstchai.mail import MailError, send_mail
from firstchai.rate_limits.service import FailureLimit, limit_failures
from firstchai.runtime import Runtime

RESET_LINK_LIFETIME = timedelta(hours=1)
CLIENT_LIMIT = FailureLimit("reset_client", max_failures=5, window=timedelta(hours=1))
ACCOUNT_LIMIT = FailureLimit("reset_account", max_failures=12, window=timedelta(hours=1))

logger = structlog.get_logger(__name__)


class InvalidResetLinkError(ApiError):
    status_code = HTTPStatus.GONE
    code = "INVALID_RESET_LINK"
    message = "A reset link works once, for one hour"


class CountedRequestError(Exception):
    """Makes limit_failures count a request, whether or not its address has an account."""


def count_reset_request(runtime: Runtime, *, email: str, client_address: str) -> None:
    """Raise RateLimitedError if the client or the address has asked too often."""
    subjects = {CLIENT_LIMIT: client_address, ACCOUNT_LIMIT: email}
    with (
        suppress(CountedRequestError),
        limit_failures(runtime, subjects=subjects, failure_type=CountedRequestError),
    ):
        raise CountedRequestError


def send_reset_link(runtime: Runtime, *, email: str) -> None:
    """Does nothing for an address without an account."""
    with runtime.begin_transaction() as session:
        editor = find_editor(session, email=email)
    if editor is None:
        return
    token = encode_token(
        runtime,
        audience=Audience.PASSWORD_RESET,
        subject=_compute_reset_subject(editor),
        expires_at=runtime.clock.get_now() + RESET_LINK_LIFETIME,
    )
    body = (
        "Choose a new password for the First Chai console. This link works once, for one hour.\n\n"
        f"{runtime.settings.public_base_url}/console/reset-password/{token}\n\n"
        "If you did not ask for it, ignore this mail. Your password stays the same."
    )
    try:
        send_mail(runtime.settings, recipient=email, subject="Reset your password", body=body)
    except MailError as error:
        logger.error("reset_mail_failed", editor_id=editor.id, error=str(error))


def lock_editor_for_reset(runtime: Runtime, session: Session, *, token: str) -> Editor:
    """The row lock lets only one of two simultaneous uses of a link succeed."""
    subject = decode_subject(runtime, audience=Audience.PASSWORD_RESET, token=token)
    if subject is None:
        raise InvalidResetLinkError
    editor = session.get(Editor, int(subject.partition(":")[0]), with_for_update=True)
    if editor is None or subject != _compute_reset_subject(editor):
        raise InvalidResetLinkError
    return editor


def _compute_reset_subject(editor: Editor) -> str:
    return f"{editor.id}:{hashlib.sha256(editor.password_hash.encode()).hexdigest()[:16]}"
