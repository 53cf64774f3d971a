from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request

from firstchai.api.dependencies import RuntimeDependency
from firstchai.console.accounts.sign_ins import find_signed_in_editor
from firstchai.console.cookies import SIGN_IN_COOKIE
from firstchai.console.models import Editor
from firstchai.errors import ApiError


class SignInRequiredError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "SIGN_IN_REQUIRED"
    message = "Nothing was saved. Sign in and try again"


def require_editor(request: Request, runtime: RuntimeDependency) -> Editor:
    editor = find_signed_in_editor(runtime, token=request.cookies.get(SIGN_IN_COOKIE, ""))
    if editor is None:
        raise SignInRequiredError
    request.state.editor = editor
    return editor


EditorDependency = Annotated[Editor, Depends(require_editor)]
