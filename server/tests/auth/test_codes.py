import asyncio
from datetime import timedelta
from unittest.mock import patch

import bcrypt
import pytest

from dueleaf.auth.jobs import purge_expired_credentials
from dueleaf.auth.models import SignInCode
from tests.support.accounts import create_client, create_user
from tests.support.codes import get_last_code
from tests.support.concurrency import count_statuses
from tests.support.database import count_rows, list_rows
from tests.support.http import get_json, read_error, read_json

CONTACT = "sam@dueleaf.example"
CODE_INVALID = (401, "code_invalid")


async def post_code_request(client, contact=CONTACT, **fields):
    return await client.post("/auth/code", json={"contact": contact, **fields})


async def post_verification(client, code, contact=CONTACT):
    return await client.post("/auth/verify", json={"contact": contact, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
async def code(anonymous, messages):
    await post_code_request(anonymous)
    return get_last_code(messages)


async def test_right_code_signs_in_a_user_without_a_business(app, anonymous, code):
    token = read_json(await post_verification(anonymous, code))["token"]

    account = await get_json(create_client(app, token), "/me")
    assert (account["member"], account["business"], account["invitations"]) == (None, None, [])


@pytest.mark.parametrize("contact", [CONTACT, " Sam@Dueleaf.Example ", f"\u200f{CONTACT}\u200e"])
async def test_any_spelling_of_an_address_signs_in_the_same_user(app, anonymous, code, contact):
    user = await create_user(app, CONTACT)

    token = read_json(await post_verification(anonymous, code, contact))["token"]

    assert (await get_json(create_client(app, token), "/me"))["userId"] == str(user.user_id)


async def test_code_in_arabic_indic_digits_keeps_its_leading_zero(anonymous, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 48213)
    await post_code_request(anonymous)

    response = await post_verification(anonymous, "٠٤٨٢١٣")

    assert response.status_code == 200


async def test_phone_number_signs_in_whatever_its_format(anonymous, messages):
    await post_code_request(anonymous, "00970 59 912 3456")

    response = await post_verification(anonymous, get_last_code(messages), "+970599123456")

    assert response.status_code == 200


async def test_phone_number_is_refused_without_a_code_sender(anonymous, override_container):
    override_container(code_sender=None)

    response = await post_code_request(anonymous, "+970599123456")

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "contact", ["", "sam", "sam@", "0523456789", f"{CONTACT}\nBcc: x@y.example"]
)
async def test_malformed_contact_is_refused(anonymous, contact):
    response = await post_code_request(anonymous, contact)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("language", "word"), [("en", "code"), ("ar", "رمز"), ("he", "קוד")])
async def test_email_is_in_the_requested_language(anonymous, messages, language, word):
    await post_code_request(anonymous, language=language)

    assert word in messages.items[-1].text


async def test_code_is_stored_as_a_bcrypt_hash(database, code):
    [stored_code] = await list_rows(database, SignInCode)

    assert bcrypt.checkpw(code.encode(), stored_code.code_hash.encode())


async def test_wrong_code_is_refused(anonymous, code):
    response = await post_verification(anonymous, build_wrong_code(code))

    assert read_error(response) == CODE_INVALID


async def test_code_longer_than_bcrypt_accepts_is_refused(anonymous, code):
    response = await post_verification(anonymous, "1" * 100)

    assert read_error(response) == (422, "validation_failed")


async def test_code_of_another_contact_is_refused(anonymous, code):
    response = await post_verification(anonymous, code, "other@dueleaf.example")

    assert read_error(response) == CODE_INVALID


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_lasts_ten_minutes(anonymous, clock, code, age_seconds, expected_status):
    clock.advance(timedelta(seconds=age_seconds))

    response = await post_verification(anonymous, code)

    assert response.status_code == expected_status


async def test_code_works_once(anonymous, code):
    await post_verification(anonymous, code)

    response = await post_verification(anonymous, code)

    assert read_error(response) == CODE_INVALID


async def test_code_works_once_under_concurrent_requests(anonymous, code):
    responses = await asyncio.gather(*(post_verification(anonymous, code) for _ in range(5)))

    assert count_statuses(responses) == {200: 1, 401: 4}


async def test_new_code_replaces_the_previous_one(anonymous, code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: int(build_wrong_code(code)))
    await post_code_request(anonymous)

    response = await post_verification(anonymous, code)

    assert read_error(response) == CODE_INVALID


async def test_undelivered_code_leaves_the_previous_one_valid(anonymous, code, messages):
    messages.failing_recipients.add(CONTACT)
    await post_code_request(anonymous)

    response = await post_verification(anonymous, code)

    assert response.status_code == 200


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(anonymous, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        await post_verification(anonymous, build_wrong_code(code))

    response = await post_verification(anonymous, code)

    assert response.status_code == expected_status


async def test_only_five_of_fifty_concurrent_guesses_are_checked(anonymous, code):
    guesses = [post_verification(anonymous, build_wrong_code(code)) for _ in range(50)]

    with patch("bcrypt.checkpw", wraps=bcrypt.checkpw) as check_password:
        await asyncio.gather(*guesses)

    assert len(check_password.call_args_list) == 5


async def test_contact_gets_five_codes_an_hour_under_concurrent_requests(anonymous):
    responses = await asyncio.gather(*(post_code_request(anonymous) for _ in range(12)))

    assert count_statuses(responses) == {204: 5, 429: 7}


async def test_contact_limit_ends_after_an_hour(anonymous, clock):
    for _ in range(5):
        await post_code_request(anonymous)
    clock.advance(timedelta(hours=1))

    response = await post_code_request(anonymous)

    assert response.status_code == 204


async def test_used_codes_do_not_count_towards_the_contact_limit(anonymous, messages):
    for _ in range(5):
        await post_code_request(anonymous)
        await post_verification(anonymous, get_last_code(messages))

    response = await post_code_request(anonymous)

    assert response.status_code == 204


async def test_undelivered_codes_are_reported_and_never_reach_the_contact_limit(
    anonymous, messages
):
    messages.failing_recipients.add(CONTACT)

    responses = [await post_code_request(anonymous) for _ in range(6)]

    assert count_statuses(responses) == {503: 6}


async def test_ip_address_has_a_limit_across_contacts(anonymous, settings, override_container):
    override_container(settings=settings.model_copy(update={"hourly_codes_per_address": 3}))
    requests = [post_code_request(anonymous, f"user{index}@dueleaf.example") for index in range(6)]

    responses = await asyncio.gather(*requests)

    assert count_statuses(responses) == {204: 3, 429: 3}


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (60, 0)])
async def test_code_is_purged_once_no_rate_limit_counts_it(
    container, clock, code, age_minutes, expected_count
):
    clock.advance(timedelta(minutes=age_minutes))

    await purge_expired_credentials(container)

    assert await count_rows(container.database, SignInCode) == expected_count


async def test_refused_request_states_the_wait(anonymous, clock):
    for _ in range(5):
        await post_code_request(anonymous)
        clock.advance(timedelta(minutes=2))

    response = await post_code_request(anonymous)

    assert response.json()["retryAfterSeconds"] == 50 * 60


async def test_backup_code_does_not_sign_in(anonymous, messages):
    await post_code_request(anonymous, purpose="backup_email")

    response = await post_verification(anonymous, get_last_code(messages))

    assert read_error(response) == CODE_INVALID
