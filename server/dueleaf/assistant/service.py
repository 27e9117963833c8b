from collections.abc import Awaitable, Callable
from uuid import UUID

from dueleaf.assistant.schemas import DraftApproval, DraftCreate
from dueleaf.core.container import Container
from dueleaf.drafts.cards import record_card
from dueleaf.drafts.context import parse_text
from dueleaf.drafts.models import DraftChannel, DraftStatus
from dueleaf.drafts.service import (
    MessageOrigin,
    create_media_draft,
    create_text_drafts,
    settle_draft,
)
from dueleaf.imports.approval import record_lines
from dueleaf.writes.service import BusinessTransaction


async def prepare_drafts(
    container: Container, business_id: UUID, body: DraftCreate
) -> Callable[[BusinessTransaction], Awaitable[None]]:
    """Parse a text before the business lock, and return the write that creates the drafts."""
    origin = MessageOrigin(DraftChannel.APP, str(body.client_id), container.clock.now())
    if media_key := body.media_key:
        return lambda transaction: create_media_draft(
            transaction, origin, media_key, body.document_type
        )
    text = body.text or ""
    parsed_transactions = await parse_text(container, business_id, text, origin.sent_at)
    return lambda transaction: create_text_drafts(transaction, origin, text, parsed_transactions)


async def approve_draft(
    transaction: BusinessTransaction, draft_id: UUID, approval: DraftApproval
) -> None:
    draft = await settle_draft(transaction, draft_id, DraftStatus.APPROVED)
    if draft.line_count > 0:
        await record_lines(transaction, draft, approval)
    else:
        await record_card(transaction, draft, approval)
