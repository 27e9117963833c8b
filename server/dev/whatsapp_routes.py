"""What `python -m dev.whatsapp` needs from the fake Cloud API."""

from typing import Annotated

from fastapi import APIRouter, Depends, Request

from dev.fakes.whatsapp import FakeChatChannel, FakeWhatsAppClient
from dueleaf.core.dependencies import ContainerDep

router = APIRouter(prefix="/whatsapp")


async def get_fake_client(container: ContainerDep) -> FakeWhatsAppClient:
    assert isinstance(container.chat_channel, FakeChatChannel)
    return container.chat_channel.fake_client


FakeClientDep = Annotated[FakeWhatsAppClient, Depends(get_fake_client)]


@router.post("/media")
async def add_whatsapp_media(request: Request, client: FakeClientDep) -> str:
    """Host the body, and return its media id."""
    return client.add_media(await request.body())


@router.get("/buttons")
async def list_last_button_ids(recipient: str, client: FakeClientDep) -> list[str]:
    return client.last_button_ids_by_recipient.get(recipient, [])
