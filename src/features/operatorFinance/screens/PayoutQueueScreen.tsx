import { type ReactElement, useState } from 'react';

import { EmptyState, FilterChips, PagedList, Screen, ScreenHeader } from '@/components';
import { WithdrawalRow } from '@/components/money/WithdrawalRow';
import { usePayouts } from '@/hooks/api/usePayouts';

import { PayoutSheet } from '../components/PayoutSheet';
import { RESOLUTION_OPTIONS } from '../labels';

export function PayoutQueueScreen(): ReactElement {
  const [isResolved, setIsResolved] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = usePayouts(isResolved);
  const selectedPayout = query.data?.find(payout => payout.id === selectedId);

  return (
    <Screen header={<ScreenHeader title="Payout queue" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={payout => payout.id}
        header={
          <FilterChips options={RESOLUTION_OPTIONS} value={isResolved} onChange={setIsResolved} />
        }
        renderRow={payout => (
          <WithdrawalRow
            withdrawal={payout}
            institutionName={payout.institutionName}
            onPress={isResolved ? undefined : () => setSelectedId(payout.id)}
          />
        )}
        empty={
          <EmptyState
            icon="bank-transfer-out"
            title={isResolved ? 'No payouts yet' : 'Nothing to pay out'}
            message="A payout appears when an institution requests a withdrawal."
          />
        }
      />
      {selectedPayout && !isResolved && (
        <PayoutSheet payout={selectedPayout} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
