from tests.support.concurrency import send_behind_running_request


async def test_ninth_concurrent_request_is_refused(container, owner):
    status_counts = await send_behind_running_request(
        container, owner, "insights", lambda: owner.get("/insights")
    )

    assert status_counts == {200: 7, 429: 1}
