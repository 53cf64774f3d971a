class ModelError(Exception):
    """The language model gave no usable reply."""


class ModelUnavailableError(ModelError):
    """The server is unconfigured, unreachable or broken, so other requests would fail too."""


class ModelRequestError(ModelError):
    """This request failed, but a request with another prompt may succeed."""
