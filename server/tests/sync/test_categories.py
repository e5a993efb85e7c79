import pytest

from tests.actors import (
    build_category_upsert,
    build_change,
    build_template_upsert,
    format_time,
)


def build_category_chain(depth):
    changes = []
    for _ in range(depth):
        changes.append(build_category_upsert(parentId=changes[-1]["id"] if changes else None))
    return changes


def test_three_levels_apply_and_a_fourth_is_rejected(member):
    *applied, rejected = member.push_changes(*build_category_chain(4))

    assert [result["category"]["level"] for result in applied] == [1, 2, 3]
    assert (rejected["code"], rejected["category"]) == ("depth_exceeded", None)


def test_pushed_category_is_pulled_with_identical_fields(member):
    category = member.create_category()

    assert member.pull_page()["categories"] == [category]


def test_parent_of_the_other_scope_is_rejected(manager):
    parent = manager.create_category(scope="company")

    result = manager.push_change(build_category_upsert(scope="personal", parentId=parent["id"]))

    assert result["code"] == "scope_mismatch"


def test_duplicate_sibling_names_get_numbers(member):
    member.create_category(name="Billing")

    results = member.push_changes(*(build_category_upsert(name="billing") for _ in range(2)))

    assert [result["category"]["name"] for result in results] == ["billing (2)", "billing (3)"]


def test_numbered_name_stays_within_the_length_limit(member):
    member.create_category(name="a" * 40)

    assert member.create_category(name="a" * 40)["name"] == "a" * 36 + " (2)"


def test_name_can_repeat_under_another_parent_scope_or_user(member, manager):
    first = manager.create_category(name="Billing")

    others = [
        manager.create_category(name="Billing", parentId=first["id"]),
        manager.create_category(name="Billing", scope="company"),
        member.create_category(name="Billing"),
    ]

    assert [category["name"] for category in others] == ["Billing"] * 3


def test_one_request_can_swap_two_names(member):
    first, second = member.create_category(name="A"), member.create_category(name="B")

    results = member.push_changes(
        build_category_upsert(first, name="B"), build_category_upsert(second, name="A")
    )

    assert [result["category"]["name"] for result in results] == ["B", "A"]


def test_one_request_can_reuse_the_name_of_a_category_that_it_deletes(member):
    old = member.create_category(name="A")

    created, _ = member.push_changes(
        build_category_upsert(name="A"), build_change("category.delete", old)
    )

    assert created["category"]["name"] == "A"


@pytest.mark.parametrize(
    ("build_content", "field"),
    [(build_template_upsert, "categoryId"), (build_category_upsert, "parentId")],
)
def test_delete_of_a_category_that_got_content_is_rejected(member, build_content, field):
    category = member.create_category()
    member.push_change(build_content(**{field: category["id"]}))

    result = member.push_change(build_change("category.delete", category))

    assert (result["code"], result["category"]) == ("category_not_empty", category)


def test_one_request_can_empty_and_delete_a_subtree(member):
    parent = member.create_category()
    child = member.create_category(parentId=parent["id"])
    template = member.create_template(categoryId=child["id"])

    results = member.push_changes(
        build_change("template.delete", template),
        build_change("category.delete", child),
        build_change("category.delete", parent),
    )

    assert [result["outcome"] for result in results] == ["applied"] * 3


def test_subtree_for_a_deleted_parent_moves_to_the_top_level(member):
    root, child, grandchild = build_category_chain(3)
    member.push_change(build_change("category.delete", member.push_change(root)["category"]))

    categories = [result["category"] for result in member.push_changes(child, grandchild)]

    assert [(c["parentId"], c["level"]) for c in categories] == [(None, 1), (child["id"], 2)]


def test_existing_category_keeps_its_parent(member):
    parent = member.create_category()
    child = member.create_category(parentId=parent["id"])

    result = member.push_change(build_category_upsert(parent, parentId=child["id"]))

    assert result["category"]["parentId"] is None


@pytest.mark.parametrize("order", [(0, 1), (1, 0)], ids=["reorder first", "rename first"])
def test_concurrent_reorder_and_rename_both_hold(member, order):
    category = member.create_category()
    changes = [
        build_change("category.reorder", category, sortIndex=5),
        build_category_upsert(category, name="Renamed"),
    ]

    outcomes = [member.push_change(changes[index])["outcome"] for index in order]

    [stored] = member.pull_page()["categories"]
    assert outcomes == ["applied", "applied"]
    assert (stored["name"], stored["sortIndex"]) == ("Renamed", 5)


def test_reorder_reaches_the_next_pull(member):
    category = member.create_category()
    cursor = member.pull_page()["cursor"]

    member.push_change(build_change("category.reorder", category, sortIndex=5))

    assert member.pull_page(cursor)["categories"] == [{**category, "sortIndex": 5}]


def test_reorder_does_not_undelete(member):
    category = member.create_category()
    member.push_change(build_change("category.delete", category))

    result = member.push_change(build_change("category.reorder", category, sortIndex=5))

    assert result["category"]["deleted"]


@pytest.mark.parametrize(("rename_minutes_ago", "expected_name"), [(5, "Renamed"), (15, "")])
def test_later_of_a_delete_and_a_rename_wins(member, rename_minutes_ago, expected_name):
    category = member.create_category(updatedAt=format_time(60))
    member.push_change(build_change("category.delete", category, updatedAt=format_time(10)))

    result = member.push_change(
        build_category_upsert(category, name="Renamed", updatedAt=format_time(rename_minutes_ago))
    )

    assert result["category"]["name"] == expected_name


def test_category_past_the_library_limit_is_rejected(member, monkeypatch):
    monkeypatch.setattr("replydeck.sync.category_changes.MAX_CATEGORIES_PER_LIBRARY", 2)

    results = member.push_changes(*build_category_chain(3))

    assert [result["code"] for result in results] == [None, None, "limit_reached"]
