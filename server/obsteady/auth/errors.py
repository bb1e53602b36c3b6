from obsteady.errors import ApiError


class InvalidCredentialsError(ApiError):
    """The username or the password is wrong."""

    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("username or password is incorrect")


class InvalidTokenError(ApiError):
    """The bearer token is missing, malformed, expired or revoked."""

    status_code = 401
    code = "invalid_token"

    def __init__(self) -> None:
        super().__init__("bearer token is missing or invalid", {"WWW-Authenticate": "Bearer"})


class SignInThrottledError(ApiError):
    """Too many failed sign-ins. The Retry-After header holds the delay in seconds."""

    status_code = 429
    code = "sign_in_throttled"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"too many failed sign-ins, retry in {retry_after_seconds} seconds",
            {"Retry-After": str(retry_after_seconds)},
        )
