import pytest

from replydeck.accounts.models import Role
from replydeck.sync.changes import TemplateUpsert
from replydeck.sync.writer import LibraryWriter
from tests.actors import build_change, build_template_upsert, format_time


@pytest.fixture
def alice(create_actor):
    return create_actor(Role.MANAGER)


@pytest.fixture
def bob(create_actor):
    return create_actor(Role.MANAGER)


@pytest.fixture
def base(alice):
    """The version that both managers saw before they went offline."""
    return alice.create_template(scope="company", body="Base", updatedAt=format_time(60))


def build_edit(base, body, minutes_ago):
    return build_template_upsert(base, body=body, updatedAt=format_time(minutes_ago))


def build_delete(base, minutes_ago):
    return build_change("template.delete", base, updatedAt=format_time(minutes_ago))


def list_copied_bodies(actor):
    return [t["body"] for t in actor.list_templates() if t["title"].endswith("(conflicted copy)")]


def test_change_on_the_current_version_applies_even_with_a_slow_clock(alice, base):
    result = alice.push_change(build_edit(base, "Edited", minutes_ago=600))

    assert result["outcome"] == "applied"
    assert result["template"]["updatedAt"] > base["updatedAt"]
    assert list_copied_bodies(alice) == []


def test_future_time_is_clamped_to_the_servers(alice, base):
    result = alice.push_change(build_edit(base, "Edited", minutes_ago=-600))

    assert result["template"]["updatedAt"] <= format_time()


def test_version_has_millisecond_precision_so_it_works_as_a_base(member):
    template = member.create_template(updatedAt="2020-01-01T01:00:00.123456+01:00")

    assert template["updatedAt"] == "2020-01-01T00:00:00.123Z"
    assert member.push_change(build_template_upsert(template))["outcome"] == "applied"


def test_later_edit_wins_and_the_stored_text_goes_to_its_author(alice, bob, base):
    alice.push_change(build_edit(base, "Alice", minutes_ago=20))

    result = bob.push_change(build_edit(base, "Bob", minutes_ago=10))

    assert (result["outcome"], result["template"]["body"]) == ("conflict_won", "Bob")
    assert (list_copied_bodies(alice), list_copied_bodies(bob)) == (["Alice"], [])


def test_earlier_edit_loses_and_its_text_goes_to_its_author(alice, bob, base):
    alice.push_change(build_edit(base, "Alice", minutes_ago=10))

    result = bob.push_change(build_edit(base, "Bob", minutes_ago=20))

    assert (result["outcome"], result["template"]["body"]) == ("conflict_lost", "Alice")
    assert (list_copied_bodies(alice), list_copied_bodies(bob)) == ([], ["Bob"])


def test_stored_record_wins_a_tie(alice, bob, base):
    edit = build_edit(base, "Alice", minutes_ago=10)
    alice.push_change(edit)

    result = bob.push_change(build_template_upsert(base, body="Bob", updatedAt=edit["updatedAt"]))

    assert result["outcome"] == "conflict_lost"


@pytest.mark.parametrize("minutes_ago", [5, 15])
def test_identical_text_makes_no_copy(alice, bob, base, minutes_ago):
    alice.push_change(build_edit(base, "Same", minutes_ago=10))

    bob.push_change(build_edit(base, "Same", minutes_ago))

    assert list_copied_bodies(alice) == list_copied_bodies(bob) == []


def test_losing_edit_of_only_the_title_is_kept(alice, bob, base):
    alice.push_change(build_template_upsert(base, title="Alice", updatedAt=format_time(10)))

    bob.push_change(build_template_upsert(base, title="Bob", updatedAt=format_time(20)))

    assert [t["title"] for t in bob.list_templates()] == ["Alice", "Bob (conflicted copy)"]


def test_text_that_the_winner_had_seen_makes_no_copy(alice, bob, base):
    alice.push_change(build_template_upsert(base, shortcut="late", updatedAt=format_time(20)))

    bob.push_change(build_edit(base, "Bob", minutes_ago=10))

    assert list_copied_bodies(alice) == list_copied_bodies(bob) == []


def test_change_that_keeps_the_text_keeps_its_author(alice, bob, base):
    edited = alice.push_change(build_edit(base, "Alice", minutes_ago=30))["template"]
    bob.push_change(build_template_upsert(edited, shortcut="late", updatedAt=format_time(20)))

    bob.push_change(build_edit(base, "Bob", minutes_ago=10))

    assert list_copied_bodies(alice) == ["Alice"]


