"""The interface of the push gateway."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

from dueleaf.core.protocols import DeliveryError


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class UnregisteredDeviceError(DeliveryError):
    """The platform has withdrawn the device token, so no retry can succeed."""


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    device_token: str
    platform: DevicePlatform
    title: str
    body: str
    data: Mapping[str, str]
    # On the phone, a message replaces an earlier one with the same `collapse_id`.
    collapse_id: str
    # The platform drops a message that it has not delivered by then.
    expires_at: datetime


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> None:
        """Return once the platform accepts `message`, or raise `DeliveryError`."""
