from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dueleaf.core.dependencies import ContainerDep
from dueleaf.core.i18n import Language
from dueleaf.core.settings import Settings
from dueleaf.legal.deletion import DELETION_INSTRUCTIONS
from dueleaf.legal.document import Document
from dueleaf.legal.privacy import PRIVACY_POLICY
from dueleaf.legal.rendering import DOCUMENT_PAGE, render_document
from dueleaf.legal.terms import TERMS

router = APIRouter(tags=["legal"], default_response_class=HTMLResponse)


@router.get("/privacy")
async def get_privacy_policy(
    container: ContainerDep, language: Language = Language.EN
) -> HTMLResponse:
    return _build_response(PRIVACY_POLICY, language, container.settings)


@router.get("/terms")
async def get_terms(container: ContainerDep, language: Language = Language.EN) -> HTMLResponse:
    return _build_response(TERMS, language, container.settings)


@router.get("/account-deletion")
async def get_deletion_instructions(
    container: ContainerDep, language: Language = Language.EN
) -> HTMLResponse:
    return _build_response(DELETION_INSTRUCTIONS, language, container.settings)


def _build_response(document: Document, language: Language, settings: Settings) -> HTMLResponse:
    html = render_document(document, language, settings)
    return HTMLResponse(html, headers=DOCUMENT_PAGE.headers)
