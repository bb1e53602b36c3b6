"""Request body size limits."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from obsteady.errors import BodyTooLargeError

MAXIMUM_JSON_BODY_BYTES = 64 * 1024
MAXIMUM_FILE_BYTES = 2 * 1024 * 1024
# A file and its multipart framing. The upload route checks the file's exact size.
MAXIMUM_UPLOAD_BODY_BYTES = MAXIMUM_FILE_BYTES + 64 * 1024
UPLOAD_PATH = "/phone-entries/imports"


class BodyLimitMiddleware:
    """Apply Starlette's body limit, with a larger limit for the upload route."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_upload = scope["path"].endswith(UPLOAD_PATH)
        limit = MAXIMUM_UPLOAD_BODY_BYTES if is_upload else MAXIMUM_JSON_BODY_BYTES
        # Starlette would reject an excessive Content-Length in plain text, not with ErrorBody.
        if int(Headers(scope=scope).get("content-length", 0)) > limit:
            response = BodyTooLargeError(f"request body exceeds {limit} bytes").build_response()
            await response(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, limit)(scope, receive, send)
