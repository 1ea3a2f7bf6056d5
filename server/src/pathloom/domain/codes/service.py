import hmac
import re
import secrets
import string
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.encryption import hash_code
from pathloom.core.settings import Settings
from pathloom.domain.codes.models import CodePurpose, MailedCode

# Omits 0, O, 1, I and L, which people confuse when they copy a code.
READABLE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITATION_CODE_LENGTH = 10
INVITATION_LIFETIME = timedelta(days=14)
ACCOUNT_CODE_LENGTH = 6
ACCOUNT_CODE_LIFETIME = timedelta(minutes=30)
MAX_ACCOUNT_CODE_FAILURE_COUNT = 5


def generate_code(length: int, alphabet: str = READABLE_ALPHABET) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    """Drop the case, spaces and hyphens of `typed_code`."""
    return re.sub(r"[\s-]", "", typed_code).upper()


async def issue_code(
    db_session: AsyncSession,
    settings: Settings,
    purpose: CodePurpose,
    *,
    user_id: UUID | None,
    membership_id: UUID | None,
    current_time: datetime,
) -> str:
    """Store the hash of a new code and return the code. Called by the delivery job."""
    if purpose is CodePurpose.INVITATION:
        code, lifetime = generate_code(INVITATION_CODE_LENGTH), INVITATION_LIFETIME
    else:
        code, lifetime = generate_code(ACCOUNT_CODE_LENGTH, string.digits), ACCOUNT_CODE_LIFETIME
    db_session.add(
        MailedCode(
            purpose=purpose,
            user_id=user_id,
            membership_id=membership_id,
            code_hash=hash_code(settings, code),
            expires_at=current_time + lifetime,
        )
    )
    await db_session.flush()
    return code


async def consume_account_code(
    db_session: AsyncSession,
    settings: Settings,
    purpose: CodePurpose,
    user_id: UUID,
    code: str,
    current_time: datetime,
) -> bool:
    """Accept any current code of the user, because mails can arrive out of order.

    A match deletes all of them, and a mismatch counts against all of them.
    """
    is_own_code = (MailedCode.user_id == user_id) & (MailedCode.purpose == purpose)
    result = await db_session.scalars(
        select(MailedCode)
        .where(
            is_own_code,
            MailedCode.expires_at > current_time,
            MailedCode.failure_count < MAX_ACCOUNT_CODE_FAILURE_COUNT,
        )
        .with_for_update()
    )
    current_codes = result.all()
    code_hash = hash_code(settings, normalize_code(code))
    if any(hmac.compare_digest(row.code_hash, code_hash) for row in current_codes):
        await db_session.execute(delete(MailedCode).where(is_own_code))
        return True
    for row in current_codes:
        row.failure_count += 1
    return False


async def revoke_invitation_codes(db_session: AsyncSession, membership_id: UUID) -> None:
    await db_session.execute(delete(MailedCode).where(MailedCode.membership_id == membership_id))
