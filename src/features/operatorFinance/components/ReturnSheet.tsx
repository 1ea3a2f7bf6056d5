import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button, Card, DetailRow, Sheet, Text } from '@/components';
import { useCompleteReturn, useDismissReturn } from '@/hooks/api/useOperatorPayments';
import { formatMoney } from '@/utils/money';

import { SingleFieldForm, TRANSFER_REFERENCE_FIELD } from './SingleFieldForm';
import { RETURN_REASONS } from '../labels';

interface ReturnSheetProps {
  transfer: Schemas['ReturnView'];
  onClose(): void;
}

export function ReturnSheet({ transfer, onClose }: ReturnSheetProps): ReactElement {
  const completeReturn = useCompleteReturn(transfer.id);
  const dismissReturn = useDismissReturn(transfer.id);
  const [isDismissing, setIsDismissing] = useState(false);

  if (isDismissing) {
    return (
      <Sheet title="Dismiss this record?" onClose={onClose}>
        <Text color="muted">
          Do this only if this money never arrived: the amount was mistyped, or one transfer was
          recorded under two IDs.
        </Text>
        <Button
          label="Dismiss"
          variant="danger"
          isBusy={dismissReturn.isPending}
          onPress={() => dismissReturn.mutate(undefined, { onSuccess: onClose })}
        />
        <Button label="Keep it" variant="secondary" onPress={() => setIsDismissing(false)} />
      </Sheet>
    );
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
        onPress={() => setIsDismissing(true)}
      />
    </Sheet>
  );
}
