"""Combine foreign keys"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    combine_attempt_keys()
    combine_group_candidate_keys()


def combine_attempt_keys() -> None:
    op.create_unique_constraint(
        op.f("uq_assignments_id_institution_id_assessment_id"),
        "assignments",
        ["id", "institution_id", "assessment_id"],
    )
    op.create_foreign_key(
        op.f("fk_attempts_assignment_id_institution_id_assessment_id"),
        "attempts",
        "assignments",
        ["assignment_id", "institution_id", "assessment_id"],
        ["id", "institution_id", "assessment_id"],
    )
    for column_name in ("assignment_id", "institution_id", "assessment_id"):
        op.drop_constraint(op.f(f"fk_attempts_{column_name}"), "attempts")


def combine_group_candidate_keys() -> None:
    op.create_unique_constraint(
        op.f("uq_groups_institution_id_id"), "groups", ["institution_id", "id"]
    )
    op.drop_index(op.f("ix_groups_institution_id"))
    op.create_foreign_key(
        op.f("fk_group_candidates_group_id_institution_id"),
        "group_candidates",
        "groups",
        ["group_id", "institution_id"],
        ["id", "institution_id"],
    )
    for column_name in ("group_id", "institution_id"):
        op.drop_constraint(op.f(f"fk_group_candidates_{column_name}"), "group_candidates")
