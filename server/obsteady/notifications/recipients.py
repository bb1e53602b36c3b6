"""The address that receives an institution's change notices."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.notifications.models import NoticeRecipient
from obsteady.phone_entries.models import ChangeRecord


async def set_notice_address(transaction: AsyncSession, institution_id: UUID, address: str) -> None:
    """A first address receives later changes only. A replacement also receives unsent ones."""
    latest_change_id = (
        select(func.coalesce(func.max(ChangeRecord.id), 0))
        .where(ChangeRecord.institution_id == institution_id)
        .scalar_subquery()
    )
    await transaction.execute(
        insert(NoticeRecipient)
        .values(
            institution_id=institution_id, address=address, last_notified_change_id=latest_change_id
        )
        .on_conflict_do_update(
            index_elements=[NoticeRecipient.institution_id], set_={"address": address}
        )
    )


async def clear_notice_address(transaction: AsyncSession, institution_id: UUID) -> None:
    await transaction.execute(
        delete(NoticeRecipient).where(NoticeRecipient.institution_id == institution_id)
    )
