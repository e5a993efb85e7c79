"""Records each authenticated request to an AI endpoint as one `AiRequest` row."""

import logging
from http import HTTPStatus

from flask import Response, request

from replydeck.ai.models import AiRequest, AiRequestKind, AiRequestStatus
from replydeck.auth.sessions import token_auth
from replydeck.errors import DATABASE_OUTAGE_ERRORS
from replydeck.extensions import db
from replydeck.middleware import get_request_duration_ms

logger = logging.getLogger(__name__)

_STATUSES_BY_HTTP_STATUS: dict[int, AiRequestStatus] = {
    HTTPStatus.OK: AiRequestStatus.OK,
    HTTPStatus.UNPROCESSABLE_ENTITY: AiRequestStatus.REFUSED,
}


def record_ai_request(response: Response) -> Response:
    """An `after_request` hook, so that invalid and rate-limited requests count as failed."""
    user = token_auth.current_user
    if user is None:
        return response
    ai_request = AiRequest(
        user_id=user.id,
        kind=AiRequestKind(request.path.removeprefix("/ai/")),
        status=_STATUSES_BY_HTTP_STATUS.get(response.status_code, AiRequestStatus.FAILED),
        latency_ms=round(get_request_duration_ms()),
    )
    # The view can have left a failed transaction.
    db.session.close()
    try:
        db.session.add(ai_request)
        db.session.commit()
    except DATABASE_OUTAGE_ERRORS:
        # The user still gets the result, for which the provider has already charged.
        logger.error("ai_request_not_recorded")
    return response
