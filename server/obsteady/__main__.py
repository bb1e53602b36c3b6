"""The administration command line: `python -m obsteady --help`."""

import asyncio
import json
import sys
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from pydantic import EmailStr, TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from obsteady.auth import institutions, sessions
from obsteady.auth.models import Institution
from obsteady.auth.schemas import InstitutionCreate, PasswordReset, Username
from obsteady.database import Database
from obsteady.errors import DatabaseUnavailableError
from obsteady.main import create_app
from obsteady.notifications import recipients
from obsteady.notifications.models import NoticeRecipient
from obsteady.settings import DatabaseSettings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

UsernameOption = Annotated[
    str,
    typer.Option(
        callback=lambda value: TypeAdapter(Username).validate_python(value),
        help="The institution's shared username.",
    ),
]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from stdin, not from a prompt.")
]

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command()
def create_institution(
    name: Annotated[str, typer.Option(help="The name that the app shows.")],
    username: UsernameOption,
    password_stdin: PasswordStdinOption = False,
) -> None:
    """Create an institution and its shared login."""
    values = InstitutionCreate(name=name, username=username, password=read_password(password_stdin))

    async def execute(transaction: AsyncSession) -> str:
        institution = await institutions.create_institution(transaction, values)
        return f"Created {institution.name} with username {institution.username}."

    run_in_transaction(execute)


@cli.command()
def reset_password(username: UsernameOption, password_stdin: PasswordStdinOption = False) -> None:
    """Set a new password and sign out every device."""
    reset = PasswordReset(username=username, password=read_password(password_stdin))

    async def execute(transaction: AsyncSession) -> str:
        session_count = await institutions.reset_password(transaction, reset)
        return f"Password reset. Revoked sessions: {session_count}. Sign in again on each device."

    run_in_transaction(execute)


@cli.command()
def revoke_sessions(username: UsernameOption) -> None:
    """Sign out every device, and keep the password."""

    async def execute(transaction: AsyncSession) -> str:
        institution = await institutions.get_institution(transaction, username)
        session_count = await sessions.revoke_institution_sessions(transaction, institution.id)
        return f"Revoked sessions: {session_count}."

    run_in_transaction(execute)


@cli.command()
def set_notice_address(
    username: UsernameOption,
    address: Annotated[str, typer.Option(help="The account holder's email address.")],
) -> None:
    """Send change notices to an address."""
    valid_address = TypeAdapter(EmailStr).validate_python(address)

    async def execute(transaction: AsyncSession) -> str:
        institution = await institutions.get_institution(transaction, username)
        await recipients.set_notice_address(transaction, institution.id, valid_address)
        return f"Change notices go to {valid_address}."

    run_in_transaction(execute)


@cli.command()
def clear_notice_address(username: UsernameOption) -> None:
    """Stop change notices."""

    async def execute(transaction: AsyncSession) -> str:
        institution = await institutions.get_institution(transaction, username)
        await recipients.clear_notice_address(transaction, institution.id)
        return "Change notices are off."

    run_in_transaction(execute)


@cli.command()
def list_institutions() -> None:
    """Print each institution's username, name and notice address, separated by tabs."""

    async def execute(transaction: AsyncSession) -> str:
        rows = await transaction.execute(
            select(Institution.username, Institution.name, NoticeRecipient.address)
            .outerjoin(NoticeRecipient)
            .order_by(Institution.username)
        )
        return "\n".join(
            f"{username}\t{name}\t{address or '-'}" for username, name, address in rows
        )

    run_in_transaction(execute)


@cli.command()
def export_openapi(output: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI document. Needs no settings and no database."""
    output.write_text(json.dumps(create_app().openapi(), indent=2) + "\n", encoding="utf-8")


def read_password(is_from_stdin: bool) -> str:
    if is_from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


def run_in_transaction(execute: Callable[[AsyncSession], Awaitable[str]]) -> None:
    """Run `execute`, commit, and then print its result."""

    async def execute_and_commit() -> str:
        database = Database(DatabaseSettings().database_url)
        async with aclosing(database), database.begin() as transaction:
            return await execute(transaction)

    typer.echo(asyncio.run(execute_and_commit()))


def exit_with_error(message: str) -> NoReturn:
    sys.exit(f"Error: {message}")


def main() -> None:
    try:
        cli(prog_name="python -m obsteady")
    except ValidationError as error:
        details = (": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors())
        exit_with_error("; ".join(details))
    except DatabaseUnavailableError as error:
        exit_with_error(f"{error}: {error.__cause__}")
    except institutions.UsernameError as error:
        exit_with_error(str(error))


if __name__ == "__main__":
    main()
