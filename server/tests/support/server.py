"""Runs the real application under uvicorn in a thread of the test process."""

import secrets
import socket
import threading
from contextlib import contextmanager

import uvicorn

from app.main import create_app
from app.photos.storage import PhotoStorage
from dev.job_queue import InProcessJobQueue
from dev.process import LOOPBACK_HOST
from dev.settings import DevelopmentSettings
from tests.support.polling import wait_until

PUBLIC_URL = "https://api.coatbook.test"


def build_settings(database_url, photo_directory, **overrides):
    # Rate-limit keys derive from the secret, so each server starts with fresh counters.
    defaults = {"secret_key": secrets.token_hex(32), "public_url": PUBLIC_URL, "bcrypt_rounds": 4}
    return DevelopmentSettings(
        database_url=database_url, photo_directory=photo_directory, **(defaults | overrides)
    )


@contextmanager
def serve_in_thread(settings, mailer, photo_storage=None):
    """Yield the server's base URL."""
    photo_storage = photo_storage or PhotoStorage(settings.photo_directory)
    app = create_app(settings, mailer, InProcessJobQueue(), photo_storage)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=5))
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port = listener.getsockname()[1]
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"http://{LOOPBACK_HOST}:{port}"
        finally:
            server.should_exit = True
            thread.join()
