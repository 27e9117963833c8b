"""Builds, stores and lists the lines of a draft."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.database import insert_rows
from dueleaf.draft_store.models import Draft, DraftStatus
from dueleaf.imports.customer_index import CustomerIndex
from dueleaf.imports.duplicates import flag_duplicates
from dueleaf.imports.keys import compute_digest
from dueleaf.imports.models import DraftReading, ImportLine, LineKind, ReviewReason
from dueleaf.imports.schemas import DraftLines, Line, LineBox
from dueleaf.recognition.results import NotebookPage, PageLine


def build_page_lines(page: NotebookPage) -> DraftLines:
    return DraftLines(lines=[_build_page_line(page_line) for page_line in page.lines])


def _build_page_line(page_line: PageLine) -> Line:
    amount = page_line.amount
    line = Line(
        kind=LineKind.TRANSACTION if page_line.note or page_line.is_payment else LineKind.BALANCE,
        name=page_line.name,
        amount=-amount if amount and page_line.is_payment else amount,
        note=page_line.note,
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


async def save_lines(
    session: AsyncSession, draft: Draft, content: DraftLines, revision: int
) -> None:
    """Replace the lines of `draft`. The caller holds the business lock, at `revision`."""
    draft_values = {"business_id": draft.business_id, "draft_id": draft.id}
    await session.execute(delete(ImportLine).filter_by(**draft_values))
    rows = [
        {**line.model_dump(exclude={"imported_on"}), **draft_values, "line_index": index}
        for index, line in enumerate(content.lines)
    ]
    await insert_rows(session, ImportLine, rows)
    draft.line_count = len(rows)
    reading = DraftReading(
        business_id=draft.business_id,
        id=draft.id,
        revision=revision,
        digest=compute_digest(content.lines),
        **content.model_dump(mode="json", include={"mapping", "preview", "needs_mapping"}),
    )
    await session.merge(reading)


async def describe_lines(
    session: AsyncSession, business_id: UUID, drafts: Sequence[Draft], max_line_count: int | None
) -> defaultdict[UUID, DraftLines]:
    """Return what was read, by draft id. Pending lines are flagged against the current ledger."""
    contents: defaultdict[UUID, DraftLines] = defaultdict(DraftLines)
    query = select(DraftReading).where(
        DraftReading.business_id == business_id, DraftReading.id.in_(draft.id for draft in drafts)
    )
    readings = (await session.scalars(query)).all()
    if not readings:
        return contents
    lines_by_draft_id = await load_stored_lines(session, business_id, drafts, max_line_count)
    customers = await CustomerIndex.load(session, business_id)
    pending_ids = {draft.id for draft in drafts if draft.status is DraftStatus.PENDING}
    for reading in readings:
        lines = lines_by_draft_id[reading.id]
        if reading.id in pending_ids:
            await flag_duplicates(session, customers, reading, lines)
        contents[reading.id] = DraftLines.from_entity(reading, lines=lines)
    return contents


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
