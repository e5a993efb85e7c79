"""Test logins and sample libraries, written through the same path as a device's changes."""

import json
from pathlib import Path
from typing import Any, NotRequired, TypedDict
from uuid import UUID, uuid4

from replydeck.accounts.models import Company, Role, User
from replydeck.accounts.service import create_company, create_user, find_user_by_email
from replydeck.clock import get_current_time
from replydeck.sync.changes import CategoryUpsert, TemplateUpsert
from replydeck.sync.writer import LibraryWriter

TEST_LOGINS = json.loads(Path(__file__).with_name("testLogins.json").read_bytes())
SEED_LIBRARIES = json.loads(Path(__file__).with_name("seedLibraries.json").read_bytes())


class TemplateInput(TypedDict):
    title: str
    body: str
    category: NotRequired[str | None]
    shortcut: NotRequired[str]


def _build_new_record(kind: str, scope: str) -> dict[str, Any]:
    return {
        "changeId": uuid4(),
        "kind": kind,
        "id": uuid4(),
        "scope": scope,
        "baseUpdatedAt": None,
        "updatedAt": get_current_time(),
    }


def create_templates(author: User, scope: str, templates: list[TemplateInput]) -> list[UUID]:
    """Create `templates` and the categories that their paths name, and return the template ids."""
    categories: dict[str, CategoryUpsert] = {}

    def resolve_category_id(path: str | None) -> UUID | None:
        if not path:
            return None
        if path not in categories:
            parent_path, _, name = path.rpartition(" > ")
            fields = {
                "parentId": resolve_category_id(parent_path),
                "name": name,
                "sortIndex": len(categories),
            }
            record = _build_new_record("category.upsert", scope) | fields
            categories[path] = CategoryUpsert.model_validate(record)
        return categories[path].id

    upserts = [
        TemplateUpsert.model_validate(
            _build_new_record("template.upsert", scope)
            | dict(template)
            | {"categoryId": resolve_category_id(template.get("category")), "source": "manual"}
        )
        for template in templates
    ]
    writer = LibraryWriter(author.company_id, author)
    writer.apply_changes([*categories.values(), *upserts])
    writer.commit()
    return [upsert.id for upsert in upserts]


def create_test_company(name: str, email_domain: str, *, is_seeded: bool) -> list[User]:
    """Create the test logins of the company `name`, with addresses at `email_domain`."""
    company: Company = create_company(name)
    users = {
        login["email"]: create_user(
            company,
            f"{login['email'].partition('@')[0]}@{email_domain}",
            login["displayName"],
            Role(login["role"]),
        )
        for login in TEST_LOGINS
        if login["company"] == name
    }
    for library in SEED_LIBRARIES if is_seeded else []:
        if author := users.get(library["author"]):
            create_templates(author, library["scope"], library["templates"])
    return list(users.values())


def seed_database() -> None:
    """Create each sample company that does not exist yet."""
    for login in TEST_LOGINS:
        if login["role"] == Role.MANAGER and not find_user_by_email(login["email"]):
            create_test_company(login["company"], login["email"].partition("@")[2], is_seeded=True)
