import pytest

from tests.support.whatsapp import ChatClient


@pytest.fixture
def unlinked_chat(app):
    return ChatClient(app, {"from": "972501234567", "from_user_id": "IL.999"})


@pytest.fixture
async def chat(app, owner):
    """The owner's linked WhatsApp."""
    client = ChatClient(app, {"from": "972523456789", "from_user_id": "IL.111"})
    await client.link_to(owner)
    return client
