"""Starts server processes on loopback for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

from dev.paths import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120
SHUTDOWN_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class PythonProcess:
    popen: subprocess.Popen[bytes]
    log_path: Path

    def read_log(self) -> str:
        return self.log_path.read_text()


@dataclass(frozen=True)
class ServerProcess(PythonProcess):
    port: int

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_module(arguments: Sequence[str], environment: Mapping[str, str]) -> Iterator[PythonProcess]:
    """Run `python -m <arguments>` in the server directory until the block ends."""
    with NamedTemporaryFile(suffix=".log") as log_file:
        popen = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        try:
            yield PythonProcess(popen, Path(log_file.name))
        finally:
            popen.terminate()
            try:
                popen.wait(SHUTDOWN_TIMEOUT_SECONDS)
            finally:
                popen.kill()


@contextmanager
def run_server(arguments: Sequence[str], environment: Mapping[str, str]) -> Iterator[ServerProcess]:
    """Run a module that takes --host and --port, and wait until it accepts connections."""
    port = find_free_port()
    address_arguments = ["--host", LOOPBACK_HOST, "--port", str(port)]
    with run_module([*arguments, *address_arguments], environment) as process:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while not is_port_open(port):
            if process.popen.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"{arguments} did not open port {port}:\n{process.read_log()}")
            time.sleep(POLL_INTERVAL_SECONDS)
        yield ServerProcess(process.popen, process.log_path, port)
