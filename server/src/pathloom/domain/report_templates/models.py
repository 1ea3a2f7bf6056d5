from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint, column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pathloom.core.models import SORTABLE_TEXT, Base, IdMixin, TenantMixin


class ReportSection(StrEnum):
    """Declared in the order of the standard template."""

    CHART = "chart"
    SUMMARY = "summary"
    BENCHMARK = "benchmark"
    SCALE_SCORES = "scale_scores"
    RECOMMENDATIONS = "recommendations"


class ReportTemplate(IdMixin, TenantMixin, Base):
    __tablename__ = "report_templates"
    __table_args__ = (
        UniqueConstraint("institution_id", "name"),
        Index(None, "institution_id", unique=True, postgresql_where=column("is_default")),
    )

    name: Mapped[str] = mapped_column(SORTABLE_TEXT)
    sections: Mapped[list[ReportSection]] = mapped_column(JSONB)
    is_default: Mapped[bool]
