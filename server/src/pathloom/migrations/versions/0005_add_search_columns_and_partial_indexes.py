"""Add search columns and partial indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

FOLDED_COLUMNS = (
    ("memberships", "folded_name", "full_name"),
    ("memberships", "folded_email", "email"),
    ("payments", "folded_references", "reference || ' ' || coalesce(external_ref, '')"),
)


def upgrade() -> None:
    for table_name, column_name, source in FOLDED_COLUMNS:
        folded_text = f"regexp_replace(normalize(lower({source}), NFD), '[\u0300-\u036f]', '', 'g')"
        op.add_column(
            table_name,
            sa.Column(
                column_name, sa.Text(), sa.Computed(folded_text, persisted=True), nullable=False
            ),
        )
    op.create_index(
        "ix_attempts_flagged",
        "attempts",
        ["institution_id"],
        postgresql_where=sa.text("has_identical_answers"),
    )
    op.create_index(
        "ix_users_pending_deletion",
        "users",
        ["deletion_requested_at"],
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND anonymized_at IS NULL"),
    )
