import pytest

from replydeck.accounts.models import Role
from tests.actors import (
    build_category_upsert,
    build_change,
    build_favorite_set,
    build_template_upsert,
)

WRITES = {
    "template edit": lambda template, _: build_template_upsert(template, body="Changed"),
    "template edit as personal": lambda t, _: build_template_upsert(t, scope="personal"),
    "template delete": lambda template, _: build_change("template.delete", template),
    "category rename": lambda _, category: build_category_upsert(category, name="Changed"),
    "category delete": lambda _, category: build_change("category.delete", category),
    "category reorder": lambda _, c: build_change("category.reorder", c, sortIndex=9),
}


@pytest.fixture(params=WRITES)
def build_write(request):
    return WRITES[request.param]


def create_records(actor, scope):
    return actor.create_template(scope=scope), actor.create_category(scope=scope)


def pull_records(actor):
    page = actor.pull_page()
    return page["templates"], page["categories"]


def push_forbidden(actor, *changes):
    response = actor.client.post("/sync", json={"changes": changes})
    assert (response.status_code, response.json["code"]) == (403, "forbidden")
    return response.json["details"]["results"]


def test_member_cannot_change_company_records(member, manager, build_write):
    template, category = create_records(manager, "company")

    [result] = push_forbidden(member, build_write(template, category))

    assert (result["template"] or result["category"]) in (template, category)
    assert pull_records(manager) == ([template], [category])


@pytest.mark.parametrize("build_upsert", [build_template_upsert, build_category_upsert])
def test_member_cannot_create_company_records(member, build_upsert):
    push_forbidden(member, build_upsert(scope="company"))

    assert pull_records(member) == ([], [])


def test_manager_can_neither_change_nor_read_a_members_records(member, manager, build_write):
    template, category = create_records(member, "personal")

    [result] = push_forbidden(manager, build_write(template, category))

    assert result["template"] is result["category"] is None
    assert pull_records(manager) == ([], [])
    assert pull_records(member) == ([template], [category])


def test_invalid_change_does_not_return_another_members_record(member, manager):
    result = manager.push_change(build_template_upsert(member.create_template(), title=""))

    assert (result["code"], result["template"]) == ("invalid", None)


def test_replayed_change_id_does_not_return_another_members_record(member, manager):
    change = build_template_upsert()
    manager.push_change(change)

    assert manager.push_change({**change, "id": member.create_template()["id"]})["template"] is None


def test_change_id_of_another_user_is_not_a_replay(member, manager):
    change = build_template_upsert()
    manager.push_change(change)

    member.push_change({**build_template_upsert(), "changeId": change["changeId"]})

    assert len(member.list_templates()) == 1


def test_another_members_records_cannot_be_referenced(member, manager):
    template, category = create_records(member, "personal")

    assert manager.create_template(categoryId=category["id"])["categoryId"] is None
    assert manager.create_category(parentId=category["id"])["parentId"] is None
    assert manager.push_change(build_favorite_set(template))["code"] == "template_not_found"


def test_another_company_cannot_change_records(manager, other_company_manager, build_write):
    template, category = create_records(manager, "company")

    result = other_company_manager.push_change(build_write(template, category))

    record = result["template"] or result["category"]
    assert record is None or record["companyId"] == str(other_company_manager.company_id)
    assert pull_records(manager) == ([template], [category])


def test_another_company_cannot_read_or_reference_records(manager, other_company_manager):
    template, category = create_records(manager, "company")
    outsider = other_company_manager

    assert pull_records(outsider) == ([], [])
    assert outsider.push_change(build_favorite_set(template))["code"] == "template_not_found"
    created = outsider.create_template(scope="company", categoryId=category["id"])
    assert created["categoryId"] is None


def test_forbidden_request_names_only_the_forbidden_changes_and_applies_nothing(manager):
    template = manager.create_template(scope="company")
    company_edit = build_template_upsert(template, body="Changed")
    manager.set_role(Role.MEMBER)

    results = push_forbidden(manager, build_template_upsert(), company_edit)

    assert [result["changeId"] for result in results] == [company_edit["changeId"]]
    assert manager.list_templates() == [template]


def test_allowed_change_of_a_forbidden_request_applies_when_resent(member):
    personal_change = build_template_upsert()
    push_forbidden(member, personal_change, build_template_upsert(scope="company"))

    member.push_change(personal_change)

    assert [template["id"] for template in member.list_templates()] == [personal_change["id"]]
