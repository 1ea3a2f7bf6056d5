import type { Schemas } from '@/api/types';
import { formatCount } from '@/utils/text';

import type { BadgeProps } from '../common/Badge';
import type { IconName } from '../common/Icon';

type Payment = Schemas['PaymentView'];

export const PAYMENT_METHODS: Record<Schemas['PaymentMethod'], { label: string; icon: IconName }> =
  {
    mobile_money: { label: 'Mobile money', icon: 'cellphone' },
    card: { label: 'Card', icon: 'credit-card-outline' },
    bank_transfer: { label: 'Bank transfer', icon: 'bank-outline' },
    store: { label: 'In-app purchase', icon: 'shopping-outline' },
  };

export const WITHDRAWAL_BADGES: Record<Schemas['WithdrawalStatus'], BadgeProps> = {
  requested: { label: 'Requested', tone: 'warning' },
  approved: { label: 'Approved', tone: 'brand' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

const PAYMENT_BADGES: Record<Schemas['PaymentStatus'], BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  succeeded: { label: 'Paid', tone: 'success' },
  failed: { label: 'Not paid', tone: 'muted' },
  refunded: { label: 'Refunded', tone: 'accent' },
};

export function getPaymentBadge({ status, isPayable }: Payment): BadgeProps {
  return PAYMENT_BADGES[status === 'pending' && !isPayable ? 'failed' : status];
}

/** "Work Styles · 50 seats" */
export function describePurchase({ purpose, assessmentTitle, seatCount }: Payment): string {
  const suffixes = {
    attempt: '',
    seats: ` · ${formatCount(seatCount, 'seat')}`,
    year: ' · 1 year',
  };
  return assessmentTitle + suffixes[purpose];
}

export function getPayerName({ purpose, institutionName, payerName }: Payment): string {
  return purpose === 'attempt' ? (payerName ?? 'Deleted user') : institutionName;
}

/** "Mobile money ••• 0142" */
export function formatMaskedDestination({
  method,
  destinationLastFour,
}: Schemas['WithdrawalView']): string {
  return `${PAYMENT_METHODS[method].label} ••• ${destinationLastFour}`;
}
