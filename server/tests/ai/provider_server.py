"""A loopback HTTP server that plays scripted responses of the OpenAI-compatible protocol."""

import json
import threading
from collections import deque
from contextlib import suppress
from dataclasses import dataclass, field
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from werkzeug.test import EnvironBuilder

from tests.loopback import HOST


@dataclass
class ScriptedResponse:
    body: object = None
    status: int = 200
    headers: dict = field(default_factory=dict)
    # "headers" or "body": the part from which the response is sent one byte at a time.
    trickle_from: str | None = None
    disconnect: bool = False


def build_completion(content, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {
        "id": "chatcmpl-1",
        "object": "chat.completion",
        "created": 1,
        "model": "text-model",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }


def build_drafts_completion(*drafts):
    return build_completion(json.dumps({"drafts": drafts}))


def build_error(code=None, message="The request failed."):
    return {"error": {"message": message, "type": "invalid_request_error", "code": code}}


class ProviderServer(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__((HOST, 0), ProviderHandler)
        self.responses = deque()
        self.requests = []
        self.stopped = threading.Event()

    @property
    def base_url(self):
        return f"http://{HOST}:{self.server_port}/v1"

    def enqueue_response(self, body: object = None, **options: object) -> None:
        self.responses.append(ScriptedResponse(body, **options))


class ProviderHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        builder = EnvironBuilder(self.path, method="POST", headers=self.headers.items(), data=body)
        self.server.requests.append(builder.get_request())

        response = self.server.responses.popleft()
        if not response.disconnect:
            with suppress(ConnectionError):
                self.write_response(response)

    def write_response(self, response):
        is_text = isinstance(response.body, str)
        body = (response.body if is_text else json.dumps(response.body)).encode()
        headers = {"Content-Length": len(body), "Connection": "close", **response.headers}
        lines = [
            f"HTTP/1.1 {response.status} {HTTPStatus(response.status).phrase}",
            *(f"{name}: {value}" for name, value in headers.items()),
        ]
        head = "\r\n".join([*lines, "", ""]).encode()
        payload = head + body

        offset = {None: len(payload), "body": len(head), "headers": 0}[response.trickle_from]
        self.wfile.write(payload[:offset])
        for byte in payload[offset:]:
            if self.server.stopped.wait(0.05):
                return
            self.wfile.write(bytes([byte]))
