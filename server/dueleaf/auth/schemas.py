from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from dueleaf.core.contacts import Contact
from dueleaf.core.i18n import Language
from dueleaf.core.schemas import RequestSchema, ResponseSchema

# `\d` and `int` both accept Arabic-Indic digits.
Code = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^\d{6}$"),
    AfterValidator(lambda code: f"{int(code):06d}"),
]


class CodeRequest(RequestSchema):
    contact: Contact
    language: Language = Language.EN


class CodeVerification(RequestSchema):
    contact: Contact
    code: Code


class SessionToken(ResponseSchema):
    token: str
