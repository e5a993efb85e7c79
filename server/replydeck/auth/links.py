"""Single-use sign-in links. Only a hash of each token is stored."""

import hashlib
import secrets
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import delete

from replydeck.accounts.models import User
from replydeck.auth.models import SignInToken
from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.settings import get_settings

LINK_LIFETIME_MINUTES = 15
TOKEN_PATTERN = r"[A-Za-z0-9_-]{43}"


def _hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def create_sign_in_token(user_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + timedelta(minutes=LINK_LIFETIME_MINUTES)
    db.session.add(
        SignInToken(token_hash=_hash_token(token), user_id=user_id, expires_at=expires_at)
    )
    db.session.commit()
    return token


def build_sign_in_link(token: str) -> str:
    return f"{get_settings().public_url}/auth/open?{urlencode({'token': token})}"


def consume_sign_in_token(token: str) -> User | None:
    """Delete an unexpired token and return its user. The caller commits.

    One DELETE both checks and consumes the token, so only one of concurrent callers succeeds.
    """
    user_id = db.session.scalar(
        delete(SignInToken)
        .where(SignInToken.token_hash == _hash_token(token))
        .where(SignInToken.expires_at > get_current_time())
        .returning(SignInToken.user_id)
    )
    return None if user_id is None else db.session.get(User, user_id)
