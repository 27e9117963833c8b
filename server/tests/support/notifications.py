from datetime import datetime

from dueleaf.notifications.jobs import send_cheque_notifications


async def put_device(client, token, **fields):
    payload = {"token": token, "platform": "ios", "language": "en", **fields}
    return await client.put("/devices", json=payload)


async def register_device(client, token, **fields):
    response = await put_device(client, token, **fields)
    assert response.is_success, response.text


async def run_job_at(container, instant):
    container.clock.freeze(datetime.fromisoformat(instant))
    await send_cheque_notifications(container)


def list_recipients(messages):
    return sorted(message.recipient for message in messages.items)
