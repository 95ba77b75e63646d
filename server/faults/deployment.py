"""Two API processes, two workers and the scheduler, started with the operator's commands."""

import secrets
import subprocess
from contextlib import ExitStack
from pathlib import Path
from typing import Literal

from dev.processes import KURSO_COMMAND, find_free_port, kill_process_group, run_process
from faults.cluster import COMMAND_TIMEOUT_SECONDS, run_cluster
from kurso.settings import Settings

WORKER_NAMES = ("worker-0", "worker-1")

Broker = Literal["postgresql", "redis"]


class Deployment:
    """Closing `stack` stops every process and deletes the cluster."""

    def __init__(
        self, stack: ExitStack, log_directory: Path, broker: Broker, stub_url: str
    ) -> None:
        self._stack = stack
        self._log_directory = log_directory
        self._stub_url = stub_url
        self._process_by_name: dict[str, subprocess.Popen[bytes]] = {}
        # Cleared, so that no process reaches a service of the caller's environment.
        self._environment = {name.upper(): "" for name in Settings.model_fields}

        self.cluster = stack.enter_context(run_cluster())
        self.operator_token = secrets.token_hex()
        broker_url = self._start_redis() if broker == "redis" else None
        self.settings = Settings(database_url=self.cluster.url, broker_url=broker_url)
        self._environment |= {
            "DATABASE_URL": self.cluster.url,
            "BROKER_URL": broker_url or "",
            "OPERATOR_TOKEN": self.operator_token,
        }
        self._migrate_database()
        self.api_urls = [self._start_api(name) for name in ("api-0", "api-1")]
        self._start_process("scheduler", [*KURSO_COMMAND, "scheduler"])
        for name in WORKER_NAMES:
            self.start_worker(name)

    def start_worker(self, name: str) -> None:
        self._start_process(
            name,
            [*KURSO_COMMAND, "worker", "--concurrency=2", f"--hostname={name}"],
            RATE_FEED_URLS=f"{self._stub_url}/{name}/feed",
            PUSH_GATEWAY_URL=f"{self._stub_url}/{name}",
        )

    def kill_worker(self, name: str) -> None:
        kill_process_group(self._process_by_name.pop(name))

    def count_exited_processes(self) -> int:
        return sum(process.poll() is not None for process in self._process_by_name.values())

    def _start_redis(self) -> str:
        port = str(find_free_port())
        options = ["--bind", "127.0.0.1", "--port", port, "--save", ""]
        self._start_process("redis", ["redis-server", *options, "--dir", str(self._log_directory)])
        return f"redis://127.0.0.1:{port}/0"

    def _migrate_database(self) -> None:
        log_path = self._log_directory / "migrate.log"
        with run_process([*KURSO_COMMAND, "migrate"], log_path, self._environment) as process:
            if process.wait(COMMAND_TIMEOUT_SECONDS) != 0:
                raise RuntimeError(f"migration failed: log_path={log_path}")

    def _start_api(self, name: str) -> str:
        port = find_free_port()
        self._start_process(name, [*KURSO_COMMAND, "api", f"--port={port}"])
        return f"http://127.0.0.1:{port}"

    def _start_process(self, name: str, command: list[str], **environment: str) -> None:
        log_path = self._log_directory / f"{name}.log"
        self._process_by_name[name] = self._stack.enter_context(
            run_process(command, log_path, self._environment | environment)
        )
