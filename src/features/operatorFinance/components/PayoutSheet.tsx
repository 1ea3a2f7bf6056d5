import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button, Sheet } from '@/components';
import { DestinationCard } from '@/components/money/DestinationCard';
import { useApprovePayout, useMarkPayoutPaid, useRejectPayout } from '@/hooks/api/usePayouts';

import { SingleFieldForm, TRANSFER_REFERENCE_FIELD } from './SingleFieldForm';

const REASON_FIELD = {
  label: 'Reason',
  hint: 'The administrators read this. The amount returns to their balance.',
  multiline: true,
  maxLength: 500,
};

interface PayoutSheetProps {
  payout: Schemas['PayoutView'];
  onClose(): void;
}

export function PayoutSheet({ payout, onClose }: PayoutSheetProps): ReactElement {
  const { id, institutionName, destination, amount, currency, status } = payout;
  const approvePayout = useApprovePayout(id);
  const markPaid = useMarkPayoutPaid(id);
  const rejectPayout = useRejectPayout(id);
  const [isRejecting, setIsRejecting] = useState(false);

  if (isRejecting) {
    return (
      <Sheet title={institutionName} onClose={onClose}>
        <SingleFieldForm
          field={REASON_FIELD}
          submitLabel="Reject the payout"
          isDestructive
          mutation={rejectPayout}
          onSuccess={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={institutionName} onClose={onClose}>
      {destination && (
        <DestinationCard destination={destination} amount={amount} currency={currency} />
      )}
      {status === 'requested' ? (
        <Button label="Approve" isBusy={approvePayout.isPending} onPress={approvePayout.mutate} />
      ) : (
        <SingleFieldForm
          field={TRANSFER_REFERENCE_FIELD}
          submitLabel="Mark as paid"
          mutation={markPaid}
          onSuccess={onClose}
        />
      )}
      <Button label="Reject" variant="dangerOutline" onPress={() => setIsRejecting(true)} />
    </Sheet>
  );
}
