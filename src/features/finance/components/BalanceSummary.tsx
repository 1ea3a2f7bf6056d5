import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button, Column, HeroStats, Row, Text } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatMoney } from '@/utils/money';
import { UNKNOWN_VALUE } from '@/utils/text';

export function BalanceSummary({
  summary,
}: {
  summary: Schemas['FinanceSummary'] | undefined;
}): ReactElement {
  const navigation = useStackNavigation();

  function formatFigure(name: 'balance' | 'pendingPaymentAmount' | 'earnedThisMonth'): string {
    return summary ? formatMoney(summary[name], summary.currency) : UNKNOWN_VALUE;
  }

  return (
    <>
      <Row justify="space-between" isWrapping>
        <Column accessible>
          <Text variant="caption" color="onPrimary">
            Available balance
          </Text>
          <Text variant="figure" color="onPrimary" isTabular maxFontSizeMultiplier={1.3}>
            {formatFigure('balance')}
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
            value: formatFigure('pendingPaymentAmount'),
            onPress: () => navigation.navigate('PaymentHistory', { listName: 'pending' }),
          },
          {
            label: 'Earned this month',
            value: formatFigure('earnedThisMonth'),
            onPress: () => navigation.navigate('PaymentHistory', { listName: 'sales' }),
          },
        ]}
      />
    </>
  );
}
