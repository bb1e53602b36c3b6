from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Integer, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from obsteady.auth.models import Institution
from obsteady.database import Base


class ImportRecord(Base):
    """A preview as the user saw it and, once it is confirmed, the selection and the result."""

    __tablename__ = "phone_entry_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    institution_id: Mapped[UUID] = mapped_column(ForeignKey(Institution.id, ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
    preview: Mapped[dict[str, Any]] = mapped_column(JSONB)
    replace_row_numbers: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
