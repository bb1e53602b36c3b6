"""WebSocket clients of the event stream."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import httpx2
from websockets import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from tests.support.accounts import get_token
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.server import Server

CHANGED_EVENT = {"type": "changed"}


@contextmanager
def open_socket(server: Server, first_message: str | bytes) -> Iterator[ClientConnection]:
    with connect(server.events_url, proxy=None) as websocket:
        websocket.send(first_message)
        yield websocket


def build_first_message(client: httpx2.Client) -> str:
    return json.dumps({"token": get_token(client)})


@contextmanager
def subscribe(server: Server, client: httpx2.Client) -> Iterator[ClientConnection]:
    """Yield an authenticated socket whose initial event has been read."""
    with open_socket(server, build_first_message(client)) as websocket:
        receive_event(websocket)
        yield websocket


def receive_event(websocket: ClientConnection) -> object:
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket: ClientConnection) -> int | None:
    """Return the close code. Raise if a message arrives before the close frame."""
    try:
        message = websocket.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as closed:
        return closed.rcvd.code if closed.rcvd else None
    raise AssertionError(f"expected a close frame, got {message!r}")


def receive_until_closed(websocket: ClientConnection) -> NoReturn:
    """Discard events until the close frame raises ConnectionClosed."""
    while True:
        receive_event(websocket)
