"""The template library.

A library is a company's shared records, or one user's personal records. Primary keys include the
company id, because devices choose record ids. Constraints between rows are deferred, because a
batch of changes is flushed in bulk and only its final state has to be valid.
"""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from replydeck.extensions import Base
from replydeck.templates.rules import (
    MAX_BODY_LENGTH,
    MAX_CATEGORY_LEVEL,
    MAX_CATEGORY_NAME_LENGTH,
    MAX_SHORTCUT_LENGTH,
    MAX_TITLE_LENGTH,
)

_DEFERRED: dict[str, Any] = {"deferrable": True, "initially": "DEFERRED"}
_IS_SHARED_TEMPLATE = text("scope = 'company' AND NOT deleted")


class Scope(StrEnum):
    PERSONAL = "personal"
    COMPANY = "company"


class TemplateSource(StrEnum):
    MANUAL = "manual"
    AI = "ai"


class LibraryRecord(Base):
    __abstract__ = True
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012

    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_user_id: Mapped[UUID | None]
    scope: Mapped[Scope]
    library_id: Mapped[UUID] = mapped_column(
        Computed("coalesce(owner_user_id, company_id)", persisted=True), deferred=True
    )
    # The record's version, from the clock of the device that edited it.
    updated_at: Mapped[datetime]
    # The record's position in the company's change sequence, from the server's clock.
    changed_at: Mapped[datetime]
    deleted: Mapped[bool] = mapped_column(default=False)

    @classmethod
    def is_visible_to(cls, company_id: UUID, user_id: UUID | None) -> ColumnElement[bool]:
        is_shared_or_owned = cls.owner_user_id.is_(None) | (cls.owner_user_id == user_id)
        return (cls.company_id == company_id) & is_shared_or_owned


def _create_library_constraints() -> tuple[Any, ...]:
    return (
        ForeignKeyConstraint(["company_id", "owner_user_id"], ["users.company_id", "users.id"]),
        CheckConstraint("(scope = 'company') = (owner_user_id IS NULL)", name="owner"),
        Index(None, "company_id", "changed_at", unique=True),
    )


class Category(LibraryRecord):
    __tablename__ = "categories"
    __table_args__ = (
        *_create_library_constraints(),
        UniqueConstraint("company_id", "id", "library_id"),
        UniqueConstraint("company_id", "id", "library_id", "level"),
        ForeignKeyConstraint(
            ["company_id", "parent_id", "library_id", "parent_level"],
            ["categories.company_id", "categories.id", "categories.library_id", "categories.level"],
            name="fk_categories_parent",
            **_DEFERRED,
        ),
        UniqueConstraint(
            "library_id", "parent_key", "name_key", name="uq_categories_sibling_name", **_DEFERRED
        ),
        CheckConstraint(
            f"level BETWEEN 1 AND {MAX_CATEGORY_LEVEL} AND (level = 1) = (parent_id IS NULL)",
            name="level",
        ),
        CheckConstraint(
            "CASE WHEN deleted THEN name = '' AND name_key IS NULL ELSE name_key IS NOT NULL"
            f" AND char_length(name) BETWEEN 1 AND {MAX_CATEGORY_NAME_LENGTH} END",
            name="name",
        ),
    )

    parent_id: Mapped[UUID | None]
    level: Mapped[int]
    name: Mapped[str]
    # `get_name_key(name)`. PostgreSQL's `lower` depends on the database's locale.
    name_key: Mapped[str | None]
    sort_index: Mapped[int] = mapped_column(default=0)
    parent_level: Mapped[int] = mapped_column(Computed("level - 1", persisted=True), deferred=True)
    # A unique constraint treats NULLs as distinct, so top-level siblings need a non-null key.
    parent_key: Mapped[str] = mapped_column(
        Computed("coalesce(parent_id::text, '')", persisted=True), deferred=True
    )
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("to_search_vector(name)", persisted=True), deferred=True
    )


class Template(LibraryRecord):
    __tablename__ = "templates"
    __table_args__ = (
        *_create_library_constraints(),
        ForeignKeyConstraint(
            ["company_id", "category_id", "library_id"],
            ["categories.company_id", "categories.id", "categories.library_id"],
            **_DEFERRED,
        ),
        CheckConstraint(
            "CASE WHEN deleted THEN title = '' AND body = '' AND shortcut IS NULL"
            f" ELSE char_length(title) BETWEEN 1 AND {MAX_TITLE_LENGTH}"
            f" AND char_length(body) BETWEEN 1 AND {MAX_BODY_LENGTH} END",
            name="text",
        ),
        CheckConstraint(
            f"char_length(shortcut) BETWEEN 1 AND {MAX_SHORTCUT_LENGTH}", name="shortcut"
        ),
        Index(None, "category_id"),
        Index(
            "ix_templates_company_library",
            "company_id",
            "category_id",
            postgresql_where=_IS_SHARED_TEMPLATE,
        ),
        Index(
            None,
            "search_vector",
            postgresql_using="gin",
            # Each search term scans the whole pending list, whose default limit is 4,096 kB.
            postgresql_with={"gin_pending_list_limit": "128"},
            postgresql_where=_IS_SHARED_TEMPLATE,
        ),
    )

    category_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    shortcut: Mapped[str | None]
    source: Mapped[TemplateSource] = mapped_column(default=TemplateSource.MANUAL)
    created_at: Mapped[datetime]
    # Who wrote the stored title and body (NULL for an import), and in which version.
    author_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    text_updated_at: Mapped[datetime]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            "setweight(to_search_vector(title), 'A') || to_search_vector(body)", persisted=True
        ),
        deferred=True,
    )


class Favorite(Base):
    __tablename__ = "favorites"
    __table_args__ = (
        ForeignKeyConstraint(["company_id", "user_id"], ["users.company_id", "users.id"]),
        ForeignKeyConstraint(
            ["company_id", "template_id"], ["templates.company_id", "templates.id"], **_DEFERRED
        ),
        Index(None, "template_id"),
        Index(None, "user_id", "changed_at"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    template_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    changed_at: Mapped[datetime]
    deleted: Mapped[bool]
