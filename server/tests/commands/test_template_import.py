from uuid import uuid4

import pytest

from tests.actors import build_change
from tests.commands.library import list_bodies, list_library

HEADER = "title,body,category,shortcut,id\n"
LIBRARY = HEADER + "Delay,It is late.,Shipping > Delays > EU,/late,\nHello,Hi there.,,,\n"


def test_members_receive_imported_templates(import_templates, member):
    output = import_templates(LIBRARY)

    assert "Templates: 2 created, 0 updated, 0 unchanged. Categories: 3 created." in output
    assert list_library(member) == [
        ("Delay", "It is late.", ("Shipping", "Delays", "EU"), "late"),
        ("Hello", "Hi there.", (), None),
    ]


def test_repeated_import_changes_nothing(import_templates, member):
    import_templates(LIBRARY)
    cursor = member.pull_page()["cursor"]

    assert "0 created, 0 updated, 2 unchanged" in import_templates(LIBRARY)
    assert member.pull_page(cursor)["cursor"] == cursor


def test_rows_can_share_a_title(import_templates, member):
    import_templates("title,body\nHello,Hi.\nHello,Good morning.\n")

    assert list_bodies(member) == ["Hi.", "Good morning."]


def test_identical_rows_are_each_imported_once(import_templates, member):
    import_templates("body\nHi.\nHi.\n")
    import_templates("body\nHi.\nHi.\nHi.\n")

    assert list_bodies(member) == ["Hi."] * 3


def test_personal_template_does_not_count_as_imported(import_templates, manager, member):
    manager.create_template(scope="personal", body="Hi.")

    import_templates("body\nHi.\n")

    assert list_bodies(member) == ["Hi."]


def test_dry_run_reports_the_result_and_saves_nothing(import_templates, member):
    assert "2 created" in import_templates(LIBRARY, "--dry-run")
    assert member.pull_page()["templates"] == member.pull_page()["categories"] == []


@pytest.mark.parametrize(
    ("row", "expected_title"),
    [
        ("Sorry for the wait.,/wait", "wait"),
        ('"One two\nthree four five six seven eight",', "One two three four five six seven"),
        ("好" * 100 + ",", "好" * 80),
    ],
)
def test_missing_title_is_derived(import_templates, member, row, expected_title):
    import_templates(f"body,shortcut\n{row}\n")

    assert member.list_templates()[0]["title"] == expected_title


def test_categories_match_in_any_case_and_new_ones_go_last(import_templates, manager):
    manager.create_category(scope="company", name="Shipping", sortIndex=4)

    import_templates("body,category\nA,SHIPPING\nB,Billing\nC,billing\n")

    categories = manager.pull_page()["categories"]
    assert [(c["name"], c["sortIndex"]) for c in categories] == [("Shipping", 4), ("Billing", 5)]


def test_id_updates_in_place_and_keeps_absent_columns(import_templates, manager):
    template = manager.create_template(scope="company", shortcut="late", source="ai")

    assert "1 updated" in import_templates(f"id,body\n{template['id']},New text.\n")

    [updated] = manager.list_templates()
    assert updated == {**template, "body": "New text.", "updatedAt": updated["updatedAt"]}


def test_id_restores_a_deleted_template(import_templates, manager):
    template = manager.create_template(scope="company")
    manager.push_changes(build_change("template.delete", template))

    import_templates(f"id,body\n{template['id']},Restored.\n")

    assert [t["id"] for t in manager.list_templates()] == [template["id"]]


def test_row_copied_without_its_id_is_a_new_template(import_templates, manager):
    template = manager.create_template(scope="company", body="Hi.")

    output = import_templates(f"id,body\n,Hi.\n{template['id']},Hi.\n")

    assert "1 created, 0 updated, 1 unchanged" in output


def test_id_cannot_overwrite_a_personal_template(import_templates, member):
    template = member.create_template(scope="personal")

    output = import_templates(f"id,body\n,Valid.\n{template['id']},Overwritten.\n", exit_code=1)

    assert "Line 3: id belongs to a personal template" in output
    assert member.list_templates() == [template]


def test_duplicate_id_is_an_error(import_templates):
    template_id = uuid4()

    output = import_templates(f"id,body\n{template_id},A\n{template_id},B\n", exit_code=1)

    assert "Line 3: id is also on line 2" in output


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("Title, ,,,", "body is empty"),
        (f"Title,{'x' * 4001},,,", "body has 4001 characters, and the limit is 4000"),
        (f"{'x' * 81},Body,,,", "title has 81 characters, and the limit is 80"),
        ("Title,Body,A > B > C > D,,", "category has 4 levels, and the limit is 3"),
        (f"Title,Body,{'x' * 41},,", "category has 41 characters, and the limit is 40"),
        ("Title,Body,,two words,", "shortcut 'two words' contains whitespace"),
        (f"Title,Body,,{'x' * 33},", "shortcut has 33 characters, and the limit is 32"),
        ("Title,Body,,,17", "id '17' is not from an export"),
        ("Title,Body,,,,extra", "6 cells in a table of 5 columns"),
        ("the second line of an unquoted body", "1 cell in a table of 5 columns"),
        ('Title,"Unclosed,,,', "invalid CSV"),
    ],
    ids=lambda value: value[:24],
)
def test_invalid_row_is_named_and_nothing_is_imported(import_templates, member, row, cause):
    assert f"Line 4: {cause}" in import_templates(LIBRARY + row, exit_code=1)
    assert member.pull_page()["templates"] == member.pull_page()["categories"] == []


def test_each_invalid_row_is_named_by_its_first_line(import_templates):
    output = import_templates('title,body\nA,"one\ntwo"\n\n"B\nB",\nC,\n', exit_code=1)

    assert output.splitlines()[-2:] == ["  Line 5: body is empty", "  Line 7: body is empty"]


@pytest.mark.parametrize("settings_overrides", [{"max_templates_per_company": 1}])
def test_import_past_the_template_limit_is_refused(import_templates, member):
    assert "MAX_TEMPLATES_PER_COMPANY is 1" in import_templates(LIBRARY, exit_code=1)
    assert member.list_templates() == []


def test_import_past_the_category_limit_is_refused(import_templates):
    rows = "".join(f"Hi.,Category {index}\n" for index in range(5001))

    assert "limit of 5000 categories" in import_templates(f"body,category\n{rows}", exit_code=1)
