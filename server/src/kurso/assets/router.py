from functools import cache

from fastapi import APIRouter, Request, Response
from pydantic import TypeAdapter

from kurso.assets.catalogue import get_catalogue
from kurso.assets.schemas import Asset
from kurso.prepared_response import NOT_MODIFIED_RESPONSE, PreparedResponse

router = APIRouter(tags=["assets"])


@cache
def prepare_catalogue() -> PreparedResponse:
    return PreparedResponse(TypeAdapter(list[Asset]).dump_json(get_catalogue()))


@router.get("/assets", response_model=list[Asset], responses=NOT_MODIFIED_RESPONSE)
async def list_assets(request: Request) -> Response:
    return prepare_catalogue().select_response(request)
