"""Identifies a typed code, so that the app needs only one field for every kind."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.settings import Settings
from pathloom.domain.assignments.join_codes import find_assignment_by_join_code_across_tenants
from pathloom.domain.code_lookup.schemas import (
    AssignmentCodeMatch,
    CodeMatch,
    InstitutionCodeMatch,
    InvitationCodeMatch,
)
from pathloom.domain.codes.errors import UnknownCodeError
from pathloom.domain.codes.service import normalize_code
from pathloom.domain.enrollment.attempt_creation import require_open_enrollment
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.schemas import Branding
from pathloom.domain.institutions.service import find_active_institution_by_code
from pathloom.domain.invitations.queries import find_invitation_by_code_across_tenants
from pathloom.domain.throttles.limits import WRONG_GUESSES_PER_IP_ADDRESS
from pathloom.domain.throttles.service import record_hit, require_below_limit
from pathloom.domain.users.service import find_confirmed_user


async def look_up_code_across_tenants(
    db_session: AsyncSession, settings: Settings, code: str, ip_address: str, current_time: datetime
) -> CodeMatch | UnknownCodeError:
    limit = WRONG_GUESSES_PER_IP_ADDRESS
    await require_below_limit(db_session, settings, limit, ip_address, current_time)
    code_match = (
        await _match_invitation(db_session, settings, code, current_time)
        or await _match_assignment(db_session, code, current_time)
        or await _match_institution(db_session, code)
    )
    if code_match is None:
        await record_hit(db_session, settings, limit, ip_address, current_time)
        return UnknownCodeError("code matches no invitation, assignment or institution")
    return code_match


async def _match_invitation(
    db_session: AsyncSession, settings: Settings, code: str, current_time: datetime
) -> InvitationCodeMatch | None:
    invitation = await find_invitation_by_code_across_tenants(
        db_session, settings, code, current_time
    )
    if invitation is None:
        return None
    institution = await db_session.get_one(Institution, invitation.institution_id)
    return InvitationCodeMatch(
        kind="invitation",
        institution=Branding.model_validate(institution),
        membership_id=invitation.id,
        role=invitation.role,
        email=invitation.email,
        full_name=invitation.full_name,
        has_account=await find_confirmed_user(db_session, invitation.email) is not None,
    )


async def _match_assignment(
    db_session: AsyncSession, code: str, current_time: datetime
) -> AssignmentCodeMatch | None:
    join_code = normalize_code(code)
    assignment = await find_assignment_by_join_code_across_tenants(db_session, join_code)
    if assignment is None:
        return None
    require_open_enrollment(assignment, current_time)
    institution = await db_session.get_one(Institution, assignment.institution_id)
    return AssignmentCodeMatch(
        kind="assignment", institution=Branding.model_validate(institution), join_code=join_code
    )


async def _match_institution(db_session: AsyncSession, code: str) -> InstitutionCodeMatch | None:
    institution = await find_active_institution_by_code(db_session, code)
    if institution is None:
        return None
    return InstitutionCodeMatch(
        kind="institution",
        institution=Branding.model_validate(institution),
        allows_self_registration=institution.allows_self_registration,
    )
