from dev.fakes.identity_tokens import FakeKeyClient, sign_identity_token
from dueleaf.adapters.google import GOOGLE_ISSUERS, GoogleIdentityClient, GoogleSettings
from dueleaf.auth.schemas import IdentityCredential

GOOGLE_SETTINGS = GoogleSettings(web_client_id="dev-web-client", ios_client_id="dev-ios-client")


def create_google_credential(email: str, **claims: object) -> IdentityCredential:
    """Return what Google's sign-in sheet would. `claims` replace those of the token."""
    default_claims = {
        "iss": GOOGLE_ISSUERS[0],
        "aud": GOOGLE_SETTINGS.web_client_id,
        "sub": f"google-{email}",
        "email": email,
        "email_verified": True,
    }
    return IdentityCredential(identity_token=sign_identity_token(default_claims | claims))


class FakeGoogleIdentityClient(GoogleIdentityClient):
    """The production client, trusting the dev key."""

    def __init__(self) -> None:
        super().__init__(GOOGLE_SETTINGS, FakeKeyClient())
