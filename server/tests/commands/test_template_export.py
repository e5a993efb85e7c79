import csv
import io

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from replydeck.accounts.models import Role
from tests.actors import build_change
from tests.commands.library import list_library

FORMULA_PREFIXES = ("=", "+", "-", "@")
SYNTAX_CHARACTERS = "=+-@'\",;|>\\/aé😀"


def parse_export(content):
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def create_text_strategy(whitespace=""):
    return st.text(SYNTAX_CHARACTERS + whitespace, min_size=1, max_size=12).filter(str.strip)


def test_export_has_only_the_companys_shared_templates(
    export_templates, manager, other_company_manager
):
    parent = manager.create_category(scope="company", name="Shipping")
    child = manager.create_category(scope="company", name="EU", parentId=parent["id"])
    shared = manager.create_template(scope="company", categoryId=child["id"], shortcut="late")
    manager.push_changes(build_change("template.delete", manager.create_template(scope="company")))
    manager.create_template(scope="personal")
    other_company_manager.create_template(scope="company")

    assert parse_export(export_templates()) == [
        ["title", "body", "category", "shortcut", "id"],
        [shared["title"], shared["body"], "Shipping > EU", "late", shared["id"]],
    ]


def test_export_follows_the_order_of_categories(export_templates, manager):
    manager.create_template(scope="company")
    for name, sort_index in [("A", 1), ("B", 0)]:
        category = manager.create_category(scope="company", name=name, sortIndex=sort_index)
        manager.create_template(scope="company", categoryId=category["id"])

    assert [row[2] for row in parse_export(export_templates())[1:]] == ["B", "A", ""]


def test_formula_with_a_newline_survives_as_one_identical_record(
    export_templates, import_templates, manager
):
    template = manager.create_template(scope="company", body="=1+1\nSecond line")

    content = export_templates()
    import_templates(content)

    assert parse_export(content)[1][1] == "'=1+1\nSecond line"
    assert manager.list_templates() == [template]


@settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    title=create_text_strategy(" \t\r\n"),
    body=create_text_strategy(" \t\r\n"),
    category_name=create_text_strategy(" "),
    shortcut=st.none() | create_text_strategy(),
)
def test_any_text_is_exported_as_text_and_imported_identically(
    export_templates,
    import_templates,
    create_actor,
    create_company,
    title,
    body,
    category_name,
    shortcut,
):
    source, target = (create_actor(Role.MANAGER, create_company(name)) for name in "AB")
    category = source.create_category(scope="company", name=category_name)
    source.create_template(
        scope="company", title=title, body=body, categoryId=category["id"], shortcut=shortcut
    )

    content = export_templates(source.company_id)
    import_templates(content, company=target.company_id)

    assert not any(cell.lstrip().startswith(FORMULA_PREFIXES) for cell in parse_export(content)[1])
    assert list_library(target) == list_library(source)
    assert export_templates(target.company_id) == content


def test_export_writes_to_standard_output(run_command, manager):
    manager.create_template(scope="company", title="Grüße")

    assert '"Grüße"' in run_command("templates", "export", "--company=Northwind", "-")


@pytest.mark.usefixtures("company_id")
def test_unwritable_path_is_an_error(run_command, tmp_path):
    path = tmp_path / "missing" / "export.csv"

    output = run_command("templates", "export", "--company=Northwind", path, exit_code=1)

    assert "Cannot write" in output
