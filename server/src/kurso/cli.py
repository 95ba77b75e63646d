"""The `kurso` command for operators."""

import json

import typer

from kurso.app import create_app
from kurso.assets.catalogue import get_catalogue
from kurso.jobs import run_job
from kurso.migration import migrate_database
from kurso.rates.jobs import refresh_rates
from kurso.settings import Settings
from kurso.worker import create_worker

FORWARD_ARGUMENTS = {"allow_extra_args": True, "ignore_unknown_options": True}

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the latest schema."""
    migrate_database(Settings())


@cli.command("worker", context_settings=FORWARD_ARGUMENTS)
def run_worker(context: typer.Context) -> None:
    """Run a Celery worker. Options such as --beat are forwarded to Celery."""
    create_worker(Settings()).worker_main(["worker", *context.args])


@cli.command("refresh-rates")
def run_rate_refresh() -> None:
    """Read the rate feeds once, without waiting for the schedule."""
    if not run_job(refresh_rates, Settings()):
        raise SystemExit("no feed in RATE_FEED_URLS returned a valid rate")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2, ensure_ascii=False))


@cli.command("catalogue")
def print_catalogue() -> None:
    """Print the asset catalogue as JSON, one asset a line."""
    lines = ",\n".join(asset.model_dump_json() for asset in get_catalogue())
    typer.echo(f"[\n{lines}\n]")
