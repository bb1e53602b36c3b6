from fastapi import APIRouter, Request, Response

from obsteady.auth.dependencies import AUTHENTICATION_ERRORS, CurrentAccount
from obsteady.auth.errors import InvalidCredentialsError, SignInThrottledError
from obsteady.auth.schemas import Credentials, SignInResult
from obsteady.auth.sessions import revoke_session
from obsteady.auth.sign_in import sign_in
from obsteady.dependencies import AppDatabase, AppSettings, Transaction
from obsteady.errors import BODY_ERRORS, DatabaseUnavailableError, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/login",
    responses=describe_errors(
        *BODY_ERRORS, InvalidCredentialsError, SignInThrottledError, DatabaseUnavailableError
    ),
)
async def log_in(
    credentials: Credentials,
    request: Request,
    response: Response,
    database: AppDatabase,
    settings: AppSettings,
) -> SignInResult:
    """Exchange the institution's login for a bearer token."""
    response.headers["Cache-Control"] = "no-store"
    client_address = request.client.host if request.client else ""
    async with request.app.state.sign_in_semaphore:
        return await sign_in(database, credentials, client_address, settings.token_secret)


@router.post("/logout", status_code=204, responses=describe_errors(*AUTHENTICATION_ERRORS))
async def log_out(account: CurrentAccount, transaction: Transaction) -> None:
    """Revoke the request's token and close its sockets. Other devices stay signed in."""
    await revoke_session(transaction, account.session_id)
