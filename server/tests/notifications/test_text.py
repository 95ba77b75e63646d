from decimal import Decimal

import pytest
from hypothesis import given, strategies

from kurso.notifications.models import OutboxEntry
from kurso.notifications.text import BODY_TEMPLATES, create_notification_text, format_rounded


@pytest.mark.parametrize(
    ("alert_type", "rate", "language", "expected_body"),
    [
        ("percent", "21", "en", "Up 5%. Now 1 USD = 21 MXN."),
        ("percent", "18.123456", "es", "Bajó un 9.38%. Ahora 1 USD = 18.1235 MXN."),
        ("percent", "20.0002", "en", "Up 0.001%. Now 1 USD = 20.0002 MXN."),
        ("daily", "100000", "ru", "Курс на сегодня: 1 USD = 100000 MXN."),
    ],
)
def test_body_describes_the_firing(alert_type, rate, language, expected_body):
    entry = OutboxEntry(
        type=alert_type, base="USD", quote="MXN", rate=Decimal(rate), previous_rate=Decimal(20)
    )

    assert create_notification_text(entry, language).body == expected_body


def test_every_language_has_the_same_templates():
    assert BODY_TEMPLATES["en"].keys() == BODY_TEMPLATES["es"].keys() == BODY_TEMPLATES["ru"].keys()


@given(strategies.integers(1, 10**12), strategies.integers(-36, 24))
def test_any_rate_keeps_six_significant_digits(coefficient, exponent):
    rate = Decimal(coefficient).scaleb(exponent)

    assert abs(Decimal(format_rounded(rate, 6)) / rate - 1) <= Decimal("5e-6")
