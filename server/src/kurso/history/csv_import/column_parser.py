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

    def parse_cell(self, text: str) -> Value:
        """Resolves an ambiguous `text` only if the observed cells all have one format."""
        candidates = self._parse_candidates(text)
        values = set(candidates.values())
        if len(values) > 1:
            values = {candidates[format_name] for format_name in self._observed_formats}
        if len(values) != 1:
            cause = "ambiguous" if candidates else "invalid"
            raise InvalidRowError(f"{cause} {self._name}={text!r}: write it like {self._example}")
        return values.pop()
