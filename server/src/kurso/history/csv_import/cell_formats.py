"""Parses a cell in each format that a spreadsheet may have used."""

import re
from collections.abc import Mapping
from contextlib import suppress
from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache


def compile_number_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    grouped_digits = rf"[1-9][0-9]{{0,2}}(?:[{group_separator}\s'’][0-9]{{3}})+"
    return re.compile(
        rf"(?=.?[0-9])(?P<integer>[+-]?(?:{grouped_digits}|[0-9]*))"
        rf"(?:[{decimal_separator}](?P<fraction>[0-9]+))?(?P<exponent>[eE][+-]?[0-9]{{1,3}})?"
    )


NUMBER_PATTERN_BY_FORMAT = {
    "decimal_point": compile_number_pattern(".", ","),
    "decimal_comma": compile_number_pattern(",", "."),
}

UNAMBIGUOUS_DATE_PATTERNS = ("%Y %m %d", "%d %b %Y", "%d %B %Y", "%d %b %y", "%b %d %Y", "%B %d %Y")
DATE_PATTERNS_BY_FORMAT = {
    "day_first": (*UNAMBIGUOUS_DATE_PATTERNS, "%d %m %Y", "%d %m %y"),
    "month_first": (*UNAMBIGUOUS_DATE_PATTERNS, "%m %d %Y", "%m %d %y"),
    "year_first": (*UNAMBIGUOUS_DATE_PATTERNS, "%y %m %d"),
}
MIDNIGHT_SUFFIX = re.compile(r"[T ](0?0:00(:00(\.0+)?)?(Z|\+00:00)?|12:00(:00)? AM)$")


def parse_number_candidates(text: str) -> dict[str, Decimal]:
    """Returns the value of `text` in each format that accepts it."""
    candidates = {}
    for format_name, pattern in NUMBER_PATTERN_BY_FORMAT.items():
        match = pattern.fullmatch(text.strip("$").strip())
        if match:
            parts = match.groupdict(default="")
            integer = re.sub("[^0-9-]", "", parts["integer"])
            candidates[format_name] = Decimal(
                f"{integer}.{parts['fraction'] or 0}{parts['exponent']}"
            )
    return candidates


# A file repeats each date once per asset.
@lru_cache(maxsize=20_000)
def parse_date_candidates(text: str) -> Mapping[str, date]:
    """Returns the value of `text` in each format that accepts it."""
    date_text = MIDNIGHT_SUFFIX.sub("", text)
    fields = re.sub(r"[-/.,\s]+", " ", date_text).strip()
    candidates = {}
    for format_name, patterns in DATE_PATTERNS_BY_FORMAT.items():
        for pattern in patterns:
            with suppress(ValueError):
                candidates[format_name] = datetime.strptime(fields, pattern).date()  # noqa: DTZ007
                break
    # Locales that separate a date's fields with dots write the day first.
    if "." in date_text and "day_first" in candidates:
        return dict.fromkeys(DATE_PATTERNS_BY_FORMAT, candidates["day_first"])
    return candidates
