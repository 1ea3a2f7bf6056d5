from enum import StrEnum

from pathloom.domain.audit.models import AuditAction


class AuditCategory(StrEnum):
    PEOPLE = "people"
    MONEY = "money"
    EXPORTS = "exports"
    RESETS = "resets"
    INSTITUTION = "institution"


ACTIONS_BY_CATEGORY = {
    AuditCategory.PEOPLE: [
        AuditAction.STAFF_INVITED,
        AuditAction.INVITATION_REVOKED,
        AuditAction.ROLE_CHANGED,
        AuditAction.SCOPE_CHANGED,
        AuditAction.MEMBER_DEACTIVATED,
        AuditAction.MEMBER_REACTIVATED,
    ],
    AuditCategory.MONEY: [
        AuditAction.PRICE_CHANGED,
        AuditAction.PAYMENT_CONFIRMED,
        AuditAction.PAYMENT_REFUNDED,
        AuditAction.WITHDRAWAL_REQUESTED,
        AuditAction.WITHDRAWAL_APPROVED,
        AuditAction.WITHDRAWAL_PAID,
        AuditAction.WITHDRAWAL_REJECTED,
    ],
    AuditCategory.EXPORTS: [AuditAction.RESULTS_EXPORTED, AuditAction.LEDGER_EXPORTED],
    AuditCategory.RESETS: [
        AuditAction.MFA_RESET,
        AuditAction.PASSWORD_RESET,
        AuditAction.ATTEMPT_RESTARTED,
    ],
    AuditCategory.INSTITUTION: [
        AuditAction.SETTINGS_CHANGED,
        AuditAction.BRANDING_CHANGED,
        AuditAction.INSTITUTION_APPROVED,
        AuditAction.INSTITUTION_SUSPENDED,
        AuditAction.INSTITUTION_REINSTATED,
    ],
}

CATEGORIES_BY_ACTION = {
    action: category for category, actions in ACTIONS_BY_CATEGORY.items() for action in actions
}
