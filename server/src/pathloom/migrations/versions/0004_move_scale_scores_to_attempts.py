"""Move scale scores to attempts"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "attempts",
        sa.Column("scale_scores", sa.ARRAY(sa.Numeric(10, 4)), server_default="{}", nullable=False),
    )
    op.execute(
        """
        UPDATE attempts SET scale_scores = ARRAY(
            SELECT scores.score
            FROM scale_scores AS scores JOIN scales ON scales.key = scores.scale_key
            WHERE scores.attempt_id = attempts.id AND scales.assessment_id = attempts.assessment_id
            ORDER BY scales.position
        )
        WHERE id IN (SELECT attempt_id FROM scale_scores)
        """
    )
    op.drop_table("scale_scores")
