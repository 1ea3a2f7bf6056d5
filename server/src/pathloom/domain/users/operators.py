from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.users.models import User
from pathloom.domain.users.passwords import hash_password
from pathloom.domain.users.schemas import NewAccount
from pathloom.domain.users.service import create_confirmed_user


async def create_operator(
    db_session: AsyncSession, *, email: str, full_name: str, password: str, current_time: datetime
) -> User:
    """Raise pydantic's ValidationError for an invalid value, or ConflictError for a used email."""
    account = NewAccount(email=email, full_name=full_name, password=password)
    user = await create_confirmed_user(
        db_session,
        email=account.email,
        full_name=account.full_name,
        password_hash=await hash_password(account.password),
        current_time=current_time,
    )
    user.is_operator = True
    return user
