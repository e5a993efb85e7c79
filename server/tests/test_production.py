"""An administrator's commands against the production processes, from an empty database."""

from uuid import uuid4

import pytest

from tests.database import create_temporary_database
from tests.production_stack import run_production_stack


@pytest.fixture(scope="module")
def stack():
    with create_temporary_database() as database_url, run_production_stack(database_url) as stack:
        stack.run_flask("db", "upgrade")
        stack.run_flask("accounts", "create-company", "Northwind")
        yield stack


@pytest.fixture
def email(stack):
    email = f"{uuid4().hex}@northwind.example"
    stack.run_flask("accounts", "add-user", "--company=Northwind", email)
    return email


@pytest.fixture
def session_token(stack, email):
    return stack.sign_in(email)


@pytest.fixture
def socket_client(stack, session_token):
    with stack.connect_socket(session_token) as client:
        yield client


def pull_after_event(stack, socket_client, session_token):
    assert socket_client.receive(timeout=30) == ["templates_changed"]
    return stack.http.get("/sync", headers={"Authorization": f"Bearer {session_token}"}).json()


def test_import_reaches_an_open_app(stack, socket_client, session_token, tmp_path):
    path = tmp_path / "templates.csv"
    path.write_text("title,body,category\nDelay notice,Your order is late.,Shipping\n")

    stack.run_flask("templates", "import", "--company=Northwind", path)

    page = pull_after_event(stack, socket_client, session_token)
    assert [template["title"] for template in page["templates"]] == ["Delay notice"]
    assert [category["name"] for category in page["categories"]] == ["Shipping"]


def test_role_change_reaches_an_open_app(stack, socket_client, session_token, email):
    stack.run_flask("accounts", "set-role", email, "manager")

    assert pull_after_event(stack, socket_client, session_token)["account"]["role"] == "manager"


def test_imported_role_reaches_an_open_app(stack, socket_client, session_token, email, tmp_path):
    path = tmp_path / "users.csv"
    path.write_text(f"email,role\n{email},manager\n")

    stack.run_flask("accounts", "import-users", "--company=Northwind", path)

    assert pull_after_event(stack, socket_client, session_token)["account"]["role"] == "manager"


def test_deactivation_reaches_an_open_app(stack, socket_client, session_token, email):
    stack.run_flask("accounts", "deactivate-user", email)

    assert pull_after_event(stack, socket_client, session_token)["code"] == "account_inactive"
