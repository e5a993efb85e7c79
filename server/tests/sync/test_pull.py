from concurrent.futures import ThreadPoolExecutor

import pytest

from replydeck.accounts.models import Role
from replydeck.sync.schemas import PullResponse
from tests.actors import (
    build_category_upsert,
    build_favorite_set,
    build_preferences_set,
    build_template_upsert,
)


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("replydeck.sync.pull.PAGE_SIZE", 3)


def pull_all_pages(actor, cursor=None):
    pages = [actor.pull_page(cursor)]
    while pages[-1]["hasMore"]:
        pages.append(actor.pull_page(pages[-1]["cursor"]))
    return pages


def list_ids(pages, record_type, id_field="id"):
    return [record[id_field] for page in pages for record in page[record_type]]


def test_json_from_postgresql_is_what_the_response_schema_would_render(member):
    template = member.create_template(categoryId=member.create_category()["id"])
    member.push_changes(build_favorite_set(template), build_preferences_set())

    page = member.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_cursor_returns_only_later_changes(member):
    member.create_template()
    cursor = member.pull_page()["cursor"]
    later = member.create_template()

    assert member.pull_page(cursor)["templates"] == [later]


def test_pull_without_changes_is_empty_and_keeps_the_cursor(member):
    member.create_template()
    cursor = member.pull_page()["cursor"]

    page = member.pull_page(cursor)

    assert (page["templates"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_change_from_a_slow_clock_is_still_pulled(member):
    cursor = member.pull_page()["cursor"]

    template = member.create_template(updatedAt="2001-01-01T00:00:00.000Z")

    assert member.pull_page(cursor)["templates"] == [template]


@pytest.mark.usefixtures("small_pages")
def test_pages_return_each_record_of_each_type_once(member):
    templates = [build_template_upsert() for _ in range(8)]
    categories = [build_category_upsert() for _ in range(4)]
    member.push_changes(
        *templates[:4], *categories, *templates[4:], *map(build_favorite_set, templates)
    )

    pages = pull_all_pages(member)

    template_ids = [change["id"] for change in templates]
    assert max(len(page["templates"]) for page in pages) == 3
    assert list_ids(pages, "templates") == template_ids
    assert list_ids(pages, "favorites", "templateId") == template_ids
    assert list_ids(pages, "categories") == [change["id"] for change in categories]


@pytest.mark.usefixtures("small_pages")
def test_concurrent_writers_cannot_make_a_reader_miss_a_record(member, create_actor):
    managers = [create_actor(Role.MANAGER) for _ in range(6)]

    def create_templates(manager):
        return [manager.create_template(scope="company")["id"] for _ in range(10)]

    pages = [member.pull_page()]
    with ThreadPoolExecutor(len(managers)) as executor:
        futures = [executor.submit(create_templates, manager) for manager in managers]
        while not all(future.done() for future in futures):
            pages.append(member.pull_page(pages[-1]["cursor"]))
    pages += pull_all_pages(member, pages[-1]["cursor"])

    created_ids = [template_id for future in futures for template_id in future.result()]
    assert sorted(list_ids(pages, "templates")) == sorted(created_ids)


@pytest.mark.parametrize("since", ["yesterday", "2027-01-10T09:30:00", "9999-12-31T23:59:59-23:00"])
def test_invalid_cursor_gets_400(member, since):
    assert member.client.get("/sync", query_string={"since": since}).status_code == 400
