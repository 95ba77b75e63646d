from datetime import timedelta

import pytest

from kurso.notifications.jobs import deliver_notifications
from tests.factories import post_alert, put_installation


@pytest.fixture
async def fired_alert(client, evaluate_rates):
    await put_installation(client)
    alert = await post_alert(client)
    await evaluate_rates(MXN="18.1")
    return alert


@pytest.fixture
def run_delivery(create_job_context, clock, gateway, fired_alert):
    def deliver_after(delay_seconds=0, gateway_url=gateway.url):
        current_time = clock.current_time + timedelta(seconds=delay_seconds)
        return deliver_notifications(create_job_context(current_time, push_gateway_url=gateway_url))

    return deliver_after
