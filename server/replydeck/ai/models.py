from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from replydeck.clock import get_current_time
from replydeck.extensions import Base


class AiRequestKind(StrEnum):
    REPLY = "reply"
    TEMPLATE = "template"
    TRANSLATE = "translate"
    TRANSCRIBE = "transcribe"
    IMPROVE = "improve"


class AiRequestStatus(StrEnum):
    OK = "ok"
    FAILED = "failed"
    REFUSED = "refused"


class AiRequest(Base):
    """One AI call. It holds none of the request's or the response's content."""

    __tablename__ = "ai_requests"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[AiRequestKind]
    status: Mapped[AiRequestStatus]
    latency_ms: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
