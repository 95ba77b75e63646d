"""Restarts PostgreSQL and kills a worker under load: `python -m faults postgresql|redis`."""

import asyncio
import shutil
import signal
import socket
from collections import Counter
from contextlib import ExitStack
from pathlib import Path
from tempfile import mkdtemp

import httpx
import typer
import uvicorn

from faults.deployment import Broker, Deployment
from faults.scenario import Scenario
from faults.stub_services import StubServices
from faults.workload import Workload

RUN_TIMEOUT_SECONDS = 420
REQUEST_TIMEOUT_SECONDS = 30
# Below Uvicorn's 5 seconds, so that no request is sent on a connection that it is closing.
CONNECTION_LIMITS = httpx.Limits(keepalive_expiry=2)

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


async def count_failures(workload: Workload, stubs: StubServices) -> dict[str, int]:
    missing_count = unfired_count = duplicate_count = 0
    for installation in workload.installations:
        stored_ids = await installation.get_stored_alert_ids()
        for alert_id, expected_count in installation.expected_firings_by_alert_id.items():
            firing_count = len(stubs.event_ids_by_alert_id[alert_id])
            missing_count += alert_id not in stored_ids
            unfired_count += firing_count < expected_count
            duplicate_count += firing_count > expected_count
    return {
        "acknowledged alerts lost": missing_count,
        "notifications lost": unfired_count,
        "alerts fired too often": duplicate_count,
    }


def print_load(workload: Workload) -> None:
    installations = workload.installations
    count_by_status = sum((item.count_by_status for item in installations), Counter[int]())
    alert_count = sum(len(item.expected_firings_by_alert_id) for item in installations)
    print(f"GET /rates replies, all 200: {workload.rate_request_count:,}")
    print(f"other replies by status: {dict(sorted(count_by_status.items()))}")
    print(f"acknowledged alerts: {alert_count:,}")


async def run_scenario(deployment: Deployment, stub_listener: socket.socket) -> dict[str, int]:
    stubs = StubServices()
    stub_server = uvicorn.Server(uvicorn.Config(stubs.app, log_level="error", lifespan="off"))
    stub_task = asyncio.create_task(stub_server.serve([stub_listener]))
    async with (
        asyncio.timeout(RUN_TIMEOUT_SECONDS),
        httpx.AsyncClient(
            timeout=REQUEST_TIMEOUT_SECONDS, limits=CONNECTION_LIMITS, trust_env=False
        ) as client,
    ):
        scenario = Scenario(deployment, stubs, client)
        await scenario.run_steps()
        stub_server.should_exit = True
        await stub_task
        print_load(scenario.workload)
        return await count_failures(scenario.workload, stubs)


@cli.command()
def main(broker: Broker) -> None:
    """Needs PostgreSQL's server programs and, for `redis`, redis-server. Exits 1 on a failure."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    log_directory = Path(mkdtemp(prefix="kurso-faults-"))
    print(f"process logs, deleted on success: {log_directory}", flush=True)
    with ExitStack() as stack, socket.create_server(("127.0.0.1", 0)) as stub_listener:
        stub_url = f"http://127.0.0.1:{stub_listener.getsockname()[1]}"
        deployment = Deployment(stack, log_directory, broker, stub_url)
        count_by_failure = asyncio.run(run_scenario(deployment, stub_listener))
        count_by_failure["processes exited"] = deployment.count_exited_processes()
    for failure, count in count_by_failure.items():
        print(f"{failure}: {count}")
    if any(count_by_failure.values()):
        raise typer.Exit(1)
    shutil.rmtree(log_directory)


if __name__ == "__main__":
    cli()
