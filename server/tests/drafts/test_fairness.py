from dataclasses import replace

from dueleaf.drafts.recognition_jobs import recognize_drafts
from tests.support.concurrency import send_behind_running_request
from tests.support.drafts import create_file_draft, get_draft, mock_recognition, post_draft


def create_stopping_worker(container, draft_count):
    """Return a container that recognizes one draft at a time, and stops after `draft_count`."""

    def stop_at_draft_count(*_arguments, **_options):
        if worker.process_pool.run.call_count == draft_count:
            worker.stop_requested.set()
        raise MemoryError

    settings = container.settings.model_copy(update={"process_pool_size": 1})
    worker = mock_recognition(replace(container, settings=settings), stop_at_draft_count)
    return worker


async def test_businesses_take_turns_in_recognition(container, owner, other_owner):
    for _ in range(3):
        await create_file_draft(owner)
    draft = await create_file_draft(other_owner)

    await recognize_drafts(create_stopping_worker(container, draft_count=2))

    assert (await get_draft(other_owner, draft))["isProcessing"] is False


async def test_stopping_worker_leaves_the_queued_drafts(container, owner):
    await create_file_draft(owner)
    draft = await create_file_draft(owner)

    await recognize_drafts(create_stopping_worker(container, draft_count=1))

    assert (await get_draft(owner, draft))["isProcessing"] is True


async def test_ninth_concurrent_message_is_refused(container, owner):
    status_counts = await send_behind_running_request(
        container, owner, "chat", lambda: post_draft(owner, text="Sam took 5")
    )

    assert status_counts == {200: 7, 429: 1}


async def test_message_does_not_wait_for_another_business(container, owner, other_owner):
    async with container.concurrency_limiter.acquire("chat", owner.member.business_id):
        response = await post_draft(other_owner, text="Sam took 5")

    assert response.status_code == 200
