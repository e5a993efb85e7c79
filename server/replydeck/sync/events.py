"""Tells connected apps that they have something to pull.

Each socket is in the room of its session, and recipients are looked up for every event, so an open
socket receives nothing once its session is revoked or expired. Call these functions after a commit.
"""

from collections.abc import Iterable
from uuid import UUID

from flask import current_app
from sqlalchemy import ColumnElement, select

from replydeck.accounts.models import User
from replydeck.auth.models import UserSession
from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.sync.bulk import match_ids


def notify_company(company_id: UUID) -> None:
    notify_sessions(_find_valid_session_ids(User.company_id == company_id))


def notify_users(user_ids: Iterable[UUID]) -> None:
    notify_sessions(_find_valid_session_ids(match_ids(User.id, user_ids)))


def notify_sessions(session_ids: Iterable[UUID]) -> None:
    """Emit `templates_changed`. If Redis is unavailable, the event is logged and dropped."""
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms := [str(session_id) for session_id in session_ids]:
        current_app.extensions["event_emitter"].emit("templates_changed", None, to=rooms)


def _find_valid_session_ids(is_recipient: ColumnElement[bool]) -> list[UUID]:
    query = (
        select(UserSession.id)
        .join(User)
        .where(is_recipient, UserSession.expires_at > get_current_time())
    )
    # `db.session` would keep its connection while the emitter waits for Redis.
    with db.engine.connect() as connection:
        return list(connection.scalars(query))
