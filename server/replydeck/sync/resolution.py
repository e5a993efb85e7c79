from dataclasses import dataclass
from datetime import datetime

from replydeck.sync.models import ChangeOutcome, RejectionCode


@dataclass(frozen=True, slots=True)
class Resolution:
    """What applying one change did."""

    outcome: ChangeOutcome
    applied_updated_at: datetime | None = None
    code: RejectionCode | None = None


def reject_change(code: RejectionCode) -> Resolution:
    return Resolution(ChangeOutcome.REJECTED, code=code)
