"""Celery's broker: the server's own PostgreSQL database, unless BROKER_URL names Redis."""

from amqp.exceptions import RecoverableConnectionError
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import NullPool, column, delete, not_, table
from sqlalchemy.exc import OperationalError, PendingRollbackError

from kurso.jobs import JobContext
from kurso.settings import Settings

MESSAGE_TABLE = table("kombu_message", column("visible"))


class DatabaseTransport(Transport):
    """Reconnects after every error that a PostgreSQL outage causes. Kombu lists only the first."""

    connection_errors = (
        OperationalError,
        # From the commit that follows an interrupted poll. Unlisted, it stops the worker.
        PendingRollbackError,  # type: ignore[assignment]
        # From the closed channel of a failed publish. Unlisted, beat never publishes again.
        RecoverableConnectionError,
    )


def get_broker_config(settings: Settings) -> dict[str, object]:
    if settings.broker_url:
        return {"broker_url": str(settings.broker_url)}
    return {
        "broker_url": settings.libpq_url,
        "broker_transport": "kurso.broker:DatabaseTransport",
        # The transport caches its engine globally, so forks would share pooled sockets.
        "broker_transport_options": {"poolclass": NullPool},
    }


async def delete_consumed_messages(context: JobContext) -> None:
    """The database transport only marks a consumed message. Redis deletes it."""
    if context.settings.broker_url:
        return
    async with context.session_factory.begin() as session:
        await session.execute(delete(MESSAGE_TABLE).where(not_(MESSAGE_TABLE.c.visible)))
