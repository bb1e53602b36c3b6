from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from obsteady.auth.models import Institution
from obsteady.database import Base


class PhoneEntryRecord(Base):
    __tablename__ = "phone_entries"

    institution_id: Mapped[UUID] = mapped_column(
        ForeignKey(Institution.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    label: Mapped[str]
    internal_code: Mapped[str | None]
    number: Mapped[str]
    extension: Mapped[str | None]
    category: Mapped[str]
    linked_checklist_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    order: Mapped[int]
    updated_at: Mapped[datetime]
    updated_by: Mapped[str]


class ChangeRecord(Base):
    """One history row. Writes hold the phone book lock, so an institution's ids commit in order."""

    __tablename__ = "phone_entry_changes"
    __table_args__ = (Index(None, "institution_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    institution_id: Mapped[UUID] = mapped_column(ForeignKey(Institution.id, ondelete="CASCADE"))
    entry_id: Mapped[UUID]
    changed_at: Mapped[datetime]
    username: Mapped[str]
    kind: Mapped[str]
    before: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    after: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
