"""The production API, with the additions that development needs."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from kurso.app import create_app
from kurso.settings import Settings


def create_development_app(settings: Settings) -> FastAPI:
    app = create_app(settings)
    # The browser preview runs on another origin. Phones do not use CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
