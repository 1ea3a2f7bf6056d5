import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import {
  DetailSkeleton,
  EmptyState,
  HeroStats,
  IconButton,
  layout,
  QueryView,
  QuickActions,
  Row,
  Screen,
  ScrollBody,
  TabHeader,
  Text,
} from '@/components';
import { useMonthlySummaries, useOperatorQueues } from '@/hooks/api/useOperatorFinance';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatInstant } from '@/utils/dates';
import { formatOptionalNumber } from '@/utils/text';

import { MonthlySummaryCard } from '../components/MonthlySummaryCard';

const QUEUES = [
  { countName: 'pendingPaymentCount', label: 'To confirm', screen: 'PendingPayments' },
  { countName: 'payoutCount', label: 'To pay out', screen: 'PayoutQueue' },
  { countName: 'returnCount', label: 'To return', screen: 'MoneyToReturn' },
] as const;

const SHORTCUTS = [
  {
    label: 'Pending payments',
    icon: 'clock-check-outline',
    tone: 'warning',
    screen: 'PendingPayments',
  },
  {
    label: 'Import statement',
    icon: 'file-import-outline',
    tone: 'success',
    screen: 'StatementImport',
  },
  { label: 'Payout queue', icon: 'bank-transfer-out', tone: 'accent', screen: 'PayoutQueue' },
  { label: 'Refunds', icon: 'cash-refund', tone: 'brand', screen: 'RefundablePayments' },
  { label: 'Money to return', icon: 'arrow-u-left-top', tone: 'danger', screen: 'MoneyToReturn' },
  { label: 'Currencies', icon: 'swap-horizontal', tone: 'muted', screen: 'Currencies' },
] as const;

export function OperatorFinanceScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(useCurrentTime(), monthOffset);
  const queues = useOperatorQueues();
  const summaries = useMonthlySummaries(format(month, 'yyyy-MM'));

  return (
    <Screen
      header={
        <TabHeader title="Finance">
          <HeroStats
            stats={QUEUES.map(({ countName, label, screen }) => ({
              label,
              value: formatOptionalNumber(queues.data?.[countName]),
              onPress: () => navigation.navigate(screen),
            }))}
          />
        </TabHeader>
      }
    >
      <ScrollBody onRefresh={() => Promise.all([queues.refetch(), summaries.refetch()])}>
        <QuickActions
          actions={SHORTCUTS.map(({ screen, ...action }) => ({
            ...action,
            onPress: () => navigation.navigate(screen),
          }))}
        />
        <Row>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <Text role="heading" variant="title" align="center" style={layout.fill}>
            {formatInstant(month, { month: 'long', year: 'numeric' })}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next month"
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
        <QueryView
          query={summaries}
          skeleton={<DetailSkeleton />}
          empty={
            <EmptyState
              icon="scale-balance"
              title="No money moved yet"
              message="A summary appears for each currency from its first confirmed payment."
            />
          }
        >
          {items =>
            items.map(summary => (
              <MonthlySummaryCard key={summary.currency.code} summary={summary} />
            ))
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
