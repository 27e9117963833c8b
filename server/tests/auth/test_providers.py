import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from dev.fakes.apple import create_apple_credential
from dev.fakes.google import GOOGLE_SETTINGS, create_google_credential
from dueleaf.auth.providers import revoke_apple_tokens
from tests.support.accounts import create_client, create_user
from tests.support.http import get_json, read_error, read_json
from tests.support.team import create_invitation

GMAIL_ADDRESS = "nadia@gmail.com"
COMPANY_ADDRESS = "nadia@dueleaf.example"
CREDENTIAL_FACTORIES = {"apple": create_apple_credential, "google": create_google_credential}

each_provider = pytest.mark.parametrize("provider", CREDENTIAL_FACTORIES)


def build_credential(provider, email=GMAIL_ADDRESS, **claims):
    return CREDENTIAL_FACTORIES[provider](email, **claims).model_dump(by_alias=True)


async def sign_in(app, provider, credential):
    """Return `GET /me` of the new session."""
    response = await create_client(app).post(f"/auth/{provider}", json=credential)
    return await get_json(create_client(app, read_json(response)["token"]), "/me")


@each_provider
async def test_user_is_identified_by_subject_after_an_email_change(app, provider):
    first = await sign_in(app, provider, build_credential(provider, sub="42"))

    second = await sign_in(app, provider, build_credential(provider, "new@gmail.com", sub="42"))

    assert second["userId"] == first["userId"]


@each_provider
async def test_concurrent_first_sign_ins_create_one_user(app, provider):
    sign_ins = [sign_in(app, provider, build_credential(provider)) for _ in range(4)]

    accounts = await asyncio.gather(*sign_ins)

    assert len({account["userId"] for account in accounts}) == 1


@each_provider
@pytest.mark.parametrize(
    "claims",
    [{"iss": "https://other.example"}, {"aud": "other"}, {"exp": 1}, {"exp": None}, {"sub": None}],
    ids=str,
)
async def test_token_with_a_wrong_claim_is_refused(anonymous, provider, claims):
    response = await anonymous.post(f"/auth/{provider}", json=build_credential(provider, **claims))

    assert read_error(response) == (401, "unauthenticated")


@each_provider
async def test_malformed_token_is_refused(anonymous, provider):
    credential = build_credential(provider) | {"identityToken": "not.a.token"}

    response = await anonymous.post(f"/auth/{provider}", json=credential)

    assert read_error(response) == (401, "unauthenticated")


@each_provider
async def test_token_from_a_clock_that_is_seconds_ahead_is_accepted(anonymous, provider):
    credential = build_credential(provider, iat=datetime.now(UTC) + timedelta(seconds=30))

    response = await anonymous.post(f"/auth/{provider}", json=credential)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "claims", [{"iss": "accounts.google.com"}, {"aud": GOOGLE_SETTINGS.ios_client_id}], ids=str
)
async def test_google_token_may_name_either_issuer_and_client(anonymous, claims):
    response = await anonymous.post("/auth/google", json=build_credential("google", **claims))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("provider", "email", "claims", "is_linked"),
    [
        ("google", "Nadia@Gmail.com", {}, True),
        ("google", COMPANY_ADDRESS, {"hd": "dueleaf.example"}, True),
        ("google", COMPANY_ADDRESS, {}, False),
        ("google", GMAIL_ADDRESS, {"email_verified": False}, False),
        ("apple", COMPANY_ADDRESS, {"email_verified": "true"}, True),
        ("apple", COMPANY_ADDRESS, {"email_verified": True}, True),
        ("apple", COMPANY_ADDRESS, {"email_verified": "false"}, False),
        ("apple", COMPANY_ADDRESS, {"email_verified": None}, False),
    ],
)
async def test_only_an_authoritative_email_links_a_user(app, provider, email, claims, is_linked):
    email_user = await create_user(app, email.lower())

    account = await sign_in(app, provider, build_credential(provider, email, **claims))

    assert (account["userId"] == str(email_user.user_id)) is is_linked


@each_provider
async def test_email_code_reaches_the_user_that_a_provider_created(app, provider):
    account = await sign_in(app, provider, build_credential(provider))

    email_user = await create_user(app, GMAIL_ADDRESS)

    assert str(email_user.user_id) == account["userId"]


@pytest.mark.parametrize(("email", "invitation_count"), [(GMAIL_ADDRESS, 1), (COMPANY_ADDRESS, 0)])
async def test_only_an_authoritative_email_receives_invitations(
    app, owner, email, invitation_count
):
    await create_invitation(owner, email)

    account = await sign_in(app, "google", build_credential("google", email))

    assert len(account["invitations"]) == invitation_count


async def test_apple_token_needs_no_email(app):
    account = await sign_in(app, "apple", build_credential("apple", email=None, sub="42"))

    assert account["contact"] is None


async def test_name_that_apple_gives_once_is_kept(app):
    await sign_in(app, "apple", build_credential("apple") | {"name": "Nadia Haddad"})

    account = await sign_in(app, "apple", build_credential("apple"))

    assert account["userName"] == "Nadia Haddad"


@pytest.mark.parametrize("nonce_claim", ["hash-of-another-nonce", None])
async def test_apple_token_must_hold_the_hash_of_the_nonce(anonymous, nonce_claim):
    credential = build_credential("apple", nonce=nonce_claim)

    response = await anonymous.post("/auth/apple", json=credential)

    assert read_error(response) == (401, "unauthenticated")


async def test_apple_credential_works_once(app, anonymous):
    credential = build_credential("apple")
    await sign_in(app, "apple", credential)

    response = await anonymous.post("/auth/apple", json=credential)

    assert read_error(response) == (401, "unauthenticated")


async def test_authorization_code_of_another_user_is_refused(anonymous):
    other_code = build_credential("apple", "other@gmail.com")["authorizationCode"]
    credential = build_credential("apple") | {"authorizationCode": other_code}

    response = await anonymous.post("/auth/apple", json=credential)

    assert read_error(response) == (401, "unauthenticated")


async def test_outage_at_apple_is_not_a_refusal(anonymous, container):
    container.apple_identity.is_reachable = False

    response = await anonymous.post("/auth/apple", json=build_credential("apple"))

    assert read_error(response) == (503, "service_unavailable")


async def test_revocation_sends_the_newest_refresh_token(app, container):
    await sign_in(app, "apple", build_credential("apple"))
    credential = build_credential("apple")
    account = await sign_in(app, "apple", credential)

    await revoke_apple_tokens(container, UUID(account["userId"]))

    assert container.apple_identity.revoked_tokens == [f"refresh:{credential['authorizationCode']}"]


async def test_failed_revocation_does_not_raise(app, container):
    account = await sign_in(app, "apple", build_credential("apple"))
    container.apple_identity.is_reachable = False

    await revoke_apple_tokens(container, UUID(account["userId"]))

    assert container.apple_identity.revoked_tokens == []


@each_provider
async def test_unconfigured_provider_is_not_offered(anonymous, override_container, provider):
    override_container(**{f"{provider}_identity": None})

    capabilities = await get_json(anonymous, "/capabilities")

    assert f"{provider}_sign_in" not in capabilities["services"]


@each_provider
async def test_unconfigured_provider_signs_nobody_in(anonymous, override_container, provider):
    override_container(**{f"{provider}_identity": None})

    response = await anonymous.post(f"/auth/{provider}", json=build_credential(provider))

    assert read_error(response) == (404, "not_found")
