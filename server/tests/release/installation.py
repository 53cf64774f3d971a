"""Runs an installed `firstchai` command in its own process, as an operator does."""

import subprocess
from contextlib import contextmanager
from dataclasses import dataclass, replace
from pathlib import Path

import httpx2

from benchmarks.server_process import ServerProcess, find_free_port


class ReverseProxyTransport(httpx2.HTTPTransport):
    """Sends requests for the public HTTPS address to a loopback port."""

    def __init__(self, port):
        # uvicorn closes a connection after a 500 without announcing it.
        super().__init__(limits=httpx2.Limits(max_keepalive_connections=0))
        self._port = port

    def handle_request(self, request):
        url = request.url.copy_with(scheme="http", host="127.0.0.1", port=self._port)
        return super().handle_request(
            httpx2.Request(request.method, url, headers=request.headers, stream=request.stream)
        )


@dataclass(frozen=True)
class Installation:
    executable_path: Path
    working_directory: Path
    environment: dict[str, str]

    def add_settings(self, setting_values):
        variables = {name.upper(): str(value) for name, value in setting_values.items()}
        return replace(self, environment=self.environment | variables)

    def run_command(self, *arguments, standard_input=None):
        return subprocess.check_output(
            [self.executable_path, *arguments],
            cwd=self.working_directory,
            env=self.environment,
            input=standard_input,
            text=True,
        )

    @contextmanager
    def start_server(self):
        """Yield the server, and a client for its public address."""
        port = find_free_port()
        server = ServerProcess(f"http://127.0.0.1:{port}", self.working_directory / "server.log")
        command = [self.executable_path, "serve", f"--port={port}"]
        transport = ReverseProxyTransport(port)
        with (
            server.log_path.open("w") as log,
            subprocess.Popen(
                command, cwd=self.working_directory, env=self.environment, stdout=log, stderr=log
            ) as process,
            httpx2.Client(
                base_url=self.environment["PUBLIC_BASE_URL"], transport=transport
            ) as client,
        ):
            try:
                server.wait_for_workers(1)
                yield server, client
            finally:
                process.terminate()
