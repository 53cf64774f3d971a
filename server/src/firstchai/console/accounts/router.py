from datetime import timedelta

from fastapi import APIRouter, Request, Response

from firstchai.api.dependencies import ClientAddressDependency, RuntimeDependency
from firstchai.console.accounts import sign_ins
from firstchai.console.accounts.dependencies import EditorDependency
from firstchai.console.accounts.editors import change_password
from firstchai.console.accounts.forms import ChangePasswordForm
from firstchai.console.accounts.responses import attach_sign_in
from firstchai.console.cookies import SIGN_IN_COOKIE, set_cookie
from firstchai.console.errors import FormError
from firstchai.console.forms.submission import SubmissionDependency
from firstchai.console.notices import Notice, redirect_with_notice
from firstchai.console.rendering import render_form
from firstchai.rate_limits.service import RateLimitedError

router = APIRouter()


@router.get("/account")
def show_account(request: Request) -> Response:
    return render_form(request, "accounts/account.html", ChangePasswordForm())


@router.post("/account")
def save_password(
    request: Request,
    runtime: RuntimeDependency,
    editor: EditorDependency,
    submission: SubmissionDependency,
    client_address: ClientAddressDependency,
) -> Response:
    form = ChangePasswordForm(submission.values)
    try:
        form.check_fields()
        sign_ins.authenticate_editor(
            runtime,
            email=editor.email,
            password=form.current_password.data,
            client_address=client_address,
        )
        with runtime.begin_transaction() as session:
            change_password(session, editor_id=editor.id, password=form.new_password.data)
            token = sign_ins.create_sign_in(runtime, session, editor_id=editor.id)
    except sign_ins.InvalidCredentialsError:
        mismatch = FormError("That isn’t your current password.", field_name="current_password")
        return render_form(request, "accounts/account.html", form, mismatch)
    except (FormError, RateLimitedError) as error:
        return render_form(request, "accounts/account.html", form, error)
    response = redirect_with_notice("/console/account", Notice.PASSWORD_CHANGED)
    return attach_sign_in(response, runtime.settings, token=token)


@router.post("/sign-out")
def sign_out(request: Request, runtime: RuntimeDependency) -> Response:
    sign_ins.delete_sign_in(runtime, token=request.cookies[SIGN_IN_COOKIE])
    response = redirect_with_notice("/console/sign-in", Notice.SIGNED_OUT)
    set_cookie(response, runtime.settings, name=SIGN_IN_COOKIE, value="", lifetime=timedelta())
    return response
