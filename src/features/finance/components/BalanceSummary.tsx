import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button, Column, HeroStats, Row, Text } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';

export function BalanceSummary({ summary }: { summary: Schemas['FinanceSummary'] }): ReactElement {
  const { balance, currency } = summary;
  const navigation = useStackNavigation();
  return (
    <>
      <Row justify="space-between" isWrapping>
        <Column accessible>
          <Text variant="caption" color="onPrimary">
            Available balance
          </Text>
          <Text variant="figure" color="onPrimary" isTabular maxFontSizeMultiplier={1.3}>
            {formatMoney(balance, currency)}
          </Text>
        </Column>
        <Button
          label="Withdraw"
          variant="inverse"
          isCompact
          onPress={() => navigation.navigate('WithdrawalRequest')}
        />
      </Row>
      <HeroStats
        stats={[
          {
            label: 'Pending payments',
            value: formatMoney(summary.pendingPaymentAmount, currency),
            onPress: () => navigation.navigate('PaymentHistory', { listName: 'pending' }),
          },
          {
            label: 'Earned this month',
            value: formatMoney(summary.earnedThisMonth, currency),
            onPress: () => navigation.navigate('PaymentHistory', { listName: 'sales' }),
          },
        ]}
      />
    </>
  );
}
