import asyncio
from collections.abc import Sequence
from dataclasses import dataclass

import jwt
from pydantic import BaseModel

from dueleaf.core.errors import ServiceUnavailableError, UnauthenticatedError

KEYS_TIMEOUT_SECONDS = 10
# With PyJWT's default of 0, a server clock that is a second slow refuses every new token.
CLOCK_LEEWAY_SECONDS = 60


class IdentityClaims(BaseModel):
    sub: str
    email: str | None = None
    # Apple sends a boolean, or the string "true" or "false".
    email_verified: bool = False
    nonce: str | None = None
    # The domain of a Google Workspace account.
    hd: str | None = None

    @property
    def verified_email(self) -> str | None:
        return self.email.lower() if self.email and self.email_verified else None


def create_key_client(keys_url: str) -> jwt.PyJWKClient:
    """Return a client that caches the provider's keys, and refetches them after a rotation."""
    return jwt.PyJWKClient(keys_url, timeout=KEYS_TIMEOUT_SECONDS)


@dataclass(frozen=True, kw_only=True)
class IdentityTokenDecoder:
    key_client: jwt.PyJWKClient
    issuers: Sequence[str]
    audiences: Sequence[str]

    async def decode_token(self, token: str) -> IdentityClaims:
        """Return the claims of `token` if its signature, issuer, audience and expiry are valid."""
        try:
            # PyJWKClient blocks while it fetches the keys.
            key = await asyncio.to_thread(self.key_client.get_signing_key_from_jwt, token)
            claims = jwt.decode(
                token,
                key,
                algorithms=["RS256"],
                issuer=self.issuers,
                audience=self.audiences,
                leeway=CLOCK_LEEWAY_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ServiceUnavailableError("the provider's keys could not be fetched") from error
        except jwt.PyJWTError as error:
            raise UnauthenticatedError(f"identity token refused: {type(error).__name__}") from error
        return IdentityClaims.model_validate(claims)
