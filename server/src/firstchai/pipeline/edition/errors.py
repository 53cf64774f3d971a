class EditionBuildError(Exception):
    """The edition was not published. The message names the cause for an operator."""


class BuildInProgressError(EditionBuildError):
    """Another process holds the lock for this edition."""
