"""The LISTEN connection that feeds a process's SubscriptionRegistry."""

import asyncio
import logging
from contextlib import suppress
from uuid import UUID

import asyncpg

from obsteady.auth.sessions import find_revoked_session_ids
from obsteady.database import Database
from obsteady.events.channels import Channel
from obsteady.events.subscriptions import SubscriptionRegistry

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 10

logger = logging.getLogger(__name__)


async def relay_events(database: Database, registry: SubscriptionRegistry) -> None:
    """Relay notifications until cancelled, and reconnect after any failure."""
    while True:
        try:
            connection = await database.open_driver_connection()
            try:
                await _add_listeners(connection, registry)
                await _resynchronize_subscriptions(database, registry)
                await _wait_for_disconnect(connection)
            finally:
                connection.terminate()
        except Exception as error:
            logger.warning("LISTEN connection failed: %r", error.__cause__ or error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _add_listeners(connection: asyncpg.Connection, registry: SubscriptionRegistry) -> None:
    handlers = {
        Channel.PHONE_BOOK_CHANGED: registry.notify_institution,
        Channel.SESSION_REVOKED: registry.revoke_session,
    }

    def dispatch_event(_connection: object, _pid: int, channel: str, payload: str) -> None:
        handlers[Channel(channel)](UUID(payload))

    for channel in handlers:
        await connection.add_listener(channel.value, dispatch_event)


async def _resynchronize_subscriptions(database: Database, registry: SubscriptionRegistry) -> None:
    """Compensate for the notifications that were lost while no connection was listening."""
    for session_id in await find_revoked_session_ids(database, registry.get_session_ids()):
        registry.revoke_session(session_id)
    registry.notify_all()


async def _wait_for_disconnect(connection: asyncpg.Connection) -> None:
    is_terminated = asyncio.Event()
    connection.add_termination_listener(lambda _connection: is_terminated.set())
    while True:
        # Raises once the connection is closed, and detects one that was dropped silently.
        await connection.execute("SELECT 1", timeout=HEARTBEAT_INTERVAL_SECONDS)
        with suppress(TimeoutError):
            await asyncio.wait_for(is_terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
