from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessOwned


class AppliedWrite(BusinessOwned):
    """The result of a queued write. It never expires, since a phone can replay at any time."""

    __tablename__ = "applied_writes"

    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    record_id: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)
