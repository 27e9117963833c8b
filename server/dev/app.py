import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import email_validator
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.container import create_dev_container
from dev.controls import DevControls
from dev.credential_routes import router as credentials_router
from dev.fakes.clock import FakeClock
from dev.fakes.messages import MessageLog
from dev.routes import router as controls_router
from dev.subscription_routes import router as subscription_router
from dev.whatsapp_routes import router as whatsapp_router
from dueleaf.app import create_app
from dueleaf.core.settings import Settings

DEV_ROUTERS = [
    controls_router,
    credentials_router,
    subscription_router,
    whatsapp_router,
]


def create_dev_app(settings: Settings) -> FastAPI:
    # Accepts addresses at the reserved `.test` domains, to which no real email can be delivered.
    email_validator.TEST_ENVIRONMENT = True
    clock, messages = FakeClock(), MessageLog()
    container = create_dev_container(settings, clock, messages)
    controls = DevControls(container, clock, messages)

    @asynccontextmanager
    async def run_scheduler(_app: FastAPI) -> AsyncIterator[None]:
        controls.scheduler.start()
        yield
        controls.scheduler.shutdown()

    dev_router = APIRouter(prefix="/dev", lifespan=run_scheduler, include_in_schema=False)
    for router in DEV_ROUTERS:
        dev_router.include_router(router)

    app = create_app(container)
    app.state.controls = controls
    app.include_router(dev_router)
    # The browser preview is served from another port of this machine. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{re.escape(settings.host)})(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
