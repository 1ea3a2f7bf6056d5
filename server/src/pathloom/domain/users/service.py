from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import ConflictError
from pathloom.domain.users.models import User


async def find_user(db_session: AsyncSession, email: str) -> User | None:
    return (await db_session.scalars(select(User).where(User.email == email))).one_or_none()


async def find_confirmed_user(db_session: AsyncSession, email: str) -> User | None:
    user = await find_user(db_session, email)
    return user if user and user.email_confirmed_at else None


async def lock_user(db_session: AsyncSession, user_id: UUID) -> User:
    """Reload the user FOR NO KEY UPDATE, which serializes the changes of their credentials."""
    return await db_session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def upsert_unconfirmed_user(
    db_session: AsyncSession, *, email: str, full_name: str, current_time: datetime
) -> User | None:
    """Return None if `email` belongs to a confirmed user, who stays unchanged."""
    values = {"full_name": full_name, "created_at": current_time}
    users = await db_session.scalars(
        insert(User)
        .values(email=email, **values)
        .on_conflict_do_update(
            index_elements=[User.email], set_=values, where=User.email_confirmed_at.is_(None)
        )
        .returning(User),
        execution_options={"populate_existing": True},
    )
    return users.one_or_none()


async def create_confirmed_user(
    db_session: AsyncSession,
    *,
    email: str,
    full_name: str,
    password_hash: str,
    current_time: datetime,
) -> User:
    """Create the account of someone who has proved `email`, replacing an unconfirmed one."""
    user = await upsert_unconfirmed_user(
        db_session, email=email, full_name=full_name, current_time=current_time
    )
    if user is None:
        raise ConflictError("email already belongs to an account")
    user.password_hash = password_hash
    user.email_confirmed_at = current_time
    return user
