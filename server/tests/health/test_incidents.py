import asyncio
from datetime import timedelta

import pytest
from aiosmtplib import SMTPDataError
from fastapi_mail.errors import ConnectionErrors
from structlog.testing import capture_logs

from kurso.health.jobs import report_incidents
from kurso.notifications.jobs import deliver_notifications
from kurso.rates.jobs import refresh_rates
from tests.factories import post_alert
from tests.support import CURRENT_TIME


@pytest.fixture
def run_check(create_job_context, clock, inbox, evaluate_rates):
    mail_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": inbox.port,
        "smtp_security": "none",
        "operator_email": "operator@example.com",
        "sender_email": "kurso@example.com",
    }
    return lambda **values: report_incidents(
        create_job_context(clock.current_time, **mail_settings | values)
    )


@pytest.fixture
def publish_rates(create_job_context, clock, http_server):
    def refresh_with_rates(**rates):
        url = http_server.set_reply("/feed", {"date": clock.current_time.isoformat(), "usd": rates})
        return refresh_rates(create_job_context(clock.current_time, rate_feed_urls=[url]))

    return refresh_with_rates


@pytest.fixture
def stale_snapshot(clock):
    clock.current_time = CURRENT_TIME + timedelta(hours=3)


async def test_healthy_server_sends_nothing(run_check, inbox):
    await run_check()

    assert inbox.messages == []


async def test_problem_is_sent_once(run_check, inbox, stale_snapshot):
    await asyncio.gather(run_check(), run_check())
    await run_check()

    (message,) = inbox.messages
    assert message["Subject"] == "[Kurso] Problem: Stale rates"
    assert message["To"].addresses[0].addr_spec == "operator@example.com"


async def test_recovery_is_sent_once(run_check, inbox, stale_snapshot, publish_rates):
    await run_check()
    await publish_rates(MXN=18)

    await asyncio.gather(run_check(), run_check())

    assert inbox.get_subjects()[1:] == ["[Kurso] Recovered: Stale rates"]


async def test_assets_of_a_failed_feed_share_one_mail(run_check, inbox, clock, publish_rates):
    clock.current_time += timedelta(days=5)
    await publish_rates(MXN=18)

    await run_check()

    assert inbox.get_subjects() == ["[Kurso] Problem: Stale BTC rate and 1 more"]


async def test_quarantine_mail_has_both_rates(run_check, inbox, publish_rates):
    await publish_rates(MXN=179)

    await run_check()

    assert "from 17.9 to 179 per USD" in inbox.messages[0].get_body().get_content()


async def test_each_quarantined_asset_is_its_own_incident(run_check, inbox, publish_rates):
    await publish_rates(MXN=179)
    await run_check()

    await publish_rates(MXN=18, EUR=9)
    await run_check()

    assert inbox.get_subjects()[1:] == [
        "[Kurso] Problem: Quarantined EUR rate",
        "[Kurso] Recovered: Quarantined MXN rate",
    ]


async def test_outbox_backlog_lasts_until_delivery(
    run_check, inbox, client, clock, evaluate_rates, create_job_context, gateway
):
    await post_alert(client)
    await evaluate_rates(MXN="18.1")
    clock.current_time += timedelta(minutes=16)
    await run_check()

    await deliver_notifications(
        create_job_context(clock.current_time, push_gateway_url=gateway.url)
    )
    await run_check()

    assert inbox.get_subjects() == [
        "[Kurso] Problem: Outbox backlog",
        "[Kurso] Recovered: Outbox backlog",
    ]


async def test_refused_mail_is_sent_by_the_next_run(run_check, inbox, stale_snapshot):
    inbox.is_available = False
    with pytest.raises(SMTPDataError):
        await run_check()
    inbox.is_available = True

    await run_check()

    assert inbox.get_subjects() == ["[Kurso] Problem: Stale rates"]


async def test_credentials_are_used_when_set(run_check, inbox, stale_snapshot):
    await run_check(smtp_username="kurso", smtp_password="secret")

    assert inbox.logins == [(b"kurso", b"secret")]


async def test_starttls_does_not_fall_back_to_plain_text(run_check, stale_snapshot):
    with pytest.raises(ConnectionErrors, match="STARTTLS"):
        await run_check(smtp_security="starttls")


async def test_problem_is_logged_without_smtp(create_job_context):
    with capture_logs() as logs:
        await report_incidents(create_job_context())

    assert logs == [{"event": "incidents_opened", "log_level": "error", "titles": ["Stale rates"]}]
