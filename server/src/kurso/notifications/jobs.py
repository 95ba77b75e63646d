import httpx
import structlog

from kurso.jobs import JobContext
from kurso.notifications.gorush import GorushSender
from kurso.notifications.outbox import drain_outbox

logger = structlog.get_logger()


async def deliver_notifications(context: JobContext) -> None:
    """Drains the outbox. Without PUSH_GATEWAY_URL, its entries stay pending."""
    settings = context.settings
    if settings.push_gateway_url is None:
        return
    async with httpx.AsyncClient() as client:
        sender = GorushSender(client, settings.push_gateway_url, settings.bundle_id)
        counts = await drain_outbox(context.session_factory, sender, context.current_time)
    if counts:
        logger.info("outbox_drained", count_by_outcome=dict(counts))
