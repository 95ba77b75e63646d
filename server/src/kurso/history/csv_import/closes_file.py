"""Validates a closes file in two streaming passes: formats first, then rows."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from pathlib import Path
from typing import NamedTuple

from kurso.assets.catalogue import ASSET_CODES, BASE_CODE
from kurso.history.close import Close
from kurso.history.csv_import.cell_formats import parse_date_candidates, parse_number_candidates
from kurso.history.csv_import.column_parser import ColumnParser, InvalidRowError
from kurso.history.csv_import.table import InvalidClosesFileError, TextRow, read_rows
from kurso.rates.normalization import parse_rate_value

# A cause quotes its cell, which can hold 128 KB.
MAX_CAUSE_LENGTH = 200


class RejectedRow(NamedTuple):
    line_number: int
    cause: str


class ClosesFile:
    def __init__(self, path: Path, current_date: date) -> None:
        """Reads the whole file, and raises InvalidClosesFileError if it is not a closes table."""
        self._path = path
        self._current_date = current_date
        self._date_parser = ColumnParser("date", "2025-01-31", parse_date_candidates)
        self._close_parser = ColumnParser("close", "1234.5000", parse_number_candidates)
        self.row_count = 0
        for row in read_rows(path):
            self._date_parser.observe_cell(row.date)
            self._close_parser.observe_cell(row.close)
            self.row_count += 1
        if self.row_count == 0:
            raise InvalidClosesFileError("the file has no rows below its header")

    def parse_rows(self) -> Iterator[Close | RejectedRow]:
        dates_by_code: dict[str, set[date]] = defaultdict(set)
        for row in read_rows(self._path):
            try:
                close = self._parse_row(row)
                if close.date in dates_by_code[close.asset_code]:
                    raise InvalidRowError(
                        f"duplicate row: asset_code={close.asset_code!r}, date={close.date}"
                    )
            except InvalidRowError as error:
                yield RejectedRow(row.line_number, str(error)[:MAX_CAUSE_LENGTH])
            else:
                dates_by_code[close.asset_code].add(close.date)
                yield close

    def _parse_row(self, row: TextRow) -> Close:
        if row.has_excess_cells:
            raise InvalidRowError("the row has more cells than the header: quote the delimiter")
        asset_code = row.asset_code.upper()
        if asset_code not in ASSET_CODES:
            raise InvalidRowError(f"unknown asset: asset_code={row.asset_code!r}")
        if asset_code == BASE_CODE or row.quote.upper() != BASE_CODE:
            raise InvalidRowError(
                f"close must be USD per unit of another asset: {asset_code=}, quote={row.quote!r}"
            )
        close_date = self._date_parser.parse_cell(row.date)
        if close_date >= self._current_date:
            raise InvalidRowError(f"date must be a completed UTC day: date={close_date}")
        # Spreadsheets that group digits with dots do not separate cells with commas.
        default_format = "decimal_point" if row.delimiter == "," and "." in row.close else None
        usd_per_unit = parse_rate_value(self._close_parser.parse_cell(row.close, default_format))
        if usd_per_unit is None:
            raise InvalidRowError(f"close must be from 1e-18 to 1e18: close={row.close!r}")
        return Close(asset_code, close_date, usd_per_unit)
