from pathlib import Path

import structlog
from aiofiles.tempfile import TemporaryDirectory
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.history.csv_import.jobs import import_closes
from kurso.history.csv_import.table import InvalidClosesFileError
from kurso.history.uploads.models import Upload
from kurso.history.uploads.repository import lock_next_upload, move_chunks_to_file
from kurso.history.uploads.schemas import UploadReport
from kurso.jobs import JobContext

logger = structlog.get_logger()


async def import_upload(context: JobContext, session: AsyncSession, upload: Upload) -> None:
    async with TemporaryDirectory() as directory:
        path = Path(directory, "closes.csv")
        await move_chunks_to_file(session, upload.id, path)
        try:
            report = await import_closes(context, path)
        except InvalidClosesFileError as error:
            upload.status = "failed"
            upload.error = str(error)
        else:
            upload.status = "completed"
            upload.report = UploadReport.model_validate(report).model_dump()


async def import_uploads(context: JobContext) -> None:
    """Imports the pending uploads. An interrupted one stays pending, and is imported again."""
    while True:
        async with context.session_factory.begin() as session:
            upload = await lock_next_upload(session)
            if upload is None:
                return
            await import_upload(context, session, upload)
        logger.info("upload_processed", upload_id=upload.id, status=upload.status)
