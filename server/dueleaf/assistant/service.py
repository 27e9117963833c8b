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
from dueleaf.writes.service import Write


async def prepare_drafts(
    container: Container, business_id: UUID, body: DraftCreate
) -> Callable[[Write], Awaitable[None]]:
    """Parse a text before the business lock, and return the write that creates the drafts."""
    origin = MessageOrigin(DraftChannel.APP, str(body.client_id), container.clock.now())
    if media_key := body.media_key:
        return lambda write: create_media_draft(write, origin, media_key, body.document_type)
    text = body.text or ""
    transactions = await parse_text(container, business_id, text, origin.sent_at)
    return lambda write: create_text_drafts(write, origin, text, transactions)


async def approve_draft(write: Write, draft_id: UUID, approval: DraftApproval) -> None:
    draft = await settle_draft(write, draft_id, DraftStatus.APPROVED)
    if draft.line_count > 0:
        await record_lines(write, draft, approval)
    else:
        await record_card(write, draft, approval)
