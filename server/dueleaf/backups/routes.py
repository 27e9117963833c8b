from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.backups import service
from dueleaf.backups.schemas import BackupStatus
from dueleaf.core.dependencies import ContainerDep, NowDep, SnapshotDep
from dueleaf.media.content import XLSX_MEDIA_TYPE
from dueleaf.tenancy.models import Business

router = APIRouter(tags=["backups"])


async def create_workbook(owner: OwnerDep, container: ContainerDep) -> AsyncIterator[Path]:
    """As a dependency, it keeps the file until the response has been sent."""
    async with container.database.begin() as session:
        business = await session.get_one(Business, owner.business_id)
    async with service.create_workbook(container, business) as path:
        yield path


@router.get(
    "/backup",
    response_class=FileResponse,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
)
async def download_backup(path: Annotated[Path, Depends(create_workbook)]) -> FileResponse:
    """Return the whole ledger as an Excel workbook."""
    return FileResponse(path, media_type=XLSX_MEDIA_TYPE, filename=path.name)


@router.get("/backup/status")
async def get_backup_status(owner: OwnerDep, session: SnapshotDep, now: NowDep) -> BackupStatus:
    return await service.get_backup_status(session, owner.business_id, now)
