import type { ReactElement } from 'react';

import { useHasLargeText } from '@/hooks/useScreenLayout';
import { type Currency, formatMoney } from '@/utils/money';

import { Badge, type BadgeProps } from '../common/Badge';
import { Text } from '../common/Text';
import { Column } from '../layout/Flex';

interface AmountWithBadgeProps {
  money: { amount: number; currency: Currency };
  badge: BadgeProps;
}

/** The end of a row about a payment, a withdrawal or a return. */
export function AmountWithBadge({ money, badge }: AmountWithBadgeProps): ReactElement {
  return (
    <Column gap="xs" align={useHasLargeText() ? 'flex-start' : 'flex-end'}>
      <Text variant="subtitle" isTabular maxFontSizeMultiplier={1.4}>
        {formatMoney(money.amount, money.currency)}
      </Text>
      <Badge {...badge} />
    </Column>
  );
}
