"""Creates and migrates the database in DATABASE_URL, then serves the API without Redis or SMTP."""

import argparse
import os
import sys
from pathlib import Path

import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from app.main import create_app
from app.photos.storage import PhotoStorage
from dev import database
from dev.job_queue import InProcessJobQueue
from dev.mailer import ConsoleMailer
from dev.settings import DevelopmentSettings

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
WILDCARD_HOSTS = ("0.0.0.0", "::")
SHUTDOWN_TIMEOUT_SECONDS = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--mail-directory", type=Path, help="also write each mail to a file here")
    parser.add_argument("--reset-database", action="store_true", help="drop the database first")
    return parser.parse_args()


def prepare_database(should_reset: bool) -> str:
    database_url = database.get_database_url()
    if should_reset:
        database.drop_database(database_url)
    database.create_database_if_missing(database_url)
    database.migrate_database(database_url)
    return database_url


def build_public_url(host: str, port: int) -> str:
    if host in WILDCARD_HOSTS:
        return f"http://localhost:{port}"
    return f"http://[{host}]:{port}" if ":" in host else f"http://{host}:{port}"


def allow_browser_preview(app: ASGIApp) -> ASGIApp:
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )


def main() -> None:
    arguments = parse_arguments()
    try:
        database_url = prepare_database(arguments.reset_database)
    except database.DatabaseSetupError as error:
        sys.exit(str(error))

    public_url = os.environ.get("PUBLIC_URL") or build_public_url(arguments.host, arguments.port)
    settings = DevelopmentSettings(database_url=database_url, public_url=public_url)
    app = create_app(
        settings,
        mailer=ConsoleMailer(arguments.mail_directory),
        job_queue=InProcessJobQueue(),
        photo_storage=PhotoStorage(settings.photo_directory),
    )
    uvicorn.run(
        allow_browser_preview(app),
        host=arguments.host,
        port=arguments.port,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
