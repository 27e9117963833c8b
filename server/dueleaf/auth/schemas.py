from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, StringConstraints

from dueleaf.auth.models import CodePurpose, IdentityProvider
from dueleaf.core.contacts import Contact
from dueleaf.core.fields import Name
from dueleaf.core.i18n import Language
from dueleaf.core.schemas import RequestSchema, ResponseSchema

# `\d` and `int` both accept Arabic-Indic digits.
Code = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^\d{6}$"),
    AfterValidator(lambda code: f"{int(code):06d}"),
]
# A JWT, a nonce or an authorization code: printable ASCII.
TokenText = Annotated[str, StringConstraints(max_length=8192, pattern=r"^[!-~]+$")]


class CodeRequest(RequestSchema):
    contact: Contact
    language: Language = Language.EN
    purpose: CodePurpose = CodePurpose.SIGN_IN


class ContactCode(RequestSchema):
    contact: Contact
    code: Code


class CodeVerification(ContactCode):
    device_name: Name | None = None
    """Names this phone in the user's list of sessions."""


class IdentityCredential(RequestSchema):
    identity_token: TokenText
    name: Name | None = None
    """The user's name. Apple gives it only once, and outside the token."""
    device_name: Name | None = None


class AppleCredential(IdentityCredential):
    nonce: TokenText
    """The value whose SHA-256, in hexadecimal, was given to Apple."""
    authorization_code: TokenText


class SessionToken(ResponseSchema):
    token: str


class ContactChange(ResponseSchema):
    action: Literal["added", "removed"]
    provider: IdentityProvider
    contact: str | None
    at: datetime
