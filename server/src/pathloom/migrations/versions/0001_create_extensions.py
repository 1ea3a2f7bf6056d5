"""Create extensions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Lets an exclusion constraint combine a mentor's ID with a time range.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
