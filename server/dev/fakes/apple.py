import secrets
from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.fakes.identity_tokens import FakeKeyClient, sign_identity_token
from dueleaf.adapters.apple import APPLE_ID_URL, AppleIdentityClient, AppleSettings, hash_nonce
from dueleaf.auth.schemas import AppleCredential

_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
_CLIENT_KEY_PEM = _CLIENT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
APPLE_SETTINGS = AppleSettings(
    bundle_id="com.dueleaf.app",
    team_id="DEVTEAM",
    key_id="DEVKEY",
    private_key=_CLIENT_KEY_PEM.decode(),
)


def _sign_apple_token(claims: dict[str, object]) -> str:
    return sign_identity_token({"iss": APPLE_ID_URL, "aud": APPLE_SETTINGS.bundle_id} | claims)


def create_apple_credential(email: str | None, **claims: object) -> AppleCredential:
    """Return what Apple's sign-in sheet would. `claims` replace those of the token."""
    nonce = secrets.token_hex()
    default_claims = {
        "sub": f"apple-{email}",
        "email": email,
        "email_verified": "true",
        "nonce": hash_nonce(nonce),
    }
    claims = default_claims | claims
    return AppleCredential(
        identity_token=_sign_apple_token(claims),
        nonce=nonce,
        authorization_code=f"{secrets.token_hex()}:{claims['sub']}",
    )


class FakeAppleIdentityClient(AppleIdentityClient):
    """The production client, trusting the dev key, with Apple's endpoints answered in memory."""

    def __init__(self) -> None:
        super().__init__(APPLE_SETTINGS, FakeKeyClient(), httpx.MockTransport(self._handle_request))
        self.is_reachable = True
        self.revoked_tokens: list[str] = []
        self._used_codes: set[str] = set()

    def _handle_request(self, request: httpx.Request) -> httpx.Response:
        if not self.is_reachable:
            raise httpx.ConnectError("the fake is set to fail")
        form = dict(parse_qsl(request.content.decode()))
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(_CLIENT_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ID_URL,
            issuer=APPLE_SETTINGS.team_id,
            subject=form["client_id"],
        )
        match request.url.path, form:
            case "/auth/token", {"grant_type": "authorization_code", "code": code}:
                return self._issue_tokens(code)
            case "/auth/revoke", {"token_type_hint": "refresh_token", "token": token}:
                self.revoked_tokens.append(token)
                return httpx.Response(200)
        return httpx.Response(400, json={"error": "invalid_request"})

    def _issue_tokens(self, code: str) -> httpx.Response:
        _, _, subject = code.partition(":")
        if not subject or code in self._used_codes:
            return httpx.Response(400, json={"error": "invalid_grant"})
        self._used_codes.add(code)
        id_token = _sign_apple_token({"sub": subject})
        return httpx.Response(200, json={"id_token": id_token, "refresh_token": f"refresh:{code}"})
