import sys

from dueleaf.auth.models import SignInCode
from tests.support.database import list_rows
from tests.support.production import HOST, run_api

# The first address is the client's own claim, and the proxy has appended the second.
HEADERS = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}


async def get_rate_limited_address(container, environment):
    async with run_api([sys.executable, "-m", "dueleaf.main"], environment) as (client, _):
        await client.post("/auth/code", json={"contact": "sam@dueleaf.example"}, headers=HEADERS)
    [code] = await list_rows(container.database, SignInCode)
    return code.ip_address


async def test_proxy_on_the_same_host_gives_the_client_address(container, environment):
    assert await get_rate_limited_address(container, environment) == "203.0.113.7"


async def test_header_from_an_untrusted_peer_is_ignored(container, environment):
    environment = environment | {"FORWARDED_ALLOW_IPS": "192.0.2.0/24"}

    assert await get_rate_limited_address(container, environment) == HOST
