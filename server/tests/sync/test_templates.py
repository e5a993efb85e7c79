import pytest

from tests.actors import (
    build_change,
    build_favorite_set,
    build_preferences_set,
    build_template_upsert,
    format_time,
)


def test_pushed_template_is_pulled_with_identical_fields(member):
    body = ' Hello "x" \\ \n\n- تأخير 😀\u2028\x01'

    result = member.push_change(build_template_upsert(body=body, shortcut="late", source="ai"))

    assert result["outcome"] == "applied"
    assert result["template"]["body"] == body
    assert result["template"]["ownerUserId"] == str(member.id)
    assert member.list_templates() == [result["template"]]


def test_first_sync_with_an_empty_server_keeps_all_ten_templates(member):
    member.push_changes(*(build_template_upsert(title=f"Template {index}") for index in range(10)))

    assert len(member.list_templates()) == 10


def test_edit_of_a_record_that_a_restore_removed_creates_it_again(member):
    member.push_change(build_template_upsert(baseUpdatedAt=format_time(minutes_ago=5)))

    assert len(member.list_templates()) == 1


def test_tombstone_keeps_no_text(member):
    template = member.create_template(shortcut="late")

    member.push_change(build_change("template.delete", template))

    [tombstone] = member.pull_page()["templates"]
    assert tombstone["deleted"]
    assert (tombstone["title"], tombstone["body"], tombstone["shortcut"]) == ("", "", None)


def test_template_for_a_deleted_category_becomes_uncategorized(member):
    category = member.create_category()
    member.push_change(build_change("category.delete", category))

    assert member.create_template(categoryId=category["id"])["categoryId"] is None


def test_category_of_the_other_scope_is_rejected(manager):
    category = manager.create_category(scope="company")

    result = manager.push_change(build_template_upsert(scope="personal", categoryId=category["id"]))

    assert (result["code"], result["template"]) == ("scope_mismatch", None)


def test_scope_cannot_change(manager):
    template = manager.create_template(scope="company")

    result = manager.push_change(build_template_upsert(template, scope="personal"))

    assert (result["code"], result["template"]) == ("scope_mismatch", template)


@pytest.mark.parametrize("settings_overrides", [{"max_templates_per_company": 1}])
class TestTemplateLimit:
    def test_new_template_is_rejected(self, member, manager):
        manager.create_template()

        assert member.push_change(build_template_upsert())["code"] == "limit_reached"

    def test_edit_still_applies(self, member):
        edit = build_template_upsert(member.create_template(), body="Edited")

        assert member.push_change(edit)["outcome"] == "applied"

    def test_delete_frees_a_slot(self, member):
        member.push_change(build_change("template.delete", member.create_template()))

        assert member.push_change(build_template_upsert())["outcome"] == "applied"


def test_favorite_of_a_company_template_is_private(member, manager):
    template = manager.create_template(scope="company")

    favorite = member.push_change(build_favorite_set(template))["favorite"]

    assert member.pull_page()["favorites"] == [favorite]
    assert manager.pull_page()["favorites"] == []


def test_deleting_a_template_deletes_every_users_favorite(member, manager):
    template = manager.create_template(scope="company")
    member.push_change(build_favorite_set(template))
    cursor = member.pull_page()["cursor"]

    manager.push_change(build_change("template.delete", template))

    assert [favorite["deleted"] for favorite in member.pull_page(cursor)["favorites"]] == [True]


def test_favorite_of_a_deleted_template_is_rejected(member):
    template = member.create_template()
    member.push_change(build_change("template.delete", template))

    assert member.push_change(build_favorite_set(template))["code"] == "template_not_found"


def test_later_favorite_change_wins(member):
    template = member.create_template()
    member.push_change(build_favorite_set(template))

    stale_removal = build_favorite_set(template, deleted=True, updatedAt=format_time(minutes_ago=5))
    result = member.push_change(stale_removal)

    assert (result["outcome"], result["favorite"]["deleted"]) == ("conflict_lost", False)


def test_preferences_reach_only_their_user(member, manager):
    preferences = member.push_change(build_preferences_set(tone="concise"))["preferences"]

    assert preferences["tone"] == "concise"
    assert member.pull_page()["preferences"] == preferences
    assert manager.pull_page()["preferences"] is None


def test_later_preferences_win(member):
    member.push_change(build_preferences_set(tone="concise"))

    result = member.push_change(build_preferences_set(updatedAt=format_time(minutes_ago=5)))

    assert (result["outcome"], result["preferences"]["tone"]) == ("conflict_lost", "concise")
