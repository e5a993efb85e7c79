"""Provisioning. Each function that changes an account commits, unless `commit` is false."""

import unicodedata

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select

from replydeck.accounts.models import Company, Role, User
from replydeck.auth.sessions import delete_user_credentials
from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.sync.events import notify_sessions, notify_users


class AccountError(ValueError):
    """Invalid provisioning input. The message is meant for the administrator."""


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFC", email).strip().lower()


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def create_company(name: str) -> Company:
    if not name.strip():
        raise AccountError("The company name is empty.")
    company = Company(name=name.strip())
    db.session.add(company)
    db.session.commit()
    return company


def create_user(
    company: Company,
    email: str,
    display_name: str,
    role: Role = Role.MEMBER,
    *,
    commit: bool = True,
) -> User:
    email = normalize_email(email)
    try:
        # Flask-Mail cannot deliver to a non-ASCII local part.
        validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise AccountError(f"Invalid email {email!r}: {error}") from error
    if find_user_by_email(email):
        raise AccountError(f"A user with the email {email!r} already exists.")
    user = User(company=company, email=email, display_name=display_name.strip(), role=role)
    db.session.add(user)
    if commit:
        db.session.commit()
    return user


def set_role(user: User, role: Role) -> None:
    # Reading the id after the commit would reload the row and hold a connection.
    user_id = user.id
    user.role = role
    db.session.commit()
    notify_users([user_id])


def deactivate_user(user: User) -> None:
    user.active = False
    revoke_sessions(user)


def mark_user_for_deletion(user: User) -> None:
    user.deletion_requested_at = get_current_time()
    deactivate_user(user)


def reactivate_user(user: User) -> None:
    if user.deletion_requested_at:
        raise AccountError(f"The user {user.email!r} has requested deletion.")
    user.active = True
    db.session.commit()


def revoke_sessions(user: User) -> None:
    session_ids = delete_user_credentials(user.id)
    db.session.commit()
    # This last event makes each open app pull, and so learn that it is signed out.
    notify_sessions(session_ids)
