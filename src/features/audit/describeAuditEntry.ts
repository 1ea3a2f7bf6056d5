import { ROLE_LABELS } from '@/components/common/roleLabels';
import type { AuditLogEntry } from '@/hooks/api/useAuditEntries';
import { type Currency, formatMoney } from '@/utils/money';
import { formatCount } from '@/utils/text';

export const ACTION_LABELS: Record<AuditLogEntry['action'], string> = {
  staff_invited: 'Staff invited',
  invitation_revoked: 'Invitation revoked',
  role_changed: 'Role changed',
  scope_changed: 'Manager’s groups changed',
  member_deactivated: 'Member deactivated',
  member_reactivated: 'Member reactivated',
  mfa_reset: 'Two-step verification reset',
  password_reset: 'Password reset',
  attempt_restarted: 'Test restarted',
  price_changed: 'Price set',
  payment_confirmed: 'Payment confirmed',
  payment_refunded: 'Payment refunded',
  withdrawal_requested: 'Withdrawal requested',
  withdrawal_approved: 'Withdrawal approved',
  withdrawal_paid: 'Withdrawal paid',
  withdrawal_rejected: 'Withdrawal rejected',
  results_exported: 'Results exported',
  ledger_exported: 'Transactions exported',
  settings_changed: 'Settings changed',
  branding_changed: 'Branding changed',
  institution_approved: 'Center approved',
  institution_suspended: 'Center suspended',
  institution_reinstated: 'Center reinstated',
};

export function describeAuditActor({ actorName, isByOperator }: AuditLogEntry): string {
  return actorName ?? (isByOperator ? 'the platform operator' : 'a deleted account');
}

/** "Esi Badu · Mentor → Administrator". Empty when the action says everything. */
export function describeAuditDetails(
  { subjectName, details }: Pick<AuditLogEntry, 'subjectName' | 'details'>,
  currency: Currency,
): string {
  const roles = [details.oldRole, details.role].flatMap(value =>
    Object.entries(ROLE_LABELS).flatMap(([role, label]) => (role === value ? label : [])),
  );
  const amounts = [details.amount, details.oldPrice, details.newPrice]
    .filter(value => typeof value === 'number')
    .map(amount => formatMoney(amount, currency));
  const rowCount = typeof details.rowCount === 'number' && formatCount(details.rowCount, 'row');
  return [subjectName, roles.join(' → '), amounts.join(' → '), rowCount]
    .filter(Boolean)
    .join(' · ');
}
