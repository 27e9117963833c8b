"""The recognition job. A draft is claimed once, so a file that kills a worker cannot loop."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dueleaf.core.container import Container
from dueleaf.core.logs import logger
from dueleaf.core.process_pool import ProcessTimeoutError
from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.draft_store.models import Draft
from dueleaf.drafts.recognition import RecognitionResult, recognize_file
from dueleaf.drafts.service import set_transaction
from dueleaf.imports.lines import save_lines
from dueleaf.writes.service import lock_business

POLL_INTERVAL_SECONDS = 0.5
# Added to `recognition_timeout_seconds`, for the wait for a free process and for the media storage.
ABANDONMENT_MARGIN = timedelta(minutes=4)


async def recognize_drafts(container: Container) -> None:
    """Recognize the queued drafts, and those that arrive meanwhile, several at a time."""
    max_task_count = container.settings.process_pool_size
    tasks: set[asyncio.Task[None]] = set()
    last_business_id = None
    async with asyncio.TaskGroup() as task_group:
        while True:
            while len(tasks) < max_task_count and not container.stop_requested.is_set():
                draft = await _claim_next_draft(container, last_business_id)
                if draft is None:
                    break
                last_business_id = draft.business_id
                tasks.add(task_group.create_task(_process_draft(container, draft)))
            if not tasks:
                return
            _, tasks = await asyncio.wait(
                tasks, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
            )


async def fail_abandoned_drafts(container: Container) -> None:
    """End the drafts whose worker stopped before it saved a result."""
    timeout = timedelta(seconds=container.settings.recognition_timeout_seconds)
    cutoff = container.clock.now() - timeout - ABANDONMENT_MARGIN
    query = select(Draft).where(Draft.is_processing, Draft.processing_started_at <= cutoff)
    async with container.database.begin() as session:
        drafts = list(await session.scalars(query))
    result = RecognitionResult(error_code=DraftErrorCode.RECOGNITION_FAILED)
    for draft in drafts:
        await _save_result(container, draft, result)


async def _claim_next_draft(container: Container, last_business_id: UUID | None) -> Draft | None:
    """Claim the oldest draft of the business that follows `last_business_id`, round-robin."""
    query = select(Draft).where(Draft.is_processing, Draft.processing_started_at.is_(None))
    if last_business_id is not None:
        is_in_next_round = Draft.business_id <= last_business_id
        query = query.order_by(is_in_next_round, Draft.business_id)
    async with container.database.begin() as session:
        draft = await session.scalar(
            query.order_by(Draft.sequence).limit(1).with_for_update(skip_locked=True)
        )
        if draft is not None:
            draft.processing_started_at = container.clock.now()
    return draft


async def _process_draft(container: Container, draft: Draft) -> None:
    try:
        result = await recognize_file(container, draft)
    except RecognitionError as error:
        result = RecognitionResult(error_code=error.code, error_detail=error.detail.model_dump())
    except ProcessTimeoutError:
        result = RecognitionResult(error_code=DraftErrorCode.RECOGNITION_TIMEOUT)
    except Exception:
        logger.exception("recognition_failed", draft_id=str(draft.id))
        result = RecognitionResult(error_code=DraftErrorCode.RECOGNITION_FAILED)
    await _save_result(container, draft, result)


async def _save_result(container: Container, claimed: Draft, result: RecognitionResult) -> None:
    """A failure is logged and not raised, so that it cancels no other draft's recognition."""
    try:
        # The lock advances the revision, which makes the owner's phones fetch the drafts again.
        async with lock_business(container, claimed.business_id) as (session, business):
            draft = await session.get_one(Draft, (claimed.business_id, claimed.id))
            # The owner may have rejected it meanwhile.
            if draft.is_processing:
                draft.is_processing = False
                draft.error_code = result.error_code
                draft.error_detail = result.error_detail
                draft.raw_text = result.transcript or draft.raw_text
                draft.document_type = result.document_type or draft.document_type
                await set_transaction(session, draft, result.transaction)
                if result.lines:
                    await save_lines(session, draft, result.lines, business.revision)
    except Exception:
        logger.exception("recognition_result_not_saved", draft_id=str(claimed.id))
