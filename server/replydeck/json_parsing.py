"""Gives a request body that is too deep or too large a 400 or 413 response."""

from typing import Any

from flask import Flask, Request
from flask.json.provider import DefaultJSONProvider


class _JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        # Flask answers ValueError with 400, and any other exception with 500.
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("The JSON document is nested too deeply.") from error


class _Request(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        # Werkzeug truncates a chunked body at the size limit, and raises 413 only on the next read.
        self.stream.read(1)
        return super().on_json_loading_failed(e)


def init_json_parsing(app: Flask) -> None:
    app.request_class = _Request
    app.json = _JsonProvider(app)
