from sqlalchemy import Select, select

from kurso.alerts.models import Alert
from kurso.installations.models import Installation
from kurso.notifications.models import OutboxEntry

# The payload is the `fired_at` of the new entries, in ISO 8601.
OUTBOX_CHANNEL = "alerts_fired"


def select_entries() -> Select[OutboxEntry, Alert, Installation]:
    return select(OutboxEntry, Alert, Installation).join_from(OutboxEntry, Alert).join(Installation)
