"""Tells connected apps that they have something to pull."""

from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO


def notify_room(room_id: UUID) -> None:
    """Emit `templates_changed` to the apps of the company or user whose id is `room_id`."""
    socketio: SocketIO = current_app.extensions["socketio"]
    socketio.emit("templates_changed", to=str(room_id))
