"""Signed-in test users, and builders for the changes that they push."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask.testing import FlaskClient
from sqlalchemy import update

from replydeck.accounts import service
from replydeck.accounts.models import Company, User
from replydeck.auth.models import UserSession
from replydeck.auth.sessions import create_session
from replydeck.clock import get_current_time
from replydeck.extensions import db


@dataclass
class Actor:
    """A user with a session. `client` sends the session token with every request."""

    id: UUID
    company_id: UUID
    email: str
    token: str
    client: FlaskClient

    def push_changes(self, *changes):
        """Push `changes`, require status 200, and return the results."""
        response = self.client.post("/sync", json={"changes": changes})
        assert response.status_code == 200, response.json
        return response.json["results"]

    def push_change(self, change):
        return self.push_changes(change)[0]

    def pull_page(self, since=None):
        response = self.client.get("/sync", query_string={"since": since} if since else {})
        assert response.status_code == 200, response.json
        return response.json

    def create_template(self, **fields):
        return self.push_change(build_template_upsert(**fields))["template"]

    def create_category(self, **fields):
        return self.push_change(build_category_upsert(**fields))["category"]

    def set_role(self, role):
        with self.client.application.app_context():
            service.set_role(db.session.get_one(User, self.id), role)

    def deactivate(self):
        with self.client.application.app_context():
            service.deactivate_user(db.session.get_one(User, self.id))

    def revoke_sessions(self):
        with self.client.application.app_context():
            service.revoke_sessions(db.session.get_one(User, self.id))

    def sign_out(self):
        assert self.client.post("/auth/sign-out").status_code == 204

    def expire_sessions(self):
        with self.client.application.app_context():
            statement = update(UserSession).where(UserSession.user_id == self.id)
            db.session.execute(statement.values(expires_at=get_current_time()))
            db.session.commit()

    def list_templates(self):
        return [template for template in self.pull_page()["templates"] if not template["deleted"]]


def create_signed_in_actor(app, company_id, role):
    email = f"{role}-{uuid4().hex[:8]}@northwind.example"
    with app.app_context():
        company = db.session.get_one(Company, company_id)
        user_id = service.create_user(company, email, "Test User", role).id
        token, _ = create_session(user_id)
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return Actor(user_id, company_id, email, token, client)


def format_time(minutes_ago=0):
    time = datetime.now(UTC) - timedelta(minutes=minutes_ago)
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_change(kind, base=None, defaults=None, **fields):
    """Return a change in wire format. `base` is the record that it is made on, if any."""
    return {
        "id": str(uuid4()),
        **(defaults or {}),
        **(base or {}),
        "changeId": str(uuid4()),
        "kind": kind,
        "baseUpdatedAt": base["updatedAt"] if base else None,
        "updatedAt": format_time(),
        **fields,
    }


def build_template_upsert(base=None, **fields):
    defaults = {
        "scope": "personal",
        "categoryId": None,
        "title": "Delay notice",
        "body": "Your order is delayed.",
        "source": "manual",
    }
    return build_change("template.upsert", base, defaults=defaults, **fields)


def build_category_upsert(base=None, **fields):
    defaults = {"scope": "personal", "parentId": None, "name": "Shipping", "sortIndex": 0}
    return build_change("category.upsert", base, defaults=defaults, **fields)


def build_favorite_set(template, **fields):
    return build_change("favorite.set", id=template["id"], defaults={"deleted": False}, **fields)


def build_preferences_set(base=None, **fields):
    defaults = {"tone": "formal", "outputLanguage": "fr", "emojiRange": "none"}
    return build_change("preferences.set", base, defaults=defaults, **fields)
