from uuid import UUID

from celery import shared_task
from flask import render_template
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError

from replydeck.accounts.models import User
from replydeck.auth.links import LINK_LIFETIME_MINUTES, build_sign_in_link, create_sign_in_token
from replydeck.auth.models import SignInToken, UserSession
from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.mail import Email, get_mailer


@shared_task(
    autoretry_for=(OSError, OperationalError),
    max_retries=10,
    retry_backoff=True,
    retry_backoff_max=60,
    expires=LINK_LIFETIME_MINUTES * 60,
)
def send_sign_in_email(user_id: UUID) -> None:
    """Mail a new link. The token is created here because task arguments are readable in Redis."""
    user = db.session.get(User, user_id)
    if user is None or not user.has_access:
        return
    recipient = user.email
    context = {
        "email": recipient,
        "company_name": user.company.name,
        "lifetime_minutes": LINK_LIFETIME_MINUTES,
        "link": build_sign_in_link(create_sign_in_token(user_id)),
    }
    get_mailer().send_email(
        Email(
            recipient=recipient,
            subject="Sign in to Replydeck",
            text=render_template("sign_in_email.txt", **context),
            html=render_template("sign_in_email.html", **context),
        )
    )


@shared_task
def delete_expired_credentials() -> None:
    for model in (SignInToken, UserSession):
        db.session.execute(delete(model).where(model.expires_at <= get_current_time()))
    db.session.commit()
