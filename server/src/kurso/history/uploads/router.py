from typing import Annotated

from celery import Celery
from fastapi import APIRouter, BackgroundTasks, Depends, Path, Request
from starlette.datastructures import UploadFile

from kurso.clock import CurrentTime
from kurso.database import SessionDependency
from kurso.errors import ApiError, describe_errors
from kurso.history.uploads.authentication import authenticate_operator
from kurso.history.uploads.models import Upload
from kurso.history.uploads.repository import save_upload
from kurso.history.uploads.schemas import UploadResponse

UPLOAD_PATH = "/operator/closes"
MAX_UPLOAD_BYTES = 100 * 1024 * 1024
MAX_UPLOAD_ID = 2**31 - 1

FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
REQUEST_BODY = {"required": True, "content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}

router = APIRouter(
    prefix=UPLOAD_PATH,
    tags=["operator"],
    dependencies=[Depends(authenticate_operator)],
    responses=describe_errors(401, 404, 422, 503),
)


@router.post(
    "",
    status_code=202,
    responses=describe_errors(400, 413),
    openapi_extra={"requestBody": REQUEST_BODY},
)
async def upload_closes(
    request: Request,
    session: SessionDependency,
    current_time: CurrentTime,
    background_tasks: BackgroundTasks,
) -> UploadResponse:
    """Stores a CSV file with the columns asset_code, quote, date and close, for a job to import."""
    # FastAPI would read a declared file parameter before it checks the token.
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ApiError(422, "invalid_request", "body.file: must be a multipart file")
        upload = await save_upload(session, file, current_time)
    worker: Celery = request.app.state.worker
    background_tasks.add_task(worker.send_task, "import_uploads")
    return UploadResponse.model_validate(upload)


@router.get("/{id}")
async def get_upload(
    session: SessionDependency, upload_id: Annotated[int, Path(alias="id", ge=1, le=MAX_UPLOAD_ID)]
) -> UploadResponse:
    upload = await session.get(Upload, upload_id)
    if upload is None:
        raise ApiError(404, "not_found", f"unknown upload: id={upload_id}")
    return UploadResponse.model_validate(upload)
