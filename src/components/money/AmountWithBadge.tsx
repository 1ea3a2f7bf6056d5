import { type ReactElement, useContext } from 'react';

import { type Currency, formatMoney } from '@/utils/money';

import { Badge, type BadgeProps } from '../common/Badge';
import { Text } from '../common/Text';
import { Column, Row } from '../layout/Flex';
import { WrappingRowContext } from '../lists/ListRow';

interface AmountWithBadgeProps {
  money: { amount: number; currency: Currency };
  badge: BadgeProps;
}

/** The end of a row about a payment, a withdrawal or a return. */
export function AmountWithBadge({ money, badge }: AmountWithBadgeProps): ReactElement {
  const isInline = useContext(WrappingRowContext);
  const Container = isInline ? Row : Column;
  return (
    <Container gap={isInline ? 'sm' : 'xs'} align={isInline ? 'center' : 'flex-end'}>
      <Text variant="subtitle" isTabular maxFontSizeMultiplier={1.4}>
        {formatMoney(money.amount, money.currency)}
      </Text>
      <Badge {...badge} />
    </Container>
  );
}
