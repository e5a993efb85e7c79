import pytest
from sqlalchemy import select

from replydeck.accounts.models import User
from replydeck.extensions import db

USERS = "email,name,role\nana@a.example,Ana Peña,Manager\nBen@A.example,,\n"
EXPECTED_USERS = [("ana@a.example", "Ana Peña", "manager"), ("ben@a.example", "ben", "member")]


@pytest.fixture
def import_users(run_command, write_file, company_id):
    def run(content, *options, exit_code=0):
        arguments = ["--company", company_id, write_file(content), *options]
        return run_command("accounts", "import-users", *arguments, exit_code=exit_code)

    return run


def list_users(app):
    with app.app_context():
        query = select(User.email, User.display_name, User.role).order_by(User.email)
        return db.session.execute(query).all()


@pytest.mark.parametrize(
    "content",
    [
        USERS,
        USERS.replace(",", ";").encode("cp1252"),
        USERS.replace("email,name", "E-mail Address,Display Name"),
        "First name,Last name,Email,Role\nAna,Peña,ana@a.example,manager\n,,ben@a.example,\n",
    ],
)
def test_import_creates_users(app, import_users, content):
    import_users(content)

    assert list_users(app) == EXPECTED_USERS


def test_repeated_import_changes_nothing(import_users):
    import_users(USERS)

    assert "0 created, 0 updated, 2 unchanged" in import_users(USERS)


def test_import_updates_a_role_and_keeps_the_name_of_an_empty_cell(app, import_users, member):
    import_users(f"email,name,role\n{member.email},,manager\n")

    assert list_users(app) == [(member.email, "Test User", "manager")]


def test_import_without_roles_does_not_demote(import_users, manager):
    import_users(f"email\n{manager.email}\n")

    assert manager.pull_page()["account"]["role"] == "manager"


def test_import_does_not_reactivate(import_users, member):
    member.deactivate()

    assert f"Still deactivated: {member.email}" in import_users(f"email\n{member.email}\n")
    assert member.client.get("/sync").status_code == 403


def test_dry_run_saves_nothing(app, import_users):
    assert "2 created" in import_users(USERS, "--dry-run")
    assert list_users(app) == []


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("cy,Cy,member", "Invalid email 'cy'"),
        (",Cy,member", "email is empty"),
        ("cy@a.example,Cy,admin", "role must be member or manager, not 'admin'"),
        ("ANA@a.example,Ana,member", "'ana@a.example' is also on line 2"),
    ],
)
def test_invalid_row_is_named_and_nothing_is_imported(app, import_users, row, cause):
    assert f"Line 4: {cause}" in import_users(USERS + row, exit_code=1)
    assert list_users(app) == []


def test_import_rejects_a_user_of_another_company(import_users, other_company_manager):
    output = import_users(f"email,role\n{other_company_manager.email},member\n", exit_code=1)

    assert "belongs to the company 'Contoso'" in output


def test_file_without_an_email_column_is_an_error(import_users):
    assert "column `email`" in import_users("ana@a.example,Ana\n", exit_code=1)
