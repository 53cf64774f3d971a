"""Runs the real worker and scheduler as child processes of the dev server."""

import os
import subprocess
import sys
import threading
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from pathlib import Path

from firstchai_dev.runtime import RuntimeConfig

PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[1]


@contextmanager
def start_job_process(command: str, config: RuntimeConfig) -> Iterator[subprocess.Popen[str]]:
    with subprocess.Popen(
        [sys.executable, "-m", "firstchai_dev.job_entry", command],
        stdin=subprocess.PIPE,
        text=True,
        env=os.environ | {"PYTHONPATH": str(PACKAGE_PARENT_DIRECTORY)},
        # Ctrl-C reaches only the parent, which then stops its children without their tracebacks.
        start_new_session=True,
    ) as process:
        try:
            print(config.model_dump_json(), file=process.stdin, flush=True)
            yield process
        finally:
            # Every job survives a kill, whereas SIGTERM would wait for a running build.
            process.kill()


class JobProcesses:
    """One thread may start the processes while another is stopping the server."""

    def __init__(self, commands: Sequence[str], config: RuntimeConfig) -> None:
        self._commands = commands
        self._config = config
        self._stack = ExitStack()
        self._lock = threading.Lock()
        self._is_stopped = False

    def start_processes(self) -> None:
        with self._lock:
            if self._is_stopped:
                return
            for command in self._commands:
                self._stack.enter_context(start_job_process(command, self._config))

    def stop_processes(self) -> None:
        with self._lock:
            self._is_stopped = True
            self._stack.close()
