"""Reads the spreadsheet of a draft in another process, and again with the owner's mapping."""

from uuid import UUID

from dueleaf.core.container import Container
from dueleaf.core.database import get_record
from dueleaf.core.errors import DraftNotPendingError, ValidationFailedError
from dueleaf.draft_store.errors import RecognitionError
from dueleaf.draft_store.models import Draft, DraftStatus, RawKind
from dueleaf.drafts.context import RecognitionContext, load_context
from dueleaf.imports.lines import save_lines
from dueleaf.imports.mapping import InvalidMappingError
from dueleaf.imports.models import DraftReading
from dueleaf.imports.schemas import DraftLines, MappingChange
from dueleaf.imports.spreadsheet.context import SheetContext
from dueleaf.imports.spreadsheet.phones import get_timezone_country
from dueleaf.imports.spreadsheet.reader import read_spreadsheet
from dueleaf.media.service import read_media
from dueleaf.writes.service import BusinessTransaction, Operation


async def read_sheet(
    container: Container,
    content: bytes,
    context: RecognitionContext,
    change: MappingChange | None = None,
) -> DraftLines:
    country = get_timezone_country(context.timezone)
    return await container.process_pool.run(
        read_spreadsheet,
        content,
        context.customers,
        SheetContext(context.currency, country, context.message_date),
        change,
        timeout_seconds=container.settings.recognition_timeout_seconds,
    )


async def prepare_mapping_change(
    container: Container, business_id: UUID, draft_id: UUID, change: MappingChange
) -> Operation:
    """Read the file before the business lock, and return the write that replaces the lines."""
    async with container.database.begin_snapshot() as session:
        draft = await get_record(session, Draft, business_id, draft_id)
        reading = await session.get(DraftReading, (business_id, draft_id))
    if draft.raw_kind is not RawKind.SPREADSHEET or draft.media_key is None:
        raise ValidationFailedError(f"draft_id={draft_id} has raw_kind={draft.raw_kind}")
    if change.mapping.sheet_index is None and reading and reading.mapping:
        change.mapping.sheet_index = reading.mapping["sheet_index"]
    try:
        async with container.concurrency_limiter.acquire("mapping", business_id):
            _, content = await read_media(container, business_id, draft.media_key)
            context = await load_context(container, business_id, draft.created_at)
            lines = await read_sheet(container, content, context, change)
    except InvalidMappingError as error:
        raise ValidationFailedError(str(error)) from error
    except RecognitionError as error:
        raise ValidationFailedError(f"the sheet cannot be read: code={error.code}") from error
    return lambda transaction: _replace_lines(transaction, draft_id, lines)


async def _replace_lines(
    transaction: BusinessTransaction, draft_id: UUID, lines: DraftLines
) -> None:
    draft = await transaction.get_record(Draft, draft_id)
    if draft.status is not DraftStatus.PENDING:
        raise DraftNotPendingError(f"draft_id={draft_id} has status={draft.status}")
    # A recognition job that is still running then discards its result.
    draft.is_processing = False
    draft.error_code = None
    draft.error_detail = None
    await save_lines(transaction.session, draft, lines, transaction.revision)
