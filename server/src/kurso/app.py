"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI

from kurso.alerts.router import router as alerts_router
from kurso.analytics.router import router as analytics_router
from kurso.assets.router import router as assets_router
from kurso.body_limit import BodyLimitMiddleware
from kurso.clock import Clock, get_system_time
from kurso.database import open_database
from kurso.entitlements.app_store import AppStoreVerifier
from kurso.entitlements.router import router as entitlements_router
from kurso.entitlements.verifier import ReceiptVerifier
from kurso.errors import register_error_handlers
from kurso.events.alert_relay import AlertRelay
from kurso.events.hub import EVENT_CHANNEL, EventHub
from kurso.events.router import router as events_router
from kurso.health.router import router as health_router
from kurso.history.cache import HistoryCache
from kurso.history.repository import CLOSES_CHANNEL
from kurso.history.router import router as history_router
from kurso.history.uploads.router import MAX_UPLOAD_BYTES, UPLOAD_PATH
from kurso.history.uploads.router import router as uploads_router
from kurso.installations.router import router as installations_router
from kurso.legal.router import router as legal_router
from kurso.notifications.repository import OUTBOX_CHANNEL
from kurso.openapi import KursoApi
from kurso.pubsub import run_subscribers
from kurso.rates.cache import SnapshotCache
from kurso.rates.repository import SNAPSHOT_CHANNEL
from kurso.rates.router import router as rates_router
from kurso.settings import Settings
from kurso.worker import create_worker

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    rates_router,
    history_router,
    assets_router,
    alerts_router,
    entitlements_router,
    events_router,
    installations_router,
    analytics_router,
    legal_router,
    health_router,
    uploads_router,
)

logger = structlog.get_logger()


def create_app(
    settings: Settings | None = None,
    receipt_verifier: ReceiptVerifier | None = None,
    clock: Clock = get_system_time,
) -> FastAPI:
    """Creates the API. Without `settings`, they are read from the environment at start-up."""

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        app.state.settings = settings or Settings()
        app.state.receipt_verifier = receipt_verifier or AppStoreVerifier(app.state.settings)
        app.state.clock = clock
        app.state.worker = create_worker(app.state.settings)
        async with open_database(app.state.settings) as session_factory:
            app.state.session_factory = session_factory
            app.state.snapshot_cache = SnapshotCache(session_factory)
            app.state.history_cache = HistoryCache(session_factory)
            app.state.event_hub = EventHub()
            subscribers = {
                SNAPSHOT_CHANNEL: app.state.snapshot_cache,
                CLOSES_CHANNEL: app.state.history_cache,
                OUTBOX_CHANNEL: AlertRelay(session_factory, app.state.event_hub),
                # Last, so that its `ready` event follows every LISTEN.
                EVENT_CHANNEL: app.state.event_hub,
            }
            async with run_subscribers(app.state.settings, subscribers):
                logger.info("api_started")
                yield

    app = KursoApi(
        title="Kurso",
        version=version("kurso"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={UPLOAD_PATH: MAX_UPLOAD_BYTES})
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
