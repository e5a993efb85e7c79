"""Behavior that applies to every request: its id, the access log and the security headers."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars
from werkzeug.middleware.proxy_fix import ProxyFix

logger = logging.getLogger(__name__)

_REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)

_SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' data:; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    # The landing page's URL contains a sign-in token.
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def _start_request() -> None:
    request_id = request.headers.get("X-Request-ID", "")
    g.request_id = request_id if _REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex
    g.start_time = time.perf_counter()
    bind_contextvars(request_id=g.request_id)


def get_request_duration_ms() -> float:
    start_time: float = g.start_time
    return (time.perf_counter() - start_time) * 1000


def _finish_request(response: Response) -> Response:
    for name, value in _SECURITY_HEADERS.items():
        response.headers.setdefault(name, value)
    response.headers["X-Request-ID"] = g.request_id
    logger.info(
        "request",
        extra={
            "method": request.method,
            # The route's pattern: the path and the query string are the client's text.
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round(get_request_duration_ms(), 1),
        },
    )
    return response


def init_middleware(app: Flask, trusted_proxy_count: int) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=trusted_proxy_count, x_proto=trusted_proxy_count
    )
