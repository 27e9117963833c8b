from enum import StrEnum, auto
from typing import Literal

from dueleaf.core.schemas import ResponseSchema


class Health(ResponseSchema):
    status: Literal["ok"] = "ok"


class Capability(StrEnum):
    EMAIL_SIGN_IN = auto()
    PHONE_SIGN_IN = auto()
    APPLE_SIGN_IN = auto()
    GOOGLE_SIGN_IN = auto()
    BILLING = auto()
    PUSH = auto()
    WHATSAPP_CHAT = auto()


class Capabilities(ResponseSchema):
    services: list[Capability]
    """The configured services. The app offers no other."""
