"""Programmatic access to the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config

from kurso.settings import Settings

PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(settings: Settings) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"settings": settings})


def migrate_database(settings: Settings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
