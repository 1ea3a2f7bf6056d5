"""Joining with an invitation code while signed out. The code proves the invited address."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError, InvalidInputError
from pathloom.core.settings import Settings
from pathloom.domain.auth.credentials import check_password, hash_new_password
from pathloom.domain.auth.login import start_login_session
from pathloom.domain.auth.schemas import LoginResult
from pathloom.domain.codes.errors import UnknownCodeError
from pathloom.domain.invitations.admission import accept_invitation
from pathloom.domain.invitations.queries import find_invitation_by_code_across_tenants
from pathloom.domain.invitations.schemas import InvitationRedemption
from pathloom.domain.memberships.models import Membership
from pathloom.domain.throttles.limits import WRONG_GUESSES_PER_IP_ADDRESS
from pathloom.domain.throttles.service import record_hit, require_below_limit
from pathloom.domain.users.models import User
from pathloom.domain.users.passwords import MIN_PASSWORD_LENGTH
from pathloom.domain.users.service import create_confirmed_user, find_confirmed_user


async def redeem_invitation(
    db_session: AsyncSession,
    settings: Settings,
    request: InvitationRedemption,
    ip_address: str,
    current_time: datetime,
) -> LoginResult | DomainError:
    limit = WRONG_GUESSES_PER_IP_ADDRESS
    await require_below_limit(db_session, settings, limit, ip_address, current_time)
    invitation = await find_invitation_by_code_across_tenants(
        db_session, settings, request.code, current_time
    )
    if invitation is None:
        await record_hit(db_session, settings, limit, ip_address, current_time)
        return UnknownCodeError("code is not an open invitation")
    user = await _authenticate_invitee(
        db_session, settings, invitation, request, ip_address, current_time
    )
    if isinstance(user, DomainError):
        return user
    membership = await accept_invitation(db_session, user.id, invitation.id)
    return await start_login_session(
        db_session, settings, user, membership, current_time, device_name=request.device_name
    )


async def _authenticate_invitee(
    db_session: AsyncSession,
    settings: Settings,
    invitation: Membership,
    request: InvitationRedemption,
    ip_address: str,
    current_time: datetime,
) -> User | DomainError:
    """Check the password of the invited address's account, or create that account."""
    if await find_confirmed_user(db_session, invitation.email):
        return await check_password(
            db_session,
            settings,
            email=invitation.email,
            password=request.password,
            ip_address=ip_address,
            current_time=current_time,
        )
    if len(request.password) < MIN_PASSWORD_LENGTH:
        raise InvalidInputError(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    password_hash = await hash_new_password(
        db_session, settings, request.password, ip_address, current_time
    )
    return await create_confirmed_user(
        db_session,
        email=invitation.email,
        full_name=request.full_name or invitation.full_name,
        password_hash=password_hash,
        current_time=current_time,
    )
