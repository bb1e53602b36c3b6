"""The open sockets of one process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID


@dataclass(eq=False)
class Subscription:
    session_id: UUID
    institution_id: UUID | None = None  # None until the session is authenticated.
    is_revoked: bool = False
    # A flag, not a queue: changes coalesce, so a slow client costs no memory.
    has_update: asyncio.Event = field(default_factory=asyncio.Event)


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def subscribe(self, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def get_session_ids(self) -> set[UUID]:
        return {subscription.session_id for subscription in self._subscriptions}

    def notify_all(self) -> None:
        for subscription in self._subscriptions:
            subscription.has_update.set()

    def notify_institution(self, institution_id: UUID) -> None:
        for subscription in self._subscriptions:
            if subscription.institution_id == institution_id:
                subscription.has_update.set()

    def revoke_session(self, session_id: UUID) -> None:
        for subscription in self._subscriptions:
            if subscription.session_id == session_id:
                subscription.is_revoked = True
                subscription.has_update.set()
