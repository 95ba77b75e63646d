"""Injects the faults under load, and waits for every process to recover."""

import asyncio
from collections.abc import Callable
from contextlib import suppress
from itertools import cycle
from time import monotonic, time
from typing import Any

import httpx

from faults.cluster import ShutdownMode
from faults.deployment import WORKER_NAMES, Deployment
from faults.stub_services import StubServices
from faults.workload import HISTORY_PATH, Workload

POLL_INTERVAL_SECONDS = 0.2
LOAD_SECONDS = 8
OUTAGE_SECONDS = 5
OUTAGE_START_SECOND = 58
CLOSES_FILE = b"asset_code,quote,date,close\nBTC,USD,2025-01-06,60000\n"


async def wait_until(is_satisfied: Callable[[], bool]) -> None:
    while not is_satisfied():  # noqa: ASYNC110
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


class Scenario:
    """No step has its own timeout. If the run times out, the last step printed has failed."""

    def __init__(
        self, deployment: Deployment, stubs: StubServices, client: httpx.AsyncClient
    ) -> None:
        self._deployment = deployment
        self._stubs = stubs
        self._client = client
        self._start_time = monotonic()
        self.workload = Workload(deployment, stubs, client)

    async def run_steps(self) -> None:
        workload, api_urls = self.workload, self._deployment.api_urls
        async with asyncio.TaskGroup() as group:
            tasks = [group.create_task(workload.publish_rates())]
            await self._wait_for_scheduler()
            await self._wait_for_new_snapshot()
            tasks += [group.create_task(workload.read_rates(url)) for url in api_urls]
            writers = []
            for installation, url in zip(workload.installations, cycle(api_urls)):
                tasks.append(group.create_task(installation.receive_events(url)))
                writers.append(group.create_task(workload.write_alerts(installation)))

            await asyncio.sleep(LOAD_SECONDS)
            await self._restart_database("fast")
            await self._kill_delivering_worker()
            # This outage spans the start of a minute, when the scheduler enqueues jobs.
            await asyncio.sleep((OUTAGE_START_SECOND - time()) % 60)
            await self._restart_database("immediate")
            workload.is_writing = False
            await asyncio.gather(*writers)
            await self._wait_for_websocket_events()
            await self._wait_for_new_history()
            await self._wait_for_scheduler()
            self._print_step("waiting for every notification and an empty outbox")
            await wait_until(workload.is_every_alert_delivered)
            await self._wait_for_replies("/health", lambda health: health["outboxDepth"] == 0)
            for task in tasks:
                task.cancel()
        self._print_step("recovered")

    async def _restart_database(self, mode: ShutdownMode) -> None:
        self._print_step(f"stopping PostgreSQL for {OUTAGE_SECONDS} s: {mode=}")
        await asyncio.to_thread(self._deployment.cluster.stop_server, mode)
        await asyncio.sleep(OUTAGE_SECONDS)
        await asyncio.to_thread(self._deployment.cluster.start_server)
        await self._wait_for_workers()
        await self._wait_for_new_snapshot()

    async def _kill_delivering_worker(self) -> None:
        self._print_step("killing the next worker that posts to the gateway")
        self._stubs.delivery_gate.clear()
        worker_name = await self._stubs.blocked_workers.get()
        self._deployment.kill_worker(worker_name)
        self._stubs.delivery_gate.set()
        await self._wait_for_new_snapshot()
        self._print_step(f"replacing {worker_name}, as a process supervisor would")
        self._deployment.start_worker(worker_name)
        await self._wait_for_workers()

    async def _wait_for_workers(self) -> None:
        self._print_step("waiting for each worker to run a job")
        self._stubs.active_workers.clear()
        await wait_until(lambda: self._stubs.active_workers == set(WORKER_NAMES))

    async def _wait_for_new_snapshot(self) -> None:
        self._print_step("waiting for a new snapshot in each API process")
        rate = float(self._stubs.rate)
        await self._wait_for_replies("/rates", lambda snapshot: snapshot["rates"]["MXN"] > rate)

    async def _wait_for_websocket_events(self) -> None:
        self._print_step("waiting for a new event on each WebSocket")
        installations = self.workload.installations
        for installation in installations:
            installation.event_count = 0
            await self.workload.create_next_alert(installation)
        await wait_until(lambda: all(installation.event_count for installation in installations))

    async def _wait_for_new_history(self) -> None:
        self._print_step("waiting for an upload to replace each cached history")
        response = await self._client.post(
            f"{self._deployment.api_urls[0]}/operator/closes",
            files={"file": CLOSES_FILE},
            headers={"Authorization": f"Bearer {self._deployment.operator_token}"},
        )
        response.raise_for_status()
        await self._wait_for_replies(HISTORY_PATH, lambda points: len(points) == 1)

    async def _wait_for_scheduler(self) -> None:
        self._print_step("waiting for a new scheduler heartbeat")
        wait_start_time = monotonic()

        def has_new_heartbeat(health: dict[str, Any]) -> bool:
            age_seconds = health["heartbeatAgeSeconds"]
            return age_seconds is not None and age_seconds + 1 < monotonic() - wait_start_time

        await self._wait_for_replies("/health", has_new_heartbeat)

    async def _wait_for_replies(self, path: str, is_expected: Callable[[Any], bool]) -> None:
        for api_url in self._deployment.api_urls:
            while True:
                with suppress(httpx.ConnectError):
                    response = await self._client.get(api_url + path)
                    if response.is_success and is_expected(response.json()):
                        break
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    def _print_step(self, description: str) -> None:
        print(f"{monotonic() - self._start_time:5.1f} s  {description}", flush=True)
