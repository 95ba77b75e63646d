"""The text of a notification, in the installation's language."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal, localcontext

from kurso.decimals import format_decimal
from kurso.notifications.models import OutboxEntry
from kurso.schemas import Language

MIN_DECIMAL_COUNT = 2
RATE_SIGNIFICANT_DIGITS = 6

BODY_TEMPLATES: dict[Language, dict[str, str]] = {
    "en": {
        "above": "Rose to your target of {target}. Now {rate}.",
        "below": "Fell to your target of {target}. Now {rate}.",
        "increase": "Up {change}%. Now {rate}.",
        "decrease": "Down {change}%. Now {rate}.",
        "daily": "Today’s rate: {rate}.",
    },
    "es": {
        "above": "Subió a tu objetivo de {target}. Ahora {rate}.",
        "below": "Bajó a tu objetivo de {target}. Ahora {rate}.",
        "increase": "Subió un {change}%. Ahora {rate}.",
        "decrease": "Bajó un {change}%. Ahora {rate}.",
        "daily": "Tipo de cambio de hoy: {rate}.",
    },
    "ru": {
        "above": "Курс вырос до вашей цели {target}. Сейчас {rate}.",
        "below": "Курс снизился до вашей цели {target}. Сейчас {rate}.",
        "increase": "Курс вырос на {change}%. Сейчас {rate}.",
        "decrease": "Курс снизился на {change}%. Сейчас {rate}.",
        "daily": "Курс на сегодня: {rate}.",
    },
}


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


def format_rounded(value: Decimal, significant_digits: int) -> str:
    """Uses the app's default number format: a decimal point and no grouping."""
    decimal_count = max(MIN_DECIMAL_COUNT, significant_digits - 1 - value.adjusted())
    with localcontext(rounding=ROUND_HALF_UP):
        return f"{value:.{decimal_count}f}".rstrip("0").rstrip(".")


def get_template_name(entry: OutboxEntry) -> str:
    if entry.type == "percent":
        return "increase" if entry.rate > entry.previous_rate else "decrease"
    return entry.direction or "daily"


def create_notification_text(entry: OutboxEntry, language: Language) -> NotificationText:
    rate = format_rounded(entry.rate, RATE_SIGNIFICANT_DIGITS)
    change_pct = abs(entry.rate / entry.previous_rate - 1) * 100
    body = BODY_TEMPLATES[language][get_template_name(entry)].format(
        rate=f"1 {entry.base} = {rate} {entry.quote}",
        target=format_decimal(entry.target_rate) if entry.target_rate else None,
        change=format_rounded(change_pct, significant_digits=1),
    )
    return NotificationText(f"{entry.base}/{entry.quote}", body)
