"""The `kurso` command for operators."""

import json
from pathlib import Path
from typing import Annotated

import typer

from kurso.api_server import serve_api
from kurso.app import create_app
from kurso.assets.catalogue import get_catalogue
from kurso.history.csv_import.jobs import ImportReport, import_closes
from kurso.history.csv_import.table import InvalidClosesFileError
from kurso.history.jobs import backfill_history
from kurso.jobs import run_job
from kurso.logs import configure_logging
from kurso.migration import migrate_database
from kurso.rates.jobs import refresh_rates
from kurso.settings import Settings
from kurso.worker import create_worker, declare_queue

FORWARD_ARGUMENTS = {"allow_extra_args": True, "ignore_unknown_options": True}

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def prepare_command() -> None:
    """Run and maintain the Kurso server. Settings are environment variables."""
    configure_logging()


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the latest schema, and create the broker's queue."""
    settings = Settings()
    migrate_database(settings)
    declare_queue(settings)


@cli.command("api")
def run_api(
    host: str = "127.0.0.1", port: int = 8000, processes: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Run the HTTP and WebSocket API."""
    # Validated here, because Uvicorn would report an invalid setting once per process.
    Settings()
    serve_api("kurso.api_server:create_production_app", host, port, processes)


@cli.command("worker", context_settings=FORWARD_ARGUMENTS)
def run_worker(context: typer.Context) -> None:
    """Run a Celery worker. Options such as --concurrency are forwarded to Celery."""
    create_worker(Settings()).worker_main(["--quiet", "worker", *context.args])


@cli.command("scheduler")
def run_scheduler() -> None:
    """Run Celery beat, which enqueues the scheduled jobs."""
    create_worker(Settings()).start(["--quiet", "beat"])


@cli.command("refresh-rates")
def run_rate_refresh() -> None:
    """Read the rate feeds once, without waiting for the schedule."""
    if not run_job(refresh_rates, Settings()):
        raise SystemExit("no feed in RATE_FEED_URLS returned a valid rate")


@cli.command("backfill-history")
def run_history_backfill() -> None:
    """Fill the days without a close from the history feeds, without waiting for the schedule."""
    settings = Settings()
    if not settings.history_feed_urls:
        raise SystemExit("HISTORY_FEED_URLS is not set")
    if not run_job(backfill_history, settings):
        raise SystemExit("a feed in HISTORY_FEED_URLS failed: run the command again to resume")


def print_import_progress(report: ImportReport) -> None:
    processed_count = report.imported_count + report.rejected_count
    is_finished = processed_count == report.row_count
    typer.echo(f"\r{processed_count:,} of {report.row_count:,} rows", err=True, nl=is_finished)


@cli.command("import-closes")
def run_closes_import(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Import a CSV file with the columns asset_code, quote (USD), date and close.

    Valid rows replace stored closes. The exit code is 1 if any row is rejected.
    """
    try:
        report = run_job(
            lambda context: import_closes(context, file, print_import_progress), Settings()
        )
    except InvalidClosesFileError as error:
        raise SystemExit(f"nothing imported: {error}") from None
    for row in report.rejected_rows:
        typer.echo(f"line {row.line_number}: {row.cause}", err=True)
    typer.echo(f"Rows imported: {report.imported_count:,}, rejected: {report.rejected_count:,}")
    if report.rejected_count:
        raise typer.Exit(1)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_app().openapi(), indent=2, ensure_ascii=False))


@cli.command("catalogue")
def print_catalogue() -> None:
    """Print the asset catalogue as JSON, one asset a line."""
    lines = ",\n".join(asset.model_dump_json() for asset in get_catalogue())
    typer.echo(f"[\n{lines}\n]")
