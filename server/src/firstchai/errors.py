"""The base class of errors that the API reports as {code, message}."""

from http import HTTPStatus


class ApiError(Exception):
    """Subclasses set status_code, code and a default message. Readers see the message."""

    status_code: HTTPStatus
    code: str
    message: str

    def __init__(self, message: str | None = None, headers: dict[str, str] | None = None) -> None:
        self.message = message or self.message
        self.headers = headers
        super().__init__(self.message)
