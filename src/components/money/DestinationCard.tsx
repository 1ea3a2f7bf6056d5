import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { type Currency, formatMoney } from '@/utils/money';

import { TotalRow } from './TotalRow';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';

export const PROVIDER_LABELS: Record<Schemas['PayoutMethod'], string> = {
  mobile_money: 'Mobile network',
  bank_transfer: 'Bank',
  card: 'Card issuer',
};

interface DestinationCardProps {
  destination: Schemas['WithdrawalCreate']['destination'];
  amount: number;
  currency: Currency;
}

/** Where a withdrawal goes, unmasked. */
export function DestinationCard({
  destination,
  amount,
  currency,
}: DestinationCardProps): ReactElement {
  return (
    <Card>
      <DetailRow label="Holder" value={destination.holderName} />
      <DetailRow label={PROVIDER_LABELS[destination.method]} value={destination.providerName} />
      {destination.method === 'mobile_money' && (
        <DetailRow label="Number" value={destination.phoneNumber} />
      )}
      {destination.method === 'bank_transfer' && (
        <DetailRow label="Account" value={destination.accountNumber} />
      )}
      {destination.method === 'card' && (
        <>
          <DetailRow label="Card" value={`••• ${destination.lastFour}`} />
          <DetailRow label="Recipient reference" value={destination.recipientReference} />
        </>
      )}
      <TotalRow label="Amount" value={formatMoney(amount, currency)} />
    </Card>
  );
}