def test_later_delete_wins_and_keeps_the_unseen_text(alice, bob, base):
    alice.push_change(build_edit(base, "Alice", minutes_ago=20))

    result = bob.push_change(build_delete(base, minutes_ago=10))

    assert result["template"]["deleted"]
    assert list_copied_bodies(alice) == ["Alice"]


def test_earlier_delete_loses(alice, bob, base):
    alice.push_change(build_edit(base, "Alice", minutes_ago=10))

    result = bob.push_change(build_delete(base, minutes_ago=20))

    assert (result["outcome"], result["template"]["body"]) == ("conflict_lost", "Alice")
    assert list_copied_bodies(alice) == []


def test_later_edit_restores_a_deleted_template(alice, bob, base):
    alice.push_change(build_delete(base, minutes_ago=20))

    bob.push_change(build_edit(base, "Bob", minutes_ago=10))

    assert [template["body"] for template in alice.list_templates()] == ["Bob"]


def test_edit_that_loses_to_a_delete_is_kept(alice, bob, base):
    alice.push_change(build_delete(base, minutes_ago=10))

    bob.push_change(build_edit(base, "Bob", minutes_ago=20))

    assert list_copied_bodies(bob) == ["Bob"]


def test_copy_of_a_personal_template_stays_in_its_category(member):
    category = member.create_category()
    base = member.create_template(categoryId=category["id"], updatedAt=format_time(60))

    member.push_changes(build_edit(base, "Phone", 10), build_edit(base, "Tablet", 20))

    assert [t["categoryId"] for t in member.list_templates()] == [category["id"]] * 2


def test_copy_of_a_company_template_is_personal_and_uncategorized(alice, bob):
    category = alice.create_category(scope="company")
    base = alice.create_template(
        scope="company", categoryId=category["id"], updatedAt=format_time(60)
    )
    alice.push_change(build_edit(base, "Alice", minutes_ago=10))

    bob.push_change(build_edit(base, "Bob", minutes_ago=20))

    copy = bob.list_templates()[-1]
    assert (copy["scope"], copy["categoryId"]) == ("personal", None)


def test_text_of_a_deleted_author_goes_to_the_winner(alice, bob, base):
    alice.push_change(build_edit(base, "Alice", minutes_ago=20))
    alice.client.post("/me/deletion")

    bob.push_change(build_edit(base, "Bob", minutes_ago=10))

    assert list_copied_bodies(bob) == ["Alice"]


def test_imported_text_goes_to_the_winner(app, bob, base):
    with app.app_context():
        writer = LibraryWriter(bob.company_id)
        writer.apply_changes([TemplateUpsert(**build_edit(base, "Imported", minutes_ago=20))])
        writer.commit()

    bob.push_change(build_edit(base, "Bob", minutes_ago=10))

    assert list_copied_bodies(bob) == ["Imported"]


def test_replayed_conflict_has_the_same_result_and_makes_no_second_copy(alice, bob, base):
    alice.push_change(build_edit(base, "Alice", minutes_ago=10))
    edit = build_edit(base, "Bob", minutes_ago=20)

    assert bob.push_change(edit) == bob.push_change(edit)
    assert list_copied_bodies(bob) == ["Bob"]


def test_replay_returns_its_own_version_beside_the_current_record(alice, bob, base):
    edit = build_edit(base, "Alice", minutes_ago=20)
    edited = alice.push_change(edit)["template"]
    current = bob.push_change(build_edit(edited, "Bob", minutes_ago=10))["template"]

    result = alice.push_change(edit)

    assert (result["outcome"], result["appliedUpdatedAt"]) == ("applied", edited["updatedAt"])
    assert result["template"] == current


def test_replay_after_a_demotion_is_still_applied(alice, base):
    edit = build_edit(base, "Alice", minutes_ago=20)
    alice.push_change(edit)
    alice.set_role(Role.MEMBER)

    assert alice.push_change(edit)["outcome"] == "applied"


def test_change_repeated_in_one_request_applies_once(member):
    change = build_template_upsert()

    assert [result["outcome"] for result in member.push_changes(change, change)] == [
        "applied",
        "applied",
    ]
