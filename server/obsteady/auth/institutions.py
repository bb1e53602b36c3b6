"""Administration of institution accounts."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.auth.models import Institution
from obsteady.auth.passwords import hash_password
from obsteady.auth.schemas import InstitutionCreate, PasswordReset
from obsteady.auth.sessions import revoke_institution_sessions


class UsernameError(Exception):
    """A username is unknown or already in use."""


async def find_institution(transaction: AsyncSession, username: str) -> Institution | None:
    return await transaction.scalar(select(Institution).where(Institution.username == username))


async def get_institution(transaction: AsyncSession, username: str) -> Institution:
    institution = await find_institution(transaction, username)
    if institution is None:
        raise UsernameError(f"no institution has username {username!r}")
    return institution


async def create_institution(transaction: AsyncSession, values: InstitutionCreate) -> Institution:
    institution: Institution | None = await transaction.scalar(
        insert(Institution)
        .values(
            name=values.name,
            username=values.username,
            password_hash=hash_password(values.password),
        )
        .on_conflict_do_nothing()
        .returning(Institution)
    )
    if institution is None:
        raise UsernameError(f"username {values.username!r} already exists")
    return institution


async def reset_password(transaction: AsyncSession, reset: PasswordReset) -> int:
    """Set the password, revoke all sessions and return their number."""
    institution = await get_institution(transaction, reset.username)
    institution.password_hash = hash_password(reset.password)
    await transaction.flush()
    return await revoke_institution_sessions(transaction, institution.id)
