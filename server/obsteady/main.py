"""Application assembly. Start with `uvicorn --factory obsteady.main:create_app`."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from typing import Literal

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from obsteady.auth.router import router as auth_router
from obsteady.auth.sign_in import MAXIMUM_CONCURRENT_SIGN_INS
from obsteady.body_limit import BodyLimitMiddleware
from obsteady.database import Database
from obsteady.errors import register_error_handlers
from obsteady.events.listener import relay_events
from obsteady.events.router import router as events_router
from obsteady.events.subscriptions import SubscriptionRegistry
from obsteady.imports.router import router as imports_router
from obsteady.imports.storage import prepare_upload_directory
from obsteady.jobs import create_scheduler
from obsteady.phone_entries.router import router as phone_entries_router
from obsteady.schemas import ApiModel
from obsteady.settings import Settings


class Health(ApiModel):
    status: Literal["ok"]


async def get_health() -> Health:
    """Report that the process is running, without a database query."""
    return Health(status="ok")


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # An error here stops uvicorn. After one in create_app, it would restart its workers forever.
    settings = Settings()
    prepare_upload_directory(settings.upload_directory)
    async with aclosing(Database(settings.database_url)) as database:
        app.state.settings = settings
        app.state.database = database
        app.state.subscriptions = SubscriptionRegistry()
        app.state.sign_in_semaphore = asyncio.Semaphore(MAXIMUM_CONCURRENT_SIGN_INS)
        listener = asyncio.create_task(relay_events(database, app.state.subscriptions))
        scheduler = create_scheduler(database, settings)
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            listener.cancel()
            await asyncio.wait([listener])


def create_app() -> FastAPI:
    """Build the application. It reads its settings at startup."""
    app = FastAPI(
        title="OB Steady API",
        version="1.0.0",
        lifespan=run_services,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # These pages would load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    app.include_router(phone_entries_router)
    app.include_router(imports_router)
    app.include_router(events_router)
    app.include_router(auth_router)
    app.add_api_route("/health", get_health, tags=["health"])
    return app
