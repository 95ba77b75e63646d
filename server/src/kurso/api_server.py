"""Runs the API on Uvicorn."""

import uvicorn
from fastapi import FastAPI

from kurso.app import create_app
from kurso.logs import configure_logging

MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 15
# Uvicorn's default of 5 kills a process that is still importing on a busy machine, repeatedly.
PROCESS_RESPONSE_TIMEOUT_SECONDS = 120


def create_production_app() -> FastAPI:
    """Runs in each API process. Uvicorn spawns them, so they inherit no logging configuration."""
    configure_logging()
    return create_app()


def serve_api(factory_path: str, host: str, port: int, process_count: int = 1) -> None:
    uvicorn.run(
        factory_path,
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Events are small and rare, and a compression context costs memory per connection.
        ws_per_message_deflate=False,
        timeout_worker_healthcheck=PROCESS_RESPONSE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
