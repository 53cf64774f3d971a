from http import HTTPStatus

from firstchai.errors import ApiError


class FormError(ApiError):
    """The route shows its form again, with the message beside field_name or above the fields."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "INVALID_FORM"
    message = "Check the marked fields."

    def __init__(self, message: str | None = None, *, field_name: str | None = None) -> None:
        super().__init__(message)
        self.field_name = field_name


class StalePageError(FormError):
    status_code = HTTPStatus.CONFLICT
    code = "STALE_PAGE"
    message = (
        "Nothing was saved, because this changed after you opened the page. "
        "Check the latest version here, then save again."
    )


class ActionUnavailableError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "ACTION_UNAVAILABLE"


def format_sentence(message: str) -> str:
    """The pipeline's messages start in lower case and have no full stop."""
    return f"{message[:1].upper()}{message[1:].rstrip('.')}."
