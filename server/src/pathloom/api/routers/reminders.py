from fastapi import APIRouter

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import AdminOrManager, Candidate
from pathloom.domain.reminders import local_schedule, service
from pathloom.domain.reminders.schemas import LocalReminder, ReminderOutcome, ReminderRequest

router = APIRouter(prefix="/reminders")


@router.post("")
async def send_reminders(
    db_session: DbSession,
    principal: AdminOrManager,
    body: ReminderRequest,
    current_time: CurrentTime,
) -> ReminderOutcome:
    return await service.send_reminders(db_session, principal, body, current_time)


@router.get("")
async def list_local_reminders(
    db_session: DbSession, principal: Candidate, current_time: CurrentTime
) -> list[LocalReminder]:
    return await local_schedule.list_local_reminders(db_session, principal, current_time)
