from datetime import timedelta

from dev.fixtures import read_fixture
from dueleaf.drafts.jobs import purge_expired_drafts
from dueleaf.media.jobs import purge_unused_media
from tests.support.attachments import get_attachment
from tests.support.drafts import post_approval, recognize_content
from tests.support.http import read_json

CHEQUE_FIELDS = {"amount": "200.00", "bank": "Leumi", "number": "417", "dueDate": "2027-04-15"}


async def test_photo_of_an_approved_cheque_outlives_its_draft(owner, container, customer_id):
    draft = await recognize_content(owner, container, read_fixture("photos/cheque.jpg"))
    parsed = CHEQUE_FIELDS | {"customerId": customer_id}
    cheque_id = read_json(await post_approval(owner, draft, parsed=parsed))["id"]
    container.clock.advance(timedelta(days=30))
    await purge_expired_drafts(container)

    await purge_unused_media(container)

    attachment = await get_attachment(owner, cheque_id)
    assert (await owner.get(f"/media/{attachment['mediaKey']}")).status_code == 200
