import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  type BadgeProps,
  EmptyState,
  FilterChips,
  IconCircle,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '@/components';
import { AmountWithBadge } from '@/components/money/AmountWithBadge';
import { useReturns } from '@/hooks/api/useOperatorPayments';
import { formatDate } from '@/utils/dates';

import { ReturnSheet } from '../components/ReturnSheet';
import { RESOLUTION_OPTIONS, RETURN_REASONS } from '../labels';

const BADGES: Record<Schemas['TransferStatus'], BadgeProps> = {
  applied: { label: 'Paid', tone: 'success' },
  to_return: { label: 'To return', tone: 'warning' },
  returned: { label: 'Returned', tone: 'success' },
  dismissed: { label: 'Dismissed', tone: 'muted' },
};

export function MoneyToReturnScreen(): ReactElement {
  const [isResolved, setIsResolved] = useState(false);
  const [selectedTransfer, setSelectedTransfer] = useState<Schemas['ReturnView'] | null>(null);
  const query = useReturns(isResolved);

  return (
    <Screen header={<ScreenHeader title="Money to return" />}>
      <PagedList
        query={query}
        items={query.data}
        getKey={transfer => transfer.id}
        getSectionTitle={transfer => formatDate(transfer.createdAt)}
        header={
          <FilterChips options={RESOLUTION_OPTIONS} value={isResolved} onChange={setIsResolved} />
        }
        renderRow={transfer => (
          <ListRow
            title={transfer.payerName ?? 'Deleted user'}
            subtitle={`${RETURN_REASONS[transfer.returnReason]}\n${transfer.paymentReference}`}
            leading={<IconCircle icon="arrow-u-left-top" tone="warning" />}
            trailing={<AmountWithBadge money={transfer} badge={BADGES[transfer.status]} />}
            onPress={isResolved ? undefined : () => setSelectedTransfer(transfer)}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            title={isResolved ? 'Nothing returned yet' : 'Nothing to return'}
            message="Money that arrives twice, in the wrong amount or too late is listed here."
          />
        }
      />
      {selectedTransfer && (
        <ReturnSheet transfer={selectedTransfer} onClose={() => setSelectedTransfer(null)} />
      )}
    </Screen>
  );
}
