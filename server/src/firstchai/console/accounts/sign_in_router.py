"""The only console routes that work without a sign-in."""

import re
from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Request, Response
from fastapi.responses import RedirectResponse

from firstchai.api.dependencies import ClientAddressDependency, RuntimeDependency
from firstchai.console.accounts import password_resets
from firstchai.console.accounts.editors import change_password
from firstchai.console.accounts.forms import EmailForm, NewPasswordForm, SignInForm
from firstchai.console.accounts.responses import attach_sign_in
from firstchai.console.accounts.sign_ins import create_sign_in, sign_in
from firstchai.console.errors import FormError
from firstchai.console.forms.submission import SubmissionDependency
from firstchai.console.notices import Notice, redirect_with_notice
from firstchai.console.rendering import render_form, render_page
from firstchai.mail import is_mail_configured
from firstchai.rate_limits.service import RateLimitedError

CONSOLE_PATH_PATTERN = re.compile(r"/console/[!-~]*")

router = APIRouter()


@router.get("/sign-in")
def show_sign_in_form(request: Request) -> Response:
    return render_form(request, "accounts/sign_in.html", SignInForm())


@router.post("/sign-in")
def submit_sign_in_form(
    request: Request,
    runtime: RuntimeDependency,
    submission: SubmissionDependency,
    client_address: ClientAddressDependency,
) -> Response:
    form = SignInForm(submission.values)
    try:
        form.check_fields()
        token = sign_in(
            runtime,
            email=form.email.data,
            password=form.password.data,
            client_address=client_address,
        )
    except (FormError, RateLimitedError) as error:
        return render_form(request, "accounts/sign_in.html", form, error)
    next_path = request.query_params.get("next", "")
    if not CONSOLE_PATH_PATTERN.fullmatch(next_path):
        next_path = "/console/"
    response = RedirectResponse(next_path, HTTPStatus.SEE_OTHER)
    return attach_sign_in(response, runtime.settings, token=token)


@router.get("/forgot-password")
def show_reset_request_form(request: Request, runtime: RuntimeDependency) -> Response:
    if not is_mail_configured(runtime.settings):
        return render_page(request, "accounts/mail_unavailable.html", {})
    return render_form(request, "accounts/forgot_password.html", EmailForm())


@router.post("/forgot-password")
def request_reset_link(
    request: Request,
    runtime: RuntimeDependency,
    submission: SubmissionDependency,
    client_address: ClientAddressDependency,
    background_tasks: BackgroundTasks,
) -> Response:
    form = EmailForm(submission.values)
    email = form.email.data
    try:
        form.check_fields()
        password_resets.count_reset_request(runtime, email=email, client_address=client_address)
    except (FormError, RateLimitedError) as error:
        return render_form(request, "accounts/forgot_password.html", form, error)
    # After the response, so that its timing does not reveal whether the address has an account.
    background_tasks.add_task(password_resets.send_reset_link, runtime, email=email)
    return render_page(request, "accounts/reset_link_sent.html", {})


@router.get("/reset-password/{token}")
def show_reset_form(request: Request, runtime: RuntimeDependency, token: str) -> Response:
    with runtime.begin_transaction() as session:
        password_resets.lock_editor_for_reset(runtime, session, token=token)
    return render_form(request, "accounts/reset_password.html", NewPasswordForm())


@router.post("/reset-password/{token}")
def reset_password(
    request: Request, runtime: RuntimeDependency, submission: SubmissionDependency, token: str
) -> Response:
    form = NewPasswordForm(submission.values)
    try:
        with runtime.begin_transaction() as session:
            editor = password_resets.lock_editor_for_reset(runtime, session, token=token)
            form.check_fields()
            change_password(session, editor_id=editor.id, password=form.new_password.data)
            sign_in_token = create_sign_in(runtime, session, editor_id=editor.id)
    except FormError as error:
        return render_form(request, "accounts/reset_password.html", form, error)
    response = redirect_with_notice("/console/", Notice.PASSWORD_CHANGED)
    return attach_sign_in(response, runtime.settings, token=sign_in_token)
