from datetime import datetime
from pathlib import Path

import aiofiles
from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from kurso.history.uploads.models import Upload, UploadChunk

CHUNK_BYTES = 1024 * 1024


async def save_upload(session: AsyncSession, file: UploadFile, current_time: datetime) -> Upload:
    upload = Upload(status="pending", uploaded_at=current_time)
    session.add(upload)
    await session.flush()
    byte_offset = 0
    while content := await file.read(CHUNK_BYTES):
        values = {"upload_id": upload.id, "byte_offset": byte_offset, "content": content}
        await session.execute(insert(UploadChunk), values)
        byte_offset += len(content)
    return upload


async def lock_next_upload(session: AsyncSession) -> Upload | None:
    """Returns None while a worker holds the oldest pending upload, so files apply in order."""
    is_pending = Upload.status == "pending"
    oldest_id = select(func.min(Upload.id)).where(is_pending).scalar_subquery()
    return await session.scalar(
        select(Upload).where(Upload.id == oldest_id, is_pending).with_for_update(skip_locked=True)
    )


async def move_chunks_to_file(session: AsyncSession, upload_id: int, path: Path) -> None:
    is_selected = UploadChunk.upload_id == upload_id
    chunks = await session.stream_scalars(
        select(UploadChunk.content).where(is_selected).order_by(UploadChunk.byte_offset),
        execution_options={"yield_per": 1},
    )
    async with aiofiles.open(path, "wb") as file:
        async for content in chunks:
            await file.write(content)
    await session.execute(delete(UploadChunk).where(is_selected))
