import hashlib

from apiflask import APIBlueprint, EmptySchema
from flask import request
from kombu.exceptions import OperationalError as BrokerError

from replydeck.accounts.schemas import Account
from replydeck.accounts.service import find_user_by_email, normalize_email
from replydeck.auth.links import consume_sign_in_token
from replydeck.auth.schemas import LinkRequest, VerifyRequest, VerifyResponse
from replydeck.auth.sessions import create_session, revoke_session, token_auth
from replydeck.auth.tasks import send_sign_in_email
from replydeck.errors import ApiError
from replydeck.extensions import db, limiter
from replydeck.settings import get_settings

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")

_limit_by_address = limiter.limit(lambda: get_settings().sign_in_address_rate_limit)


@blueprint.post("/link")
@_limit_by_address
@blueprint.input(LinkRequest)
@blueprint.output(EmptySchema, status_code=204, description="The mail is queued.")
@blueprint.doc(responses={404: "`account_not_found`", 429: "`rate_limited`"})
def request_link(json_data: LinkRequest) -> str:
    """Mail a sign-in link to a company member."""
    email_hash = hashlib.sha256(normalize_email(json_data.email).encode()).hexdigest()
    with limiter.limit(get_settings().sign_in_email_rate_limit, key_func=lambda: email_hash):
        user = find_user_by_email(json_data.email)
    if user is None or not user.has_access:
        raise ApiError(404, "account_not_found", "No company account found for this email")
    # Releases the database connection before a call that can wait for Redis.
    db.session.close()
    try:
        send_sign_in_email.delay(user.id)
    except BrokerError as error:
        raise ApiError(503, "service_unavailable", "The mail could not be queued.") from error
    return ""


@blueprint.post("/verify")
@_limit_by_address
@blueprint.input(VerifyRequest)
@blueprint.output(VerifyResponse)
@blueprint.doc(responses={400: "`invalid_request` or `invalid_link`", 429: "`rate_limited`"})
def verify_link(json_data: VerifyRequest) -> VerifyResponse:
    """Exchange the token of a sign-in link for a session."""
    user = consume_sign_in_token(json_data.token)
    if user is None or not user.has_access:
        raise ApiError(400, "invalid_link", "The sign-in token is unknown, expired or used.")
    account = Account.from_user(user)
    session_token, expires_at = create_session(user.id)
    return VerifyResponse(session_token=session_token, expires_at=expires_at, account=account)


@blueprint.post("/sign-out")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204, description="The session is revoked.")
def sign_out() -> str:
    """Revoke the session of this request."""
    assert request.authorization
    assert request.authorization.token
    revoke_session(request.authorization.token)
    return ""
