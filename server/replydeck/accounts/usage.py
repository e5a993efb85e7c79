from collections import Counter, defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from replydeck.accounts.models import User
from replydeck.ai.models import AiRequest
from replydeck.extensions import db


def count_ai_requests(
    company_id: UUID, start_time: datetime, end_time: datetime
) -> dict[str, Counter[str]]:
    """Count requests by email. Each is counted under its kind, its status and `total`."""
    query = (
        select(User.email, AiRequest.kind, AiRequest.status, func.count())
        .join_from(AiRequest, User)
        .where(User.company_id == company_id)
        .where(AiRequest.created_at.between(start_time, end_time))
        .group_by(User.email, AiRequest.kind, AiRequest.status)
        .order_by(User.email)
    )
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    for email, kind, status, request_count in db.session.execute(query):
        counts[email].update(dict.fromkeys([kind, status, "total"], request_count))
    return counts
