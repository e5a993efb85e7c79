import pytest
from sqlalchemy import func, select, update

from replydeck.accounts.models import Company, Preferences, Role, User
from replydeck.accounts.service import AccountError, create_user, reactivate_user
from replydeck.accounts.tasks import erase_pending_users, erase_user
from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.sync.models import ChangeReceipt
from replydeck.templates.models import Category, Favorite, Template
from tests.actors import build_favorite_set, build_preferences_set

PERSONAL_MODELS = (Category, Template, Favorite, Preferences, ChangeReceipt)


def create_personal_records(actor):
    parent = actor.create_category()
    child = actor.create_category(parentId=parent["id"])
    template = actor.create_template(categoryId=child["id"])
    actor.push_changes(build_favorite_set(template), build_preferences_set())


def count_personal_rows(app):
    with app.app_context():
        return [db.session.scalar(select(func.count()).select_from(m)) for m in PERSONAL_MODELS]


def test_deletion_signs_the_user_out_and_blocks_sign_in(client, member):
    assert member.client.post("/me/deletion").status_code == 204

    assert member.client.get("/sync").json["code"] == "account_inactive"
    assert client.post("/auth/link", json={"email": member.email}).status_code == 404


def test_deletion_erases_all_personal_records_and_no_other_users(app, member, manager):
    create_personal_records(manager)
    expected_counts = count_personal_rows(app)
    create_personal_records(member)

    member.client.post("/me/deletion")

    assert count_personal_rows(app) == expected_counts


def test_deletion_erases_the_email_and_name(app, member):
    member.client.post("/me/deletion")

    with app.app_context():
        user = db.session.get_one(User, member.id)
        assert (user.email, user.display_name) == (f"{member.id}@erased.invalid", "")


def test_deletion_keeps_company_templates(member, manager):
    template = manager.create_template(scope="company")

    manager.client.post("/me/deletion")

    assert member.list_templates() == [template]


@pytest.mark.parametrize("settings_overrides", [{"max_templates_per_company": 1}])
def test_deletion_frees_the_template_quota(member, manager):
    member.create_template()

    member.client.post("/me/deletion")

    assert manager.create_template() is not None


def test_sweep_completes_a_deletion_that_was_never_queued(app, member):
    create_personal_records(member)
    with app.app_context():
        db.session.execute(update(User).values(deletion_requested_at=get_current_time()))
        db.session.commit()

    erase_pending_users.delay().get()

    assert count_personal_rows(app) == [0] * len(PERSONAL_MODELS)


def test_erasure_task_ignores_a_user_who_did_not_request_it(member):
    template = member.create_template()

    erase_user.delay(member.id).get()

    assert member.list_templates() == [template]


def test_deleted_user_cannot_be_reactivated(app, member):
    member.client.post("/me/deletion")

    with app.app_context(), pytest.raises(AccountError, match="requested deletion"):
        reactivate_user(db.session.get_one(User, member.id))


def test_role_change_reaches_a_pull_without_record_changes(member):
    cursor = member.pull_page()["cursor"]

    member.set_role(Role.MANAGER)

    assert member.pull_page(cursor)["account"]["role"] == "manager"


def test_email_is_unique_regardless_of_case(app, member):
    with app.app_context(), pytest.raises(AccountError, match="already exists"):
        create_user(db.session.get_one(Company, member.company_id), member.email.upper(), "Twin")


@pytest.mark.parametrize("email", ["plain", "a@b.example\nBcc: c@d.example", "josé@b.example"])
def test_undeliverable_email_cannot_be_provisioned(app, company_id, email):
    with app.app_context(), pytest.raises(AccountError, match="Invalid email"):
        create_user(db.session.get_one(Company, company_id), email, "Name")
