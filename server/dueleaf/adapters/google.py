import jwt
from pydantic_settings import SettingsConfigDict

from dueleaf.adapters.identity_tokens import IdentityTokenDecoder, create_key_client
from dueleaf.core.protocols import VerifiedIdentity
from dueleaf.core.settings import EnvironmentSettings

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class GoogleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_", title="GOOGLE_* settings")

    # Also the audience of the Android app's tokens.
    web_client_id: str
    ios_client_id: str | None = None


class GoogleIdentityClient:
    def __init__(self, settings: GoogleSettings, key_client: jwt.PyJWKClient | None = None) -> None:
        client_ids = (settings.web_client_id, settings.ios_client_id)
        self._decoder = IdentityTokenDecoder(
            key_client=key_client or create_key_client(KEYS_URL),
            issuers=GOOGLE_ISSUERS,
            audiences=[client_id for client_id in client_ids if client_id],
        )

    async def verify_token(self, identity_token: str) -> VerifiedIdentity:
        claims = await self._decoder.decode_token(identity_token)
        email = claims.verified_email
        # Google verifies any other address only once, and it may have changed hands since.
        is_authoritative = email is not None and (email.endswith("@gmail.com") or bool(claims.hd))
        return VerifiedIdentity(
            subject=claims.sub, email_address=email if is_authoritative else None
        )
