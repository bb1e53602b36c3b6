from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from obsteady.database import Base


class Institution(Base):
    __tablename__ = "institutions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class DeviceSession(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    institution_id: Mapped[UUID] = mapped_column(
        ForeignKey(Institution.id, ondelete="CASCADE"), index=True
    )
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())


class FailedSignIn(Base):
    __tablename__ = "failed_sign_ins"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    throttle_key: Mapped[str] = mapped_column(index=True)
    attempted_at: Mapped[datetime] = mapped_column(server_default=func.now())
