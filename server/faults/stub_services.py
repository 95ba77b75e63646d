"""A rate feed and a push gateway. Their paths name the worker that calls them."""

import asyncio
from collections import defaultdict
from datetime import UTC, datetime
from decimal import Decimal

from fastapi import FastAPI, Request


class StubServices:
    def __init__(self) -> None:
        self.rate = Decimal(17)
        self.active_workers: set[str] = set()
        # A redelivery repeats its event id, whereas a second firing has a new one.
        self.event_ids_by_alert_id: defaultdict[str, set[str]] = defaultdict(set)
        # While `delivery_gate` is clear, the gateway delivers nothing and withholds its reply.
        self.delivery_gate = asyncio.Event()
        self.delivery_gate.set()
        self.blocked_workers = asyncio.Queue[str]()
        self.app = FastAPI()
        self.app.get("/{worker_name}/feed")(self.get_feed)
        self.app.post("/{worker_name}/api/push")(self.accept_notifications)

    async def get_feed(self, worker_name: str) -> dict[str, object]:
        self.active_workers.add(worker_name)
        return {"date": datetime.now(UTC), "usd": {"mxn": str(self.rate)}}

    async def accept_notifications(self, worker_name: str, request: Request) -> dict[str, object]:
        self.active_workers.add(worker_name)
        notifications = (await request.json())["notifications"]
        if not self.delivery_gate.is_set():
            self.blocked_workers.put_nowait(worker_name)
            await self.delivery_gate.wait()
            return {"counts": 0, "logs": []}
        for notification in notifications:
            data = notification["data"]["body"]
            self.event_ids_by_alert_id[data["alertId"]].add(data["eventId"])
        return {"counts": len(notifications), "logs": []}
