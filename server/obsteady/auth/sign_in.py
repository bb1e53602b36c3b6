"""The exchange of a username and a password for a token."""

import asyncio
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.auth.errors import InvalidCredentialsError
from obsteady.auth.institutions import find_institution
from obsteady.auth.models import DeviceSession, Institution
from obsteady.auth.passwords import verify_password
from obsteady.auth.schemas import Credentials, InstitutionSummary, SignInResult
from obsteady.auth.throttling import build_throttle_key, check_throttle, record_failure
from obsteady.auth.tokens import encode_token
from obsteady.database import Database

# Per process. It bounds the CPU time and the connections that sign-ins take from other requests.
MAXIMUM_CONCURRENT_SIGN_INS = 2


async def sign_in(
    database: Database, credentials: Credentials, client_address: str, secret: SecretStr
) -> SignInResult:
    throttle_key = build_throttle_key(credentials.username, client_address, secret)
    async with database.begin() as transaction:
        await check_throttle(transaction, throttle_key)
        institution = await find_institution(transaction, credentials.username)

    password_hash = institution.password_hash if institution else None
    is_verified = await asyncio.to_thread(verify_password, credentials.password, password_hash)

    async with database.begin() as transaction:
        # Concurrent attempts all pass the first check. This one caps how many learn their result.
        await check_throttle(transaction, throttle_key)
        if institution and is_verified:
            session_id = await _create_session(transaction, institution)
            return SignInResult(
                token=encode_token(session_id, secret),
                institution=InstitutionSummary.model_validate(institution),
            )
        record_failure(transaction, throttle_key)
    raise InvalidCredentialsError


async def _create_session(transaction: AsyncSession, institution: Institution) -> UUID:
    # A password reset during verification must not leave a session of the old password.
    current_hash = await transaction.scalar(
        select(Institution.password_hash)
        .where(Institution.id == institution.id)
        .with_for_update(read=True)
    )
    if current_hash != institution.password_hash:
        raise InvalidCredentialsError
    session = DeviceSession(id=uuid4(), institution_id=institution.id)
    transaction.add(session)
    return session.id
