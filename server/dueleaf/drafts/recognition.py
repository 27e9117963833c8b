"""Reads the file of a draft in another process."""

from dataclasses import dataclass, field
from typing import Any, Literal

from dueleaf.core.container import Container
from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.draft_store.models import DocumentType, Draft, RawKind
from dueleaf.drafts.captions import build_cheque_transaction
from dueleaf.drafts.context import RecognitionContext, load_context, parse_text
from dueleaf.drafts.sheet_mapping import read_sheet
from dueleaf.imports.lines import build_page_lines
from dueleaf.imports.schemas import DraftLines
from dueleaf.media.service import read_media
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.recognition.photo import recognize_photo
from dueleaf.recognition.results import ChequeReading, NotebookPage
from dueleaf.recognition.speech.recognizer import recognize_voice_note

PHOTO_TYPES: dict[DocumentType | None, Literal["notebook", "cheque"]] = {
    DocumentType.NOTEBOOK: "notebook",
    DocumentType.CHEQUE: "cheque",
}


@dataclass(frozen=True, kw_only=True)
class RecognitionResult:
    """A transaction, lines or an error."""

    transaction: ParsedTransaction = field(default_factory=ParsedTransaction)
    transcript: str | None = None
    lines: DraftLines | None = None
    document_type: DocumentType | None = None
    error_code: DraftErrorCode | None = None
    error_detail: dict[str, Any] | None = None


async def recognize_file(container: Container, draft: Draft) -> RecognitionResult:
    """Raises `RecognitionError` and `ProcessTimeoutError`."""
    if draft.media_key is None:
        raise ValueError(f"draft_id={draft.id} has no media_key")
    _, content = await read_media(container, draft.business_id, draft.media_key)
    context = await load_context(container, draft.business_id, draft.created_at)
    if draft.raw_kind is RawKind.VOICE:
        return await _recognize_voice(container, content, context)
    if draft.raw_kind is RawKind.IMAGE:
        return await _recognize_image(container, content, context, draft)
    return RecognitionResult(lines=await read_sheet(container, content, context))


async def _recognize_voice(
    container: Container, content: bytes, context: RecognitionContext
) -> RecognitionResult:
    result = await container.process_pool.run(
        recognize_voice_note,
        content,
        context.language.value,
        context.customers,
        context.currency,
        context.message_date,
        timeout_seconds=container.settings.recognition_timeout_seconds,
    )
    return RecognitionResult(transaction=result.transaction, transcript=result.transcript)


async def _parse_caption(container: Container, draft: Draft, prefix: str = "") -> ParsedTransaction:
    """A photo has one card, so a caption with several transactions gives an empty result."""
    if draft.raw_text is None:
        return ParsedTransaction()
    text = prefix + draft.raw_text
    transactions = await parse_text(container, draft.business_id, text, draft.created_at)
    return transactions[0] if len(transactions) == 1 else ParsedTransaction()


async def _recognize_image(
    container: Container, content: bytes, context: RecognitionContext, draft: Draft
) -> RecognitionResult:
    result = await container.process_pool.run(
        recognize_photo,
        content,
        context.customers,
        context.currency,
        PHOTO_TYPES.get(draft.document_type),
        timeout_seconds=container.settings.recognition_timeout_seconds,
    )
    if isinstance(result, NotebookPage):
        lines = build_page_lines(result)
        return RecognitionResult(lines=lines, document_type=DocumentType.NOTEBOOK)
    if isinstance(result, ChequeReading):
        # `prefix` makes the parser read the caption's bank, number and date as a cheque's.
        caption = await _parse_caption(container, draft, prefix="cheque, ")
        transaction = build_cheque_transaction(result, caption)
        return RecognitionResult(transaction=transaction, document_type=DocumentType.CHEQUE)
    # Any other photo, such as a delivery note, is the attachment of its caption's transaction.
    caption = await _parse_caption(container, draft)
    if not caption.is_empty:
        return RecognitionResult(transaction=caption)
    # No other error code applies, since the upload refuses unreadable and oversized images.
    raise RecognitionError(DraftErrorCode.DOCUMENT_NOT_RECOGNIZED)
