from flask import Flask
from flask_socketio import SocketIO, join_room
from gevent import monkey
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from replydeck.auth.sessions import authenticate_session, decode_session_token
from replydeck.errors import DATABASE_OUTAGE_ERRORS, ApiError
from replydeck.extensions import REDIS_TIMEOUT_OPTIONS

MAX_SOCKET_MESSAGE_BYTES = 4096

# A read timeout would end an idle subscription, so only the separate emitter has one.
_SUBSCRIBER_OPTIONS = {**REDIS_TIMEOUT_OPTIONS, "socket_timeout": None, "socket_keepalive": True}


def _handle_connect(auth: object = None) -> None:
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        authenticate_session(token)
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    except DATABASE_OUTAGE_ERRORS as error:
        raise SocketRefusedError("service_unavailable") from error
    join_room(str(decode_session_token(token).session_id))


def init_sockets(app: Flask, redis_url: str | None) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        client_manager=RedisManager(redis_url, redis_options=_SUBSCRIBER_OPTIONS)
        if redis_url
        else None,
        transports=["websocket"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
    )
    socketio.on_event("connect", _handle_connect)
    app.extensions["event_emitter"] = (
        RedisManager(redis_url, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS)
        if redis_url
        else socketio
    )
