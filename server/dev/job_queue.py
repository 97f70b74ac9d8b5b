import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial

from app.core.resources import Resources
from app.jobs.maintenance import run_maintenance
from app.password_reset.service import send_reset_mail

logger = logging.getLogger(__name__)

MAINTENANCE_INTERVAL_SECONDS = 60

Job = Callable[[Resources], Awaitable[None]]


class InProcessJobQueue:
    """Runs the worker's jobs in the API process, so that development needs no Redis."""

    def __init__(self) -> None:
        self._jobs: asyncio.Queue[Job] = asyncio.Queue()

    @asynccontextmanager
    async def open(self, resources: Resources) -> AsyncIterator[None]:
        tasks = [
            asyncio.create_task(self._run_jobs(resources)),
            asyncio.create_task(self._schedule_maintenance()),
        ]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def enqueue_reset_mail(self, email: str) -> None:
        await self._jobs.put(partial(send_reset_mail, email=email))

    async def _run_jobs(self, resources: Resources) -> None:
        while True:
            run_job = await self._jobs.get()
            try:
                await run_job(resources)
            except Exception:
                logger.exception("Background job failed")

    async def _schedule_maintenance(self) -> None:
        while True:
            await asyncio.sleep(MAINTENANCE_INTERVAL_SECONDS)
            await self._jobs.put(run_maintenance)
