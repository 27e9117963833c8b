from datetime import timedelta

import pytest

from tests.support.drafts import build_image, post_media, upload_media
from tests.support.http import read_error
from tests.support.whatsapp import ChatClient


@pytest.fixture(autouse=True)
async def exhausted_quota(settings, override_container, owner):
    override_container(settings=settings.model_copy(update={"daily_upload_bytes_per_business": 10}))
    await upload_media(owner)


async def test_upload_past_the_quota_is_refused(owner):
    assert read_error(await post_media(owner, build_image())) == (429, "rate_limited")


async def test_quota_is_per_business(other_owner):
    assert (await post_media(other_owner, build_image())).status_code == 200


async def test_quota_renews_after_a_day(owner, clock):
    clock.advance(timedelta(days=1))

    assert (await post_media(owner, build_image())).status_code == 200


async def test_refusal_states_when_the_quota_renews(owner, clock):
    clock.advance(timedelta(hours=23))

    response = await post_media(owner, build_image())

    assert response.json()["retryAfterSeconds"] == 3600


async def test_whatsapp_sender_is_told_of_the_quota(app, owner, messages):
    chat = ChatClient(app, {"from": "972523456789"})
    await chat.link_to(owner)

    await chat.send_file("image", build_image())

    assert "daily limit" in messages.items[-1].text
