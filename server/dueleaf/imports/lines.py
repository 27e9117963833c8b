from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.database import insert_rows
from dueleaf.core.errors import ValidationFailedError
from dueleaf.drafts.context import RecognitionContext
from dueleaf.drafts.errors import DraftErrorCode, RecognitionError
from dueleaf.drafts.models import Draft
from dueleaf.imports.models import ImportLine
from dueleaf.imports.schemas import Line, LinesApproval
from dueleaf.recognition.results import NotebookPage
from dueleaf.writes.service import Write


def build_page_lines(page: NotebookPage) -> list[Line]:
    return [
        Line.from_entity(
            line, id=uuid4(), checked=not line.needs_review, matched_customer_id=line.customer_id
        )
        for line in page.lines
    ]


async def read_spreadsheet_lines(
    container: Container, content: bytes, context: RecognitionContext, timeout_seconds: float
) -> list[Line]:
    """Return at least one line, or raise `RecognitionError`."""
    raise RecognitionError(DraftErrorCode.DOCUMENT_NOT_RECOGNIZED)


async def save_lines(session: AsyncSession, draft: Draft, lines: Sequence[Line]) -> None:
    """The caller holds the business lock."""
    draft_values = {"business_id": draft.business_id, "draft_id": draft.id}
    rows = [
        {**line.model_dump(), **draft_values, "line_index": index}
        for index, line in enumerate(lines)
    ]
    await insert_rows(session, ImportLine, rows)
    draft.line_count = len(lines)


async def list_lines(
    session: AsyncSession, business_id: UUID, draft_ids: Sequence[UUID], max_line_count: int | None
) -> defaultdict[UUID, list[Line]]:
    """Return the first `max_line_count` lines of each draft, by draft id."""
    query = select(ImportLine).where(
        ImportLine.business_id == business_id, ImportLine.draft_id.in_(draft_ids)
    )
    if max_line_count is not None:
        query = query.where(ImportLine.line_index < max_line_count)
    lines_by_draft_id = defaultdict(list)
    for row in await session.scalars(query.order_by(ImportLine.line_index)):
        lines_by_draft_id[row.draft_id].append(Line.model_validate(row))
    return lines_by_draft_id


async def record_lines(write: Write, draft: Draft, approval: LinesApproval) -> None:
    raise ValidationFailedError(f"draft_id={draft.id} has lines, which cannot be recorded")
