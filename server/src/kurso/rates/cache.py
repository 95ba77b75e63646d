"""Holds the latest snapshot's response in memory, so GET /rates runs no query."""

from kurso.database import SessionFactory
from kurso.decimals import PUBLISHED_PRECISION
from kurso.prepared_response import PreparedResponse
from kurso.rates.repository import get_latest_snapshot, get_snapshot_rates
from kurso.rates.schemas import RateSnapshot


class SnapshotCache:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self.response: PreparedResponse | None = None

    async def handle_connect(self) -> None:
        await self.reload_snapshot()

    async def handle_message(self, payload: str) -> None:
        await self.reload_snapshot()

    async def reload_snapshot(self) -> None:
        async with self._session_factory() as session:
            snapshot = await get_latest_snapshot(session)
            if snapshot is None:
                return
            rates = await get_snapshot_rates(session, snapshot.id)
        body = RateSnapshot(
            base="USD",
            rates={
                code: float(PUBLISHED_PRECISION.plus(rate.units_per_usd))
                for code, rate in rates.items()
            },
            published_at={code: rate.published_at for code, rate in rates.items()},
            fetched_at=snapshot.fetched_at,
            source="backend",
        )
        self.response = PreparedResponse(body.model_dump_json().encode())
