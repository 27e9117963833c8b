"""Identity tokens that are signed with a dev key, for the production adapters to verify."""

from datetime import UTC, datetime, timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

KEY_ID = "dev"
TOKEN_LIFETIME = timedelta(minutes=10)


@cache
def _get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_key_set() -> dict[str, object]:
    public_key = RSAAlgorithm.to_jwk(_get_signing_key().public_key(), as_dict=True)
    return {"keys": [public_key | {"kid": KEY_ID}]}


def sign_identity_token(claims: dict[str, object]) -> str:
    """Sign `claims`, leaving out those that are None."""
    now = datetime.now(UTC)
    claims = {"iat": now, "exp": now + TOKEN_LIFETIME} | claims
    payload = {name: value for name, value in claims.items() if value is not None}
    key = jwt.Key.load(_get_signing_key(), "RS256")
    return jwt.encode(payload, key, algorithm="RS256", headers={"kid": KEY_ID})


class FakeKeyClient(jwt.PyJWKClient):
    """Returns the dev key without a request."""

    def __init__(self) -> None:
        super().__init__("https://keys.invalid")

    def fetch_data(self) -> dict[str, object]:
        return build_key_set()
