import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge, Card, Column, DetailRow, Divider, Row, Text } from '@/components';
import { TotalRow } from '@/components/money/TotalRow';
import { formatAmount, formatMoney } from '@/utils/money';

export function MonthlySummaryCard({
  summary,
}: {
  summary: Schemas['MonthlySummary'];
}): ReactElement {
  const { currency, difference, heldForReturn } = summary;
  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="title">
          {currency.code}
        </Text>
        {difference === 0 ? (
          <Badge label="Balanced" tone="success" icon="check" />
        ) : (
          <Badge
            label={`Off by ${formatAmount(difference, currency)}`}
            tone="danger"
            icon="alert"
          />
        )}
      </Row>
      <Column gap="sm">
        <DetailRow label="Received" value={formatAmount(summary.received, currency)} />
        <DetailRow label="Payouts" value={formatAmount(-summary.withdrawn, currency)} />
        <DetailRow label="Refunds" value={formatAmount(-summary.refunded, currency)} />
      </Column>
      <TotalRow
        label="Net cash"
        value={formatMoney(summary.received - summary.paidOut, currency)}
      />
      <Column gap="sm">
        <DetailRow
          label="Wholesale income"
          value={formatAmount(summary.wholesaleIncome, currency)}
          valueColor="success"
        />
        <DetailRow
          label="Fee income"
          value={formatAmount(summary.feeIncome, currency)}
          valueColor="success"
        />
        <DetailRow label="Institutions’ share" value={formatAmount(summary.owedChange, currency)} />
      </Column>
      <Divider />
      <Text variant="caption" color="muted">
        In all, institutions are owed {formatMoney(summary.owedAtMonthEnd, currency)} at the end of
        this month.
        {heldForReturn > 0 &&
          ` Apart from these figures, ${formatMoney(heldForReturn, currency)} is held for return.`}
      </Text>
    </Card>
  );
}
