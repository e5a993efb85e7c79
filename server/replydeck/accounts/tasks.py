from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, func, select

from replydeck.accounts.models import Preferences, User
from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.sync.batch import lock_company
from replydeck.sync.models import ChangeReceipt
from replydeck.templates.models import Category, Favorite, Template

_IS_ERASURE_PENDING = User.deletion_requested_at.is_not(None) & User.erased_at.is_(None)


@shared_task
def erase_user(user_id: UUID) -> None:
    """Erase the personal data of a user who requested deletion, in one transaction.

    The anonymized user row stays, because company templates and AI usage counts refer to it.
    """
    user = db.session.scalar(select(User).where(User.id == user_id, _IS_ERASURE_PENDING))
    if user is None:
        return
    # Waits for any push in progress, which could still create personal records for this user.
    company = lock_company(user.company_id)
    personal_templates = (Template.company_id == company.id, Template.owner_user_id == user_id)
    company.template_count -= db.session.execute(
        select(func.count()).where(*personal_templates, ~Template.deleted)
    ).scalar_one()
    for statement in (
        delete(Favorite).where(Favorite.user_id == user_id),
        delete(Template).where(*personal_templates),
        delete(Category).where(
            Category.company_id == company.id, Category.owner_user_id == user_id
        ),
        delete(Preferences).where(Preferences.user_id == user_id),
        delete(ChangeReceipt).where(ChangeReceipt.user_id == user_id),
    ):
        db.session.execute(statement)
    user.email = f"{user_id}@erased.invalid"
    user.display_name = ""
    user.erased_at = get_current_time()
    db.session.commit()


@shared_task
def erase_pending_users() -> None:
    """Queue each deletion again, in case its task was never queued or was lost."""
    for user_id in db.session.scalars(select(User.id).where(_IS_ERASURE_PENDING)).all():
        erase_user.delay(user_id)
