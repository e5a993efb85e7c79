"""One JSON object per line on stderr, without user text, tokens or query strings."""

import re
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict, WrappedLogger


def _remove_content(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    # gunicorn quotes the URL of a request that it fails to parse or serve.
    event["event"] = re.sub(r"\?\S+", "", event["event"])
    # Celery attaches a task's arguments and formatted exception.
    event.pop("data", None)
    _, error, stack = event.pop("exc_info", None) or (None, None, None)
    if error is not None:
        event["exception"] = type(error).__name__
        event["stack"] = [f"{f.filename}:{f.lineno} {f.name}" for f in traceback.extract_tb(stack)]
        # An OSError describes a connection or a file. Any other message can quote user text.
        if isinstance(error, OSError):
            event["exception_message"] = str(error)
    return event


def create_log_formatter() -> structlog.stdlib.ProcessorFormatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(),
            _remove_content,
        ],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": create_log_formatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"handlers": [], "propagate": True},
        "alembic.runtime.plugins": {"level": "WARNING"},
        # Without a level, these add a plain-text handler of their own.
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
        # These log whole URLs at INFO.
        "gunicorn.access": {"level": "WARNING", "handlers": []},
        "httpcore": {"level": "WARNING"},
        "httpx": {"level": "WARNING"},
    },
}
