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
        "editors",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editors")),
        sa.UniqueConstraint("email", name=op.f("uq_editors_email")),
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
        "feed_articles",
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "section_hint",
            sa.Enum(
                "ai_tech",
                "product_business",
                "stock_market",
                name="sectionid",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "region_hint",
            sa.Enum("india", "world", name="region", native_enum=False, length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_feed_articles")),
    )
    op.create_index(
        op.f("ix_feed_articles_published_at"), "feed_articles", ["published_at"], unique=False
    )
    op.create_table(
        "feed_states",
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("polled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("newest_item_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_feed_states")),
    )
    op.create_table(
        "late_edition_alerts",
        sa.Column("edition_date", sa.Date(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("edition_date", name=op.f("pk_late_edition_alerts")),
    )
    op.create_table(
        "revoked_devices",
        sa.Column("device_id_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("device_id_hash", name=op.f("pk_revoked_devices")),
    )
    op.create_table(
        "runs",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("edition", "audio", "voices", name="runkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_date", sa.Date(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "running",
                "succeeded",
                "failed",
                "interrupted",
                name="runoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_runs")),
    )
    op.create_index(op.f("ix_runs_target_date_kind"), "runs", ["target_date", "kind"], unique=False)
    op.create_table(
        "transport_states",
        sa.Column(
            "transport",
            sa.Enum(
                "APNs",
                "FCM",
                "Telegram",
                "WhatsApp",
                name="transport",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_alert_date", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("transport", name=op.f("pk_transport_states")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id_hash", sa.LargeBinary(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recovery_code_hash", sa.LargeBinary(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("device_id_hash", name=op.f("uq_users_device_id_hash")),
        sa.UniqueConstraint("recovery_code_hash", name=op.f("uq_users_recovery_code_hash")),
    )
    op.create_table(
        "voices_sources",
        sa.Column("canonical_url", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "tech_ai",
                "business",
                "product",
                "finance",
                "weekend_essay",
                name="voicescategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("person", sa.Text(), nullable=True),
        sa.Column("outlet", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pasted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("canonical_url", name=op.f("pk_voices_sources")),
    )
    op.create_table(
        "whatsapp_opt_outs",
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column("subscriber_id", sa.Uuid(), nullable=True),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("identifier_hash", name=op.f("pk_whatsapp_opt_outs")),
    )
    op.create_index(
        op.f("ix_whatsapp_opt_outs_expires_at"), "whatsapp_opt_outs", ["expires_at"], unique=False
    )
    op.create_table(
        "whatsapp_subscribers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=True),
        sa.Column("scoped_user_id", sa.Text(), nullable=True),
        sa.Column("subscribed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_whatsapp_subscribers")),
        sa.UniqueConstraint("phone_number", name=op.f("uq_whatsapp_subscribers_phone_number")),
        sa.UniqueConstraint("scoped_user_id", name=op.f("uq_whatsapp_subscribers_scoped_user_id")),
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
        sa.Column("correction_count", sa.Integer(), nullable=False),
        sa.Column("withheld_mover_count", sa.Integer(), nullable=False),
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
        "badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "first_quiz",
                "streak_7",
                "streak_30",
                "perfect_5",
                "perfect_week",
                name="badgetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_badges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_badges")),
    )
    op.create_table(
        "deliveries",
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "morning_push",
                "evening_teaser",
                "telegram",
                "telegram_edit",
                "whatsapp",
                name="channel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "deferred",
                "failed",
                "unknown",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("message_id", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["edition_id"],
            ["editions.id"],
            name=op.f("fk_deliveries_edition_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deliveries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("edition_id", "channel", "recipient", name=op.f("pk_deliveries")),
    )
    op.create_index(
        op.f("ix_deliveries_message_id"),
        "deliveries",
        ["message_id"],
        unique=False,
        postgresql_where="message_id IS NOT NULL",
    )
    op.create_index(op.f("ix_deliveries_user_id"), "deliveries", ["user_id"], unique=False)
    op.create_table(
        "leagues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "code ~ '^[ABCDEFGHJKLMNPQRSTUVWXYZ23456789]{6}$'", name=op.f("ck_leagues_code")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_leagues_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leagues")),
        sa.UniqueConstraint("code", name=op.f("uq_leagues_code")),
    )
    op.create_index(op.f("ix_leagues_owner_id"), "leagues", ["owner_id"], unique=False)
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
        sa.Column("reminder_set_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("evening_teaser", sa.Boolean(), nullable=False),
        sa.Column("teaser_set_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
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
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["edition_id"], ["editions.id"], name=op.f("fk_quizzes_edition_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quizzes")),
        sa.UniqueConstraint("edition_id", name=op.f("uq_quizzes_edition_id")),
    )
    op.create_table(
        "rejected_drafts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("revision_number", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("violations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_rejected_drafts_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rejected_drafts")),
    )
    op.create_index(op.f("ix_rejected_drafts_run_id"), "rejected_drafts", ["run_id"], unique=False)
    op.create_table(
        "review_requests",
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column("editor_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["edition_id"],
            ["editions.id"],
            name=op.f("fk_review_requests_edition_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("fk_review_requests_editor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("edition_id", "editor_id", name=op.f("pk_review_requests")),
    )
    op.create_table(
        "run_stages",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("failures", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_run_stages_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_run_stages")),
    )
    op.create_index(op.f("ix_run_stages_run_id"), "run_stages", ["run_id"], unique=False)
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
        "sign_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"], ["editors.id"], name=op.f("fk_sign_ins_editor_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_ins")),
    )
    op.create_index(op.f("ix_sign_ins_editor_id"), "sign_ins", ["editor_id"], unique=False)
    op.create_table(
        "telegram_posts",
        sa.Column("edition_id", sa.Date(), nullable=False),
        sa.Column("layout", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("correction_count", sa.Integer(), nullable=True),
        sa.Column("audio_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["edition_id"],
            ["editions.id"],
            name=op.f("fk_telegram_posts_edition_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("edition_id", name=op.f("pk_telegram_posts")),
    )
    op.create_table(
        "voices_pieces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_of", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "tech_ai",
                "business",
                "product",
                "finance",
                "weekend_essay",
                name="voicescategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("slot_date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("source_person", sa.Text(), nullable=False),
        sa.Column("source_outlet", sa.Text(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("source_key", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unpublished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["source_key"],
            ["voices_sources.canonical_url"],
            name=op.f("fk_voices_pieces_source_key"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voices_pieces")),
        sa.UniqueConstraint("source_key", name=op.f("uq_voices_pieces_source_key")),
    )
    op.create_index(
        op.f("ix_voices_pieces_category_slot_date"),
        "voices_pieces",
        ["category", "slot_date"],
        unique=True,
        postgresql_where=sa.text("unpublished_at IS NULL"),
    )
    op.create_index(op.f("ix_voices_pieces_week_of"), "voices_pieces", ["week_of"], unique=False)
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
        sa.Column("current_streak", sa.Integer(), nullable=False),
        sa.Column("best_streak", sa.Integer(), nullable=False),
        sa.Column("new_badges", sa.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "NOT counted OR timezone('Asia/Kolkata', submitted_at) < quiz_date + TIME '23:59:00'",
            name=op.f("ck_attempts_counted_before_deadline"),
        ),
        sa.CheckConstraint(
            "NOT counted OR timezone('Asia/Kolkata', submitted_at) >= quiz_date",
            name=op.f("ck_attempts_counted_from_quiz_date"),
        ),
        sa.CheckConstraint("cardinality(answers) = 5", name=op.f("ck_attempts_answer_count")),
        sa.CheckConstraint(
            "current_streak BETWEEN 0 AND best_streak", name=op.f("ck_attempts_streak")
        ),
        sa.CheckConstraint("score BETWEEN 0 AND 5", name=op.f("ck_attempts_score")),
        sa.ForeignKeyConstraint(
            ["quiz_date"], ["quizzes.edition_id"], name=op.f("fk_attempts_quiz_date")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_attempts")),
    )
    op.create_index(
        op.f("ix_attempts_quiz_date"),
        "attempts",
        ["quiz_date"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_index(
        op.f("ix_attempts_user_id_quiz_date"),
        "attempts",
        ["user_id", "quiz_date"],
        unique=True,
        postgresql_where="counted",
        postgresql_include=["score", "duration_ms", "submitted_at"],
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("league_slot", sa.Integer(), nullable=False),
        sa.Column("user_slot", sa.Integer(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "league_slot BETWEEN 0 AND 299", name=op.f("ck_memberships_league_slot")
        ),
        sa.CheckConstraint("user_slot BETWEEN 0 AND 9", name=op.f("ck_memberships_user_slot")),
        sa.ForeignKeyConstraint(
            ["league_id"], ["leagues.id"], name=op.f("fk_memberships_league_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "league_id", "league_slot", name=op.f("uq_memberships_league_id_league_slot")
        ),
        sa.UniqueConstraint("league_id", "user_id", name=op.f("uq_memberships_league_id_user_id")),
        sa.UniqueConstraint("user_id", "user_slot", name=op.f("uq_memberships_user_id_user_slot")),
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
                "to_tsvector('english', headline || ' ' || summary || ' ' || takeaway)"
                " || to_tsvector('simple', headline || ' ' || summary || ' ' || takeaway)",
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
    op.drop_table("memberships")
    op.drop_index(
        op.f("ix_attempts_user_id_quiz_date"),
        table_name="attempts",
        postgresql_where="counted",
        postgresql_include=["score", "duration_ms", "submitted_at"],
    )
    op.drop_index(op.f("ix_attempts_quiz_date"), table_name="attempts", postgresql_using="brin")
    op.drop_table("attempts")
    op.drop_index(op.f("ix_voices_pieces_week_of"), table_name="voices_pieces")
    op.drop_index(
        op.f("ix_voices_pieces_category_slot_date"),
        table_name="voices_pieces",
        postgresql_where=sa.text("unpublished_at IS NULL"),
    )
    op.drop_table("voices_pieces")
    op.drop_table("telegram_posts")
    op.drop_index(op.f("ix_sign_ins_editor_id"), table_name="sign_ins")
    op.drop_table("sign_ins")
    op.drop_table("sections")
    op.drop_index(op.f("ix_run_stages_run_id"), table_name="run_stages")
    op.drop_table("run_stages")
    op.drop_table("review_requests")
    op.drop_index(op.f("ix_rejected_drafts_run_id"), table_name="rejected_drafts")
    op.drop_table("rejected_drafts")
    op.drop_table("quizzes")
    op.drop_table("push_registrations")
    op.drop_table("movers")
    op.drop_table("market_closes")
    op.drop_index(op.f("ix_leagues_owner_id"), table_name="leagues")
    op.drop_table("leagues")
    op.drop_index(op.f("ix_deliveries_user_id"), table_name="deliveries")
    op.drop_index(
        op.f("ix_deliveries_message_id"),
        table_name="deliveries",
        postgresql_where="message_id IS NOT NULL",
    )
    op.drop_table("deliveries")
    op.drop_table("badges")
    op.drop_table("audio_episodes")
    op.drop_table("whatsapp_subscribers")
    op.drop_index(op.f("ix_whatsapp_opt_outs_expires_at"), table_name="whatsapp_opt_outs")
    op.drop_table("whatsapp_opt_outs")
    op.drop_table("voices_sources")
    op.drop_table("users")
    op.drop_table("transport_states")
    op.drop_index(op.f("ix_runs_target_date_kind"), table_name="runs")
    op.drop_table("runs")
    op.drop_table("revoked_devices")
    op.drop_table("late_edition_alerts")
    op.drop_table("feed_states")
    op.drop_index(op.f("ix_feed_articles_published_at"), table_name="feed_articles")
    op.drop_table("feed_articles")
    op.drop_index(op.f("ix_failure_counters_expires_at"), table_name="failure_counters")
    op.drop_table("failure_counters")
    op.drop_table("editors")
    op.drop_table("editions")
