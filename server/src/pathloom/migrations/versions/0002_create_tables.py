"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("item_prompt", sa.Text(), nullable=False),
        sa.Column("likert_labels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("is_timed", sa.Boolean(), nullable=False),
        sa.Column("has_total_score", sa.Boolean(), nullable=False),
        sa.Column("wholesale_cost", sa.BigInteger(), nullable=False),
        sa.Column("yearly_price", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "active", "inactive", name="assessmentstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("starter_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
        sa.UniqueConstraint("starter_key", name=op.f("uq_assessments_starter_key")),
    )
    op.create_table(
        "currency_settings",
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("units_per_usd", sa.Numeric(precision=18, scale=8), nullable=False),
        sa.Column("mobile_money_instructions", sa.Text(), nullable=True),
        sa.Column("bank_instructions", sa.Text(), nullable=True),
        sa.Column("card_payment_url", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(mobile_money_instructions, bank_instructions, card_payment_url) > 0",
            name=op.f("ck_currency_settings_has_instructions"),
        ),
        sa.CheckConstraint("units_per_usd > 0", name=op.f("ck_currency_settings_rate_is_positive")),
        sa.PrimaryKeyConstraint("currency", name=op.f("pk_currency_settings")),
    )
    op.create_table(
        "job_runs",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_successful", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "occupations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "education_level",
            sa.Enum(
                "secondary",
                "vocational",
                "bachelor",
                "advanced",
                name="educationlevel",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("top_interests", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("credit", sa.Text(), nullable=True),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_occupations")),
        sa.UniqueConstraint("code", name=op.f("uq_occupations_code")),
    )
    op.create_table(
        "throttles",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttles")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_operator", sa.Boolean(), nullable=False),
        sa.Column("is_founder", sa.Boolean(), nullable=False),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("encrypted_totp_secret", sa.Text(), nullable=True),
        sa.Column("mfa_enabled", sa.Boolean(), nullable=False),
        sa.Column("used_totp_timecodes", sa.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("mfa_failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("anonymized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "institutions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "school",
                "corporate",
                "government",
                "training",
                "consulting",
                "individual",
                name="institutiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("primary_color", sa.String(length=7), nullable=False),
        sa.Column("secondary_color", sa.String(length=7), nullable=False),
        sa.Column("logo_png", sa.LargeBinary(), nullable=True),
        sa.Column("logo_digest", sa.Text(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("allows_self_registration", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "suspended",
                name="institutionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("founder_user_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["founder_user_id"], ["users.id"], name=op.f("fk_institutions_founder_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_institutions")),
        sa.UniqueConstraint("code", name=op.f("uq_institutions_code")),
        sa.UniqueConstraint(
            "founder_user_id",
            "idempotency_key",
            name=op.f("uq_institutions_founder_user_id_idempotency_key"),
        ),
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("likert5", "single", "multi", name="itemtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("scale_key", sa.Text(), nullable=False),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_items_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
        sa.UniqueConstraint(
            "assessment_id", "position", name=op.f("uq_items_assessment_id_position")
        ),
    )
    op.create_table(
        "occupation_ratings",
        sa.Column("occupation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "interest",
            sa.Enum(
                "realistic",
                "investigative",
                "artistic",
                "social",
                "enterprising",
                "conventional",
                name="interest",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rating", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["occupation_id"], ["occupations.id"], name=op.f("fk_occupation_ratings_occupation_id")
        ),
        sa.PrimaryKeyConstraint("occupation_id", "interest", name=op.f("pk_occupation_ratings")),
    )
    op.create_table(
        "recovery_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_recovery_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "code_hash", name=op.f("pk_recovery_codes")),
    )
    op.create_table(
        "scales",
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("min_score", sa.Integer(), nullable=False),
        sa.Column("max_score", sa.Integer(), nullable=False),
        sa.Column("recommendations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_scales_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("assessment_id", "key", name=op.f("pk_scales")),
    )
    op.create_table(
        "score_counts",
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("scale_key", sa.Text(), nullable=False),
        sa.Column("score", sa.Numeric(precision=10, scale=4), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_score_counts_assessment_id")
        ),
        sa.PrimaryKeyConstraint(
            "assessment_id", "scale_key", "score", name=op.f("pk_score_counts")
        ),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "staff_invited",
                "invitation_revoked",
                "role_changed",
                "scope_changed",
                "member_deactivated",
                "member_reactivated",
                "mfa_reset",
                "password_reset",
                "attempt_restarted",
                "price_changed",
                "payment_confirmed",
                "payment_refunded",
                "withdrawal_requested",
                "withdrawal_approved",
                "withdrawal_paid",
                "withdrawal_rejected",
                "results_exported",
                "ledger_exported",
                "settings_changed",
                "branding_changed",
                "institution_approved",
                "institution_suspended",
                "institution_reinstated",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_audit_entries_actor_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_audit_entries_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_actor_user_id"), "audit_entries", ["actor_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_institution_id_created_at_id"),
        "audit_entries",
        ["institution_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "class",
                "campus",
                "department",
                "other",
                name="groupkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("depth", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(parent_id IS NULL) = (depth = 1)", name=op.f("ck_groups_root_has_depth_one")
        ),
        sa.CheckConstraint("depth BETWEEN 1 AND 5", name=op.f("ck_groups_depth_in_range")),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_groups_institution_id")
        ),
        sa.ForeignKeyConstraint(["parent_id"], ["groups.id"], name=op.f("fk_groups_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(op.f("ix_groups_institution_id"), "groups", ["institution_id"], unique=False)
    op.create_index(op.f("ix_groups_parent_id"), "groups", ["parent_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "admin",
                "group_manager",
                "mentor",
                "candidate",
                "operator",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "deactivated",
                "anonymized",
                name="membershipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("full_name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role <> 'operator'", name=op.f("ck_memberships_role_is_not_operator")),
        sa.CheckConstraint(
            "status <> 'active' OR user_id IS NOT NULL", name=op.f("ck_memberships_active_has_user")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_memberships_institution_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "institution_id", "email", "role", name=op.f("uq_memberships_institution_id_email_role")
        ),
    )
    op.create_index(op.f("ix_memberships_email"), "memberships", ["email"], unique=False)
    op.create_index(
        op.f("ix_memberships_institution_id_role_full_name_id"),
        "memberships",
        ["institution_id", "role", "full_name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "report_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("sections", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_report_templates_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_templates")),
        sa.UniqueConstraint(
            "institution_id", "name", name=op.f("uq_report_templates_institution_id_name")
        ),
    )
    op.create_index(
        op.f("ix_report_templates_institution_id"),
        "report_templates",
        ["institution_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "pricing_model",
            sa.Enum(
                "per_test",
                "bulk",
                "subscription",
                name="pricingmodel",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("retail_price", sa.BigInteger(), nullable=False),
        sa.Column("seats_remaining", sa.Integer(), nullable=False),
        sa.Column("subscription_end", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "seats_remaining >= 0", name=op.f("ck_subscriptions_seats_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_subscriptions_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_subscriptions_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "institution_id",
            "assessment_id",
            name=op.f("uq_subscriptions_institution_id_assessment_id"),
        ),
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "mobile_money",
                "bank_transfer",
                "card",
                name="payoutmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("encrypted_destination", sa.Text(), nullable=True),
        sa.Column("destination_last_four", sa.String(length=4), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "approved",
                "paid",
                "rejected",
                name="withdrawalstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("transfer_reference", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'paid') = (transfer_reference IS NOT NULL)",
            name=op.f("ck_withdrawals_paid_has_reference"),
        ),
        sa.CheckConstraint(
            "(status = 'rejected') = (reason IS NOT NULL)",
            name=op.f("ck_withdrawals_rejected_has_reason"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_withdrawals_amount_is_positive")),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_withdrawals_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawals")),
    )
    op.create_index(
        op.f("ix_withdrawals_institution_id_created_at_id"),
        "withdrawals",
        ["institution_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_withdrawals_pending",
        "withdrawals",
        ["institution_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('requested', 'approved')"),
    )
    op.create_table(
        "assignment_drafts",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_assignment_drafts_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["memberships.id"], name=op.f("fk_assignment_drafts_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"],
            ["institutions.id"],
            name=op.f("fk_assignment_drafts_institution_id"),
        ),
        sa.PrimaryKeyConstraint("author_id", "idempotency_key", name=op.f("pk_assignment_drafts")),
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("subscription_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "payer",
            sa.Enum("institution", "candidate", name="payer", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "mode",
            sa.Enum("self_register", "manual", name="enrollmentmode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("join_code", sa.Text(), nullable=True),
        sa.Column("destination_group_id", sa.Uuid(), nullable=True),
        sa.Column("seat_limit", sa.Integer(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "opens_at < closes_at", name=op.f("ck_assignments_opens_before_closing")
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_assignments_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["destination_group_id"],
            ["groups.id"],
            name=op.f("fk_assignments_destination_group_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_assignments_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_assignments_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
        sa.UniqueConstraint(
            "institution_id",
            "idempotency_key",
            name=op.f("uq_assignments_institution_id_idempotency_key"),
        ),
        sa.UniqueConstraint("join_code", name=op.f("uq_assignments_join_code")),
    )
    op.create_index(op.f("ix_assignments_closes_at"), "assignments", ["closes_at"], unique=False)
    op.create_index(
        op.f("ix_assignments_destination_group_id"),
        "assignments",
        ["destination_group_id"],
        unique=False,
    )
    op.create_table(
        "career_choices",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column("occupation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("saved", "dismissed", name="careerchoicekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("chosen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["memberships.id"], name=op.f("fk_career_choices_candidate_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_career_choices_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["occupation_id"], ["occupations.id"], name=op.f("fk_career_choices_occupation_id")
        ),
        sa.PrimaryKeyConstraint("candidate_id", "occupation_id", name=op.f("pk_career_choices")),
    )
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "inactive",
                "active",
                "blocked",
                name="connectionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["memberships.id"], name=op.f("fk_connections_candidate_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_connections_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["memberships.id"], name=op.f("fk_connections_mentor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
        sa.UniqueConstraint(
            "mentor_id", "candidate_id", name=op.f("uq_connections_mentor_id_candidate_id")
        ),
    )
    op.create_index(
        op.f("ix_connections_candidate_id"), "connections", ["candidate_id"], unique=False
    )
    op.create_table(
        "group_candidates",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["candidate_id"],
            ["memberships.id"],
            name=op.f("fk_group_candidates_candidate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_candidates_group_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_group_candidates_institution_id")
        ),
        sa.PrimaryKeyConstraint("group_id", "candidate_id", name=op.f("pk_group_candidates")),
    )
    op.create_index(
        op.f("ix_group_candidates_candidate_id"), "group_candidates", ["candidate_id"], unique=False
    )
    op.create_table(
        "group_managers",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("manager_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_managers_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_group_managers_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["manager_id"],
            ["memberships.id"],
            name=op.f("fk_group_managers_manager_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("manager_id", "group_id", name=op.f("pk_group_managers")),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("is_awaiting_mfa", sa.Boolean(), nullable=False),
        sa.Column("is_mfa_verified", sa.Boolean(), nullable=False),
        sa.Column("encrypted_setup_secret", sa.Text(), nullable=True),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("idle_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_login_sessions_membership_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(
        op.f("ix_login_sessions_membership_id"), "login_sessions", ["membership_id"], unique=False
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "mailed_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "invitation",
                "email_confirmation",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_mailed_codes_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mailed_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mailed_codes")),
    )
    op.create_index(op.f("ix_mailed_codes_code_hash"), "mailed_codes", ["code_hash"], unique=False)
    op.create_index(
        op.f("ix_mailed_codes_membership_id"), "mailed_codes", ["membership_id"], unique=False
    )
    op.create_index(op.f("ix_mailed_codes_user_id"), "mailed_codes", ["user_id"], unique=False)
    op.create_table(
        "mentor_profiles",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("about", sa.Text(), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("interest_areas", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("mentee_limit", sa.Integer(), nullable=False),
        sa.Column("session_length_min", sa.Integer(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("windows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("blocked_dates", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_mentor_profiles_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["memberships.id"], name=op.f("fk_mentor_profiles_mentor_id")
        ),
        sa.PrimaryKeyConstraint("mentor_id", name=op.f("pk_mentor_profiles")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=True),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("is_for_operator", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invite",
                "reminder",
                "result",
                "late_submission",
                "payment",
                "payout",
                "mentoring",
                "support",
                "account",
                "email_confirmation",
                "password_reset",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("email", "push", name="notificationchannel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link_path", sa.Text(), nullable=True),
        sa.Column("calendar_file", sa.Text(), nullable=True),
        sa.Column("reminder_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "dropped",
                name="deliverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("deliver_after", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(membership_id IS NULL) <> (user_id IS NULL)",
            name=op.f("ck_notifications_one_recipient"),
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_notifications_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_notifications_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_membership_id_created_at"),
        "notifications",
        ["membership_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unsent",
        "notifications",
        ["status", sa.literal_column("(user_id IS NULL)"), "deliver_after"],
        unique=False,
        postgresql_where=sa.text("status <> 'sent'"),
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("user_id IS NOT NULL"),
    )
    op.create_index(
        "uq_notifications_daily_reminder",
        "notifications",
        ["membership_id", "reminder_date"],
        unique=True,
        postgresql_where=sa.text("reminder_date IS NOT NULL"),
    )
    op.create_table(
        "plan_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("occupation_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("due_on", sa.Date(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["memberships.id"], name=op.f("fk_plan_steps_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["memberships.id"], name=op.f("fk_plan_steps_candidate_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_plan_steps_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["occupation_id"], ["occupations.id"], name=op.f("fk_plan_steps_occupation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_steps")),
        sa.UniqueConstraint(
            "author_id",
            "candidate_id",
            "idempotency_key",
            name=op.f("uq_plan_steps_author_id_candidate_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_plan_steps_candidate_id"), "plan_steps", ["candidate_id"], unique=False
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("screenshot_jpeg", sa.LargeBinary(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="ticketstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_support_tickets_membership_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_support_tickets_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_support_tickets_status_updated_at_id"),
        "support_tickets",
        ["status", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "assignment_groups",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_assignment_groups_assignment_id")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_assignment_groups_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"],
            ["institutions.id"],
            name=op.f("fk_assignment_groups_institution_id"),
        ),
        sa.PrimaryKeyConstraint("assignment_id", "group_id", name=op.f("pk_assignment_groups")),
    )
    op.create_index(
        op.f("ix_assignment_groups_group_id"), "assignment_groups", ["group_id"], unique=False
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "invited",
                "paid",
                "started",
                "submitted",
                "scored",
                "expired",
                "cancelled",
                name="attemptstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("retail_price", sa.BigInteger(), nullable=True),
        sa.Column("wholesale_owed", sa.BigInteger(), nullable=False),
        sa.Column("holds_seat", sa.Boolean(), nullable=False),
        sa.Column("extra_time_min", sa.Integer(), nullable=False),
        sa.Column("answered_count", sa.Integer(), nullable=False),
        sa.Column("is_synced_late", sa.Boolean(), nullable=False),
        sa.Column("has_identical_answers", sa.Boolean(), nullable=False),
        sa.Column("total_score", sa.Numeric(precision=10, scale=4), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("restarted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_attempts_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["assignment_id"], ["assignments.id"], name=op.f("fk_attempts_assignment_id")
        ),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["memberships.id"], name=op.f("fk_attempts_candidate_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_attempts_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
        sa.UniqueConstraint(
            "assignment_id", "candidate_id", name=op.f("uq_attempts_assignment_id_candidate_id")
        ),
    )
    op.create_index(
        op.f("ix_attempts_assignment_id_created_at_id"),
        "attempts",
        ["assignment_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attempts_candidate_id_assessment_id"),
        "attempts",
        ["candidate_id", "assessment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attempts_state_institution_id_submitted_at_id"),
        "attempts",
        ["state", "institution_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "mentor_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("mentor_id", sa.Uuid(), nullable=False),
        sa.Column("candidate_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "accepted",
                "declined",
                "cancelled",
                "done",
                name="mentorsessionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("mentor_note", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("mentor_time_zone", sa.Text(), nullable=False),
        sa.Column("candidate_time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("mentor_id"), "="),
            (sa.literal_column("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("state = 'accepted'"),
            using="gist",
            name="ex_mentor_sessions_accepted_overlap",
        ),
        sa.CheckConstraint(
            "starts_at < ends_at", name=op.f("ck_mentor_sessions_starts_before_end")
        ),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["memberships.id"], name=op.f("fk_mentor_sessions_candidate_id")
        ),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_mentor_sessions_connection_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_mentor_sessions_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["mentor_id"], ["memberships.id"], name=op.f("fk_mentor_sessions_mentor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mentor_sessions")),
    )
    op.create_index(
        op.f("ix_mentor_sessions_candidate_id"), "mentor_sessions", ["candidate_id"], unique=False
    )
    op.create_index(
        op.f("ix_mentor_sessions_connection_id"), "mentor_sessions", ["connection_id"], unique=False
    )
    op.create_index(
        op.f("ix_mentor_sessions_mentor_id_state_starts_at"),
        "mentor_sessions",
        ["mentor_id", "state", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mentor_sessions_starts_at"),
        "mentor_sessions",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("state = 'requested'"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_messages_connection_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_messages_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["memberships.id"], name=op.f("fk_messages_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "connection_id", "position", name=op.f("uq_messages_connection_id_position")
        ),
        sa.UniqueConstraint(
            "connection_id",
            "sender_id",
            "idempotency_key",
            name=op.f("uq_messages_connection_id_sender_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_messages_connection_id"),
        "messages",
        ["connection_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_messages_sender_id_sent_at"), "messages", ["sender_id", "sent_at"], unique=False
    )
    op.create_table(
        "thread_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("was_connected", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "upheld",
                "restored",
                name="threadreportstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_thread_reports_connection_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_thread_reports_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["memberships.id"], name=op.f("fk_thread_reports_reporter_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_thread_reports")),
    )
    op.create_index(
        "uq_thread_reports_unresolved",
        "thread_reports",
        ["connection_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'restored'"),
    )
    op.create_table(
        "ticket_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_from_operator", sa.Boolean(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_tickets.id"],
            name=op.f("fk_ticket_messages_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_messages")),
        sa.UniqueConstraint(
            "ticket_id", "position", name=op.f("uq_ticket_messages_ticket_id_position")
        ),
    )
    op.create_table(
        "answers",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("option_indexes", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("was_answered", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_answers_attempt_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_answers_institution_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_answers_item_id")),
        sa.PrimaryKeyConstraint("attempt_id", "item_id", name=op.f("pk_answers")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "attempt", "seats", "year", name="paymentpurpose", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("subscription_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("payer_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("wholesale_amount", sa.BigInteger(), nullable=False),
        sa.Column("platform_fee", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("seat_count", sa.Integer(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.Column("period_end", sa.Date(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "mobile_money",
                "card",
                "bank_transfer",
                "store",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status IN ('succeeded', 'refunded')) = (paid_at IS NOT NULL)",
            name=op.f("ck_payments_paid_has_time"),
        ),
        sa.CheckConstraint("amount >= 0", name=op.f("ck_payments_amount_not_negative")),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_payments_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_payments_attempt_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_payments_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["payer_id"], ["memberships.id"], name=op.f("fk_payments_payer_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_payments_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("reference", name=op.f("uq_payments_reference")),
    )
    op.create_index(op.f("ix_payments_attempt_id"), "payments", ["attempt_id"], unique=False)
    op.create_index(
        op.f("ix_payments_created_at_id"), "payments", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_institution_id_created_at_id"),
        "payments",
        ["institution_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_payments_paid_at"), "payments", ["paid_at"], unique=False)
    op.create_index(op.f("ix_payments_payer_id"), "payments", ["payer_id"], unique=False)
    op.create_index(
        op.f("ix_payments_status_created_at_id"),
        "payments",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_payments_open_per_attempt",
        "payments",
        ["attempt_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'succeeded')"),
    )
    op.create_index(
        "uq_payments_pending_purchase",
        "payments",
        ["subscription_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending' AND purpose <> 'attempt'"),
    )
    op.create_table(
        "reminded_attempts",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_reminded_attempts_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"],
            ["institutions.id"],
            name=op.f("fk_reminded_attempts_institution_id"),
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_reminded_attempts_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", "attempt_id", name=op.f("pk_reminded_attempts")),
    )
    op.create_index(
        op.f("ix_reminded_attempts_attempt_id"), "reminded_attempts", ["attempt_id"], unique=False
    )
    op.create_table(
        "scale_scores",
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("scale_key", sa.Text(), nullable=False),
        sa.Column("score", sa.Numeric(precision=10, scale=4), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_scale_scores_attempt_id")
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_scale_scores_institution_id")
        ),
        sa.PrimaryKeyConstraint("attempt_id", "scale_key", name=op.f("pk_scale_scores")),
    )
    op.create_table(
        "incoming_transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_key", sa.Text(), nullable=False),
        sa.Column("statement_key", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "applied",
                "to_return",
                "returned",
                "dismissed",
                name="transferstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "return_reason",
            sa.Enum(
                "paid_twice",
                "wrong_amount",
                "not_payable",
                name="returnreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("return_reference", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'applied') = (return_reason IS NULL)",
            name=op.f("ck_incoming_transfers_return_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"],
            ["institutions.id"],
            name=op.f("fk_incoming_transfers_institution_id"),
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_incoming_transfers_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incoming_transfers")),
    )
    op.create_index(
        op.f("ix_incoming_transfers_payment_id"), "incoming_transfers", ["payment_id"], unique=False
    )
    op.create_index(
        op.f("ix_incoming_transfers_status_created_at_id"),
        "incoming_transfers",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_incoming_transfers_transaction_key"),
        "incoming_transfers",
        ["transaction_key"],
        unique=False,
    )
    op.create_index(
        "uq_incoming_transfers_applied",
        "incoming_transfers",
        ["payment_id"],
        unique=True,
        postgresql_where=sa.text("status = 'applied'"),
    )
    op.create_index(
        "uq_incoming_transfers_transaction_key",
        "incoming_transfers",
        ["transaction_key"],
        unique=True,
        postgresql_where=sa.text("status <> 'dismissed'"),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sale",
                "platform_fee",
                "withdrawal",
                "refund",
                name="ledgerentrytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("balance_after", sa.BigInteger(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("withdrawal_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(payment_id, withdrawal_id) = 1",
            name=op.f("ck_ledger_entries_has_one_cause"),
        ),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_ledger_entries_institution_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_ledger_entries_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["withdrawal_id"], ["withdrawals.id"], name=op.f("fk_ledger_entries_withdrawal_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint(
            "institution_id",
            "sequence_number",
            name=op.f("uq_ledger_entries_institution_id_sequence_number"),
        ),
        sa.UniqueConstraint("payment_id", "type", name=op.f("uq_ledger_entries_payment_id_type")),
    )
    op.create_index(
        op.f("ix_ledger_entries_institution_id_created_at"),
        "ledger_entries",
        ["institution_id", "created_at"],
        unique=False,
    )
