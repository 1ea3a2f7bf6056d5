from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.core.text_search import build_word_patterns, fold_text
from pathloom.domain.access.principal import Principal, UserPrincipal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.payments.models import Payment, PaymentPurpose, PaymentStatus
from pathloom.domain.payments.schemas import PaymentFilter, PaymentRecord, PaymentView


def build_visibility_filter(principal: UserPrincipal) -> ColumnElement[bool]:
    """An operator sees every tenant's payments, an admin their own tenant's, others their own."""
    if not isinstance(principal, Principal):
        return true() if principal.role is Role.OPERATOR else ~true()
    if principal.role is Role.ADMIN:
        return Payment.institution_id == principal.institution_id
    return Payment.payer_id == principal.membership_id


def build_payable_filter(current_time: datetime) -> ColumnElement[bool]:
    """Check payments one by one, as a page does. A total is faster with `select_payable`."""
    # With EXISTS, PostgreSQL reads every unpaid attempt of the platform to check one page.
    has_unpaid_attempt = (
        select(_build_unpaid_filter(current_time))
        .where(Attempt.id == Payment.attempt_id, Assignment.id == Attempt.assignment_id)
        .scalar_subquery()
    )
    return _combine_payable_filter(has_unpaid_attempt.is_(True))


def select_payable(total: ColumnElement[int], current_time: datetime) -> Select[int]:
    """Select the aggregate `total` over the payments that can still be paid."""
    return (
        select(total)
        .outerjoin_from(Payment, Attempt, Attempt.id == Payment.attempt_id)
        .outerjoin(Assignment, Assignment.id == Attempt.assignment_id)
        .where(_combine_payable_filter(_build_unpaid_filter(current_time)))
    )


def _build_unpaid_filter(current_time: datetime) -> ColumnElement[bool]:
    return (Attempt.state == AttemptState.INVITED) & (Assignment.closes_at > current_time)


def _combine_payable_filter(has_unpaid_attempt: ColumnElement[bool]) -> ColumnElement[bool]:
    return (Payment.status == PaymentStatus.PENDING) & (
        (Payment.purpose != PaymentPurpose.ATTEMPT) | has_unpaid_attempt
    )


async def lock_payment(
    db_session: AsyncSession, principal: UserPrincipal, payment_id: UUID
) -> Payment:
    """Lock the payment's institution, which orders all changes to its money, then read it."""
    institution_id = await db_session.scalar(
        select(Payment.institution_id).where(
            Payment.id == payment_id, build_visibility_filter(principal)
        )
    )
    if institution_id is None:
        raise NotFoundError(f"payment {payment_id} does not exist")
    await lock_institution(db_session, institution_id)
    return await db_session.get_one(Payment, payment_id, populate_existing=True)


async def get_payment(
    db_session: AsyncSession, principal: UserPrincipal, payment_id: UUID, current_time: datetime
) -> PaymentView:
    statement = _select_payments(principal, current_time).where(Payment.id == payment_id)
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"payment {payment_id} does not exist")
    return _build_payment_view(row)


async def list_payments(
    db_session: AsyncSession,
    principal: UserPrincipal,
    payment_filter: PaymentFilter,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[PaymentView]:
    statement = _select_payments(principal, current_time)
    if payment_filter.status is PaymentStatus.PENDING:
        statement = statement.where(build_payable_filter(current_time))
    elif payment_filter.status:
        statement = statement.where(Payment.status == payment_filter.status)
    if payment_filter.payer:
        is_sale = Payment.purpose == PaymentPurpose.ATTEMPT
        statement = statement.where(is_sale if payment_filter.payer == "candidate" else ~is_sale)
    for pattern in build_word_patterns(payment_filter.search):
        statement = statement.where(_build_word_filter(principal, pattern))
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[Payment.created_at, Payment.id],
        is_descending=True,
        build_item=_build_payment_view,
    )


def _build_word_filter(
    principal: UserPrincipal, pattern: ColumnElement[str]
) -> ColumnElement[bool]:
    """Match a reference, the payer or the institution, without joining them to every payment."""
    payer_ids = select(Membership.id).where(Membership.folded_name.like(pattern))
    institution_ids = select(Institution.id).where(fold_text(Institution.name).like(pattern))
    if isinstance(principal, Principal):
        payer_ids = payer_ids.where(Membership.institution_id == principal.institution_id)
        institution_ids = institution_ids.where(Institution.id == principal.institution_id)
    return or_(
        Payment.folded_references.like(pattern),
        Payment.payer_id.in_(payer_ids.correlate(None)),
        Payment.institution_id.in_(institution_ids.correlate(None)),
    )


def _select_payments(principal: UserPrincipal, current_time: datetime) -> AnySelect:
    return (
        select(
            Payment,
            Assessment.title,
            Institution.name,
            Membership.full_name,
            build_payable_filter(current_time).label("is_payable"),
        )
        .join(Assessment, Assessment.id == Payment.assessment_id)
        .join(Institution, Institution.id == Payment.institution_id)
        .outerjoin(Membership, Membership.id == Payment.payer_id)
        .where(build_visibility_filter(principal))
    )


def _build_payment_view(row: AnyRow) -> PaymentView:
    return PaymentView(
        **dict(PaymentRecord.model_validate(row.Payment)),
        assessment_title=row.title,
        institution_name=row.name,
        payer_name=row.full_name,
        is_payable=row.is_payable,
    )
