from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.encryption import hash_code
from pathloom.core.settings import Settings
from pathloom.domain.auth.models import RecoveryCode
from pathloom.domain.codes.service import generate_code, normalize_code

RECOVERY_CODE_COUNT = 10
GROUP_LENGTH = 5


def issue_recovery_codes(db_session: AsyncSession, settings: Settings, user_id: UUID) -> list[str]:
    codes = [
        f"{generate_code(GROUP_LENGTH)}-{generate_code(GROUP_LENGTH)}"
        for _ in range(RECOVERY_CODE_COUNT)
    ]
    db_session.add_all(
        RecoveryCode(user_id=user_id, code_hash=hash_code(settings, normalize_code(code)))
        for code in codes
    )
    return codes


async def is_recovery_code(
    db_session: AsyncSession, settings: Settings, user_id: UUID, code: str
) -> bool:
    code_hash = hash_code(settings, normalize_code(code))
    return await db_session.get(RecoveryCode, (user_id, code_hash)) is not None
