import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, EmptyState, PagedList, Row, Text, TextLink } from '@/components';
import { WITHDRAWAL_BADGES } from '@/components/money/labels';
import {
  type LedgerPeriod,
  useEarnings,
  useExportLedger,
  useLedgerEntries,
} from '@/hooks/api/useFinance';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { EarningsCard } from './EarningsCard';
import { LedgerRow } from './LedgerRow';
import { PeriodFilter } from './PeriodFilter';
import { type PeriodPreset, resolvePreset } from '../periods';

interface LedgerProps {
  summary: Schemas['FinanceSummary'];
  refetchSummary(): Promise<unknown>;
}

export function Ledger({ summary, refetchSummary }: LedgerProps): ReactElement {
  const { localDate, pendingWithdrawal, currency } = summary;
  const navigation = useStackNavigation();
  const [selection, setSelection] = useState<PeriodPreset | LedgerPeriod>('thisMonth');
  const isPreset = typeof selection === 'string';
  const period = isPreset ? resolvePreset(selection, localDate) : selection;
  const entries = useLedgerEntries(period);
  const earnings = useEarnings(period);
  const isListUnavailable = !entries.data && (entries.isError || entries.isPaused);

  return (
    <PagedList
      query={{
        ...entries,
        // The balance and the chart must agree with the rows after a pull to refresh.
        refetch: async () =>
          (await Promise.all([entries.refetch(), earnings.refetch(), refetchSummary()]))[0],
      }}
      items={entries.data}
      getKey={entry => entry.id}
      getSectionTitle={entry =>
        entry.localDate === localDate ? 'Today' : formatDate(parseISO(entry.localDate))
      }
      renderRow={entry => <LedgerRow entry={entry} />}
      header={
        <>
          {pendingWithdrawal && (
            <Banner
              icon="clock-outline"
              message={`Withdrawal of ${formatMoney(pendingWithdrawal.amount, currency)} · ${WITHDRAWAL_BADGES[pendingWithdrawal.status].label}`}
              action={{ label: 'Details', onPress: () => navigation.navigate('Withdrawals') }}
            />
          )}
          <PeriodFilter
            preset={isPreset ? selection : null}
            period={period}
            onChange={setSelection}
          />
          {!isListUnavailable && <EarningsCard query={earnings} />}
          <TransactionsHeading period={period} canExport={!!entries.data?.length} />
        </>
      }
      empty={
        <EmptyState
          icon="wallet-outline"
          title="No transactions"
          message="Nothing happened in this period. You earn when candidates pay for an assessment."
          action={{
            label: 'Assign an assessment',
            onPress: () => navigation.navigate('AssignmentBuilder'),
          }}
        />
      }
    />
  );
}

function TransactionsHeading({
  period,
  canExport,
}: {
  period: LedgerPeriod;
  canExport: boolean;
}): ReactElement {
  const navigation = useStackNavigation();
  const { mutate: exportLedger, isPending } = useExportLedger();
  return (
    <Row gap="lg" isWrapping>
      <Text role="heading" variant="subtitle" weight="bold" style={{ flexGrow: 1 }}>
        Transactions
      </Text>
      <TextLink label="Withdrawals" onPress={() => navigation.navigate('Withdrawals')} />
      {canExport && (
        <TextLink
          label={isPending ? 'Exporting…' : 'Export'}
          onPress={() => isPending || exportLedger(period)}
        />
      )}
    </Row>
  );
}
