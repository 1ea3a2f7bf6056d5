import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { formatMaskedDestination, PAYMENT_METHODS, WITHDRAWAL_BADGES } from './labels';
import { Badge } from '../common/Badge';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { ListRow } from '../lists/ListRow';

interface WithdrawalRowProps {
  withdrawal: Schemas['WithdrawalView'];
  institutionName?: string;
  onPress?: () => void;
}

export function WithdrawalRow({
  withdrawal,
  institutionName,
  onPress,
}: WithdrawalRowProps): ReactElement {
  const { amount, currency, method, status, reason, transferReference, createdAt } = withdrawal;
  const note = reason ?? (transferReference && `Transfer ${transferReference}`);
  return (
    <ListRow
      title={formatMoney(amount, currency)}
      subtitle={[institutionName, formatMaskedDestination(withdrawal), formatDate(createdAt)]
        .filter(Boolean)
        .join('\n')}
      leading={<IconCircle icon={PAYMENT_METHODS[method].icon} tone="accent" />}
      trailing={<Badge {...WITHDRAWAL_BADGES[status]} />}
      onPress={onPress}
    >
      {note ? (
        <Text variant="caption" color={reason ? 'danger' : 'text'}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
