"""Runs the server's commands as child processes."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

from tests.support.paths import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 30


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(0.05)


@contextmanager
def run_process(
    command: list[str], environment: dict[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run a script of the virtual environment, and terminate it afterwards."""
    executable = Path(sys.executable).with_name(command[0])
    with (
        log_path.open("wb") as log_file,
        subprocess.Popen(
            [executable, *command[1:]],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_uvicorn(factory: str, database_url: str, log_path: Path) -> Iterator[int]:
    """Serve `factory` on a free loopback port, and yield the port once it accepts connections."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port = listener.getsockname()[1]
    command = ["uvicorn", "--factory", factory, "--host", LOOPBACK_HOST, "--port", str(port)]
    with run_process(command, {"DATABASE_URL": database_url}, log_path):
        wait_until(lambda: is_listening(port))
        yield port


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0
