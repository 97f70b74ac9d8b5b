"""Dependency aliases. The providers are async because FastAPI runs sync ones in a thread."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.core.resources import Resources
from app.jobs.queue import JobQueue


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


async def get_job_queue(connection: HTTPConnection) -> JobQueue:
    job_queue: JobQueue = connection.state.job_queue
    return job_queue


async def get_client_ip(connection: HTTPConnection) -> str:
    """uvicorn has already applied X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS."""
    return connection.client.host if connection.client else "unknown"


ResourcesDep = Annotated[Resources, Depends(get_resources)]
JobQueueDep = Annotated[JobQueue, Depends(get_job_queue)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]
