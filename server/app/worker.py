"""The arq worker, started with `python -m app.worker`."""

import logging
from contextlib import AsyncExitStack
from typing import Any

import orjson
from aiosmtplib import SMTPException
from arq import Retry, Worker, cron, func

from app.core.database import DATABASE_OUTAGE_ERRORS
from app.core.logs import configure_logging
from app.core.mail import SmtpMailer
from app.core.resources import open_resources
from app.core.settings import ProductionSettings
from app.jobs.maintenance import run_maintenance
from app.jobs.queue import RESET_MAIL_JOB_NAME, create_redis_client
from app.password_reset.service import send_reset_mail
from app.photos.storage import PhotoStorage

logger = logging.getLogger(__name__)

# With delays of 2, 4, 8... seconds, the last attempt runs 17 minutes after the first.
MAX_MAIL_ATTEMPT_COUNT = 10


async def run_reset_mail_job(ctx: dict[str, Any], email: str) -> None:
    try:
        await send_reset_mail(ctx["resources"], email)
    except (SMTPException, OSError, *DATABASE_OUTAGE_ERRORS) as error:
        logger.warning("Reset mail attempt %d failed: %s", ctx["job_try"], error)
        raise Retry(defer=2 ** ctx["job_try"]) from error


async def run_maintenance_job(ctx: dict[str, Any]) -> None:
    await run_maintenance(ctx["resources"])


def create_worker(settings: ProductionSettings) -> Worker:
    exit_stack = AsyncExitStack()

    async def acquire_resources(ctx: dict[str, Any]) -> None:
        ctx["resources"] = await exit_stack.enter_async_context(
            open_resources(settings, SmtpMailer(settings), PhotoStorage(settings.photo_directory))
        )

    async def release_resources(ctx: dict[str, Any]) -> None:
        await exit_stack.aclose()

    return Worker(
        functions=[
            func(run_reset_mail_job, name=RESET_MAIL_JOB_NAME, max_tries=MAX_MAIL_ATTEMPT_COUNT)
        ],
        cron_jobs=[cron(run_maintenance_job, second=0, run_at_startup=True)],
        redis_pool=create_redis_client(settings),
        queue_name=settings.job_queue_name,
        job_serializer=orjson.dumps,
        job_deserializer=orjson.loads,
        # A stored result would keep the job's email address in Redis.
        keep_result=0,
        on_startup=acquire_resources,
        on_shutdown=release_resources,
    )


if __name__ == "__main__":
    configure_logging()
    create_worker(ProductionSettings()).run()
