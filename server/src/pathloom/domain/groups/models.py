from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Text,
    UniqueConstraint,
    type_coerce,
)
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import SORTABLE_TEXT, Base, IdMixin, TenantMixin

MAX_GROUP_DEPTH = 5


class GroupKind(StrEnum):
    CLASS = "class"
    CAMPUS = "campus"
    DEPARTMENT = "department"
    OTHER = "other"


class Group(IdMixin, TenantMixin, Base):
    __tablename__ = "groups"
    __table_args__ = (
        CheckConstraint(f"depth BETWEEN 1 AND {MAX_GROUP_DEPTH}", name="depth_in_range"),
        CheckConstraint("(parent_id IS NULL) = (depth = 1)", name="root_has_depth_one"),
        UniqueConstraint("institution_id", "id"),
    )

    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id"), index=True)
    name: Mapped[str] = mapped_column(SORTABLE_TEXT)
    kind: Mapped[GroupKind]
    depth: Mapped[int]


# Pads each number to six digits, so that "Class 2" sorts before "Class 10".
NATURAL_NAME_ORDER = type_coerce(
    Group.name.regexp_replace(r"\d+", r"00000\&", flags="g").regexp_replace(
        r"0*(\d{6,})", r"\1", flags="g"
    ),
    Text,
)


class GroupCandidate(TenantMixin, Base):
    __tablename__ = "group_candidates"
    __table_args__ = (
        # One key for both columns keeps them consistent, and a bulk insert checks it once.
        ForeignKeyConstraint(
            ["group_id", "institution_id"], ["groups.id", "groups.institution_id"]
        ),
    )

    institution_id: Mapped[UUID] = mapped_column(sort_order=-1)
    group_id: Mapped[UUID] = mapped_column(primary_key=True)
    candidate_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class GroupManager(TenantMixin, Base):
    """One root of a group manager's scope."""

    __tablename__ = "group_managers"

    manager_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
