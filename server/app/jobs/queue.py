import logging
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol

import orjson
from arq import ArqRedis
from redis import RedisError
from redis.asyncio import ConnectionPool

from app.core.errors import ServiceUnavailableError
from app.core.resources import Resources
from app.core.settings import ProductionSettings

logger = logging.getLogger(__name__)

RESET_MAIL_JOB_NAME = "send_reset_mail"
REDIS_TIMEOUT_SECONDS = 5


class JobQueue(Protocol):
    def open(self, resources: Resources) -> AbstractAsyncContextManager[None]:
        """Entered for the application's lifetime, with the resources that a job needs."""

    async def enqueue_reset_mail(self, email: str) -> None: ...


def create_redis_client(settings: ProductionSettings) -> ArqRedis:
    """The client connects on first use, so the API starts and serves while Redis is down."""
    pool = ConnectionPool.from_url(
        str(settings.redis_url),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    # arq's default, pickle, would let anyone with write access to Redis run code in the worker.
    return ArqRedis(
        pool,
        job_serializer=orjson.dumps,
        job_deserializer=orjson.loads,
        default_queue_name=settings.job_queue_name,
    )


class RedisJobQueue:
    """Queues jobs for the arq worker, which has its own resources."""

    def __init__(self, settings: ProductionSettings) -> None:
        self._redis = create_redis_client(settings)

    @asynccontextmanager
    async def open(self, resources: Resources) -> AsyncIterator[None]:
        try:
            yield
        finally:
            await self._redis.aclose(close_connection_pool=True)

    async def enqueue_reset_mail(self, email: str) -> None:
        try:
            await self._redis.enqueue_job(RESET_MAIL_JOB_NAME, email)
        except RedisError as error:
            logger.error("Redis is unavailable: %s", error)
            raise ServiceUnavailableError from error
