"""Signed bearer tokens. A token identifies a DeviceSession, whose row decides its validity."""

from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from obsteady.auth.errors import InvalidTokenError

ALGORITHM = "HS256"


def encode_token(session_id: UUID, secret: SecretStr) -> str:
    return jwt.encode({"sub": str(session_id)}, secret.get_secret_value(), ALGORITHM)


@lru_cache(maxsize=4096)
def decode_token(token: str, secret: SecretStr) -> UUID:
    """Return the session id, or raise InvalidTokenError. No claim expires, so it is cacheable."""
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [ALGORITHM], options={"require": ["sub"]}
        )
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError):
        raise InvalidTokenError from None
