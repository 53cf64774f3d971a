"""Runs a `firstchai` command on the RuntimeConfig in the first line of standard input."""

import logging
import os
import sys
import threading
import warnings

from celery.exceptions import SecurityWarning

from firstchai.cli.main import cli
from firstchai_dev.runtime import RuntimeConfig, create_dev_runtime


def _exit_with_parent() -> None:
    """Standard input closes when the parent process ends, even if it is killed."""
    while os.read(sys.stdin.fileno(), 1):
        pass
    os._exit(0)


def main() -> None:
    config = RuntimeConfig.model_validate_json(sys.stdin.readline())
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    logging.disable(logging.INFO)
    # Celery warns about running as root, which is usual in a development container.
    warnings.simplefilter("ignore", SecurityWarning)
    cli(obj=lambda: create_dev_runtime(config))


if __name__ == "__main__":
    main()
