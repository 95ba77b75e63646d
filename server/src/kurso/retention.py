"""Deletes expired rows. The privacy pages in legal/documents state these periods."""

from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, delete, func, inspect, select, tuple_

from kurso.analytics.models import AnalyticsEvent
from kurso.database import Model, SessionFactory
from kurso.history.uploads.models import Upload
from kurso.jobs import JobContext
from kurso.notifications.models import OutboxEntry
from kurso.rates.models import Snapshot
from kurso.throttling.models import RequestCounter

ANALYTICS_RETENTION = timedelta(days=90)
OUTBOX_RETENTION = timedelta(days=14)
SNAPSHOT_RETENTION = timedelta(days=30)
UPLOAD_RETENTION = timedelta(days=30)
BATCH_ROW_COUNT = 10_000

logger = structlog.get_logger()


async def delete_in_batches(
    session_factory: SessionFactory, model: type[Model], is_expired: ColumnElement[bool]
) -> int:
    """Returns the number of deleted rows. A locked row is left to the next run."""
    key_columns = inspect(model).primary_key
    batch = (
        select(*key_columns)
        .where(is_expired)
        .limit(BATCH_ROW_COUNT)
        .with_for_update(skip_locked=True)
    )
    statement = delete(model).where(tuple_(*key_columns).in_(batch))
    total_count = 0
    while True:
        async with session_factory.begin() as session:
            connection = await session.connection()
            row_count = (await connection.execute(statement)).rowcount
        total_count += row_count
        if row_count < BATCH_ROW_COUNT:
            return total_count


async def delete_expired_rows(context: JobContext) -> None:
    current_time = context.current_time
    is_superseded = Snapshot.id < select(func.max(Snapshot.id)).correlate(None).scalar_subquery()
    condition_by_model: dict[type[Model], ColumnElement[bool]] = {
        RequestCounter: RequestCounter.expires_at <= current_time,
        AnalyticsEvent: AnalyticsEvent.received_at < current_time - ANALYTICS_RETENTION,
        OutboxEntry: OutboxEntry.fired_at < current_time - OUTBOX_RETENTION,
        Snapshot: is_superseded & (Snapshot.fetched_at < current_time - SNAPSHOT_RETENTION),
        Upload: Upload.uploaded_at < current_time - UPLOAD_RETENTION,
    }
    for model, is_expired in condition_by_model.items():
        if row_count := await delete_in_batches(context.session_factory, model, is_expired):
            logger.info("expired_rows_deleted", table=model.__tablename__, row_count=row_count)
