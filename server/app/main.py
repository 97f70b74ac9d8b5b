from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app.accounts.router import router as accounts_router
from app.auth.router import router as auth_router
from app.core.body_limit import BodyLimitMiddleware
from app.core.error_handlers import add_error_handlers
from app.core.logs import configure_logging, redact_request_logs
from app.core.mail import Mailer, SmtpMailer
from app.core.resources import open_resources
from app.core.settings import ProductionSettings, Settings
from app.events.listener import EventListener
from app.events.router import router as events_router
from app.health.router import router as health_router
from app.jobs.queue import JobQueue, RedisJobQueue
from app.password_reset.router import router as password_reset_router
from app.photos.router import MAX_UPLOAD_REQUEST_BYTES
from app.photos.router import router as photos_router
from app.photos.storage import PhotoStorage
from app.sync.limits import MAX_PUSH_REQUEST_BYTES
from app.sync.router import router as sync_router

ROUTERS = (
    health_router,
    auth_router,
    password_reset_router,
    accounts_router,
    photos_router,
    sync_router,
    events_router,
)
MAX_BODY_BYTES_BY_PATH = {"/photos": MAX_UPLOAD_REQUEST_BYTES, "/sync/push": MAX_PUSH_REQUEST_BYTES}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes. Without `lifespan`, the result can only describe itself in OpenAPI."""
    api = FastAPI(
        title="Coatbook API",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
    )
    api.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    api.mount("/static", StaticFiles(packages=[("app.password_reset", "static")]))
    return api


def create_app(
    settings: Settings, mailer: Mailer, job_queue: JobQueue, photo_storage: PhotoStorage
) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        event_listener = EventListener(settings.database_url)
        async with (
            open_resources(settings, mailer, photo_storage) as resources,
            job_queue.open(resources),
            event_listener.run_in_background(),
        ):
            yield {"resources": resources, "job_queue": job_queue, "event_listener": event_listener}

    redact_request_logs()
    return build_api(manage_lifespan)


def create_production_app() -> FastAPI:
    """uvicorn calls this in each API process."""
    configure_logging()
    settings = ProductionSettings()
    return create_app(
        settings,
        mailer=SmtpMailer(settings),
        job_queue=RedisJobQueue(settings),
        photo_storage=PhotoStorage(settings.photo_directory),
    )
