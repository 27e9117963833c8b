import hashlib
from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from dueleaf.adapters.identity_tokens import IdentityTokenDecoder, create_key_client
from dueleaf.core.errors import ServiceUnavailableError, UnauthenticatedError
from dueleaf.core.protocols import VerifiedIdentity
from dueleaf.core.settings import EnvironmentSettings

APPLE_ID_URL = "https://appleid.apple.com"
TIMEOUT_SECONDS = 10
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APPLE_", title="APPLE_* settings")

    bundle_id: str
    team_id: str
    key_id: str
    # The PEM text of the .p8 file.
    private_key: SecretStr


class AppleIdentityClient:
    def __init__(
        self,
        settings: AppleSettings,
        key_client: jwt.PyJWKClient | None = None,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._decoder = IdentityTokenDecoder(
            key_client=key_client or create_key_client(f"{APPLE_ID_URL}/auth/keys"),
            issuers=[APPLE_ID_URL],
            audiences=[settings.bundle_id],
        )
        self._http_client = httpx.AsyncClient(
            base_url=APPLE_ID_URL, timeout=TIMEOUT_SECONDS, transport=transport
        )

    async def verify_token(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        claims = await self._decoder.decode_token(identity_token)
        # The app gives Apple only the hash, so a leaked token does not reveal its own nonce.
        if claims.nonce != hash_nonce(nonce):
            raise UnauthenticatedError("nonce does not match the identity token")
        return VerifiedIdentity(subject=claims.sub, email_address=claims.verified_email)

    async def exchange_code(self, authorization_code: str, subject: str) -> str:
        response = await self._post_form(
            "/auth/token", grant_type="authorization_code", code=authorization_code
        )
        tokens: dict[str, str] = response.json()
        claims = await self._decoder.decode_token(tokens["id_token"])
        if claims.sub != subject:
            raise UnauthenticatedError("authorization_code belongs to another subject")
        return tokens["refresh_token"]

    async def revoke_token(self, refresh_token: str) -> None:
        await self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    async def _post_form(self, path: str, **fields: str) -> httpx.Response:
        credentials = {
            "client_id": self._settings.bundle_id,
            "client_secret": self._create_client_secret(),
        }
        try:
            response = await self._http_client.post(path, data=credentials | fields)
        except httpx.HTTPError as error:
            raise ServiceUnavailableError(f"Apple did not answer path={path}") from error
        if response.status_code == httpx.codes.BAD_REQUEST and "invalid_grant" in response.text:
            raise UnauthenticatedError(f"Apple answered path={path} with error=invalid_grant")
        if not response.is_success:
            raise ServiceUnavailableError(
                f"Apple answered path={path} with status_code={response.status_code}"
            )
        return response

    def _create_client_secret(self) -> str:
        # Apple checks these times against the real clock, not the injected one.
        now = datetime.now(UTC)
        claims = {
            "iss": self._settings.team_id,
            "sub": self._settings.bundle_id,
            "aud": APPLE_ID_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(
            claims, self._private_key, algorithm="ES256", headers={"kid": self._settings.key_id}
        )


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()
