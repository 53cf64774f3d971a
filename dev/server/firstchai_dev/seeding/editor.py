"""The console's test login."""

from contextlib import suppress

from firstchai.console.accounts.editors import EditorExistsError, create_editor
from firstchai.runtime import Runtime

EDITOR_EMAIL = "editor@example.com"
EDITOR_PASSWORD = "first-chai-dev-login"


def seed_editor(runtime: Runtime) -> None:
    now = runtime.clock.get_now()
    with suppress(EditorExistsError), runtime.begin_transaction() as session:
        create_editor(session, email=EDITOR_EMAIL, password=EDITOR_PASSWORD, now=now)
