from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from replydeck.extensions import Base


class ChangeOutcome(StrEnum):
    APPLIED = "applied"
    CONFLICT_WON = "conflict_won"
    CONFLICT_LOST = "conflict_lost"
    REJECTED = "rejected"


class RejectionCode(StrEnum):
    INVALID = "invalid"
    FORBIDDEN = "forbidden"
    SCOPE_MISMATCH = "scope_mismatch"
    DEPTH_EXCEEDED = "depth_exceeded"
    CATEGORY_NOT_EMPTY = "category_not_empty"
    TEMPLATE_NOT_FOUND = "template_not_found"
    LIMIT_REACHED = "limit_reached"


class ChangeReceipt(Base):
    """The outcome of a pushed change, which answers every replay of its `change_id`."""

    __tablename__ = "change_receipts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    outcome: Mapped[ChangeOutcome]
    code: Mapped[RejectionCode | None]
    applied_updated_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
