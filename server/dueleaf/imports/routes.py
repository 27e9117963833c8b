from fastapi import APIRouter

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.core.dependencies import ContainerDep, SnapshotDep
from dueleaf.imports import undo
from dueleaf.imports.schemas import ImportPage

router = APIRouter(tags=["imports"])


@router.get("/imports")
async def list_imports(
    owner: OwnerDep, session: SnapshotDep, container: ContainerDep, cursor: str | None = None
) -> ImportPage:
    """List the imports that can still be undone."""
    now = container.clock.now()
    return await undo.list_undoable_imports(session, owner.business_id, now, cursor)
