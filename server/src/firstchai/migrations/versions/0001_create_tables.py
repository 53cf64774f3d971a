"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "editions",
        sa.Column("id", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "corrected",
                name="editionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sharpest_story_id", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status = 'draft' OR (published_at IS NOT NULL AND sharpest_story_id IS NOT NULL)",
            name=op.f("ck_editions_published_is_complete"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editions")),
    )
    op.create_table(
        "failure_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_failure_counters")),
    )
    op.create_index(
        op.f("ix_failure_counters_expires_at"), "failure_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id_hash", sa.LargeBinary(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("device_id_hash", name=op.f("uq_users_device_id_hash")),
    )
    op.create_table(
        "audio_episodes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("chapters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("story_offsets", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("transcript", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("script_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["edition_id"],
            ["editions.id"],
            name=op.f("fk_audio_episodes_edition_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audio_episodes")),
        sa.UniqueConstraint("edition_id", name=op.f("uq_audio_episodes_edition_id")),
    )
    op.create_table(
        "market_closes",
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column(
            "index",
            sa.Enum(
                "SENSEX",
                "NIFTY50",
                "SPX",
                "NDX",
                "DJI",
                name="marketindex",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("close", sa.Numeric(), nullable=False),
        sa.Column("change_pct", sa.Numeric(), nullable=False),
        sa.Column("as_of", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.CheckConstraint("close > 0", name=op.f("ck_market_closes_close_is_positive")),
        sa.ForeignKeyConstraint(
            ["edition_id"],
            ["editions.id"],
            name=op.f("fk_market_closes_edition_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("edition_id", "index", name=op.f("pk_market_closes")),
    )
    op.create_table(
        "movers",
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column(
            "market",
            sa.Enum("IN", "US", name="market", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("ticker", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=False),
        sa.Column("change_pct", sa.Numeric(), nullable=False),
        sa.Column("trading_date", sa.Date(), nullable=False),
        sa.Column("price_source_name", sa.Text(), nullable=False),
        sa.Column("price_source_url", sa.Text(), nullable=False),
        sa.Column("is_withheld", sa.Boolean(), nullable=False),
        sa.Column("reason", sa.String(length=200), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=True),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("source_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["edition_id"], ["editions.id"], name=op.f("fk_movers_edition_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("edition_id", "market", "ticker", name=op.f("pk_movers")),
    )
    op.create_table(
        "push_registrations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reminder_time", sa.Time(), nullable=False),
        sa.Column("evening_teaser", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_push_registrations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_push_registrations")),
        sa.UniqueConstraint("token", name=op.f("uq_push_registrations_token")),
    )
    op.create_table(
        "quizzes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["edition_id"], ["editions.id"], name=op.f("fk_quizzes_edition_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quizzes")),
        sa.UniqueConstraint("edition_id", name=op.f("uq_quizzes_edition_id")),
    )
    op.create_table(
        "sections",
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column(
            "id",
            sa.Enum(
                "ai_tech",
                "product_business",
                "stock_market",
                name="sectionid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("reviewed_by", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["edition_id"], ["editions.id"], name=op.f("fk_sections_edition_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("edition_id", "id", name=op.f("pk_sections")),
    )
    op.create_table(
        "attempts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("quiz_date", sa.Date(), nullable=False),
        sa.Column("answers", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("counted", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["quiz_date"], ["quizzes.edition_id"], name=op.f("fk_attempts_quiz_date")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_attempts")),
    )
    op.create_index(op.f("ix_attempts_quiz_date"), "attempts", ["quiz_date"], unique=False)
    op.create_index(
        op.f("ix_attempts_user_id_quiz_date"),
        "attempts",
        ["user_id", "quiz_date"],
        unique=True,
        postgresql_where="counted",
    )
    op.create_table(
        "stories",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column(
            "section_id",
            sa.Enum(
                "ai_tech",
                "product_business",
                "stock_market",
                name="sectionid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("headline", sa.String(length=120), nullable=False),
        sa.Column("summary", sa.String(length=600), nullable=False),
        sa.Column("takeaway", sa.String(length=140), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("source_text", sa.Text(), nullable=False),
        sa.Column("other_sources", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('english', headline || ' ' || summary || ' ' || takeaway)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["edition_id", "section_id"],
            ["sections.edition_id", "sections.id"],
            name=op.f("fk_stories_edition_id_section_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
    )
    op.create_index(
        op.f("ix_stories_edition_id_section_id"),
        "stories",
        ["edition_id", "section_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stories_search_vector"),
        "stories",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "corrections",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column("story_id", sa.Text(), nullable=True),
        sa.Column("note", sa.String(length=400), nullable=False),
        sa.Column("previous_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_by", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["edition_id"],
            ["editions.id"],
            name=op.f("fk_corrections_edition_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_corrections_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_corrections")),
    )
    op.create_index(op.f("ix_corrections_edition_id"), "corrections", ["edition_id"], unique=False)
    op.create_index(op.f("ix_corrections_story_id"), "corrections", ["story_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("quiz_id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("story_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("options", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("correct_index", sa.Integer(), nullable=False),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.CheckConstraint("cardinality(options) = 4", name=op.f("ck_questions_option_count")),
        sa.CheckConstraint(
            "correct_index BETWEEN 0 AND 3", name=op.f("ck_questions_correct_index")
        ),
        sa.ForeignKeyConstraint(
            ["quiz_id"], ["quizzes.id"], name=op.f("fk_questions_quiz_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_questions_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(op.f("ix_questions_quiz_id"), "questions", ["quiz_id"], unique=False)
    op.create_index(op.f("ix_questions_story_id"), "questions", ["story_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_questions_story_id"), table_name="questions")
    op.drop_index(op.f("ix_questions_quiz_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_index(op.f("ix_corrections_story_id"), table_name="corrections")
    op.drop_index(op.f("ix_corrections_edition_id"), table_name="corrections")
    op.drop_table("corrections")
    op.drop_index(op.f("ix_stories_search_vector"), table_name="stories", postgresql_using="gin")
    op.drop_index(op.f("ix_stories_edition_id_section_id"), table_name="stories")
    op.drop_table("stories")
    op.drop_index(
        op.f("ix_attempts_user_id_quiz_date"), table_name="attempts", postgresql_where="counted"
    )
    op.drop_index(op.f("ix_attempts_quiz_date"), table_name="attempts")
    op.drop_table("attempts")
    op.drop_table("sections")
    op.drop_table("quizzes")
    op.drop_table("push_registrations")
    op.drop_table("movers")
    op.drop_table("market_closes")
    op.drop_table("audio_episodes")
    op.drop_table("users")
    op.drop_index(op.f("ix_failure_counters_expires_at"), table_name="failure_counters")
    op.drop_table("failure_counters")
    op.drop_table("editions")
