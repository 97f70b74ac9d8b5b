import logging
import re

QUERY_STRING_PATTERN = re.compile(r"\?\S*")


def remove_query_strings(record: logging.LogRecord) -> bool:
    """Filter for uvicorn's request lines: the query string of a reset link holds its token."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            QUERY_STRING_PATTERN.sub("", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def redact_request_logs() -> None:
    # uvicorn writes WebSocket request lines to "uvicorn.error".
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(remove_query_strings)


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s %(name)s: %(message)s")
    # At INFO, arq logs each job's arguments, which hold an email address.
    logging.getLogger("arq.worker").setLevel(logging.WARNING)
