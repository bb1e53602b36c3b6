"""Validation and revocation of device sessions."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from obsteady.auth.errors import InvalidTokenError
from obsteady.auth.models import DeviceSession, Institution
from obsteady.database import Database
from obsteady.events.channels import Channel, publish_event

SESSION_IDLE_TIMEOUT = timedelta(days=365)
# last_used_at is written at most this often, which keeps nearly all reads free of writes.
LAST_USED_RESOLUTION = timedelta(hours=1)

IS_ACTIVE = DeviceSession.last_used_at > func.now() - SESSION_IDLE_TIMEOUT
SELECT_ACCOUNT = (
    select(
        Institution.id,
        Institution.username,
        DeviceSession.last_used_at < func.now() - LAST_USED_RESOLUTION,
    )
    .join_from(DeviceSession, Institution)
    .where(DeviceSession.id == bindparam("session_id"), IS_ACTIVE)
)


@dataclass(frozen=True)
class Account:
    """The institution login behind a request."""

    institution_id: UUID
    username: str
    session_id: UUID


async def authenticate_session(connection: AsyncConnection, session_id: UUID) -> Account:
    """Return the account of an active session and extend it, or raise InvalidTokenError."""
    row = (await connection.execute(SELECT_ACCOUNT, {"session_id": session_id})).first()
    if row is None:
        raise InvalidTokenError
    institution_id, username, is_last_used_stale = row
    if is_last_used_stale:
        await connection.execute(
            update(DeviceSession)
            .where(DeviceSession.id == session_id)
            .values(last_used_at=func.now())
        )
    return Account(institution_id, username, session_id)


async def find_revoked_session_ids(database: Database, session_ids: Collection[UUID]) -> set[UUID]:
    # ANY takes one array parameter; IN takes one per id, and a statement allows 32,767.
    is_requested = DeviceSession.id == any_(literal(list(session_ids), ARRAY(Uuid)))
    async with database.connect() as connection:
        active_ids = await connection.scalars(
            select(DeviceSession.id).where(is_requested, IS_ACTIVE)
        )
    return set(session_ids).difference(active_ids)


async def revoke_session(transaction: AsyncSession, session_id: UUID) -> None:
    await _delete_sessions(transaction, DeviceSession.id == session_id)


async def revoke_institution_sessions(transaction: AsyncSession, institution_id: UUID) -> int:
    """Return the number of revoked sessions."""
    return await _delete_sessions(transaction, DeviceSession.institution_id == institution_id)


async def delete_expired_sessions(transaction: AsyncSession) -> None:
    await _delete_sessions(transaction, ~IS_ACTIVE)


async def _delete_sessions(transaction: AsyncSession, condition: ColumnElement[bool]) -> int:
    statement = delete(DeviceSession).where(condition).returning(DeviceSession.id)
    session_ids = (await transaction.scalars(statement)).all()
    for session_id in session_ids:
        await publish_event(transaction, Channel.SESSION_REVOKED, session_id)
    return len(session_ids)
