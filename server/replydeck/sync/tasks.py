from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.sync.models import ChangeReceipt

# A replay after this time is resolved as a conflict, which loses no text either.
RECEIPT_LIFETIME = timedelta(days=180)


@shared_task
def delete_expired_receipts() -> None:
    cutoff = get_current_time() - RECEIPT_LIFETIME
    db.session.execute(delete(ChangeReceipt).where(ChangeReceipt.created_at < cutoff))
    db.session.commit()
