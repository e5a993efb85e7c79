"""The state of one write transaction: the locked company and the records that it touches."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cached_property
from uuid import UUID

from sqlalchemy import select

from replydeck.accounts.models import Company, Preferences, User
from replydeck.clock import get_current_time
from replydeck.extensions import db
from replydeck.sync.bulk import match_ids, upsert_rows
from replydeck.sync.changes import Change, VersionedChange
from replydeck.sync.models import ChangeOutcome
from replydeck.templates.models import Category, Favorite, LibraryRecord, Scope, Template

SyncedRecord = LibraryRecord | Favorite | Preferences

_VERSION_STEP = timedelta(milliseconds=1)
_CHANGE_STEP = timedelta(microseconds=1)


def lock_company(company_id: UUID) -> Company:
    """Serialize the company's writers until commit, so they commit in `changed_at` order."""
    return db.session.get_one(
        Company, company_id, with_for_update={"key_share": True}, populate_existing=True
    )


def _get_record_ids(changes: Sequence[Change], *record_types: str) -> set[UUID]:
    return {change.id for change in changes if change.record_type in record_types and change.id}


class Batch:
    """Loads each table at most once, so applying a change needs no query of its own."""

    def __init__(self, company: Company, user: User | None, changes: Sequence[Change]) -> None:
        self.company = company
        self.user_id = user.id if user else None
        self.now = get_current_time()
        self.renamed_categories: dict[UUID, Category] = {}
        # The owners of the changed records. None stands for the company.
        self.changed_owner_ids: set[UUID | None] = set()
        self._changes = changes
        self._changed_templates: dict[UUID, Template] = {}
        self._last_changed_at = company.last_changed_at

    @cached_property
    def templates(self) -> dict[UUID, Template]:
        """The templates that the changes name, including other users' personal ones."""
        ids = _get_record_ids(self._changes, "template", "favorite")
        query = select(Template).where(
            Template.company_id == self.company.id, match_ids(Template.id, ids)
        )
        templates = {template.id: template for template in db.session.scalars(query)}
        # `flush` writes templates in one statement; the session would send one for each.
        for template in templates.values():
            db.session.expunge(template)
        return templates

    @cached_property
    def categories(self) -> dict[UUID, Category]:
        """All visible categories, plus those that the changes name."""
        is_named = match_ids(Category.id, _get_record_ids(self._changes, "category"))
        is_visible = Category.is_visible_to(self.company.id, self.user_id) & ~Category.deleted
        query = select(Category).where(
            Category.company_id == self.company.id, is_visible | is_named
        )
        return {category.id: category for category in db.session.scalars(query)}

    @cached_property
    def category_counts(self) -> Counter[UUID | None]:
        """The number of live categories by owner id."""
        return Counter(c.owner_user_id for c in self.categories.values() if not c.deleted)

    @cached_property
    def favorites(self) -> dict[UUID, dict[UUID | None, Favorite]]:
        """All users' favorites of the named templates, by template id and then user id."""
        ids = _get_record_ids(self._changes, "template", "favorite")
        query = select(Favorite).where(
            Favorite.company_id == self.company.id, match_ids(Favorite.template_id, ids)
        )
        favorites: dict[UUID, dict[UUID | None, Favorite]] = {id_: {} for id_ in ids}
        for favorite in db.session.scalars(query):
            favorites[favorite.template_id][favorite.user_id] = favorite
        return favorites

    @cached_property
    def preferences(self) -> Preferences | None:
        return db.session.get(Preferences, self.user_id)

    def is_visible(self, record: LibraryRecord) -> bool:
        return record.owner_user_id in (None, self.user_id)

    def get_owner_id(self, scope: Scope) -> UUID | None:
        return self.user_id if scope is Scope.PERSONAL else None

    def get_live_category(self, category_id: UUID | None) -> Category | None:
        """Return None for a category that is unknown, deleted or another user's."""
        category = self.categories.get(category_id) if category_id else None
        return category if category and not category.deleted and self.is_visible(category) else None

    def resolve_conflict(
        self, change: VersionedChange, stored: SyncedRecord | None
    ) -> ChangeOutcome:
        if stored is None or change.base_updated_at == stored.updated_at:
            return ChangeOutcome.APPLIED
        if self._clamp_time(change.updated_at) > stored.updated_at:
            return ChangeOutcome.CONFLICT_WON
        return ChangeOutcome.CONFLICT_LOST

    def write_version(self, record: SyncedRecord, updated_at: datetime) -> None:
        """Give `record` a new `updated_at`, greater than its last even if clocks disagree."""
        version = self._clamp_time(updated_at)
        previous_version: datetime | None = record.updated_at
        if previous_version is not None:
            version = max(version, previous_version + _VERSION_STEP)
        record.updated_at = version
        self.mark_changed(record)

    def mark_changed(self, record: SyncedRecord) -> None:
        """Append `record` to the company's change sequence, which pulls page through."""
        self._last_changed_at = max(self._last_changed_at + _CHANGE_STEP, self.now)
        record.changed_at = self._last_changed_at
        if isinstance(record, LibraryRecord):
            self.changed_owner_ids.add(record.owner_user_id)
        else:
            self.changed_owner_ids.add(record.user_id)
        if isinstance(record, Template):
            self._changed_templates[record.id] = record
        else:
            db.session.add(record)

    def flush(self) -> None:
        self.company.last_changed_at = self._last_changed_at
        db.session.flush()
        upsert_rows(Template, [vars(template) for template in self._changed_templates.values()])
        self._changed_templates.clear()

    def _clamp_time(self, updated_at: datetime) -> datetime:
        """Cap `updated_at` at the server's time, and truncate it to the API's milliseconds."""
        time = min(updated_at, self.now)
        return time.replace(microsecond=time.microsecond // 1000 * 1000)
