"""Sending of pending change notices. The history is the queue."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import AnyUrl
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.auth.models import Institution
from obsteady.database import Database
from obsteady.notifications.message import build_notice
from obsteady.notifications.models import NoticeRecipient
from obsteady.notifications.smtp import MailDeliveryError, send_mail
from obsteady.phone_entries.models import ChangeRecord
from obsteady.phone_entries.schemas import PhoneEntryChange
from obsteady.settings import Settings

MAXIMUM_CHANGES_PER_NOTICE = 2000

IS_PENDING = (ChangeRecord.institution_id == NoticeRecipient.institution_id) & (
    ChangeRecord.id > NoticeRecipient.last_notified_change_id
)

logger = logging.getLogger(__name__)


async def send_pending_notices(database: Database, settings: Settings) -> None:
    """Send one mail to each institution whose oldest unsent change is one job interval old.

    The delay collects consecutive edits into one mail, however many processes run this job.
    """
    if settings.smtp_url is None:
        return
    cutoff = datetime.now(UTC) - timedelta(seconds=settings.job_interval_seconds)
    async with database.connect() as connection:
        institution_ids = await connection.scalars(
            select(NoticeRecipient.institution_id).where(
                exists().where(IS_PENDING, ChangeRecord.changed_at <= cutoff)
            )
        )
    for institution_id in institution_ids:
        try:
            async with database.begin() as transaction:
                await _send_notice(
                    transaction, institution_id, settings.smtp_url, settings.mail_from
                )
        except MailDeliveryError as error:
            logger.warning("notice for institution %s is postponed: %s", institution_id, error)


async def _send_notice(
    transaction: AsyncSession, institution_id: UUID, smtp_url: AnyUrl, sender: str | None
) -> None:
    # A locked row means that another process is sending this notice.
    recipient = await transaction.get(
        NoticeRecipient, institution_id, with_for_update={"skip_locked": True}
    )
    if recipient is None:
        return
    records = await transaction.scalars(
        select(ChangeRecord)
        .join(NoticeRecipient, IS_PENDING)
        .where(ChangeRecord.institution_id == institution_id)
        .order_by(ChangeRecord.id)
        .limit(MAXIMUM_CHANGES_PER_NOTICE)
    )
    changes = [PhoneEntryChange.model_validate(record) for record in records]
    if not changes:
        return
    institution = await transaction.get_one(Institution, institution_id)
    notice = build_notice(institution.name, changes, sender or recipient.address, recipient.address)
    await asyncio.to_thread(send_mail, smtp_url, notice)
    recipient.last_notified_change_id = changes[-1].id
