from datetime import UTC, datetime

import pytest

from replydeck.ai.models import AiRequest, AiRequestKind, AiRequestStatus
from replydeck.extensions import db


def split_table(output):
    return [line.split() for line in output.splitlines()]


def request_link(client, email):
    return client.post("/auth/link", json={"email": email})


def record_ai_request(app, actor, day, kind=AiRequestKind.REPLY, status=AiRequestStatus.OK):
    created_at = datetime(2026, 3, day, 23, 59, tzinfo=UTC)
    with app.app_context():
        db.session.add(
            AiRequest(
                user_id=actor.id, kind=kind, status=status, latency_ms=1, created_at=created_at
            )
        )
        db.session.commit()


def test_user_of_a_new_company_can_request_a_link(run_command, client):
    run_command("accounts", "create-company", "Fabrikam")
    run_command("accounts", "add-user", "--company", "fabrikam", "Ana@Fabrikam.example")

    assert request_link(client, "ana@fabrikam.example").status_code == 204


def test_create_company_rejects_a_name_in_use(run_command, company_id):
    assert "already exists" in run_command("accounts", "create-company", "NORTHWIND", exit_code=1)


def test_list_companies_counts_active_users_and_templates(run_command, manager, member):
    manager.create_template(scope="company")
    member.deactivate()

    output = run_command("accounts", "list-companies")

    assert split_table(output)[1:] == [[str(manager.company_id), "Northwind", "1", "1"]]


def test_unknown_company_is_an_error(run_command):
    output = run_command("accounts", "list-users", "--company", "Fabrikam", exit_code=1)

    assert "No companies match 'Fabrikam'" in output


def test_ambiguous_company_name_is_an_error(run_command, company_id, create_company):
    create_company("Northwind")

    output = run_command("accounts", "list-users", "--company", "Northwind", exit_code=1)

    assert "2 companies match" in output


def test_add_user_rejects_an_invalid_email(run_command, company_id):
    output = run_command("accounts", "add-user", "--company", company_id, "ana", exit_code=1)

    assert "Invalid email 'ana'" in output


def test_list_users_shows_only_that_company(run_command, member, other_company_manager):
    member.deactivate()

    output = run_command("accounts", "list-users", "--company", "Northwind")

    assert split_table(output)[1:] == [[member.email, "Test", "User", "member", "deactivated"]]


def test_list_users_omits_an_erased_user(run_command, member):
    member.client.post("/me/deletion")

    assert split_table(run_command("accounts", "list-users", "--company", "Northwind"))[1:] == []


def test_set_role_applies_to_an_existing_session(run_command, member):
    run_command("accounts", "set-role", member.email, "manager")

    assert member.pull_page()["account"]["role"] == "manager"


def test_deactivate_user_makes_sync_forbidden(run_command, member):
    run_command("accounts", "deactivate-user", member.email)

    assert member.client.get("/sync").json["code"] == "account_inactive"


def test_reactivate_user_allows_sign_in(run_command, client, member):
    member.deactivate()

    run_command("accounts", "reactivate-user", member.email)

    assert request_link(client, member.email).status_code == 204


def test_revoke_sessions_signs_out_only_that_user(run_command, member, manager):
    run_command("accounts", "revoke-sessions", member.email)

    assert member.client.get("/sync").status_code == 401
    assert manager.client.get("/sync").status_code == 200


@pytest.mark.parametrize("command", ["deactivate-user", "reactivate-user", "revoke-sessions"])
def test_unknown_email_is_an_error(run_command, command):
    assert "No user has the email" in run_command("accounts", command, "a@a.example", exit_code=1)


def test_usage_report_counts_the_companys_requests_in_the_period(
    app, run_command, member, other_company_manager
):
    record_ai_request(app, member, day=1)
    record_ai_request(app, member, day=2)
    record_ai_request(app, member, 3, AiRequestKind.TRANSLATE, AiRequestStatus.REFUSED)
    record_ai_request(app, member, day=4)
    record_ai_request(app, other_company_manager, day=2)

    period = ["--since=2026-03-02", "--until=2026-03-03"]
    output = run_command("accounts", "report-ai-usage", "--company", "Northwind", *period)

    _, header, user_row, total_row = split_table(output)
    assert {name: value for name, value in zip(header, user_row, strict=True) if value != "0"} == {
        "user": member.email,
        "reply": "1",
        "translate": "1",
        "total": "2",
        "refused": "1",
    }
    assert total_row == ["all", "users", *user_row[1:]]


def test_usage_report_rejects_a_reversed_period(run_command, company_id):
    options = ["--company=Northwind", "--since=2026-03-02", "--until=2026-03-01"]

    assert "is after --until" in run_command("accounts", "report-ai-usage", *options, exit_code=2)
