"""Child processes for tests and the fault script."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]
KURSO_COMMAND = (str(Path(sys.executable).with_name("kurso")),)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    # macOS reports PermissionError for a group that holds only zombies.
    with suppress(ProcessLookupError, PermissionError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(
    command: Sequence[str], log_path: Path, environment: Mapping[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    """Runs `command` in its own process group, which is killed on exit."""
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        kill_process_group(process)
