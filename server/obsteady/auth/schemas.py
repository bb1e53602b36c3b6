from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from obsteady.auth.passwords import MAXIMUM_PASSWORD_BYTES, is_hashable_password
from obsteady.schemas import SINGLE_LINE, ApiModel

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100), SINGLE_LINE
]
Username = Annotated[Name, AfterValidator(str.casefold)]


def check_password_size(password: str) -> str:
    if not is_hashable_password(password):
        raise ValueError(f"must be at most {MAXIMUM_PASSWORD_BYTES} bytes in UTF-8")
    return password


NewPassword = Annotated[str, Field(min_length=8), AfterValidator(check_password_size)]


class Credentials(ApiModel):
    username: Username
    password: str = Field(max_length=1024, repr=False)


class PasswordReset(ApiModel):
    username: Username
    password: NewPassword = Field(repr=False)


class InstitutionCreate(PasswordReset):
    name: Name


class InstitutionSummary(ApiModel):
    id: UUID
    name: str


class SignInResult(ApiModel):
    token: str
    institution: InstitutionSummary
