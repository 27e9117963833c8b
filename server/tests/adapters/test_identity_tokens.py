import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from pydantic import SecretStr

from dev.fakes.apple import APPLE_SETTINGS
from dev.fakes.identity_tokens import KEY_ID, build_key_set, sign_identity_token
from dueleaf.adapters.apple import AppleIdentityClient, AppleSettings
from dueleaf.adapters.google import GoogleSettings
from dueleaf.adapters.identity_tokens import IdentityTokenDecoder, create_key_client
from dueleaf.core.errors import ServiceUnavailableError, UnauthenticatedError
from tests.support.mock_server import run_mock_server

CLAIMS = {"iss": "issuer", "aud": "app", "sub": "42", "exp": 4_000_000_000}
OTHER_KEY = jwt.Key.load(rsa.generate_private_key(public_exponent=65537, key_size=2048), "RS256")


@pytest.fixture
def key_server():
    with run_mock_server(build_key_set()) as server:
        yield server


@pytest.fixture
def decoder(key_server):
    key_client = create_key_client(key_server.url)
    return IdentityTokenDecoder(key_client=key_client, issuers=["issuer"], audiences=["app"])


async def test_token_signed_with_a_published_key_is_accepted(decoder):
    claims = await decoder.decode_token(sign_identity_token(CLAIMS))

    assert claims.sub == "42"


async def test_keys_are_fetched_once(decoder, key_server):
    await decoder.decode_token(sign_identity_token(CLAIMS))

    await decoder.decode_token(sign_identity_token(CLAIMS))

    assert len(key_server.requests) == 1


@pytest.mark.parametrize(
    ("key", "algorithm", "key_id"),
    [
        pytest.param(OTHER_KEY, "RS256", KEY_ID, id="another key"),
        pytest.param(OTHER_KEY, "RS256", "unknown", id="unknown key id"),
        pytest.param(jwt.Key.load("s" * 32, "HS256"), "HS256", KEY_ID, id="symmetric algorithm"),
        pytest.param(None, "none", KEY_ID, id="no signature"),
    ],
)
async def test_token_without_the_providers_signature_is_refused(decoder, key, algorithm, key_id):
    token = jwt.encode(CLAIMS, key, algorithm=algorithm, headers={"kid": key_id})

    with pytest.raises(UnauthenticatedError):
        await decoder.decode_token(token)


async def test_outage_of_the_key_server_is_not_a_refusal(decoder, key_server):
    key_server.status_code = 500

    with pytest.raises(ServiceUnavailableError):
        await decoder.decode_token(sign_identity_token(CLAIMS))


def test_unrelated_variable_does_not_configure_a_provider(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLOUD_PROJECT", "dueleaf")

    assert GoogleSettings.load_if_configured() is None


def test_incomplete_provider_settings_are_refused(monkeypatch):
    monkeypatch.setenv("APPLE_BUNDLE_ID", "com.dueleaf.app")

    with pytest.raises(SystemExit, match="APPLE_PRIVATE_KEY is not set"):
        AppleSettings.load_if_configured()


def test_malformed_apple_key_is_refused_at_start_up():
    settings = APPLE_SETTINGS.model_copy(update={"private_key": SecretStr("not a key")})

    with pytest.raises(jwt.InvalidKeyError):
        AppleIdentityClient(settings)
