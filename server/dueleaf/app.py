import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from dueleaf.accounts.routes import router as accounts_router
from dueleaf.activity_feed.routes import router as activity_router
from dueleaf.attachments.routes import router as attachments_router
from dueleaf.auth.routes import router as auth_router
from dueleaf.backups.routes import router as backups_router
from dueleaf.billing.routes import router as billing_router
from dueleaf.businesses.routes import router as businesses_router
from dueleaf.cheques.routes import router as cheques_router
from dueleaf.core.container import Container
from dueleaf.core.error_handlers import ErrorResponse, add_error_handlers
from dueleaf.core.export_directories import delete_orphaned_export_directories
from dueleaf.core.middleware import BodyLimitMiddleware, NoStoreMiddleware, RequestLogMiddleware
from dueleaf.deletion.routes import router as deletion_router
from dueleaf.drafts.routes import router as drafts_router
from dueleaf.imports.routes import router as imports_router
from dueleaf.insights.routes import router as insights_router
from dueleaf.ledger.routes import router as ledger_router
from dueleaf.legal.routes import router as legal_router
from dueleaf.media.content import XLSX_MEDIA_TYPE
from dueleaf.media.routes import router as media_router
from dueleaf.notifications.routes import router as notifications_router
from dueleaf.reminders.routes import router as reminders_router
from dueleaf.reports.routes import router as reports_router
from dueleaf.statements.routes import router as statements_router
from dueleaf.system.routes import router as system_router
from dueleaf.team.routes import router as team_router
from dueleaf.whatsapp.routes import router as whatsapp_router

MAX_BODY_BYTES = 8 * 1024 * 1024
# The default level, 9, takes several times as long for a few percent fewer bytes.
GZIP_LEVEL = 3
# gzip would remove the Content-Length by which the app detects a truncated workbook.
UNCOMPRESSED_TYPES = (*DEFAULT_EXCLUDED_CONTENT_TYPES, XLSX_MEDIA_TYPE)

ROUTERS = [
    accounts_router,
    activity_router,
    drafts_router,
    attachments_router,
    auth_router,
    backups_router,
    billing_router,
    businesses_router,
    cheques_router,
    deletion_router,
    imports_router,
    insights_router,
    ledger_router,
    legal_router,
    media_router,
    notifications_router,
    reminders_router,
    reports_router,
    statements_router,
    system_router,
    team_router,
    whatsapp_router,
]


def create_app(container: Container) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        delete_orphaned_export_directories()
        # Otherwise each full collection scans every library's objects, and stalls all requests.
        gc.freeze()
        yield
        await container.database.close()

    app = FastAPI(
        title="Dueleaf",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried."},
        },
        # These pages would load scripts from a CDN on the origin of the public statements.
        docs_url=None,
        redoc_url=None,
    )
    app.state.container = container
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    # The middleware that is added last runs first.
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(
        GZipMiddleware, compresslevel=GZIP_LEVEL, exclude_content_types=UNCOMPRESSED_TYPES
    )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
