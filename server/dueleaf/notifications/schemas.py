from typing import Annotated

from pydantic import StringConstraints

from dueleaf.core.i18n import Language
from dueleaf.core.push import DevicePlatform
from dueleaf.core.schemas import RequestSchema


class DeviceRegistration(RequestSchema):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=1024)]
    """The APNs or FCM token: printable ASCII without spaces."""
    platform: DevicePlatform
    language: Language
