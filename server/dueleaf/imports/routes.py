from fastapi import APIRouter

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.core.dependencies import ContainerDep, PathId, SnapshotDep
from dueleaf.imports import undo
from dueleaf.imports.schemas import ImportPage
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteRequest, WriteResult

router = APIRouter(tags=["imports"])


@router.get("/imports")
async def list_imports(
    owner: OwnerDep, session: SnapshotDep, container: ContainerDep, cursor: str | None = None
) -> ImportPage:
    """List the imports that can still be undone."""
    now = container.clock.now()
    return await undo.list_undoable_imports(session, owner.business_id, now, cursor)


@router.post("/drafts/{id}/undo")
async def undo_import(draft_id: PathId, body: WriteRequest, writer: WriterDep) -> WriteResult:
    """Undo what remains of an import of the last 30 days, and archive its unused new customers."""
    return await writer.apply_once(
        body.client_id,
        lambda transaction: undo.undo_import(transaction, draft_id),
        record_id=draft_id,
        owner_only=True,
    )
