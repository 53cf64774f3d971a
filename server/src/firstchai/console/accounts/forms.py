from wtforms import PasswordField
from wtforms.validators import InputRequired

from firstchai.console.accounts.editors import MIN_PASSWORD_LENGTH, normalise_email
from firstchai.console.forms.fields import EMAIL_INPUT, ConsoleForm, TextField

MAX_EMAIL_LENGTH = 254


class RequiredPasswordField(PasswordField):
    data: str
    validators = (InputRequired("Fill this in."),)


class EmailForm(ConsoleForm):
    email = TextField("Email", normalise_email, max_length=MAX_EMAIL_LENGTH, widget=EMAIL_INPUT)


class SignInForm(EmailForm):
    password = RequiredPasswordField("Password")


class NewPasswordForm(ConsoleForm):
    new_password = RequiredPasswordField(
        "New password", description=f"At least {MIN_PASSWORD_LENGTH} characters."
    )


class ChangePasswordForm(NewPasswordForm):
    current_password = RequiredPasswordField("Current password")
