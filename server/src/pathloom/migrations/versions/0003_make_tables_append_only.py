"""Make tables append-only"""

from alembic import op

revision = "0003"
down_revision = "0002"

APPEND_ONLY_TABLES = ("audit_entries", "ledger_entries")


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
        END $$
        """
    )
    for table_name in APPEND_ONLY_TABLES:
        op.execute(
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON {table_name} "
            "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
        )
