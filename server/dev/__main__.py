"""The development entry point: `python -m dev`. Production runs without this directory."""

import os

import psycopg
import typer
from sqlalchemy import make_url
from structlog.dev import ConsoleRenderer

from dev.databases import create_database_if_missing, drop_database, get_database_url
from kurso.api_server import serve_api
from kurso.logs import configure_logging
from kurso.migration import migrate_database
from kurso.settings import Settings
from kurso.worker import create_worker, declare_queue

DEVELOPMENT_SETTINGS = {
    # Browser tests create all of their installations from one address.
    "NEW_INSTALLATIONS_PER_HOUR": "1000000",
    "OPERATOR_TOKEN": "kurso-development-operator-token",
}

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def prepare_command() -> None:
    configure_logging(ConsoleRenderer(colors=False))
    os.environ["DATABASE_URL"] = get_database_url()
    for name, value in DEVELOPMENT_SETTINGS.items():
        os.environ.setdefault(name, value)


@cli.command("prepare-database")
def prepare_database() -> None:
    """Create the database if it is missing, then migrate it."""
    try:
        create_database_if_missing(get_database_url())
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(get_database_url())} ({cause}). "
            "Start the server or set DATABASE_URL."
        ) from None
    migrate_database(Settings())
    declare_queue(Settings())


@cli.command("drop-database")
def run_database_drop() -> None:
    drop_database(get_database_url())


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    serve_api("dev.app:create_development_app", host, port)


@cli.command("worker")
def run_worker() -> None:
    """Run the worker with beat, starting with one rate refresh and one history backfill."""
    worker = create_worker(Settings())
    worker.send_task("refresh_rates")
    worker.send_task("backfill_history")
    # Several threads, so that alerts do not wait for the backfill.
    worker.worker_main(["--quiet", "worker", "--beat", "--pool=threads", "--concurrency=4"])


if __name__ == "__main__":
    cli()
