from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from replydeck.clock import get_current_time
from replydeck.extensions import Base


class Role(StrEnum):
    MEMBER = "member"
    MANAGER = "manager"


class Tone(StrEnum):
    NEUTRAL = "neutral"
    FORMAL = "formal"
    FRIENDLY = "friendly"
    CONCISE = "concise"
    APOLOGETIC = "apologetic"


class EmojiRange(StrEnum):
    NONE = "none"
    FEW = "few"
    SOME = "some"
    MANY = "many"


class Company(Base):
    __tablename__ = "companies"
    __table_args__ = (CheckConstraint("name <> ''", name="name"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    # The greatest `changed_at` of the company's records. See docs/sync.md.
    last_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    # Personal and company templates, without tombstones.
    template_count: Mapped[int] = mapped_column(default=0)


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("company_id", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # In the form that `normalize_email` returns.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    deletion_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)

    @property
    def has_access(self) -> bool:
        return self.active and self.deletion_requested_at is None


class Preferences(Base):
    __tablename__ = "preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    tone: Mapped[Tone]
    output_language: Mapped[str]
    emoji_range: Mapped[EmojiRange]
    updated_at: Mapped[datetime]
    changed_at: Mapped[datetime]
