from datetime import timedelta
from uuid import uuid4

from dev.demo.shop import DemoShop
from dueleaf.drafts.context import parse_text
from dueleaf.drafts.models import DraftChannel
from dueleaf.drafts.service import MessageOrigin, create_text_drafts

# The age in minutes, the channel and the text.
MESSAGES = [
    (95, DraftChannel.WHATSAPP, "Maya Interiors gave a cheque for 2400 Leumi number 004512"),
    (40, DraftChannel.APP, "Danial paid"),
    (12, DraftChannel.WHATSAPP, "Sam took 250 sand"),
]


async def seed_drafts(shop: DemoShop) -> None:
    for age_minutes, channel, text in MESSAGES:
        age = timedelta(minutes=age_minutes)
        origin = MessageOrigin(channel, str(uuid4()), shop.container.clock.now() - age)
        transactions = await parse_text(shop.container, shop.business.id, text, origin.sent_at)
        async with shop.begin_write(shop.owner, age) as write:
            await create_text_drafts(write, origin, text, transactions)
