"""The `/dev` routes, which the preview and the tests use. dev/devApi.ts is their client."""

from secrets import token_hex
from typing import Any
from uuid import UUID

from flask import Blueprint, request

from dev.seed import create_templates, create_test_company
from replydeck.accounts.models import Role, User
from replydeck.accounts.service import deactivate_user, revoke_sessions, set_role
from replydeck.auth.sessions import create_session
from replydeck.extensions import db
from tests.fakes.ai_provider import FakeAiProvider
from tests.fakes.mailer import RecordingMailer, extract_link

MAX_LIBRARY_BYTES = 256 * 1024 * 1024


def _describe_user(user: User) -> dict[str, Any]:
    return {
        "id": user.id,
        "email": user.email,
        "displayName": user.display_name,
        "sessionToken": create_session(user.id)[0],
    }


def create_dev_blueprint(mailer: RecordingMailer, ai_provider: FakeAiProvider | None) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/emails")
    def list_emails() -> list[dict[str, str]]:
        return [
            {"to": email.recipient, "link": extract_link(email.text)}
            for email in reversed(mailer.emails)
        ]

    @blueprint.post("/companies")
    def create_company() -> dict[str, Any]:
        email_domain = f"northwind-{token_hex(4)}.example"
        is_seeded = request.get_json()["isSeeded"]
        users = create_test_company("Northwind", email_domain, is_seeded=is_seeded)
        users_by_name = {user.email.partition("@")[0]: _describe_user(user) for user in users}
        return {"id": users[0].company_id, **users_by_name}

    @blueprint.post("/users/<uuid:user_id>/templates")
    def create_user_templates(user_id: UUID) -> list[UUID]:
        request.max_content_length = MAX_LIBRARY_BYTES
        body = request.get_json()
        return create_templates(db.get_or_404(User, user_id), body["scope"], body["templates"])

    @blueprint.put("/users/<uuid:user_id>/role")
    def update_role(user_id: UUID) -> tuple[str, int]:
        set_role(db.get_or_404(User, user_id), Role(request.get_json()["role"]))
        return "", 204

    @blueprint.post("/users/<uuid:user_id>/deactivation")
    def create_deactivation(user_id: UUID) -> tuple[str, int]:
        deactivate_user(db.get_or_404(User, user_id))
        return "", 204

    @blueprint.delete("/users/<uuid:user_id>/sessions")
    def delete_sessions(user_id: UUID) -> tuple[str, int]:
        revoke_sessions(db.get_or_404(User, user_id))
        return "", 204

    @blueprint.get("/ai/mode")
    def get_ai_mode() -> dict[str, str | None]:
        return {"mode": ai_provider.mode if ai_provider else None}

    if ai_provider:

        @blueprint.put("/ai/mode")
        def update_ai_mode() -> tuple[str, int]:
            ai_provider.mode = request.get_json()["mode"]
            return "", 204

        @blueprint.get("/ai/requests")
        def list_ai_requests() -> list[str]:
            return [repr(draft_request) for draft_request in ai_provider.requests]

    return blueprint
