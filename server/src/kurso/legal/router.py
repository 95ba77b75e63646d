from functools import cache
from importlib.resources import files
from string import Template
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kurso.errors import describe_errors
from kurso.schemas import Language

DOCUMENTS_DIRECTORY = files("kurso.legal") / "documents"

router = APIRouter(tags=["legal"], responses=describe_errors(422))


@cache
def render_document(name: Literal["privacy", "terms"], language: Language) -> str:
    layout = Template((DOCUMENTS_DIRECTORY / "layout.html").read_text("utf-8"))
    content = (DOCUMENTS_DIRECTORY / f"{name}.{language}.html").read_text("utf-8")
    return layout.substitute(language=language, content=content)


@router.get("/privacy", response_class=HTMLResponse)
async def get_privacy_policy(language: Language = "en") -> str:
    return render_document("privacy", language)


@router.get("/terms", response_class=HTMLResponse)
async def get_terms(language: Language = "en") -> str:
    return render_document("terms", language)
