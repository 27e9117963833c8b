from datetime import timedelta
from uuid import uuid4

from dev.demo.shop import DemoShop
from dev.fixtures import read_fixture
from dueleaf.draft_store.models import DraftChannel
from dueleaf.drafts.context import parse_text
from dueleaf.drafts.service import MessageOrigin, create_media_draft, create_text_drafts
from dueleaf.media.content import prepare_media
from dueleaf.media.service import store_media

# The recognition job reads these files once the server runs.
FIXTURE_PATHS = ["photos/notebook-en.jpg", "photos/cheque.jpg", "voice/sam-took-250.ogg"]
FILE_AGE = timedelta(hours=2)

# The age in minutes, the channel and the text.
MESSAGES = [
    (95, DraftChannel.WHATSAPP, "Maya Interiors gave a cheque for 2400 Leumi number 004512"),
    (40, DraftChannel.APP, "Danial paid"),
    (12, DraftChannel.WHATSAPP, "Elias took 480 for cement"),
]


async def seed_drafts(shop: DemoShop) -> None:
    await _seed_files(shop)
    await _seed_texts(shop)


async def _seed_files(shop: DemoShop) -> None:
    for path in FIXTURE_PATHS:
        prepared = prepare_media(read_fixture(path))
        media = await store_media(shop.container, shop.business.id, prepared)
        async with shop.begin_transaction(shop.owner, FILE_AGE) as transaction:
            origin = MessageOrigin(DraftChannel.APP, str(uuid4()), transaction.now)
            await create_media_draft(transaction, origin, media.id)


async def _seed_texts(shop: DemoShop) -> None:
    for age_minutes, channel, text in MESSAGES:
        age = timedelta(minutes=age_minutes)
        origin = MessageOrigin(channel, str(uuid4()), shop.container.clock.now() - age)
        parsed_transactions = await parse_text(
            shop.container, shop.business.id, text, origin.sent_at
        )
        async with shop.begin_transaction(shop.owner, age) as transaction:
            await create_text_drafts(transaction, origin, text, parsed_transactions)
