import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Column, IconCircle, ListRow, Text } from '@/components';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatAmount, formatSignedAmount } from '@/utils/money';

import { describeEntry } from '../describeEntry';

export function LedgerRow({ entry }: { entry: Schemas['LedgerEntryView'] }): ReactElement {
  const { amount, payment } = entry;
  const { currency } = useInstitution();
  const navigation = useStackNavigation();
  const { title, subtitle, icon, tone } = describeEntry(entry, currency);
  const balance = formatAmount(entry.balanceAfter, currency);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconCircle icon={icon} tone={tone} size={36} />}
      trailing={
        <Column align="flex-end">
          <Text variant="subtitle" color={amount > 0 ? 'success' : 'text'} isTabular>
            {formatSignedAmount(amount, currency)}
          </Text>
          <Text
            aria-label={`Balance ${balance}`}
            variant="small"
            weight="regular"
            color="muted"
            isTabular
          >
            {balance}
          </Text>
        </Column>
      }
      onPress={() =>
        payment
          ? navigation.navigate('PaymentDetail', { paymentId: payment.id })
          : navigation.navigate('Withdrawals')
      }
    />
  );
}
