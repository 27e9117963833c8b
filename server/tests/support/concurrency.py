import asyncio
from collections import Counter

from sqlalchemy import text


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def wait_until_blocked(database):
    """Wait until a connection to this database waits for a lock."""
    query = text("""
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """)
    async with asyncio.timeout(20):
        while True:
            async with database.begin() as session:
                if await session.scalar(query):
                    return
            await asyncio.sleep(0.01)


async def drop_connections(database):
    """End every other connection to this database, and none to any other database."""
    query = text("""
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND backend_type = 'client backend'
            AND pid <> pg_backend_pid()
    """)
    async with database.begin() as session:
        await session.execute(query)


async def send_behind_running_request(container, client, operation_name, send_request):
    """Send eight requests while a ninth holds the limiter, and return their status counts."""
    async with container.concurrency_limiter.acquire(operation_name, client.member.business_id):
        requests = [asyncio.create_task(send_request()) for _ in range(8)]
        await asyncio.wait(requests, return_when=asyncio.FIRST_COMPLETED)
    return count_statuses(await asyncio.gather(*requests))
