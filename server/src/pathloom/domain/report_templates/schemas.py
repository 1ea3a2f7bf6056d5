from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from pathloom.core.schemas import Name, Schema
from pathloom.domain.report_templates.models import ReportSection


class ReportTemplateInput(Schema):
    name: Name
    sections: Annotated[list[ReportSection], Field(min_length=1, max_length=len(ReportSection))]
    is_default: bool = False

    @field_validator("sections")
    @classmethod
    def reject_duplicates(cls, sections: list[ReportSection]) -> list[ReportSection]:
        if len(set(sections)) < len(sections):
            raise ValueError("sections must not repeat")
        return sections


class ReportTemplateDetail(Schema):
    id: UUID | None
    """None for the standard template, which is built in."""
    name: str
    sections: list[ReportSection]
    is_default: bool
