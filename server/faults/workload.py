"""The mixed load: a rising rate, alert writes, reads and WebSocket connections."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from decimal import Decimal

import httpx
from kombu.exceptions import OperationalError

from faults.deployment import Deployment
from faults.installation import SimulatedInstallation
from faults.stub_services import StubServices
from kurso.worker import create_worker

INSTALLATION_COUNT = 20
MAX_ALERTS_PER_INSTALLATION = 90
WRITE_INTERVAL_SECONDS = 1
READ_INTERVAL_SECONDS = 0.02
# Not a multiple of the database broker's polling interval, so both workers receive jobs.
REFRESH_INTERVAL_SECONDS = 1.7
RATE_STEP = Decimal("0.01")
HISTORY_PATH = "/history?asset=BTC&quote=USD&range=All"


class Workload:
    def __init__(
        self, deployment: Deployment, stubs: StubServices, client: httpx.AsyncClient
    ) -> None:
        self._stubs = stubs
        self._client = client
        self._worker = create_worker(deployment.settings)
        self.installations = [
            SimulatedInstallation(client, deployment.api_urls) for _ in range(INSTALLATION_COUNT)
        ]
        self.is_writing = True
        self.rate_request_count = 0

    async def publish_rates(self) -> None:
        while True:
            self._stubs.rate += RATE_STEP
            # The database broker is unreachable while PostgreSQL is stopped.
            with suppress(OperationalError):
                await asyncio.to_thread(self._worker.send_task, "refresh_rates")
            await asyncio.sleep(REFRESH_INTERVAL_SECONDS)

    async def read_rates(self, api_url: str) -> None:
        """Raises at the first reply that is not a snapshot."""
        while True:
            (await self._client.get(f"{api_url}/rates")).raise_for_status()
            self.rate_request_count += 1
            await asyncio.sleep(READ_INTERVAL_SECONDS)

    async def write_alerts(self, installation: SimulatedInstallation) -> None:
        await installation.register_device()
        await installation.create_daily_alert(timedelta(seconds=75))
        for _ in range(MAX_ALERTS_PER_INSTALLATION):
            if not self.is_writing:
                return
            await self.create_next_alert(installation)
            await installation.send_request("GET", "/alerts")
            await installation.send_request("GET", HISTORY_PATH)
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def create_next_alert(self, installation: SimulatedInstallation) -> None:
        await installation.create_once_alert(self._stubs.rate + 3 * RATE_STEP)

    def is_every_alert_delivered(self) -> bool:
        return all(
            len(self._stubs.event_ids_by_alert_id[alert_id]) >= expected_count
            for installation in self.installations
            for alert_id, expected_count in installation.expected_firings_by_alert_id.items()
        )
