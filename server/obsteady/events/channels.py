"""The PostgreSQL NOTIFY channels. Each payload is one UUID."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


class Channel(StrEnum):
    PHONE_BOOK_CHANGED = "phone_book_changed"  # The payload is an institution id.
    SESSION_REVOKED = "session_revoked"  # The payload is a session id.


async def publish_event(transaction: AsyncSession, channel: Channel, payload: UUID) -> None:
    """Queue a notification, which PostgreSQL delivers to every process on commit."""
    await transaction.execute(select(func.pg_notify(channel.value, str(payload))))
