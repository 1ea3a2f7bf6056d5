import { type ReactElement, useState } from 'react';

import { EmptyState, FilterChips, PagedList, Screen, ScreenHeader } from '@/components';
import { PaymentRow } from '@/components/money/PaymentRow';
import { type PaymentFilter, usePayments } from '@/hooks/api/usePayments';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { PaymentListName } from '@/types/navigation/money';
import { formatDate } from '@/utils/dates';

const LISTS: { value: PaymentListName; label: string; filter: PaymentFilter }[] = [
  { value: 'all', label: 'All', filter: {} },
  { value: 'purchases', label: 'Our purchases', filter: { payer: 'institution' } },
  { value: 'sales', label: 'Sales', filter: { payer: 'candidate' } },
  { value: 'pending', label: 'Pending sales', filter: { status: 'pending', payer: 'candidate' } },
];

export function PaymentHistoryScreen(): ReactElement {
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const isAdmin = useIdentity().role === 'admin';
  const [listName, setListName] = useState(useRouteParams<'PaymentHistory'>()?.listName ?? 'all');
  const query = usePayments(LISTS.find(list => list.value === listName)?.filter);

  return (
    <Screen header={<ScreenHeader title="Payments" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={payment => payment.id}
        getSectionTitle={payment => formatDate(payment.createdAt)}
        header={isAdmin && <FilterChips options={LISTS} value={listName} onChange={setListName} />}
        renderRow={payment => (
          <PaymentRow
            payment={payment}
            showsPayer={isAdmin && payment.purpose === 'attempt'}
            onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
          />
        )}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={listName === 'pending' ? 'Nothing is pending' : 'No payments yet'}
            message="Each payment appears here with its status and receipt."
            action={{
              label: isAdmin ? 'Open the catalog' : 'See my assessments',
              onPress: () => openTab(isAdmin ? 'Catalog' : 'Assessments'),
            }}
          />
        }
      />
    </Screen>
  );
}
