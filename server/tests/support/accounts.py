from uuid import uuid4

import httpx

from dev.accounts import add_recorder
from dueleaf.auth.models import IdentityProvider
from dueleaf.auth.sessions import authenticate_token, create_session
from dueleaf.auth.users import get_or_create_user_id


class Client(httpx.AsyncClient):
    """An HTTP client of the app, with what a test needs to know about its user."""

    token = None
    user_id = None
    member = None


def create_client(app, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    client = Client(transport=httpx.ASGITransport(app), base_url="http://test", headers=headers)
    client.token = token
    return client


async def create_user(app, email=None):
    """Return the client of a new session. Sessions come from the service, as bcrypt is slow."""
    container = app.state.container
    now = container.clock.now()
    email = email or f"{uuid4().hex}@dueleaf.example"
    async with container.database.begin() as session:
        user_id = await get_or_create_user_id(session, IdentityProvider.EMAIL, email, now)
        client = create_client(app, create_session(session, user_id, now))
    client.user_id = user_id
    return client


def build_business_payload(**fields):
    return {
        "name": "Haddad Supplies",
        "currency": "ILS",
        "timezone": "Asia/Jerusalem",
        "language": "en",
        "displayName": "Nadia",
        **fields,
    }


async def create_owner(app, email=None, **business_fields):
    container = app.state.container
    client = await create_user(app, email)
    response = await client.post("/business", json=build_business_payload(**business_fields))
    assert response.status_code == 200, response.text
    caller = await authenticate_token(container.database, client.token, container.clock.now())
    client.member = caller.member
    return client


async def create_recorder(app, owner):
    client = await create_user(app)
    client.member = await add_recorder(
        app.state.container, owner.member.business_id, client.user_id, "Rami"
    )
    return client
