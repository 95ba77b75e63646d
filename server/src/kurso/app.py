"""The FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from kurso.analytics.router import router as analytics_router
from kurso.assets.router import router as assets_router
from kurso.database import open_database
from kurso.errors import register_error_handlers
from kurso.health.router import router as health_router
from kurso.installations.router import router as installations_router
from kurso.legal.router import router as legal_router
from kurso.pubsub import run_subscribers
from kurso.rates.cache import SnapshotCache
from kurso.rates.repository import SNAPSHOT_CHANNEL
from kurso.rates.router import router as rates_router
from kurso.settings import Settings

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    rates_router,
    assets_router,
    installations_router,
    analytics_router,
    legal_router,
    health_router,
)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Creates the API. Without `settings`, they are read from the environment at start-up."""

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        app.state.settings = settings or Settings()
        async with open_database(app.state.settings) as session_factory:
            app.state.session_factory = session_factory
            app.state.snapshot_cache = SnapshotCache(session_factory)
            subscribers = {SNAPSHOT_CHANNEL: app.state.snapshot_cache}
            async with run_subscribers(app.state.settings, subscribers):
                yield

    app = FastAPI(
        title="Kurso",
        version=version("kurso"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
