from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Request, Response, status
from fastapi.responses import PlainTextResponse

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.core.chat import ChatChannel
from dueleaf.core.dependencies import ContainerDep, NowDep, SnapshotDep, TransactionDep
from dueleaf.core.errors import NotFoundError, UnauthenticatedError
from dueleaf.whatsapp import links
from dueleaf.whatsapp.models import WhatsAppLink
from dueleaf.whatsapp.schemas import LinkCode, WhatsAppLinkRead, WhatsAppStatus
from dueleaf.whatsapp.webhooks import store_messages

router = APIRouter(tags=["whatsapp"])


async def get_chat_channel(container: ContainerDep) -> ChatChannel:
    if container.chat_channel is None:
        raise NotFoundError("the WhatsApp channel is not configured")
    return container.chat_channel


ChannelDep = Annotated[ChatChannel, Depends(get_chat_channel)]


@router.get("/whatsapp/link")
async def get_whatsapp_status(
    owner: OwnerDep, channel: ChannelDep, session: SnapshotDep
) -> WhatsAppStatus:
    link = await session.get(WhatsAppLink, owner.business_id)
    return WhatsAppStatus(
        assistant_phone_e164=channel.phone_e164,
        link=WhatsAppLinkRead.from_entity(link) if link else None,
    )


@router.post("/whatsapp/link-code", dependencies=[Depends(get_chat_channel)])
async def create_whatsapp_link_code(
    owner: OwnerDep, session: TransactionDep, now: NowDep
) -> LinkCode:
    """Return a one-time code. Whoever sends it to the assistant's number becomes linked."""
    return await links.create_link_code(session, owner.business_id, now)


@router.delete("/whatsapp/link", status_code=status.HTTP_204_NO_CONTENT)
async def delete_whatsapp_link(owner: OwnerDep, session: TransactionDep) -> None:
    await links.delete_link(session, owner.business_id)


@router.get("/webhooks/whatsapp", response_class=PlainTextResponse)
async def verify_whatsapp_webhook(
    channel: ChannelDep,
    verify_token: Annotated[str, Query(alias="hub.verify_token")] = "",
    challenge: Annotated[str, Query(alias="hub.challenge")] = "",
) -> str:
    if not channel.is_valid_verify_token(verify_token):
        raise UnauthenticatedError("hub.verify_token is not WHATSAPP_VERIFY_TOKEN")
    return challenge


@router.post("/webhooks/whatsapp", response_class=Response)
async def receive_whatsapp_webhook(
    request: Request,
    channel: ChannelDep,
    session: TransactionDep,
    now: NowDep,
    signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = "",
) -> None:
    """Store the messages and answer. A job processes them."""
    body = await request.body()
    if not channel.is_valid_signature(body, signature):
        raise UnauthenticatedError("X-Hub-Signature-256 is not the signature of the body")
    await store_messages(session, body, channel.phone_number_id, now)
