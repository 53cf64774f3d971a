"""`python -m firstchai_dev`: the real server, with stand-ins for every outside service."""

import logging
import signal
from types import FrameType
from typing import NoReturn

from firstchai.logs import configure_logging
from firstchai_dev.cli import cli

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def _exit_on_signal(signal_number: int, frame: FrameType | None) -> NoReturn:
    # After Ctrl-C the parent process also sends SIGTERM, which must not interrupt the clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    # Stopping the stand-ins cancels their open requests, each of which would log a traceback.
    logging.disable()
    raise SystemExit


def main() -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _exit_on_signal)
    configure_logging()
    logging.getLogger().setLevel(logging.WARNING)
    cli()


if __name__ == "__main__":
    main()
