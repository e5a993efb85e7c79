"""Pages through the records that a user can see, in `changed_at` order."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, select

from replydeck.accounts.models import Preferences, User
from replydeck.accounts.schemas import Account
from replydeck.auth.sessions import require_access
from replydeck.extensions import db
from replydeck.schemas import ApiModel
from replydeck.sync.batch import SyncedRecord
from replydeck.sync.schemas import (
    CategoryRecord,
    FavoriteRecord,
    PreferencesRecord,
    PullResponse,
    TemplateRecord,
)
from replydeck.templates.models import Category, Favorite, Template

# The maximum number of records of each type in one response.
PAGE_SIZE = 2000


def pull_changes(user: User, since: datetime | None) -> PullResponse:
    if since is not None and since >= user.company.last_changed_at:
        return _build_page(user, {})

    user_id = user.id
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = require_access(db.session.get(User, user_id))
    visible_categories = Category.is_visible_to(user.company_id, user_id)
    visible_templates = Template.is_visible_to(user.company_id, user_id)
    return _build_page(
        user,
        {
            "categories": _select_changed(Category, CategoryRecord, visible_categories, since),
            "templates": _select_changed(Template, TemplateRecord, visible_templates, since),
            "favorites": _select_changed(
                Favorite, FavoriteRecord, Favorite.user_id == user_id, since
            ),
            "preferences": _select_changed(
                Preferences, PreferencesRecord, Preferences.user_id == user_id, since
            ),
        },
    )


def _select_changed(
    model: type[SyncedRecord],
    schema: type[ApiModel],
    is_visible: ColumnElement[bool],
    since: datetime | None,
) -> Sequence[RowMapping]:
    columns = [getattr(model, name) for name in schema.model_fields]
    query = select(*columns, model.changed_at).where(is_visible)
    if since is not None:
        query = query.where(model.changed_at > since)
    return db.session.execute(query.order_by(model.changed_at).limit(PAGE_SIZE)).mappings().all()


def _build_page(user: User, rows_by_type: dict[str, Sequence[RowMapping]]) -> PullResponse:
    # A full list can have more rows after its last, so the page ends there for every type.
    cursor = min(
        (rows[-1]["changed_at"] for rows in rows_by_type.values() if len(rows) == PAGE_SIZE),
        default=user.company.last_changed_at,
    )

    def get_rows(record_type: str) -> list[Any]:
        return [row for row in rows_by_type.get(record_type, []) if row["changed_at"] <= cursor]

    return PullResponse(
        categories=get_rows("categories"),
        templates=get_rows("templates"),
        favorites=get_rows("favorites"),
        preferences=next(iter(get_rows("preferences")), None),
        account=Account.from_user(user),
        cursor=cursor,
        has_more=cursor < user.company.last_changed_at,
        sync_epoch=user.company.sync_epoch,
    )
