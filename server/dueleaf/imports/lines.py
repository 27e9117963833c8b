"""Builds, stores and lists the lines of a draft."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.database import insert_rows
from dueleaf.draft_store.models import Draft, DraftStatus
from dueleaf.imports.duplicates import flag_existing_balances
from dueleaf.imports.models import ImportLine, ReviewReason
from dueleaf.imports.schemas import Line, LineBox
from dueleaf.recognition.results import NotebookPage, PageLine


def build_page_lines(page: NotebookPage) -> list[Line]:
    return [_build_page_line(page_line) for page_line in page.lines]


def _build_page_line(page_line: PageLine) -> Line:
    line = Line(
        name=page_line.name,
        amount=page_line.amount,
        matched_customer_id=page_line.customer_id,
        suggested_customer_ids=list(page_line.suggested_customer_ids),
        box=LineBox.model_validate(page_line.box),
    )
    if line.amount is None:
        line.flag_for_review(ReviewReason.AMOUNT_MISSING)
    elif not line.name:
        line.flag_for_review(ReviewReason.NAME_UNREADABLE)
    elif page_line.needs_review:
        line.flag_for_review(ReviewReason.LOW_CONFIDENCE)
    return line


async def save_lines(session: AsyncSession, draft: Draft, lines: Sequence[Line]) -> None:
    """The caller holds the business lock."""
    await flag_existing_balances(session, draft.business_id, lines)
    draft_values = {"business_id": draft.business_id, "draft_id": draft.id}
    rows = [
        {**line.model_dump(), **draft_values, "line_index": index}
        for index, line in enumerate(lines)
    ]
    await insert_rows(session, ImportLine, rows)
    draft.line_count = len(lines)


async def list_lines(
    session: AsyncSession, business_id: UUID, drafts: Sequence[Draft], max_line_count: int | None
) -> defaultdict[UUID, list[Line]]:
    """Like `load_stored_lines`, with pending lines flagged against the current ledger."""
    lines_by_draft_id = await load_stored_lines(session, business_id, drafts, max_line_count)
    pending_lines = [
        line
        for draft in drafts
        if draft.status is DraftStatus.PENDING
        for line in lines_by_draft_id[draft.id]
    ]
    await flag_existing_balances(session, business_id, pending_lines)
    return lines_by_draft_id


async def load_stored_lines(
    session: AsyncSession,
    business_id: UUID,
    drafts: Sequence[Draft],
    max_line_count: int | None = None,
) -> defaultdict[UUID, list[Line]]:
    """Return the first `max_line_count` lines of each draft as they were read, by draft id."""
    query = select(ImportLine.__table__).where(
        ImportLine.business_id == business_id,
        ImportLine.draft_id.in_([draft.id for draft in drafts]),
    )
    if max_line_count is not None:
        query = query.where(ImportLine.line_index < max_line_count)
    rows = await session.execute(query.order_by(ImportLine.line_index))
    lines_by_draft_id = defaultdict(list)
    for row in rows.all():
        lines_by_draft_id[row.draft_id].append(Line.model_validate(row._asdict()))
    return lines_by_draft_id
