"""The password arrives with the mailed code, so registering another's address gains nothing."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import DomainError
from pathloom.core.settings import Settings
from pathloom.domain.auth import code_mails
from pathloom.domain.auth.credentials import hash_new_password
from pathloom.domain.auth.login import start_login_session
from pathloom.domain.auth.schemas import LoginResult
from pathloom.domain.codes.models import CodePurpose
from pathloom.domain.notifications.models import NotificationKind
from pathloom.domain.notifications.service import NotificationContent
from pathloom.domain.registration.schemas import RegistrationConfirmation, RegistrationRequest
from pathloom.domain.users.service import create_confirmed_user, find_user, upsert_unconfirmed_user

CONFIRMATION_MAIL = NotificationContent(
    NotificationKind.EMAIL_CONFIRMATION,
    "Confirm your email",
    "Enter this code in the app within 30 minutes to create your account. If you did not ask for "
    "it, you can ignore this mail.",
)
EXISTING_ACCOUNT_MAIL = NotificationContent(
    NotificationKind.ACCOUNT,
    "You already have an account",
    "Someone tried to create an account with this address. If that was you, sign in instead, or "
    "choose “Forgot password?” on the sign-in screen. Your account has not changed.",
)


async def start_registration(
    db_session: AsyncSession,
    settings: Settings,
    request: RegistrationRequest,
    ip_address: str,
    current_time: datetime,
) -> None:
    await code_mails.count_code_mail_request(
        db_session, settings, request.email, ip_address, current_time
    )
    new_user = await upsert_unconfirmed_user(
        db_session, email=request.email, full_name=request.full_name, current_time=current_time
    )
    if recipient := await find_user(db_session, request.email):
        content = CONFIRMATION_MAIL if new_user else EXISTING_ACCOUNT_MAIL
        await code_mails.send_account_mail(
            db_session, recipient.id, content, request.institution_code, current_time
        )


async def confirm_registration(
    db_session: AsyncSession,
    settings: Settings,
    request: RegistrationConfirmation,
    ip_address: str,
    current_time: datetime,
) -> LoginResult | DomainError:
    password_hash = await hash_new_password(
        db_session, settings, request.password, ip_address, current_time
    )
    result = await code_mails.redeem_mailed_code(
        db_session,
        settings,
        CodePurpose.EMAIL_CONFIRMATION,
        email=request.email,
        code=request.code,
        ip_address=ip_address,
        current_time=current_time,
    )
    if isinstance(result, DomainError):
        return result
    user = await create_confirmed_user(
        db_session,
        email=request.email,
        full_name=request.full_name,
        password_hash=password_hash,
        current_time=current_time,
    )
    user.is_founder = request.is_founder
    return await start_login_session(
        db_session, settings, user, None, current_time, device_name=request.device_name
    )
