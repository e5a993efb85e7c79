"""A device's push: permissions, replay detection and results around the shared write path."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from replydeck.accounts.models import Role, User
from replydeck.auth.sessions import require_access
from replydeck.errors import ApiError
from replydeck.extensions import db
from replydeck.sync.batch import Batch
from replydeck.sync.bulk import match_ids, upsert_rows
from replydeck.sync.changes import CategoryUpsert, Change, InvalidChange, TemplateUpsert
from replydeck.sync.models import ChangeReceipt, RejectionCode
from replydeck.sync.resolution import Resolution, reject_change
from replydeck.sync.schemas import ChangeResult, PushResponse
from replydeck.sync.writer import LibraryWriter
from replydeck.templates.models import LibraryRecord, Scope


def push_changes(user: User, changes: Sequence[Change]) -> PushResponse:
    """Apply each new `change_id` once and commit, or raise 403 and apply nothing."""
    writer = LibraryWriter(user.company_id, user)
    # The role or the access can have changed while this request waited for the lock.
    user = require_access(db.session.get(User, user.id))
    batch = writer.create_batch(changes)

    # Replays skip the permission check: a change that was applied stays applied after a demotion.
    resolutions = _load_receipts(user, changes)
    changes_by_id = {change.change_id: change for change in changes}
    new_changes = [c for c in changes_by_id.values() if c.change_id not in resolutions]
    _require_permissions(batch, user, new_changes)

    change_ids = [change.change_id for change in new_changes]
    new_resolutions = dict(zip(change_ids, writer.apply_batch(batch, new_changes), strict=True))
    _save_receipts(batch, new_resolutions)
    resolutions |= new_resolutions
    results = [_build_result(batch, change, resolutions[change.change_id]) for change in changes]
    writer.commit()
    return PushResponse(results=results)


def _load_receipts(user: User, changes: Sequence[Change]) -> dict[UUID, Resolution]:
    query = select(ChangeReceipt).where(
        ChangeReceipt.user_id == user.id,
        match_ids(ChangeReceipt.change_id, (change.change_id for change in changes)),
    )
    return {
        receipt.change_id: Resolution(receipt.outcome, receipt.applied_updated_at, receipt.code)
        for receipt in db.session.scalars(query)
    }


def _save_receipts(batch: Batch, resolutions: dict[UUID, Resolution]) -> None:
    receipts = [
        {
            "user_id": batch.user_id,
            "change_id": change_id,
            "outcome": resolution.outcome,
            "code": resolution.code,
            "applied_updated_at": resolution.applied_updated_at,
            "created_at": batch.now,
        }
        for change_id, resolution in resolutions.items()
    ]
    upsert_rows(ChangeReceipt, receipts)


def _require_permissions(batch: Batch, user: User, changes: Sequence[Change]) -> None:
    results = [
        _build_result(batch, change, reject_change(RejectionCode.FORBIDDEN))
        for change in changes
        if not _is_allowed(batch, user, change)
    ]
    if results:
        details = PushResponse(results=results).model_dump(mode="json", by_alias=True)
        message = "The user may not make the changes in details.results. Nothing was applied."
        raise ApiError(403, "forbidden", message, details)


def _is_allowed(batch: Batch, user: User, change: Change) -> bool:
    if isinstance(change, InvalidChange):
        return True
    if stored := _get_library_record(batch, change):
        if not batch.is_visible(stored):
            return False
        scope = stored.scope
    elif isinstance(change, TemplateUpsert | CategoryUpsert):
        scope = change.scope
    else:
        return True
    return scope is Scope.PERSONAL or user.role is Role.MANAGER


def _get_library_record(batch: Batch, change: Change) -> LibraryRecord | None:
    if change.id and change.record_type == "template":
        return batch.templates.get(change.id)
    if change.id and change.record_type == "category":
        return batch.categories.get(change.id)
    return None


def _get_visible_record(batch: Batch, change: Change) -> object:
    if change.record_type == "preferences":
        return batch.preferences
    if change.id and change.record_type == "favorite":
        return batch.favorites[change.id].get(batch.user_id)
    record = _get_library_record(batch, change)
    return record if record and batch.is_visible(record) else None


def _build_result(batch: Batch, change: Change, resolution: Resolution) -> ChangeResult:
    records: dict[str, Any] = dict.fromkeys(("template", "category", "favorite", "preferences"))
    if record := _get_visible_record(batch, change):
        records[change.record_type] = record
    return ChangeResult(
        change_id=change.change_id,
        outcome=resolution.outcome,
        code=resolution.code,
        applied_updated_at=resolution.applied_updated_at,
        **records,
    )
