"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

# Language-neutral lexemes: removes diacritics and the Arabic article, and splits compounds, paths,
# and Han and Katakana text.
CREATE_SEARCH_FUNCTION = r"""
CREATE FUNCTION to_search_vector(content text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN to_tsvector('simple', regexp_replace(
    regexp_replace(
        normalize(content, NFKD), '[\u0300-\u036f\u064b-\u065f\u3099\u309a]|\m\u0627\u0644', '', 'g'
    ),
    '[-./<@\u3400-\u9fff]|[\u30a0-\u30ff]+', ' \& ', 'g'
))
"""


def upgrade() -> None:
    op.execute(CREATE_SEARCH_FUNCTION)
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("template_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("ck_companies_name")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("member", "manager", name="role"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_users_company_id_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "ai_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reply", "template", "translate", "transcribe", "improve", name="airequestkind"
            ),
            nullable=False,
        ),
        sa.Column(
            "status", sa.Enum("ok", "failed", "refused", name="airequeststatus"), nullable=False
        ),
        sa.Column("latency_ms", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ai_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_requests")),
    )
    op.create_index(
        op.f("ix_ai_requests_user_id_created_at"),
        "ai_requests",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "categories",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "parent_level", sa.Integer(), sa.Computed("level - 1", persisted=True), nullable=False
        ),
        sa.Column(
            "parent_key",
            sa.Text(),
            sa.Computed("coalesce(parent_id::text, '')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_search_vector(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("scope", sa.Enum("personal", "company", name="scope"), nullable=False),
        sa.Column(
            "library_id",
            sa.Uuid(),
            sa.Computed("coalesce(owner_user_id, company_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(scope = 'company') = (owner_user_id IS NULL)", name=op.f("ck_categories_owner")
        ),
        sa.CheckConstraint(
            "CASE WHEN deleted THEN name = '' AND name_key IS NULL"
            " ELSE name_key IS NOT NULL AND char_length(name) BETWEEN 1 AND 40 END",
            name=op.f("ck_categories_name"),
        ),
        sa.CheckConstraint(
            "level BETWEEN 1 AND 3 AND (level = 1) = (parent_id IS NULL)",
            name=op.f("ck_categories_level"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "owner_user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_categories_company_id_owner_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "parent_id", "library_id", "parent_level"],
            ["categories.company_id", "categories.id", "categories.library_id", "categories.level"],
            name="fk_categories_parent",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_categories_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_categories")),
        sa.UniqueConstraint(
            "company_id",
            "id",
            "library_id",
            "level",
            name=op.f("uq_categories_company_id_id_library_id_level"),
        ),
        sa.UniqueConstraint(
            "company_id", "id", "library_id", name=op.f("uq_categories_company_id_id_library_id")
        ),
        sa.UniqueConstraint(
            "library_id",
            "parent_key",
            "name_key",
            deferrable=True,
            initially="DEFERRED",
            name="uq_categories_sibling_name",
        ),
    )
    op.create_index(
        op.f("ix_categories_company_id_changed_at"),
        "categories",
        ["company_id", "changed_at"],
        unique=True,
    )
    op.create_table(
        "change_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("applied", "conflict_won", "conflict_lost", "rejected", name="changeoutcome"),
            nullable=False,
        ),
        sa.Column(
            "code",
            sa.Enum(
                "invalid",
                "forbidden",
                "scope_mismatch",
                "depth_exceeded",
                "category_not_empty",
                "template_not_found",
                "limit_reached",
                name="rejectioncode",
            ),
            nullable=True,
        ),
        sa.Column("applied_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_change_receipts_user_id")),
        sa.PrimaryKeyConstraint("user_id", "change_id", name=op.f("pk_change_receipts")),
    )
    op.create_table(
        "preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tone",
            sa.Enum("neutral", "formal", "friendly", "concise", "apologetic", name="tone"),
            nullable=False,
        ),
        sa.Column("output_language", sa.Text(), nullable=False),
        sa.Column(
            "emoji_range", sa.Enum("none", "few", "some", "many", name="emojirange"), nullable=False
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_preferences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_preferences")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "sign_in_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sign_in_tokens_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sign_in_tokens")),
    )
    op.create_index(op.f("ix_sign_in_tokens_user_id"), "sign_in_tokens", ["user_id"], unique=False)
    op.create_table(
        "templates",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("shortcut", sa.Text(), nullable=True),
        sa.Column("source", sa.Enum("manual", "ai", name="templatesource"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_user_id", sa.Uuid(), nullable=True),
        sa.Column("text_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_search_vector(title), 'A') || to_search_vector(body)", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("scope", sa.Enum("personal", "company", name="scope"), nullable=False),
        sa.Column(
            "library_id",
            sa.Uuid(),
            sa.Computed("coalesce(owner_user_id, company_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(scope = 'company') = (owner_user_id IS NULL)", name=op.f("ck_templates_owner")
        ),
        sa.CheckConstraint(
            "CASE WHEN deleted THEN title = '' AND body = '' AND shortcut IS NULL"
            " ELSE char_length(title) BETWEEN 1 AND 80"
            " AND char_length(body) BETWEEN 1 AND 4000 END",
            name=op.f("ck_templates_text"),
        ),
        sa.CheckConstraint(
            "char_length(shortcut) BETWEEN 1 AND 32", name=op.f("ck_templates_shortcut")
        ),
        sa.ForeignKeyConstraint(
            ["author_user_id"], ["users.id"], name=op.f("fk_templates_author_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "category_id", "library_id"],
            ["categories.company_id", "categories.id", "categories.library_id"],
            name=op.f("fk_templates_company_id_category_id_library_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "owner_user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_templates_company_id_owner_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_templates_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_templates")),
    )
    op.create_index(op.f("ix_templates_category_id"), "templates", ["category_id"], unique=False)
    op.create_index(
        op.f("ix_templates_company_id_changed_at"),
        "templates",
        ["company_id", "changed_at"],
        unique=True,
    )
    op.create_index(
        "ix_templates_company_library",
        "templates",
        ["company_id", "category_id"],
        unique=False,
        postgresql_where=sa.text("scope = 'company' AND NOT deleted"),
    )
    op.create_index(
        op.f("ix_templates_search_vector"),
        "templates",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": "128"},
        postgresql_where=sa.text("scope = 'company' AND NOT deleted"),
    )
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "template_id"],
            ["templates.company_id", "templates.id"],
            name=op.f("fk_favorites_company_id_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_favorites_company_id_user_id"),
        ),
        sa.PrimaryKeyConstraint("user_id", "template_id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_template_id"), "favorites", ["template_id"], unique=False)
    op.create_index(
        op.f("ix_favorites_user_id_changed_at"),
        "favorites",
        ["user_id", "changed_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("favorites")
    op.drop_table("templates")
    op.drop_table("sign_in_tokens")
    op.drop_table("sessions")
    op.drop_table("preferences")
    op.drop_table("change_receipts")
    op.drop_table("categories")
    op.drop_table("ai_requests")
    op.drop_table("users")
    op.drop_table("companies")
    for enum_name in (
        "airequestkind",
        "airequeststatus",
        "changeoutcome",
        "emojirange",
        "rejectioncode",
        "role",
        "scope",
        "templatesource",
        "tone",
    ):
        sa.Enum(name=enum_name).drop(op.get_bind())
    op.execute("DROP FUNCTION to_search_vector")
