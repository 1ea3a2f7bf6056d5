from datetime import datetime
from uuid import UUID

from pathloom.core.schemas import OptionalLongText, Schema
from pathloom.domain.connections.schemas import MentoringParticipant
from pathloom.domain.thread_reports.models import ThreadReportStatus


class NewThreadReport(Schema):
    reason: OptionalLongText = ""


class ThreadReportDetail(Schema):
    id: UUID
    mentor: MentoringParticipant
    candidate: MentoringParticipant
    reporter_id: UUID
    reason: str
    status: ThreadReportStatus
    created_at: datetime
