"""Links a WhatsApp user to a business: the app shows a one-time code, and the owner sends it."""

import hashlib
import re
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, false, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.chat import ChatUser
from dueleaf.tenancy.models import Member, MemberStatus, Role
from dueleaf.whatsapp.models import WhatsAppLink, WhatsAppLinkCode
from dueleaf.whatsapp.schemas import LinkCode

CODE_LIFETIME = timedelta(minutes=10)
# No two characters look alike. A guess is tried against every business, so a code has 49 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_PATTERN = re.compile(r"DL-[0-9A-Z]{5}-[0-9A-Z]{5}")


async def create_link_code(session: AsyncSession, business_id: UUID, now: datetime) -> LinkCode:
    """Replace the business's previous code."""
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(10))
    code = f"DL-{characters[:5]}-{characters[5:]}"
    values = {"code_hash": _hash_code(code), "expires_at": now + CODE_LIFETIME}
    await session.execute(
        insert(WhatsAppLinkCode)
        .values(business_id=business_id, **values)
        .on_conflict_do_update(index_elements=["business_id"], set_=values)
    )
    return LinkCode(code=code, lifetime_seconds=int(CODE_LIFETIME.total_seconds()))


def find_link_code(text: str) -> str | None:
    match = CODE_PATTERN.search(text.upper())
    return match.group() if match else None


async def redeem_link_code(
    session: AsyncSession, code: str, sender: ChatUser, now: datetime
) -> bool:
    """Return whether `code` is valid. If so, replace the sender's and the business's links."""
    business_id = await session.scalar(
        delete(WhatsAppLinkCode)
        .where(WhatsAppLinkCode.code_hash == _hash_code(code), WhatsAppLinkCode.expires_at > now)
        .returning(WhatsAppLinkCode.business_id)
    )
    if business_id is None:
        return False
    await session.execute(
        delete(WhatsAppLink).where(
            or_(WhatsAppLink.business_id == business_id, _has_user_id(sender), _has_phone(sender))
        )
    )
    session.add(
        WhatsAppLink(
            business_id=business_id,
            phone_e164=sender.phone_e164,
            chat_user_id=sender.user_id,
            linked_at=now,
        )
    )
    return True


async def delete_link(session: AsyncSession, business_id: UUID) -> None:
    for model in (WhatsAppLinkCode, WhatsAppLink):
        await session.execute(delete(model).where(model.business_id == business_id))


async def unlink_phone(session: AsyncSession, user_id: UUID, phone_e164: str) -> None:
    """Delete the link of `phone_e164`, if it is to the business that `user_id` owns."""
    owned_ids = select(Member.business_id).filter_by(user_id=user_id, role=Role.OWNER)
    await session.execute(
        delete(WhatsAppLink).where(
            WhatsAppLink.phone_e164 == phone_e164, WhatsAppLink.business_id.in_(owned_ids)
        )
    )


async def find_linked_owner(session: AsyncSession, sender: ChatUser) -> Member | None:
    has_phone = _has_phone(sender)
    if sender.user_id:
        # The same number under another user id has passed to another person.
        has_phone &= WhatsAppLink.chat_user_id.is_(None)
    owner: Member | None = await session.scalar(
        select(Member)
        .join(WhatsAppLink, WhatsAppLink.business_id == Member.business_id)
        .where(_has_user_id(sender) | has_phone)
        .where(Member.role == Role.OWNER, Member.status == MemberStatus.ACTIVE)
    )
    return owner


def _has_user_id(sender: ChatUser) -> ColumnElement[bool]:
    return WhatsAppLink.chat_user_id == sender.user_id if sender.user_id else false()


def _has_phone(sender: ChatUser) -> ColumnElement[bool]:
    return WhatsAppLink.phone_e164 == sender.phone_e164 if sender.phone_e164 else false()


def _hash_code(code: str) -> bytes:
    return hashlib.sha256(code.encode()).digest()
