"""Tells connected apps that they have something to pull."""

from uuid import UUID

from flask import current_app


def notify_room(room_id: UUID) -> None:
    """Emit `templates_changed` to the apps of the company or user whose id is `room_id`.

    If Redis is unavailable, the event is logged as lost and nothing is raised.
    """
    current_app.extensions["event_emitter"].emit("templates_changed", None, to=str(room_id))
