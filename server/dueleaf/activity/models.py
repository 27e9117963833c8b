from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.activity.actions import ActivityAction, TargetType
from dueleaf.core.models import BusinessOwned, build_enum_type, build_foreign_key, build_index


class ActivityLog(BusinessOwned):
    __tablename__ = "activity_log"
    __table_args__ = (
        build_foreign_key("member_id", "members"),
        Index(None, "business_id", "target_id"),
        build_index("member_id", "sequence"),
        build_index("at", "sequence"),
    )

    # Write order. The business lock makes it the commit order within a business.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    id: Mapped[UUID]
    member_id: Mapped[UUID]
    # Unconstrained, so that a new action or target type needs no migration.
    action: Mapped[ActivityAction] = mapped_column(
        build_enum_type(ActivityAction, create_constraint=False)
    )
    target_type: Mapped[TargetType] = mapped_column(
        build_enum_type(TargetType, create_constraint=False)
    )
    target_id: Mapped[UUID]
    parameters: Mapped[dict[str, object]] = mapped_column(JSONB)
    client_id: Mapped[UUID | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    at: Mapped[datetime]
