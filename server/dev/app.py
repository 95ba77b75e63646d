"""The production API, with the additions that development needs."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_receipt_verifier import FakeReceiptVerifier
from kurso.app import create_app
from kurso.settings import Settings


def create_development_app(settings: Settings | None = None) -> FastAPI:
    app = create_app(settings, FakeReceiptVerifier())

    @app.post("/dev/refresh-rates", status_code=202, include_in_schema=False)
    def enqueue_rate_refresh() -> None:
        app.state.worker.send_task("refresh_rates")

    # The browser preview runs on another origin. Phones do not use CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
