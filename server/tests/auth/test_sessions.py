import hashlib
from datetime import timedelta

import pytest

from dueleaf import admin
from dueleaf.auth.jobs import purge_expired_credentials
from dueleaf.auth.models import UserSession
from tests.support.accounts import create_client, create_user
from tests.support.concurrency import count_statuses
from tests.support.database import list_rows
from tests.support.http import read_error

UNAUTHENTICATED = (401, "unauthenticated")


@pytest.mark.parametrize("token", [None, "unknown"])
async def test_request_without_a_valid_token_is_refused(app, token):
    response = await create_client(app, token).get("/me")

    assert read_error(response) == UNAUTHENTICATED


async def test_token_is_stored_as_a_hash(owner, database):
    [user_session] = await list_rows(database, UserSession)

    assert user_session.token_hash == hashlib.sha256(owner.token.encode()).digest()


async def test_sign_out_revokes_the_session(owner):
    await owner.post("/auth/sign-out")

    assert read_error(await owner.get("/me")) == UNAUTHENTICATED


async def test_sign_out_keeps_the_session_of_another_phone(app):
    first_phone = await create_user(app, "sam@dueleaf.example")
    second_phone = await create_user(app, "sam@dueleaf.example")

    await first_phone.post("/auth/sign-out")

    assert (await second_phone.get("/me")).status_code == 200


async def test_session_expires_after_180_days_unused(owner, clock):
    clock.advance(timedelta(days=180))

    assert read_error(await owner.get("/me")) == UNAUTHENTICATED


async def test_use_extends_a_session(owner, clock):
    clock.advance(timedelta(days=179))
    await owner.get("/me")

    clock.advance(timedelta(days=179))

    assert (await owner.get("/me")).status_code == 200


async def test_purge_deletes_only_expired_sessions(app, container, clock):
    await create_user(app)
    clock.advance(timedelta(days=180))
    recent_user = await create_user(app)

    await purge_expired_credentials(container)

    user_sessions = await list_rows(container.database, UserSession)
    assert [user_session.user_id for user_session in user_sessions] == [recent_user.user_id]


async def test_revoke_sessions_command_signs_everyone_out(
    owner, other_owner, settings, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", str(settings.database_url))
    monkeypatch.setattr("sys.argv", ["dueleaf-admin", "revoke-sessions"])

    admin.main()

    assert count_statuses([await owner.get("/me"), await other_owner.get("/me")]) == {401: 2}
