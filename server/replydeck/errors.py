"""Every error response has the body `{code, message, details}`."""

import logging
from typing import Any

from apiflask import APIFlask, HTTPError
from flask import Response, make_response
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

_DEFAULT_ERROR_CODES = {
    400: "invalid_request",
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    429: "rate_limited",
    500: "internal_error",
}

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "details": {"type": "object", "additionalProperties": True},
    },
    "required": ["code", "message", "details"],
}


class ApiError(HTTPError):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        details: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, details, headers)
        self.code = code


def _render_error(error: HTTPError) -> Response:
    if isinstance(error, ApiError):
        code = error.code
    else:
        code = _DEFAULT_ERROR_CODES.get(error.status_code, "http_error")
    body = {"code": code, "message": error.message, "details": error.detail}
    return make_response(body, error.status_code, error.headers)


def _render_database_outage(error: Exception) -> Response:
    logger.error("database_unavailable", extra={"reason": str(error).partition("\n")[0]})
    return _render_error(ApiError(503, "service_unavailable", "The database is unavailable."))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_render_error)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_type, _render_database_outage)
