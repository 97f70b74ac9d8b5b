from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from app.core.error_handlers import build_error_response
from app.core.errors import PayloadTooLargeError
from app.core.units import KIB

DEFAULT_MAX_BODY_BYTES = 64 * KIB


class BodyLimitMiddleware:
    """Applies Starlette's body limit per path, with a JSON 413 in place of its plain-text one."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self._max_bytes_by_path.get(path, DEFAULT_MAX_BODY_BYTES)
        # The HTTP server has already rejected a Content-Length that is not a number.
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await build_error_response(PayloadTooLargeError())(scope, receive, send)
            return

        await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)
