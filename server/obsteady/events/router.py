import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError

from obsteady.auth.errors import InvalidTokenError
from obsteady.auth.sessions import authenticate_session
from obsteady.auth.tokens import decode_token
from obsteady.database import Database
from obsteady.dependencies import AppDatabase, AppSettings
from obsteady.errors import DatabaseUnavailableError
from obsteady.events.subscriptions import Subscription, SubscriptionRegistry
from obsteady.schemas import ApiModel
from obsteady.settings import Settings

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE_CODE = 4401

router = APIRouter()


class FirstMessage(ApiModel):
    token: str = Field(max_length=1024)


@router.websocket("/phone-entries/events")
async def stream_events(websocket: WebSocket, database: AppDatabase, settings: AppSettings) -> None:
    """Send {"type": "changed"} after authentication and after each committed change."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_subscription(websocket, database, settings)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "expected message {token}")
        except InvalidTokenError as error:
            await websocket.close(INVALID_TOKEN_CLOSE_CODE, error.code)
        except DatabaseUnavailableError as error:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, error.code)


async def _serve_subscription(websocket: WebSocket, database: Database, settings: Settings) -> None:
    session_id = decode_token(await _receive_token(websocket), settings.token_secret)
    registry: SubscriptionRegistry = websocket.app.state.subscriptions
    # Subscribe first, so that a revocation during authentication is not missed.
    with registry.subscribe(session_id) as subscription:
        async with database.connect() as connection:
            account = await authenticate_session(connection, session_id)
        subscription.institution_id = account.institution_id
        subscription.has_update.set()
        await _send_updates(websocket, subscription)


async def _receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), FIRST_MESSAGE_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return FirstMessage.model_validate_json(message.get("text") or "").token


async def _send_updates(websocket: WebSocket, subscription: Subscription) -> None:
    """Return when the client disconnects. Raise InvalidTokenError on revocation."""
    disconnect = asyncio.create_task(_wait_for_disconnect(websocket))
    disconnect.add_done_callback(lambda _task: subscription.has_update.set())
    try:
        while True:
            await subscription.has_update.wait()
            subscription.has_update.clear()
            if disconnect.done():
                return
            if subscription.is_revoked:
                raise InvalidTokenError
            await websocket.send_json({"type": "changed"})
    finally:
        disconnect.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
