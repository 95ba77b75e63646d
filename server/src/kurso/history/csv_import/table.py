"""Reads the rows of a closes file, wherever its header and columns are."""

import csv
import re
from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import NamedTuple, TextIO

COLUMN_NAMES = ("asset_code", "quote", "date", "close")
DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50


class InvalidClosesFileError(ValueError):
    pass


class Header(NamedTuple):
    line_number: int
    delimiter: str
    column_indexes: list[int]
    column_count: int


class TextRow(NamedTuple):
    line_number: int
    delimiter: str
    has_excess_cells: bool
    asset_code: str
    quote: str
    date: str
    close: str


def normalize_names(cells: Iterable[str]) -> list[str]:
    return [re.sub(r"[\W_]", "", cell).lower() for cell in cells]


def read_header(file: TextIO) -> Header:
    expected_names = normalize_names(COLUMN_NAMES)
    for line_number, line in enumerate(islice(file, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            names = normalize_names(next(csv.reader([line], delimiter=delimiter)))
            if not set(expected_names) <= set(names):
                continue
            if any(names.count(name) > 1 for name in expected_names):
                raise InvalidClosesFileError(f"line {line_number}: the header repeats a column")
            indexes = [names.index(name) for name in expected_names]
            return Header(line_number, delimiter, indexes, len(names))
    raise InvalidClosesFileError(f"no header has the columns {', '.join(COLUMN_NAMES)}")


def read_rows(path: Path) -> Iterator[TextRow]:
    """Yields every row that is not blank."""
    line_number = 1
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            header = read_header(file)
            # Strict, or an unclosed quotation mark would swallow the rows after it.
            reader = csv.reader(
                file, delimiter=header.delimiter, skipinitialspace=True, strict=True
            )
            line_number = header.line_number + 1
            for raw_cells in reader:
                cells = [cell.strip() for cell in raw_cells] + [""] * header.column_count
                if any(cells):
                    values = (cells[index] for index in header.column_indexes)
                    has_excess_cells = any(cells[header.column_count :])
                    yield TextRow(line_number, header.delimiter, has_excess_cells, *values)
                line_number = header.line_number + reader.line_num + 1
    except UnicodeDecodeError as error:
        raise InvalidClosesFileError('the file is not UTF-8: save it as "CSV UTF-8"') from error
    except csv.Error as error:
        raise InvalidClosesFileError(f"line {line_number}: malformed CSV: {error}") from error
