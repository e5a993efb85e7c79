"""The device's tests read the same table of cases."""

import json
from pathlib import Path

import pytest

from replydeck.templates.rules import make_conflicted_copy_title
from tests.actors import build_category_upsert, build_template_upsert

CASES = json.loads((Path(__file__).parent.parent / "validation_cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES["fields"], ids=lambda c: f"{c['field']}: {c['name']}")
def test_field_rule(member, case):
    value = case["value"]
    text = value if isinstance(value, str) else value["text"] * value["repeat"]
    if case["field"] == "categoryName":
        record, field = member.create_category(name=text), "name"
    else:
        record, field = member.create_template(**{case["field"]: text}), case["field"]

    if case["valid"]:
        assert record[field] == case.get("stored", text)
    else:
        assert record is None


@pytest.mark.parametrize("case", CASES["siblingNames"], ids=lambda case: case["second"])
def test_sibling_name_rule(member, case):
    member.create_category(name=case["first"])

    is_numbered = member.create_category(name=case["second"])["name"] != case["second"]

    assert is_numbered == case["duplicate"]


@pytest.mark.parametrize("case", CASES["conflictedCopyTitles"])
def test_conflicted_copy_title(case):
    assert make_conflicted_copy_title(case["title"]) == case["expected"]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": ""},
        {"kind": "category.explode"},
        {"kind": ["category.upsert"]},
        {"kind": "\ud83d"},
        {"kind": "favorite.set"},
        {"id": "not-a-uuid"},
        {"sortIndex": 2**31},
        {"updatedAt": "2027-01-10T09:30:00"},
        {"updatedAt": "0001-01-01T00:00:00+23:00"},
    ],
    ids=ascii,
)
def test_invalid_change_does_not_block_the_others(member, fields):
    results = member.push_changes({**build_category_upsert(), **fields}, build_template_upsert())

    assert [(result["outcome"], result["code"]) for result in results] == [
        ("rejected", "invalid"),
        ("applied", None),
    ]


def test_invalid_edit_returns_the_current_record(member):
    template = member.create_template()

    assert member.push_change(build_template_upsert(template, title=""))["template"] == template


@pytest.mark.parametrize("change", [{}, {"changeId": "x"}, None, "text"])
def test_change_without_a_change_id_gets_400(member, change):
    assert member.client.post("/sync", json={"changes": [change]}).status_code == 400


def test_501_changes_get_400(member):
    changes = [build_template_upsert()] * 501

    assert member.client.post("/sync", json={"changes": changes}).status_code == 400


def test_500_changes_with_the_largest_encoding_fit_in_one_request(member):
    changes = [build_template_upsert(body="\x01" * 4000) for _ in range(500)]

    assert {result["outcome"] for result in member.push_changes(*changes)} == {"applied"}
