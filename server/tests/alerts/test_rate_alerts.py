import asyncio
import random
from collections import Counter
from fractions import Fraction
from itertools import pairwise

import pytest
from sqlalchemy import select

from kurso.alerts.evaluation import fire_rate_alerts
from kurso.alerts.jobs import evaluate_rate_alerts
from kurso.alerts.models import Alert
from kurso.notifications.models import OutboxEntry
from kurso.notifications.repository import select_entries
from tests.factories import create_alert_body, get_alerts, post_alert
from tests.support import CURRENT_TIME, count_rows, get_error, store_rates

PERCENT = {"type": "percent", "thresholdPct": "5"}


@pytest.mark.parametrize(
    ("fields", "rates", "expected_counts"),
    [
        pytest.param({}, "17.9 18.1 18.2", [0, 1, 0], id="above"),
        pytest.param({}, "18 17 19", [1, 0, 0], id="at the target, and never again"),
        pytest.param({"direction": "below", "targetRate": "17"}, "17.1 17", [0, 1], id="below"),
        pytest.param({"targetRate": "17"}, "18 16 17", [0, 0, 1], id="target already passed"),
        pytest.param({"base": "BTC", "targetRate": "1800000"}, "17.99 18", [0, 1], id="cross rate"),
        pytest.param({"state": "paused"}, "19", [0], id="paused"),
        pytest.param(PERCENT, "18.794 18.795", [0, 1], id="exactly 5% up"),
        pytest.param(PERCENT, "17.006 17.005", [0, 1], id="exactly 5% down"),
        pytest.param(PERCENT, "20 20 20.9 21", [1, 0, 0, 1], id="5% from the last firing"),
    ],
)
async def test_firings_follow_the_rule(client, evaluate_rates, fields, rates, expected_counts):
    await post_alert(client, **fields)

    assert [await evaluate_rates(MXN=rate) for rate in rates.split()] == expected_counts


async def test_once_alert_shows_fired(client, evaluate_rates):
    alert = await post_alert(client)

    await evaluate_rates(MXN="18.1")

    changes = {"state": "fired", "lastFiredAt": "2027-01-08T12:00:00Z", "refRate": "18.1"}
    assert await get_alerts(client) == [alert | changes]


async def test_alert_needs_a_snapshot(client):
    response = await client.post("/alerts", json=create_alert_body())

    assert get_error(response) == (503, "rates_unavailable")


@pytest.fixture
async def due_alerts(client, session_factory, evaluate_rates):
    alerts = [await post_alert(client), await post_alert(client, **PERCENT)]
    await store_rates(session_factory, MXN="20")
    return alerts


async def test_concurrent_evaluators_write_one_entry_per_firing(
    session_factory, create_job_context, due_alerts
):
    await asyncio.gather(*(evaluate_rate_alerts(create_job_context()) for _ in range(4)))

    assert await count_rows(session_factory, OutboxEntry) == len(due_alerts)


async def test_interrupted_evaluation_changes_nothing(client, session_factory, due_alerts):
    async with session_factory() as session:
        await fire_rate_alerts(session, CURRENT_TIME)
        await session.rollback()

    assert await get_alerts(client) == due_alerts
    assert await count_rows(session_factory, OutboxEntry) == 0


async def test_alert_being_edited_fires_on_the_next_run(
    session_factory, create_job_context, due_alerts
):
    async with session_factory.begin() as session:
        await session.execute(select(Alert).with_for_update())
        first_count = await evaluate_rate_alerts(create_job_context())

    assert (first_count, await evaluate_rate_alerts(create_job_context())) == (0, len(due_alerts))


def count_expected_firings(alert, rates):
    if alert["type"] == "once":
        sign = 1 if alert["direction"] == "above" else -1
        distances = [sign * (rate - Fraction(alert["targetRate"])) for rate in rates]
        return int(any(before < 0 <= after for before, after in pairwise(distances)))
    reference_rates = rates[:1]
    for rate in rates:
        if abs(rate / reference_rates[-1] - 1) * 100 >= Fraction(alert["thresholdPct"]):
            reference_rates.append(rate)
    return len(reference_rates) - 1


async def test_random_rates_fire_as_exact_arithmetic_predicts(
    client, session_factory, evaluate_rates
):
    rules = [PERCENT | {"thresholdPct": str(threshold)} for threshold in (1, 5, 10, 20, 25)] + [
        {"targetRate": str(target), "direction": direction}
        for target in range(14, 23)
        for direction in ("above", "below")
    ]
    alerts = [await post_alert(client, **rule) for rule in rules]
    values = random.Random(1).choices(range(15, 22), k=25)

    for value in values:
        await evaluate_rates(MXN=value)

    async with session_factory() as session:
        counts = Counter(
            str(row.Alert.public_id) for row in await session.execute(select_entries())
        )
    rates = [Fraction(value) for value in ["17.9", *values]]
    assert counts == Counter(
        {alert["id"]: count_expected_firings(alert, rates) for alert in alerts}
    )
