"""Applies category changes, and repairs the collisions that offline devices cause."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, select

from replydeck.extensions import db
from replydeck.sync.batch import Batch
from replydeck.sync.changes import CategoryDelete, CategoryReorder, CategoryUpsert
from replydeck.sync.models import ChangeOutcome, RejectionCode
from replydeck.sync.resolution import Resolution, reject_change
from replydeck.templates.models import Category, Template
from replydeck.templates.rules import (
    MAX_CATEGORIES_PER_LIBRARY,
    MAX_CATEGORY_LEVEL,
    get_name_key,
    make_unique_name,
)


def upsert_category(batch: Batch, change: CategoryUpsert) -> Resolution:
    category = batch.categories.get(change.id)
    parent = batch.get_live_category(change.parent_id)
    if any(record and record.scope is not change.scope for record in (category, parent)):
        return reject_change(RejectionCode.SCOPE_MISMATCH)

    outcome = batch.resolve_conflict(change, category)
    if outcome is ChangeOutcome.CONFLICT_LOST:
        return Resolution(outcome)

    # An existing category is only renamed, so a rename cannot undo a concurrent reorder.
    if category is None or category.deleted:
        owner_id = batch.get_owner_id(change.scope)
        if parent and parent.level == MAX_CATEGORY_LEVEL:
            return reject_change(RejectionCode.DEPTH_EXCEEDED)
        if batch.category_counts[owner_id] >= MAX_CATEGORIES_PER_LIBRARY:
            return reject_change(RejectionCode.LIMIT_REACHED)
        batch.category_counts[owner_id] += 1
        category = category or Category(
            company_id=batch.company.id, id=change.id, owner_user_id=owner_id, scope=change.scope
        )
        batch.categories[change.id] = category
        category.parent_id = parent.id if parent else None
        category.level = parent.level + 1 if parent else 1
        category.sort_index = change.sort_index
        category.deleted = False

    _set_name(category, change.name)
    batch.renamed_categories[category.id] = category
    batch.write_version(category, change.updated_at)
    return Resolution(outcome, category.updated_at)


def delete_category(batch: Batch, change: CategoryDelete) -> Resolution:
    category = batch.get_live_category(change.id)
    if category is None:
        return Resolution(ChangeOutcome.APPLIED)

    outcome = batch.resolve_conflict(change, category)
    if outcome is ChangeOutcome.CONFLICT_LOST:
        return Resolution(outcome)
    if _has_contents(batch, category):
        return reject_change(RejectionCode.CATEGORY_NOT_EMPTY)

    batch.category_counts[category.owner_user_id] -= 1
    category.deleted = True
    category.name = ""
    category.name_key = category.parent_id = None
    category.level = 1
    batch.renamed_categories.pop(category.id, None)
    batch.write_version(category, change.updated_at)
    return Resolution(outcome, category.updated_at)


def reorder_category(batch: Batch, change: CategoryReorder) -> Resolution:
    """Set `sort_index` without a new version, so that a concurrent rename is no conflict."""
    category = batch.get_live_category(change.id)
    if category:
        category.sort_index = change.sort_index
        batch.mark_changed(category)
    return Resolution(ChangeOutcome.APPLIED)


def number_duplicate_names(batch: Batch) -> None:
    """Run after the batch's last change, so a batch can swap two names or reuse a deleted one."""
    if not batch.renamed_categories:
        return
    name_keys: dict[tuple[UUID | None, UUID | None], set[str]] = defaultdict(set)
    for category in batch.categories.values():
        if category.name_key and category.id not in batch.renamed_categories:
            name_keys[category.owner_user_id, category.parent_id].add(category.name_key)
    for category in batch.renamed_categories.values():
        sibling_name_keys = name_keys[category.owner_user_id, category.parent_id]
        _set_name(category, make_unique_name(category.name, sibling_name_keys))
        sibling_name_keys.add(get_name_key(category.name))


def _set_name(category: Category, name: str) -> None:
    category.name = name
    category.name_key = get_name_key(name)


def _has_contents(batch: Batch, category: Category) -> bool:
    """Tombstones have no category and no parent, so any referring row is a live one."""
    batch.flush()
    has_templates = exists().where(
        Template.company_id == category.company_id, Template.category_id == category.id
    )
    has_children = exists().where(
        Category.company_id == category.company_id, Category.parent_id == category.id
    )
    return bool(db.session.scalar(select(has_templates | has_children)))
