import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  EmptyState,
  FilterChips,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components';
import { PaymentRow } from '@/components/money/PaymentRow';
import { useOperatorPayments } from '@/hooks/api/useOperatorPayments';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';

const STATUS_OPTIONS = [
  { value: 'pending', label: 'Pending' },
  { value: 'succeeded', label: 'Paid' },
  { value: 'refunded', label: 'Refunded' },
  { value: null, label: 'All' },
] as const;

export function PendingPaymentsScreen(): ReactElement {
  return <PaymentList initialStatus="pending" />;
}

export function RefundablePaymentsScreen(): ReactElement {
  return <PaymentList initialStatus="succeeded" />;
}

function PaymentList({ initialStatus }: { initialStatus: Schemas['PaymentStatus'] }): ReactElement {
  const navigation = useStackNavigation();
  const [status, setStatus] = useState<Schemas['PaymentStatus'] | null>(initialStatus);
  const [search, setSearch] = useState('');
  const query = useOperatorPayments({ status, search: useDebouncedValue(search) });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Payments"
          actions={
            <IconButton
              icon="file-import-outline"
              label="Import statement"
              onPress={() => navigation.navigate('StatementImport')}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        items={query.data}
        getKey={payment => payment.id}
        getSectionTitle={payment => formatDate(payment.createdAt)}
        header={
          <>
            <SearchField label="Search by reference or name" value={search} onChange={setSearch} />
            <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        renderRow={payment => (
          <PaymentRow
            payment={payment}
            showsPayer
            onPress={() => navigation.navigate('OperatorPayment', { paymentId: payment.id })}
          />
        )}
        empty={
          <EmptyState
            icon={search ? 'magnify' : 'check-all'}
            title={search ? 'Nothing matches' : 'No payments here'}
            message="A payment for a closed or cancelled assessment is listed only under All."
            action={
              status ? { label: 'Show all payments', onPress: () => setStatus(null) } : undefined
            }
          />
        }
      />
    </Screen>
  );
}
