"""The changes that a device pushes. docs/sync.md states what each one does."""

from typing import Annotated, Any, ClassVar, Literal
from uuid import UUID

from pydantic import (
    BeforeValidator,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from replydeck.accounts.models import EmojiRange, Tone
from replydeck.schemas import ApiModel, InputTimestamp, LanguageTag
from replydeck.templates.models import Scope, TemplateSource
from replydeck.templates.rules import Body, CategoryName, Shortcut, SortIndex, Title


class BaseChange(ApiModel):
    change_id: UUID
    kind: str

    @property
    def record_type(self) -> str:
        return self.kind.partition(".")[0]


class VersionedChange(BaseChange):
    base_updated_at: InputTimestamp | None
    updated_at: InputTimestamp


class TemplateUpsert(VersionedChange):
    kind: Literal["template.upsert"]
    id: UUID
    scope: Scope
    category_id: UUID | None
    title: Title
    body: Body
    shortcut: Shortcut = None
    source: TemplateSource


class TemplateDelete(VersionedChange):
    kind: Literal["template.delete"]
    id: UUID


class CategoryUpsert(VersionedChange):
    kind: Literal["category.upsert"]
    id: UUID
    scope: Scope
    parent_id: UUID | None
    name: CategoryName
    sort_index: SortIndex


class CategoryDelete(VersionedChange):
    kind: Literal["category.delete"]
    id: UUID


class CategoryReorder(BaseChange):
    kind: Literal["category.reorder"]
    id: UUID
    sort_index: SortIndex


class FavoriteSet(VersionedChange):
    kind: Literal["favorite.set"]
    id: UUID = Field(description="The template's id.")
    deleted: bool


class PreferencesSet(VersionedChange):
    kind: Literal["preferences.set"]
    tone: Tone
    output_language: LanguageTag
    emoji_range: EmojiRange

    # The record is the user's own, so the change names none.
    id: ClassVar[None] = None


def _validate_or_none(value: Any, handler: ValidatorFunctionWrapHandler) -> Any:
    try:
        return handler(value)
    except ValidationError:
        return None


class InvalidChange(BaseChange):
    """A change that failed validation, with the fields that still identify its record."""

    kind: Annotated[str, BeforeValidator(lambda kind: kind if isinstance(kind, str) else "")] = ""
    id: Annotated[UUID | None, WrapValidator(_validate_or_none)] = None


ValidChange = (
    TemplateUpsert
    | TemplateDelete
    | CategoryUpsert
    | CategoryDelete
    | CategoryReorder
    | FavoriteSet
    | PreferencesSet
)
Change = ValidChange | InvalidChange


def _validate_change(value: Any, handler: ValidatorFunctionWrapHandler) -> Any:
    return _validate_or_none(value, handler) or InvalidChange.model_validate(value)


# An invalid change becomes an `InvalidChange`, so that it cannot fail the rest of its request.
PushedChange = Annotated[ValidChange, Field(discriminator="kind"), WrapValidator(_validate_change)]
