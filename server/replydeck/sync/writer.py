"""The one write path of the library, shared by `POST /sync` and imports."""

from collections.abc import Sequence
from uuid import UUID

from replydeck.accounts.models import Company, User
from replydeck.extensions import db
from replydeck.sync.batch import Batch, lock_company
from replydeck.sync.category_changes import (
    delete_category,
    number_duplicate_names,
    reorder_category,
    upsert_category,
)
from replydeck.sync.changes import (
    CategoryDelete,
    CategoryReorder,
    CategoryUpsert,
    Change,
    FavoriteSet,
    InvalidChange,
    PreferencesSet,
    TemplateDelete,
    TemplateUpsert,
)
from replydeck.sync.events import notify_company, notify_users
from replydeck.sync.models import RejectionCode
from replydeck.sync.resolution import Resolution, reject_change
from replydeck.sync.template_changes import delete_template, upsert_template
from replydeck.sync.user_changes import set_favorite, set_preferences


class LibraryWriter:
    """One transaction on a company's records. It holds the company's lock from construction.

    `user` is the author of the changes, or None for an import into the shared library. The writer
    checks no permissions. `db.session.rollback()` discards everything that it has applied.
    """

    def __init__(self, company_id: UUID, user: User | None = None) -> None:
        self.company: Company = lock_company(company_id)
        self._user = user
        self._changed_owner_ids: set[UUID | None] = set()

    def create_batch(self, changes: Sequence[Change]) -> Batch:
        return Batch(self.company, self._user, changes)

    def apply_changes(self, changes: Sequence[Change]) -> list[Resolution]:
        """Apply `changes` in order and flush them. It can be called once for each chunk."""
        return self.apply_batch(self.create_batch(changes), changes)

    def apply_batch(self, batch: Batch, changes: Sequence[Change]) -> list[Resolution]:
        with db.session.no_autoflush:
            resolutions = [_apply_change(batch, change) for change in changes]
            number_duplicate_names(batch)
        batch.flush()
        self._changed_owner_ids |= batch.changed_owner_ids
        return resolutions

    def commit(self) -> None:
        """Commit, then notify the apps that can see a changed record."""
        company_id = self.company.id
        db.session.commit()
        if None in self._changed_owner_ids:
            notify_company(company_id)
        elif self._changed_owner_ids:
            notify_users(user_id for user_id in self._changed_owner_ids if user_id)


def _apply_change(batch: Batch, change: Change) -> Resolution:
    match change:
        case TemplateUpsert():
            return upsert_template(batch, change)
        case TemplateDelete():
            return delete_template(batch, change)
        case CategoryUpsert():
            return upsert_category(batch, change)
        case CategoryDelete():
            return delete_category(batch, change)
        case CategoryReorder():
            return reorder_category(batch, change)
        case FavoriteSet():
            return set_favorite(batch, change)
        case PreferencesSet():
            return set_preferences(batch, change)
        case InvalidChange():
            return reject_change(RejectionCode.INVALID)
