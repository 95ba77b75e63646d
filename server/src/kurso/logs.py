"""Writes the records of the server and of its libraries to stderr, one JSON object a line."""

import logging

import structlog
from structlog.stdlib import ProcessorFormatter
from structlog.typing import Processor

JSON_RENDERER = structlog.processors.JSONRenderer()


def configure_logging(renderer: Processor = JSON_RENDERER) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        ProcessorFormatter(
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.processors.TimeStamper(fmt="iso"),
                # Unlike structlog's other traceback renderers, it omits local variables.
                structlog.processors.format_exc_info,
                ProcessorFormatter.remove_processors_meta,
                renderer,
            ]
        )
    )
    # Below WARNING, httpx logs feed URLs, and Uvicorn logs client addresses and WebSocket frames.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("kurso").setLevel(logging.INFO)
    logging.captureWarnings(True)
    structlog.configure(
        processors=[ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
