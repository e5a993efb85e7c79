"""Sessions: a signed JWT that names a user and a revocable row."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

import jwt
from apiflask import HTTPTokenAuth
from sqlalchemy import bindparam, delete, exists, select

from replydeck.accounts.models import User
from replydeck.auth.models import SignInToken, UserSession
from replydeck.clock import get_current_time
from replydeck.errors import ApiError
from replydeck.extensions import db
from replydeck.settings import get_settings

SESSION_LIFETIME = timedelta(days=30)
_JWT_ALGORITHM = "HS256"

# Built once, because every request runs it.
_SELECT_USER_AND_SESSION_VALIDITY = select(
    User,
    exists().where(
        UserSession.id == bindparam("session_id"),
        UserSession.user_id == User.id,
        UserSession.expires_at > bindparam("now"),
    ),
).where(User.id == bindparam("user_id"))

token_auth = HTTPTokenAuth()


class SessionClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), _JWT_ALGORITHM)


def create_session(user_id: UUID) -> tuple[str, datetime]:
    """Commit a new session, and return its JWT and expiry time."""
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    db.session.add(UserSession(id=session_id, user_id=user_id, expires_at=expires_at))
    db.session.commit()
    claims = {"sub": str(user_id), "sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(), _JWT_ALGORITHM), expires_at


def _create_unauthorized_error() -> ApiError:
    message = "The session token is missing, invalid, expired or revoked."
    return ApiError(401, "unauthorized", message, headers={"WWW-Authenticate": "Bearer"})


def decode_session_token(token: str) -> SessionClaims:
    """Verify the signature only. `authenticate_session` checks expiry against the session row."""
    try:
        claims = jwt.decode(
            token, _load_signing_key(), [_JWT_ALGORITHM], options={"verify_exp": False}
        )
        return SessionClaims(UUID(claims["sub"]), UUID(claims["sid"]))
    except (jwt.InvalidTokenError, KeyError, ValueError) as error:
        raise _create_unauthorized_error() from error


def require_access(user: User | None) -> User:
    if user is None or not user.has_access:
        raise ApiError(403, "account_inactive", "The account is deactivated or deleted.")
    return user


def authenticate_session(token: str) -> User:
    """Return the user of a session JWT.

    The user is checked before the session, so that the device of a deactivated user receives 403
    and wipes its cache even if the session has expired or was revoked.
    """
    user_id, session_id = decode_session_token(token)
    parameters = {"user_id": user_id, "session_id": session_id, "now": get_current_time()}
    row = db.session.execute(_SELECT_USER_AND_SESSION_VALIDITY, parameters).first()
    # Releases the connection, which a slow upload of the request body would otherwise hold.
    db.session.close()
    user, is_session_valid = row or (None, False)
    user = require_access(user)
    if not is_session_valid:
        raise _create_unauthorized_error()
    return user


token_auth.verify_token(authenticate_session)


def get_current_user() -> User:
    """Return the user, detached from the session, in a view that requires `token_auth`."""
    user = token_auth.current_user
    assert isinstance(user, User)
    return user


def revoke_session(token: str) -> None:
    session_id = decode_session_token(token).session_id
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()


def delete_user_credentials(user_id: UUID) -> list[UUID]:
    """Delete a user's sign-in tokens and sessions, and return the session ids, uncommitted."""
    db.session.execute(delete(SignInToken).where(SignInToken.user_id == user_id))
    statement = delete(UserSession).where(UserSession.user_id == user_id)
    return list(db.session.scalars(statement.returning(UserSession.id)))


def delete_all_credentials() -> list[UUID]:
    """Delete all sign-in tokens and sessions, and return the session ids, uncommitted."""
    db.session.execute(delete(SignInToken))
    return list(db.session.scalars(delete(UserSession).returning(UserSession.id)))
