"""Applies template changes. The text that loses a conflict is saved as a conflicted copy."""

from uuid import UUID, uuid4

from replydeck.accounts.models import User
from replydeck.extensions import db
from replydeck.settings import get_settings
from replydeck.sync.batch import Batch
from replydeck.sync.changes import TemplateDelete, TemplateUpsert
from replydeck.sync.models import ChangeOutcome, RejectionCode
from replydeck.sync.resolution import Resolution, reject_change
from replydeck.templates.models import Scope, Template
from replydeck.templates.rules import make_conflicted_copy_title


def upsert_template(batch: Batch, change: TemplateUpsert) -> Resolution:
    stored = batch.templates.get(change.id)
    category = batch.get_live_category(change.category_id)
    if any(record and record.scope is not change.scope for record in (stored, category)):
        return reject_change(RejectionCode.SCOPE_MISMATCH)

    outcome = batch.resolve_conflict(change, stored)
    is_new_text = stored is None or (stored.title, stored.body) != (change.title, change.body)
    if outcome is ChangeOutcome.CONFLICT_LOST:
        if is_new_text:
            _save_conflicted_copy(batch, change, batch.user_id)
        return Resolution(outcome)

    if stored is None or stored.deleted:
        if batch.company.template_count >= get_settings().max_templates_per_company:
            return reject_change(RejectionCode.LIMIT_REACHED)
        batch.company.template_count += 1
    elif outcome is ChangeOutcome.CONFLICT_WON and is_new_text:
        _preserve_unseen_text(batch, change, stored)

    template = stored or Template(
        company_id=batch.company.id,
        id=change.id,
        owner_user_id=batch.get_owner_id(change.scope),
        scope=change.scope,
    )
    batch.templates[change.id] = template
    template.category_id = category.id if category else None
    template.title = change.title
    template.body = change.body
    template.shortcut = change.shortcut
    template.source = change.source
    template.deleted = False
    batch.write_version(template, change.updated_at)
    if stored is None:
        template.created_at = template.updated_at
    if is_new_text:
        template.author_user_id = batch.user_id
        template.text_updated_at = template.updated_at
    return Resolution(outcome, template.updated_at)


def delete_template(batch: Batch, change: TemplateDelete) -> Resolution:
    template = batch.templates.get(change.id)
    if template is None or template.deleted:
        return Resolution(ChangeOutcome.APPLIED)

    outcome = batch.resolve_conflict(change, template)
    if outcome is ChangeOutcome.CONFLICT_LOST:
        return Resolution(outcome)
    if outcome is ChangeOutcome.CONFLICT_WON:
        _preserve_unseen_text(batch, change, template)

    template.deleted = True
    template.title = template.body = ""
    template.shortcut = template.category_id = template.author_user_id = None
    batch.company.template_count -= 1
    batch.write_version(template, change.updated_at)
    for favorite in batch.favorites[template.id].values():
        if not favorite.deleted:
            favorite.deleted = True
            batch.write_version(favorite, change.updated_at)
    return Resolution(outcome, template.updated_at)


def _preserve_unseen_text(
    batch: Batch, change: TemplateUpsert | TemplateDelete, stored: Template
) -> None:
    """Copy the stored text, unless the version that `change` was made on already had it."""
    base = change.base_updated_at
    if base is not None and stored.text_updated_at <= base <= stored.updated_at:
        return
    author = db.session.get(User, stored.author_user_id) if stored.author_user_id else None
    # Imported text and a deleted user's text go to the user who overwrites them.
    owner_id = author.id if author and not author.deletion_requested_at else batch.user_id
    _save_conflicted_copy(batch, stored, owner_id)


def _save_conflicted_copy(
    batch: Batch, original: Template | TemplateUpsert, owner_id: UUID | None
) -> None:
    category = batch.get_live_category(original.category_id)
    copy = Template(
        company_id=batch.company.id,
        id=uuid4(),
        owner_user_id=owner_id,
        # An import has no user, so the copy of its text stays in the company's library.
        scope=Scope.PERSONAL if owner_id else Scope.COMPANY,
        category_id=category.id if category and category.owner_user_id == owner_id else None,
        title=make_conflicted_copy_title(original.title),
        body=original.body,
        source=original.source,
        author_user_id=owner_id,
        deleted=False,
    )
    batch.write_version(copy, batch.now)
    copy.created_at = copy.text_updated_at = copy.updated_at
    batch.company.template_count += 1
