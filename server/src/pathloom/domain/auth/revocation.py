from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.queries import match_any
from pathloom.domain.auth.models import LoginSession


async def end_login_sessions(
    db_session: AsyncSession,
    *,
    user_id: UUID | None = None,
    membership_ids: Collection[UUID] = (),
    except_id: UUID | None = None,
) -> None:
    """End the login sessions of `user_id` and those of `membership_ids`, but not `except_id`."""
    is_of_membership = match_any(LoginSession.membership_id, membership_ids)
    await db_session.execute(
        delete(LoginSession).where(
            (LoginSession.user_id == user_id) | is_of_membership,
            LoginSession.id.is_distinct_from(except_id),
        )
    )
