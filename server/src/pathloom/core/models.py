import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# Enums are stored as their values in text columns, so a new member needs no migration.
ENUM_COLUMN_TYPE = Enum(
    enum.StrEnum,
    native_enum=False,
    length=40,
    values_callable=lambda members: [member.value for member in members],
)

# Sorts "Élodie" beside "Elias", whatever the locale of the database is.
SORTABLE_TEXT = Text(collation="und-x-icu")


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: ENUM_COLUMN_TYPE,
        },
    )


class IdMixin:
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class TenantMixin:
    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"), sort_order=-1)
