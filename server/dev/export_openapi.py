"""Writes openapi.json, or with --check fails if that file is stale."""

import argparse
import json
import sys

from app.main import build_api
from dev.paths import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.export_openapi", description=__doc__)
    parser.add_argument("--check", action="store_true", help="compare instead of writing")
    arguments = parser.parse_args()

    document = json.dumps(build_api().openapi(), indent=2) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit("server/openapi.json is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
