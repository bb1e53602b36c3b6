"""Institutions and signed-in clients."""

import ssl
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import bcrypt
import httpx2

from tests.support.database import TemporaryDatabase
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.server import Server

# Shared, because each new client would otherwise load the system's certificates again.
SSL_CONTEXT = ssl.create_default_context()


@dataclass(frozen=True)
class Login:
    institution_id: str
    username: str
    password: str

    @property
    def credentials(self) -> dict[str, str]:
        return {"username": self.username, "password": self.password}


def create_login(database: TemporaryDatabase, bcrypt_rounds: int = 4) -> Login:
    """Insert an institution named General Hospital, with a random login."""
    login = Login(str(uuid4()), f"unit-{uuid4().hex}", uuid4().hex)
    password_hash = bcrypt.hashpw(login.password.encode(), bcrypt.gensalt(bcrypt_rounds))
    database.execute(
        "INSERT INTO institutions (id, name, username, password_hash) VALUES (%s, %s, %s, %s)",
        login.institution_id,
        "General Hospital",
        login.username,
        password_hash.decode(),
    )
    return login


def create_client(server: Server) -> httpx2.Client:
    return httpx2.Client(
        base_url=server.url, timeout=TIMEOUT_SECONDS, trust_env=False, verify=SSL_CONTEXT
    )


def authenticate_client(client: httpx2.Client, login: Login) -> None:
    response = client.post("/auth/login", json=login.credentials).raise_for_status()
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"


def sign_in(server: Server, login: Login) -> httpx2.Client:
    """Return a client that sends the token of a new session."""
    client = create_client(server)
    authenticate_client(client, login)
    return client


def get_token(client: httpx2.Client) -> str:
    return client.headers["Authorization"].removeprefix("Bearer ")


def age_sessions(database: TemporaryDatabase, login: Login, days: int) -> None:
    database.execute(
        "UPDATE device_sessions SET last_used_at = last_used_at - %s WHERE institution_id = %s",
        timedelta(days=days, seconds=1),
        login.institution_id,
    )
