from uuid import UUID

from pydantic import AwareDatetime, Field

from replydeck.accounts.models import EmojiRange, Tone
from replydeck.accounts.schemas import Account
from replydeck.schemas import ApiModel, InputTimestamp, Timestamp
from replydeck.sync.changes import PushedChange
from replydeck.sync.models import ChangeOutcome, RejectionCode
from replydeck.templates.models import Scope, TemplateSource

MAX_CHANGES_PER_PUSH = 500


class CategoryRecord(ApiModel):
    id: UUID
    company_id: UUID
    owner_user_id: UUID | None
    scope: Scope
    parent_id: UUID | None
    level: int
    name: str
    sort_index: int
    updated_at: Timestamp
    deleted: bool


class TemplateRecord(ApiModel):
    id: UUID
    company_id: UUID
    owner_user_id: UUID | None
    scope: Scope
    category_id: UUID | None
    title: str
    body: str
    shortcut: str | None
    source: TemplateSource
    created_at: Timestamp
    updated_at: Timestamp
    deleted: bool


class FavoriteRecord(ApiModel):
    user_id: UUID
    template_id: UUID
    created_at: Timestamp
    updated_at: Timestamp
    deleted: bool


class PreferencesRecord(ApiModel):
    user_id: UUID
    tone: Tone
    output_language: str
    emoji_range: EmojiRange
    updated_at: Timestamp


class PullQuery(ApiModel):
    since: InputTimestamp | None = Field(default=None, description="The previous `cursor`.")


class PullStatus(ApiModel):
    account: Account
    cursor: AwareDatetime = Field(description="Has microseconds: send it back unparsed.")
    has_more: bool
    sync_epoch: UUID


class PullResponse(PullStatus):
    categories: list[CategoryRecord]
    templates: list[TemplateRecord]
    favorites: list[FavoriteRecord]
    preferences: PreferencesRecord | None


class PushRequest(ApiModel):
    changes: list[PushedChange] = Field(max_length=MAX_CHANGES_PER_PUSH)


class ChangeResult(ApiModel):
    """At most one record field is set: the current record of the change's kind, if it exists."""

    change_id: UUID
    outcome: ChangeOutcome
    code: RejectionCode | None
    applied_updated_at: Timestamp | None = Field(
        description="The version that this change wrote, or null if it wrote none."
    )
    template: TemplateRecord | None
    category: CategoryRecord | None
    favorite: FavoriteRecord | None
    preferences: PreferencesRecord | None


class PushResponse(ApiModel):
    results: list[ChangeResult]
