from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.fields import Counter
from dueleaf.core.pagination import Cursor, fetch_page
from dueleaf.draft_store.models import Draft, DraftStatus
from dueleaf.drafts.cards import Card
from dueleaf.drafts.current_cards import load_current_cards
from dueleaf.drafts.schemas import DraftPage, DraftRead
from dueleaf.imports.lines import describe_lines
from dueleaf.media.models import Media
from dueleaf.media.schemas import MediaRead

# A spreadsheet can have 10,000 lines, and the app polls the list.
MAX_LISTED_LINE_COUNT = 100


class DraftCursor(Cursor):
    sequence: Counter


async def list_drafts(
    session: AsyncSession, business_id: UUID, status: DraftStatus | None, cursor: str | None
) -> DraftPage:
    query = select(Draft).where(Draft.business_id == business_id)
    if status is not None:
        query = query.where(Draft.status == status)
    rows, has_more = await fetch_page(session, query, [Draft.sequence], DraftCursor.decode(cursor))
    drafts = [draft for (draft,) in rows]
    count_query = select(func.count()).where(
        Draft.business_id == business_id, Draft.status == DraftStatus.PENDING
    )
    return DraftPage(
        items=await describe_drafts(session, business_id, drafts),
        next_cursor=DraftCursor(sequence=drafts[-1].sequence).encode() if has_more else None,
        pending_count=(await session.execute(count_query)).scalar_one(),
    )


async def describe_drafts(
    session: AsyncSession,
    business_id: UUID,
    drafts: Sequence[Draft],
    max_line_count: int | None = MAX_LISTED_LINE_COUNT,
) -> list[DraftRead]:
    media_query = select(Media).where(
        Media.business_id == business_id, Media.id.in_({draft.media_key for draft in drafts})
    )
    media_by_key = {row.id: MediaRead.from_media(row) for row in await session.scalars(media_query)}
    lines_by_draft_id = await describe_lines(session, business_id, drafts, max_line_count)
    cards = await load_current_cards(session, business_id, drafts)
    return [
        DraftRead.from_entity(
            draft,
            parsed=Card.from_entity(card),
            calculation=card.calculation,
            cheque_id=card.cheque_id,
            choices=card.choices,
            suggested_customer_ids=card.list_suggested_ids(),
            media=media_by_key[draft.media_key] if draft.media_key else None,
            **dict(lines_by_draft_id[draft.id]),
        )
        for draft, card in zip(drafts, cards, strict=True)
    ]
