from uuid import uuid4

import jwt
import pytest

from tests.support.accounts import age_sessions, get_token
from tests.support.routes import PROTECTED_ROUTES, fill_path
from tests.support.server import TOKEN_SECRET


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_requires_a_token(anonymous_client, method, path):
    response = anonymous_client.request(method, fill_path(path))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


@pytest.mark.parametrize(
    "build_token",
    [
        lambda claims: "not-a-token",
        lambda claims: jwt.encode(claims, "another-secret-of-sufficient-length"),
        lambda claims: jwt.encode(claims, None, "none"),
        lambda claims: jwt.encode({"sub": str(uuid4())}, TOKEN_SECRET),
        lambda claims: jwt.encode({"sub": "not-a-uuid"}, TOKEN_SECRET),
        lambda claims: jwt.encode({}, TOKEN_SECRET),
    ],
    ids=["malformed", "other secret", "unsigned", "unknown session", "bad subject", "no subject"],
)
def test_invalid_token_returns_401(client, build_token):
    token = build_token(jwt.decode(get_token(client), TOKEN_SECRET, ["HS256"]))

    response = client.get("/phone-entries", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_logout_revokes_the_token_on_every_process(client, second_server):
    assert client.post("/auth/logout").status_code == 204
    assert client.get(f"{second_server.url}/phone-entries").status_code == 401


def test_logout_keeps_other_devices_signed_in(client, second_client):
    client.post("/auth/logout")

    assert second_client.get("/phone-entries").status_code == 200


def test_token_expires_after_365_days_without_use(client, database, login):
    age_sessions(database, login, days=365)

    assert client.get("/phone-entries").status_code == 401


def test_use_extends_a_token(client, database, login):
    age_sessions(database, login, days=364)
    client.get("/phone-entries")
    age_sessions(database, login, days=364)

    assert client.get("/phone-entries").status_code == 200
