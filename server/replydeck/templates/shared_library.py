"""Reads a company's shared library for an import or an export."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from replydeck.extensions import db
from replydeck.templates.models import Category, Scope, Template, TemplateSource

CategoryPath = tuple[str, ...]


class TemplateContent(NamedTuple):
    title: str
    body: str
    category_id: UUID | None
    shortcut: str | None


class StoredTemplate(NamedTuple):
    id: UUID
    updated_at: datetime
    deleted: bool
    source: TemplateSource
    content: TemplateContent


def load_templates(company_id: UUID) -> list[StoredTemplate]:
    """Return the shared templates, including tombstones, oldest first."""
    content_columns = [getattr(Template, name) for name in TemplateContent._fields]
    query = (
        select(Template.id, Template.updated_at, Template.deleted, Template.source)
        .add_columns(*content_columns)
        .where(Template.company_id == company_id, Template.scope == Scope.COMPANY)
        .order_by(Template.created_at, Template.changed_at)
    )
    return [
        StoredTemplate(template_id, updated_at, deleted, source, TemplateContent(*content))
        for template_id, updated_at, deleted, source, *content in db.session.execute(query)
    ]


def load_categories(company_id: UUID) -> Sequence[Category]:
    query = select(Category).where(Category.is_visible_to(company_id, None), ~Category.deleted)
    return db.session.scalars(query.order_by(Category.sort_index, Category.id)).all()


def load_category_paths(company_id: UUID) -> dict[UUID | None, CategoryPath]:
    """Return the path of each shared category in the app's order, then the empty path for None."""
    children: dict[UUID | None, list[Category]] = defaultdict(list)
    for category in load_categories(company_id):
        children[category.parent_id].append(category)

    def walk_tree(
        parent_id: UUID | None, parent_path: CategoryPath
    ) -> Iterator[tuple[UUID, CategoryPath]]:
        for category in children[parent_id]:
            path = (*parent_path, category.name)
            yield category.id, path
            yield from walk_tree(category.id, path)

    paths: dict[UUID | None, CategoryPath] = dict(walk_tree(None, ()))
    paths[None] = ()
    return paths
