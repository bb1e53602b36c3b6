"""Sign-in throttling, stored in the database so that it holds across processes."""

import hmac
import math
from datetime import timedelta
from uuid import uuid4

from pydantic import SecretStr
from sqlalchemy import Interval, delete, func, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.auth.errors import SignInThrottledError
from obsteady.auth.models import FailedSignIn

MAXIMUM_FAILURE_COUNT = 10
THROTTLE_WINDOW = timedelta(minutes=15)

WINDOW_START = func.now() - THROTTLE_WINDOW


def build_throttle_key(username: str, client_address: str, secret: SecretStr) -> str:
    """Return a keyed hash, because a mistyped username can be a password."""
    message = f"{client_address}\n{username}".encode()
    return hmac.digest(secret.get_secret_value().encode(), message, "sha256").hex()


async def check_throttle(transaction: AsyncSession, throttle_key: str) -> None:
    """Raise SignInThrottledError, or else lock `throttle_key` until the transaction ends."""
    await transaction.execute(select(func.pg_advisory_xact_lock(func.hashtext(throttle_key))))
    remaining_time = await transaction.scalar(
        select(type_coerce(FailedSignIn.attempted_at - WINDOW_START, Interval))
        .where(FailedSignIn.throttle_key == throttle_key, FailedSignIn.attempted_at > WINDOW_START)
        .order_by(FailedSignIn.attempted_at.desc())
        .offset(MAXIMUM_FAILURE_COUNT - 1)
        .limit(1)
    )
    if remaining_time is not None:
        raise SignInThrottledError(math.ceil(remaining_time.total_seconds()))


def record_failure(transaction: AsyncSession, throttle_key: str) -> None:
    transaction.add(FailedSignIn(id=uuid4(), throttle_key=throttle_key))


async def delete_expired_failures(transaction: AsyncSession) -> None:
    await transaction.execute(delete(FailedSignIn).where(FailedSignIn.attempted_at <= WINDOW_START))
