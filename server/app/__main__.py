"""Serves the API with the production settings in the environment."""

import argparse
import sys

import uvicorn
from pydantic import ValidationError

from app.core.settings import ProductionSettings
from app.core.units import KIB

# A client only sends its access token. uvicorn's default would buffer 16 MiB from anyone.
MAX_WEBSOCKET_MESSAGE_BYTES = 4 * KIB
SHUTDOWN_TIMEOUT_SECONDS = 20


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m app", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1, help="the number of API processes")
    arguments = parser.parse_args()

    # Checked here because uvicorn restarts a failing child process indefinitely.
    try:
        ProductionSettings()
    except ValidationError as error:
        sys.exit(str(error))

    uvicorn.run(
        "app.main:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
