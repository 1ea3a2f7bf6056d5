import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { spacing } from '@/theme/tokens';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { formatMaskedDestination, PAYMENT_METHODS, WITHDRAWAL_BADGES } from './labels';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { IconCircle } from '../common/IconCircle';
import { Column } from '../layout/Flex';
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
  return (
    <>
      <ListRow
        title={formatMoney(amount, currency)}
        subtitle={[
          institutionName,
          formatMaskedDestination(withdrawal),
          formatDate(createdAt),
          transferReference && `Transfer ${transferReference}`,
        ]
          .filter(Boolean)
          .join('\n')}
        leading={<IconCircle icon={PAYMENT_METHODS[method].icon} tone="accent" />}
        trailing={<Badge {...WITHDRAWAL_BADGES[status]} />}
        onPress={onPress}
      />
      {reason ? (
        <Column style={styles.reason}>
          <Banner tone="danger" message={reason} />
        </Column>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingBottom: spacing.md, paddingHorizontal: spacing.md },
});
