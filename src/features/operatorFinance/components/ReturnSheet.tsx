import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button, Card, DetailRow, Sheet } from '@/components';
import { useCompleteReturn, useDismissReturn } from '@/hooks/api/useOperatorPayments';
import { useConfirm } from '@/hooks/useConfirm';
import { formatMoney } from '@/utils/money';

import { SingleFieldForm, TRANSFER_REFERENCE_FIELD } from './SingleFieldForm';
import { RETURN_REASONS } from '../labels';

interface ReturnSheetProps {
  transfer: Schemas['ReturnView'];
  onClose(): void;
}

export function ReturnSheet({ transfer, onClose }: ReturnSheetProps): ReactElement {
  const confirm = useConfirm();
  const completeReturn = useCompleteReturn(transfer.id);
  const dismissReturn = useDismissReturn(transfer.id);

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Dismiss this record?',
      message:
        'Do this only if this money never arrived: the amount was mistyped, or one transfer was recorded under two IDs.',
      confirmLabel: 'Dismiss',
      isDestructive: true,
    });
    if (isConfirmed) {
      dismissReturn.mutate(undefined, { onSuccess: onClose });
    }
  }

  return (
    <Sheet title={`Return ${formatMoney(transfer.amount, transfer.currency)}`} onClose={onClose}>
      <Card>
        <DetailRow label="Why" value={RETURN_REASONS[transfer.returnReason]} />
        <DetailRow label="Reference" value={transfer.paymentReference} />
        <DetailRow label="Transaction" value={transfer.transactionKey} />
      </Card>
      <SingleFieldForm
        field={TRANSFER_REFERENCE_FIELD}
        submitLabel="Mark as returned"
        mutation={completeReturn}
        onSuccess={onClose}
      />
      <Button
        label="Recorded by mistake"
        variant="secondary"
        isBusy={dismissReturn.isPending}
        onPress={confirmDismissal}
      />
    </Sheet>
  );
}
