from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from obsteady.auth.errors import InvalidTokenError
from obsteady.auth.sessions import Account, authenticate_session
from obsteady.auth.tokens import decode_token
from obsteady.dependencies import AppDatabase, AppSettings
from obsteady.errors import DatabaseUnavailableError

AUTHENTICATION_ERRORS = (InvalidTokenError, DatabaseUnavailableError)

Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_request(
    bearer: Bearer, database: AppDatabase, settings: AppSettings
) -> Account:
    if bearer is None:
        raise InvalidTokenError
    session_id = decode_token(bearer.credentials, settings.token_secret)
    return await authenticate_session(database, session_id)


CurrentAccount = Annotated[Account, Depends(authenticate_request)]
