from datetime import date
from decimal import Decimal

import pytest
from babel.numbers import format_decimal
from hypothesis import given, strategies

from kurso.history.close import Close
from kurso.history.csv_import.cell_formats import parse_number_candidates
from kurso.history.csv_import.closes_file import ClosesFile
from kurso.history.csv_import.table import InvalidClosesFileError

HEADER = "asset_code,quote,date,close\n"


@pytest.fixture
def parse_text(tmp_path):
    def parse_file(text, encoding="utf-8"):
        path = tmp_path / "closes.csv"
        path.write_bytes(text.encode(encoding))
        return list(ClosesFile(path, date(2027, 1, 8)).parse_rows())

    return parse_file


@pytest.mark.parametrize(
    "text",
    [
        HEADER + "BTC,USD,2025-01-06,60000.5",
        "\ufeffasset_code,quote,date,close\r\nBTC,USD,2025-01-06,60000.5\r\n",
        "sep=;\nasset_code;quote;date;close\nBTC;USD;06.01.2025;60\xa0000,5",
        "Close\tNote\tDate\tQuote\tAsset Code\n6.00005E+04\ta\t6 Jan 2025\tusd\t btc ",
        "Daily closes,,,\n\n" + HEADER + ',,,\nBTC,USD,"January 6, 2025","$60,000.50",\n\n',
        HEADER + "BTC,USD,2025/01/06 00:00:00,60000.5",
    ],
)
def test_spreadsheet_file_reads_as_the_clean_one(parse_text, text):
    assert parse_text(text) == [Close("BTC", date(2025, 1, 6), Decimal("60000.5"))]


@pytest.mark.parametrize(
    ("other_cells", "expected_date", "expected_close"),
    [("13/04/2025,0.5", date(2025, 4, 3), "1.125"), ('04/13/2025,"0,5"', date(2025, 3, 4), "1125")],
)
def test_other_rows_decide_an_ambiguous_cell(
    parse_text, other_cells, expected_date, expected_close
):
    rows = parse_text(f"{HEADER}EUR,USD,03/04/2025,1.125\nMXN,USD,{other_cells}")

    assert rows[0] == Close("EUR", expected_date, Decimal(expected_close))


def test_mixed_formats_decide_nothing(parse_text):
    dates = ("03/04/2025", "13/04/2025", "04/14/2025")

    rows = parse_text(HEADER + "".join(f"EUR,USD,{day},1\n" for day in dates))

    assert "ambiguous date='03/04/2025'" in rows[0].cause


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("XYZ,USD,2025-01-07,1", "unknown asset"),
        ("BTC,EUR,2025-01-07,1", "quote='EUR'"),
        ("USD,USD,2025-01-07,1", "another asset"),
        ("BTC,USD,2025-02-30,1", "invalid date"),
        ("BTC,USD,03/04/2025,1", "ambiguous date"),
        ("BTC,USD,21-01-04,1", "ambiguous date"),
        ("BTC,USD,2027-01-08,1", "completed UTC day"),
        ("BTC,USD,2025-01-07,0", "close='0'"),
        ("BTC,USD,2025-01-07,-1", "close='-1'"),
        ("BTC,USD,2025-01-07,1e999", "close='1e999'"),
        ("BTC,USD,2025-01-07,NaN", "invalid close"),
        ("BTC,USD,2025-01-07", "invalid close"),
        ('BTC,USD,2025-01-07,"1,125"', "ambiguous close"),
        ("BTC,USD,2025-01-07,60,000", "more cells than the header"),
        ("BTC,USD,2025-01-06,2", "duplicate row"),
    ],
)
def test_invalid_row_is_rejected_with_its_line_and_cause(parse_text, row, expected_cause):
    _, rejected_row = parse_text(f"Title\n{HEADER}BTC,USD,2025-01-06,1\n\n{row}")

    assert rejected_row.line_number == 5
    assert expected_cause in rejected_row.cause


def test_lone_dot_is_decimal_in_a_comma_separated_file(parse_text):
    assert parse_text(HEADER + "EUR,USD,2025-01-06,1.125")[0].usd_per_unit == Decimal("1.125")


def test_lone_dot_is_ambiguous_in_a_semicolon_separated_file(parse_text):
    text = (HEADER + "EUR,USD,2025-01-06,1.125").replace(",", ";")

    assert "ambiguous close" in parse_text(text)[0].cause


@pytest.mark.parametrize(
    ("text", "encoding", "expected_message"),
    [
        ("", "utf-8", "no header"),
        ("asset_code,date,close\n", "utf-8", "no header"),
        ("close," + HEADER, "utf-8", "repeats a column"),
        (HEADER, "utf-8", "no rows"),
        (HEADER, "utf-16", "CSV UTF-8"),
        (HEADER + '"BTC,USD,2025-01-06,1\nBTC,USD,2025-01-07,1', "utf-8", "line 2: malformed"),
    ],
)
def test_unreadable_file_is_rejected(parse_text, text, encoding, expected_message):
    with pytest.raises(InvalidClosesFileError, match=expected_message):
        parse_text(text, encoding)


@given(
    strategies.decimals(0, 10**9, places=6),
    strategies.sampled_from(
        [
            ("en", "decimal_point"),
            ("de_CH", "decimal_point"),
            ("es", "decimal_comma"),
            ("ru", "decimal_comma"),
        ]
    ),
)
def test_localized_number_returns_unchanged(value, locale_format):
    locale, format_name = locale_format
    text = format_decimal(value, locale=locale, decimal_quantization=False)

    assert parse_number_candidates(text)[format_name] == value
