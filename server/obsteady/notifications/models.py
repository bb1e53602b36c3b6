from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from obsteady.auth.models import Institution
from obsteady.database import Base


class NoticeRecipient(Base):
    """A table of its own, so that the row lock held while sending never blocks an edit."""

    __tablename__ = "notice_recipients"

    institution_id: Mapped[UUID] = mapped_column(
        ForeignKey(Institution.id, ondelete="CASCADE"), primary_key=True
    )
    address: Mapped[str]
    last_notified_change_id: Mapped[int] = mapped_column(BigInteger)
