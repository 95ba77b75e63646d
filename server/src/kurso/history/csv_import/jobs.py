from collections.abc import Callable
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path

from kurso.history.close import Close
from kurso.history.csv_import.closes_file import ClosesFile, RejectedRow
from kurso.history.repository import save_closes
from kurso.jobs import JobContext

BATCH_ROW_COUNT = 10_000
MAX_REPORTED_ROW_COUNT = 1000


@dataclass
class ImportReport:
    row_count: int
    imported_count: int = 0
    rejected_count: int = 0
    # The first MAX_REPORTED_ROW_COUNT only, which bounds memory for any file.
    rejected_rows: list[RejectedRow] = field(default_factory=list)


async def import_closes(
    context: JobContext,
    path: Path,
    report_progress: Callable[[ImportReport], None] | None = None,
) -> ImportReport:
    """Stores the valid rows of `path`, replacing stored closes of the same days.

    InvalidClosesFileError is raised before any write. Each batch commits separately, so that a
    long import does not block the rate refresh; an interrupted import can be repeated.
    """
    closes_file = ClosesFile(path, context.current_time.date())
    report = ImportReport(closes_file.row_count)
    rows = closes_file.parse_rows()
    while batch := list(islice(rows, BATCH_ROW_COUNT)):
        closes = [row for row in batch if isinstance(row, Close)]
        async with context.session_factory.begin() as session:
            await save_closes(session, closes, overwrite=True)
        report.imported_count += len(closes)
        report.rejected_count += len(batch) - len(closes)
        report.rejected_rows += [row for row in batch if isinstance(row, RejectedRow)]
        del report.rejected_rows[MAX_REPORTED_ROW_COUNT:]
        if report_progress:
            report_progress(report)
    return report
