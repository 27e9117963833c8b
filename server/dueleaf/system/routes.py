from fastapi import APIRouter
from sqlalchemy import select

from dueleaf.core.dependencies import ContainerDep, SnapshotDep
from dueleaf.system.schemas import Capabilities, Capability, Health

router = APIRouter(tags=["system"])


@router.get("/health")
async def check_health(session: SnapshotDep) -> Health:
    """Answer 200 when the database does, and 503 otherwise."""
    await session.execute(select(1))
    return Health()


@router.get("/capabilities")
async def get_capabilities(container: ContainerDep) -> Capabilities:
    adapters = {
        Capability.EMAIL_SIGN_IN: container.email_sender,
        Capability.PHONE_SIGN_IN: container.code_sender,
        Capability.APPLE_SIGN_IN: container.apple_identity,
        Capability.GOOGLE_SIGN_IN: container.google_identity,
        Capability.BILLING: container.receipt_verifier,
        Capability.PUSH: container.push_sender,
        Capability.WHATSAPP_CHAT: container.chat_channel,
    }
    return Capabilities(
        services=[capability for capability, adapter in adapters.items() if adapter is not None]
    )
