from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from obsteady.auth.errors import InvalidTokenError
from obsteady.auth.sessions import Account, authenticate_session
from obsteady.auth.tokens import decode_token
from obsteady.dependencies import AppDatabase
from obsteady.errors import DatabaseUnavailableError

AUTHENTICATION_ERRORS = (InvalidTokenError, DatabaseUnavailableError)

Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def decode_bearer_token(bearer: Bearer, request: Request) -> UUID:
    if bearer is None:
        raise InvalidTokenError
    return decode_token(bearer.credentials, request.app.state.settings.token_secret)


# The signature is verified, but the session may be revoked: pass it to authenticate_session.
ClaimedSessionId = Annotated[UUID, Depends(decode_bearer_token)]


async def authenticate_request(session_id: ClaimedSessionId, database: AppDatabase) -> Account:
    async with database.connect() as connection:
        return await authenticate_session(connection, session_id)


CurrentAccount = Annotated[Account, Depends(authenticate_request)]
