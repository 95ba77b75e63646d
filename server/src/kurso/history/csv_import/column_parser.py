"""Chooses the format of a column from all of its cells, and never guesses."""

from collections.abc import Callable, Mapping
from typing import Generic, TypeVar

Value = TypeVar("Value")


class InvalidRowError(ValueError):
    pass


class ColumnParser(Generic[Value]):
    def __init__(
        self, name: str, example: str, parse_candidates: Callable[[str], Mapping[str, Value]]
    ) -> None:
        self._name = name
        self._example = example
        self._parse_candidates = parse_candidates
        self._observed_formats: set[str] = set()

    def observe_cell(self, text: str) -> None:
        """Records the format of `text` if only one accepts it."""
        candidates = self._parse_candidates(text)
        if len(candidates) == 1:
            self._observed_formats.update(candidates)

    def parse_cell(self, text: str, default_format: str | None = None) -> Value:
        """Reads an ambiguous `text` in the one observed format, or `default_format` if none."""
        candidates = self._parse_candidates(text)
        values = set(candidates.values())
        if len(values) > 1:
            formats = self._observed_formats or [default_format]
            values = {value for name, value in candidates.items() if name in formats}
        if len(values) != 1:
            cause = "ambiguous" if candidates else "invalid"
            raise InvalidRowError(f"{cause} {self._name}={text!r}: write it like {self._example}")
        return values.pop()
