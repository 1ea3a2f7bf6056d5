from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.principals import SELECT_LIVE_SESSIONS
from pathloom.domain.auth.schemas import SignedInDevice
from pathloom.domain.institutions.models import Institution


async def list_devices(
    db_session: AsyncSession,
    principal: UserPrincipal,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[SignedInDevice]:
    statement = SELECT_LIVE_SESSIONS.add_columns(
        LoginSession.device_name,
        Institution.name.label("institution_name"),
        func.coalesce(LoginSession.last_active_at, LoginSession.created_at).label("last_active_at"),
        (LoginSession.id == principal.login_session_id).label("is_current"),
    ).where(LoginSession.user_id == principal.user_id, ~LoginSession.is_awaiting_mfa)
    return await fetch_page(
        db_session,
        statement.params(current_time=current_time),
        page_request,
        sort_columns=[LoginSession.created_at, LoginSession.id],
        is_descending=True,
        build_item=SignedInDevice.model_validate,
    )


async def sign_out_device(
    db_session: AsyncSession, principal: UserPrincipal, device_id: UUID
) -> None:
    deleted_id = await db_session.scalar(
        delete(LoginSession)
        .where(LoginSession.id == device_id, LoginSession.user_id == principal.user_id)
        .returning(LoginSession.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"device {device_id} does not exist")
