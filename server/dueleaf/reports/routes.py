from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.core.dependencies import ContainerDep
from dueleaf.core.export_directories import create_export_directory
from dueleaf.media.content import XLSX_MEDIA_TYPE
from dueleaf.reports import service
from dueleaf.reports.schemas import PeriodReport, ReportPeriod

router = APIRouter(tags=["reports"])

PeriodQuery = Annotated[ReportPeriod, Query()]


async def create_output_directory() -> AsyncIterator[Path]:
    """As a dependency, it keeps the directory until the response has been sent."""
    async with create_export_directory() as output_directory:
        yield output_directory


@router.get("/reports/period")
async def get_period_report(
    period: PeriodQuery, owner: OwnerDep, container: ContainerDep
) -> PeriodReport:
    return await service.get_report(container, owner.business_id, period)


@router.get(
    "/reports/period/workbook",
    response_class=FileResponse,
    responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}},
)
async def download_period_report(
    period: PeriodQuery,
    owner: OwnerDep,
    container: ContainerDep,
    output_directory: Annotated[Path, Depends(create_output_directory)],
) -> FileResponse:
    """Return the period report as an Excel workbook."""
    path = output_directory / f"Dueleaf-{period.start_date}_{period.end_date}.xlsx"
    await service.export_report(container, owner.business_id, period, path)
    return FileResponse(path, media_type=XLSX_MEDIA_TYPE, filename=path.name)
