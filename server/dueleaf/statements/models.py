from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessOwned, build_foreign_key


class RecorderLink(BusinessOwned):
    """A recorder's own link to a statement. The owner's is `Customer.statement_token`."""

    __tablename__ = "recorder_links"
    __table_args__ = (
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("member_id", "members"),
    )

    customer_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
