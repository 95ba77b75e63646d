"""One simulated copy of the app. It retries a refused request, as the app's sync queue does."""

import asyncio
import json
from collections import Counter
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from itertools import cycle
from uuid import uuid4

import httpx
from websockets import connect

RETRY_DELAY_SECONDS = 0.5


class SimulatedInstallation:
    def __init__(self, client: httpx.AsyncClient, api_urls: list[str]) -> None:
        self._client = client
        self._api_urls = cycle(api_urls)
        self._install_id = str(uuid4())
        self.expected_firings_by_alert_id: dict[str, int] = {}
        self.count_by_status = Counter[int]()
        self.event_count = 0

    async def send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        """Alternates between the API processes. Any error other than 503 raises."""
        while True:
            response = await self._client.request(
                method,
                next(self._api_urls) + path,
                json=body,
                headers={"X-Install-Id": self._install_id},
            )
            self.count_by_status[response.status_code] += 1
            if response.status_code != 503:
                return response.raise_for_status()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def register_device(self) -> None:
        push = {"token": uuid4().hex, "platform": "ios"}
        body = {"language": "en", "timeZone": "UTC", "push": push}
        await self.send_request("PUT", "/installation", body)

    async def create_daily_alert(self, delay: timedelta) -> None:
        await self._create_alert(type="daily", timeOfDay=f"{datetime.now(UTC) + delay:%H:%M}")

    async def create_once_alert(self, target_rate: Decimal) -> None:
        await self._create_alert(type="once", direction="above", targetRate=str(target_rate))

    async def get_stored_alert_ids(self) -> set[str]:
        return {alert["id"] for alert in (await self.send_request("GET", "/alerts")).json()}

    async def receive_events(self, api_url: str) -> None:
        async with connect(api_url.replace("http", "ws") + "/events", proxy=None) as websocket:
            await websocket.send(
                json.dumps({"type": "authenticate", "installId": self._install_id})
            )
            while True:
                if json.loads(await websocket.recv())["type"] == "alertFired":
                    self.event_count += 1

    async def _create_alert(self, **rule: str) -> None:
        body = {"id": str(uuid4()), "state": "active", "base": "USD", "quote": "MXN", **rule}
        alert = (await self.send_request("POST", "/alerts", body)).json()
        # The rate only rises, so a target that it passed during the retries is never crossed.
        self.expected_firings_by_alert_id[alert["id"]] = 0 if alert["isTargetPassed"] else 1
