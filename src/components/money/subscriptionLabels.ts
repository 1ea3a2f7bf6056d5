import type { Schemas } from '@/api/types';
import { formatCount } from '@/utils/text';

import type { BadgeProps } from '../common/Badge';
import type { IconName } from '../common/Icon';

type Subscription = Schemas['SubscriptionView'];

export const PRICING_MODELS: Record<Schemas['PricingModel'], { label: string; icon: IconName }> = {
  per_test: { label: 'Per test', icon: 'ticket-outline' },
  bulk: { label: 'Bulk', icon: 'package-variant-closed' },
  subscription: { label: 'Subscription', icon: 'calendar-sync-outline' },
};

/** Whether nothing can be assigned until the institution pays. Per-test sales need no seats. */
function needsPurchase({ pricingModel, seatsRemaining, status }: Subscription): boolean {
  return status !== 'active' || (pricingModel === 'bulk' && seatsRemaining === 0);
}

/** The seats or days that are left. */
export function describeAllowance(subscription: Subscription): BadgeProps {
  const { pricingModel, seatsRemaining, daysLeft, status } = subscription;
  const tone = needsPurchase(subscription) ? 'warning' : 'success';
  if (pricingModel !== 'subscription') {
    return {
      tone,
      label: seatsRemaining ? `${formatCount(seatsRemaining, 'seat')} left` : 'No prepaid seats',
    };
  }
  const labels = {
    active: `${formatCount(daysLeft ?? 0, 'day')} left`,
    expired: 'Expired',
    unpaid: 'Not paid yet',
  };
  return { tone, label: labels[status] };
}
