from datetime import timedelta

import jwt
import pytest

from replydeck.auth.sessions import create_session


def get_error(response):
    return response.status_code, response.json["code"]


def list_protected_operations(app):
    return [
        (method, path)
        for path, operations in app.spec["paths"].items()
        for method in operations
        if path not in ("/auth/link", "/auth/verify")
    ]


def test_every_operation_but_sign_in_requires_a_session(app, client):
    for method, path in list_protected_operations(app):
        assert get_error(client.open(path, method=method)) == (401, "unauthorized"), path


def test_deactivated_user_gets_403_from_every_operation(app, member):
    member.deactivate()

    for method, path in list_protected_operations(app):
        assert get_error(member.client.open(path, method=method)) == (403, "account_inactive"), path


@pytest.mark.parametrize(
    "header", ["Bearer", "Bearer x", "Bearer é.é.é", "Bearer a=b", "Basic eA=="]
)
def test_malformed_authorization_gets_401(client, header):
    assert client.get("/sync", headers={"Authorization": header}).status_code == 401


def test_token_signed_with_another_key_gets_401(client, member):
    claims = jwt.decode(member.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-key-" * 3, "HS256"), "HS256")

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_expired_session_gets_401(member):
    member.expire_sessions()

    assert get_error(member.client.get("/sync")) == (401, "unauthorized")


def test_expired_token_of_a_deactivated_user_gets_403(app, client, member, monkeypatch):
    monkeypatch.setattr("replydeck.auth.sessions.SESSION_LIFETIME", timedelta(days=-1))
    with app.app_context():
        token, _ = create_session(member.id)
    member.deactivate()

    response = client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (403, "account_inactive")


def test_sign_out_revokes_only_its_own_session(app, client, member):
    with app.app_context():
        other_token, _ = create_session(member.id)

    member.sign_out()

    assert member.client.get("/sync").status_code == 401
    other_headers = {"Authorization": f"Bearer {other_token}"}
    assert client.get("/sync", headers=other_headers).status_code == 200
