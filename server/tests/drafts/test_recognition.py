import asyncio
from datetime import timedelta

import pytest

from dev.fixtures import read_fixture
from dueleaf.core.process_pool import ProcessTimeoutError
from dueleaf.drafts.recognition_jobs import fail_abandoned_drafts, recognize_drafts
from dueleaf.recognition.results import ChequeReading
from tests.support.drafts import (
    build_silent_wav,
    create_file_draft,
    get_draft,
    mock_recognition,
    post_rejection,
    recognize_content,
)
from tests.support.ledger import get_revision

EMPTY_CHEQUE = ChequeReading(amount=None, bank=None, number=None, due_date=None)


async def test_voice_note_becomes_a_card(owner, container, customer_id):
    draft = await recognize_content(owner, container, read_fixture("voice/sam-took-250.ogg"))

    card = draft["parsed"]
    assert (card["customerId"], card["type"], card["amount"]) == (customer_id, "debt", "250.00")


async def test_silent_voice_note_becomes_an_empty_card_with_its_audio(owner, container):
    draft = await recognize_content(owner, container, build_silent_wav(duration_seconds=2))

    assert set(draft["parsed"].values()) == {None}
    assert (draft["errorCode"], draft["media"]["durationSeconds"]) == (None, 2)


async def test_cheque_photo_becomes_a_card(owner, container):
    draft = await recognize_content(owner, container, read_fixture("photos/cheque.jpg"))

    values = [draft["parsed"][field] for field in ("type", "amount", "number")]
    assert (draft["documentType"], values) == ("cheque", ["cheque", "1500.00", "000417"])


async def test_notebook_photo_becomes_lines(owner, container):
    draft = await recognize_content(owner, container, read_fixture("photos/notebook-en.jpg"))

    assert [line["amount"] for line in draft["lines"]] == ["250.00", "1340.50", "75.00"]


async def test_unrelated_photo_gets_an_error_code(owner, container):
    draft = await recognize_content(owner, container, read_fixture("photos/unrelated.jpg"))

    assert (draft["isProcessing"], draft["errorCode"]) == (False, "document_not_recognized")


async def test_file_draft_is_processing_until_the_job_runs(owner):
    assert (await create_file_draft(owner))["isProcessing"] is True


@pytest.mark.parametrize(
    ("error", "error_code"),
    [
        (ProcessTimeoutError("injected fault"), "recognition_timeout"),
        (MemoryError, "recognition_failed"),
    ],
)
async def test_failed_recognition_gets_an_error_code(owner, container, error, error_code):
    draft = await create_file_draft(owner)

    await recognize_drafts(mock_recognition(container, error))

    assert (await get_draft(owner, draft))["errorCode"] == error_code


async def test_failed_recognition_is_not_retried(owner, container):
    worker = mock_recognition(container, MemoryError)
    await create_file_draft(owner)
    await recognize_drafts(worker)

    await recognize_drafts(worker)

    assert worker.process_pool.run.call_count == 1


async def test_two_workers_recognize_each_draft_once(owner, container):
    worker = mock_recognition(container, ProcessTimeoutError("injected fault"))
    for _ in range(3):
        await create_file_draft(owner)

    await asyncio.gather(recognize_drafts(worker), recognize_drafts(worker))

    assert worker.process_pool.run.call_count == 3


async def test_result_advances_the_revision(owner, container):
    await create_file_draft(owner)
    revision = await get_revision(owner)

    await recognize_drafts(mock_recognition(container, [EMPTY_CHEQUE]))

    assert await get_revision(owner) > revision


async def test_draft_rejected_during_recognition_gets_no_result(owner, container):
    draft = await create_file_draft(owner)

    async def reject_draft(*_arguments, **_options):
        await post_rejection(owner, draft)
        return EMPTY_CHEQUE

    await recognize_drafts(mock_recognition(container, reject_draft))

    assert (await get_draft(owner, draft))["parsed"]["type"] is None


async def test_draft_of_a_stopped_worker_fails(owner, container, clock):
    draft = await create_file_draft(owner)
    await recognize_drafts(mock_recognition(container, asyncio.CancelledError))
    clock.advance(timedelta(minutes=10))

    await fail_abandoned_drafts(container)

    assert (await get_draft(owner, draft))["errorCode"] == "recognition_failed"
