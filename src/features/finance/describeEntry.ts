import type { Schemas } from '@/api/types';
import type { IconName } from '@/components';
import {
  formatMaskedDestination,
  PAYMENT_METHODS,
  WITHDRAWAL_BADGES,
} from '@/components/money/labels';
import type { Tone } from '@/theme/createTheme';
import { type Currency, formatAmount } from '@/utils/money';

interface EntryDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

export function describeEntry(
  entry: Schemas['LedgerEntryView'],
  currency: Currency,
): EntryDescription {
  const { type, amount, assessmentTitle, payment, withdrawal } = entry;
  if (withdrawal) {
    const status = WITHDRAWAL_BADGES[withdrawal.status].label.toLowerCase();
    return {
      title: amount > 0 ? 'Withdrawal returned' : `Withdrawal · ${status}`,
      subtitle: formatMaskedDestination(withdrawal),
      icon: amount > 0 ? 'arrow-u-left-top' : PAYMENT_METHODS[withdrawal.method].icon,
      tone: 'accent',
    };
  }
  const price = formatAmount(payment?.amount ?? 0, currency);
  if (type === 'platform_fee') {
    return {
      title: 'Platform fee',
      subtitle: `On a sale of ${price}`,
      icon: 'percent-outline',
      tone: 'warning',
    };
  }
  if (type === 'refund') {
    return {
      title: `Refund · ${assessmentTitle}`,
      subtitle: `Reverses a sale of ${price}`,
      icon: 'cash-refund',
      tone: 'danger',
    };
  }
  return {
    title: `Sale · ${assessmentTitle}`,
    subtitle: payment?.wholesaleAmount
      ? `${price} less ${formatAmount(payment.wholesaleAmount, currency)} wholesale`
      : `${price}, wholesale prepaid`,
    icon: 'arrow-bottom-left',
    tone: 'success',
  };
}
