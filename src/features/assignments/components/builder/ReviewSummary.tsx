import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Card, DetailRow, Text } from '@/components';
import { useInstitution } from '@/hooks/useSession';
import { formatMoney } from '@/utils/money';
import { formatCount, formatNumber } from '@/utils/text';

import { MODE_LABELS, PAYER_LABELS } from '../../labels';
import { ScheduleRows } from '../ScheduleRows';

interface ReviewSummaryProps {
  creation: Schemas['AssignmentCreation'];
  preview: Schemas['AssignmentPreview'];
}

export function ReviewSummary({ creation, preview }: ReviewSummaryProps): ReactElement {
  const { currency } = useInstitution();
  const { candidateCount, needsSeats, seatCount, seatsRemaining, seatCost, retailPrice } = preview;
  const isManual = creation.mode === 'manual';
  const seatsNeeded = isManual ? formatNumber(seatCount) : 'One as each person joins';
  return (
    <>
      <Card>
        <Text role="heading" variant="subtitle" weight="bold">
          People
        </Text>
        <DetailRow
          label={isManual ? 'Invited' : 'Told they can join'}
          value={formatCount(candidateCount, 'candidate')}
        />
        <DetailRow label="Enrollment" value={MODE_LABELS[creation.mode]} />
        {creation.seatLimit ? (
          <DetailRow label="Seat limit" value={formatNumber(creation.seatLimit)} />
        ) : null}
      </Card>
      <Card>
        <Text role="heading" variant="subtitle" weight="bold">
          Seats and cost
        </Text>
        <DetailRow label="Who pays" value={PAYER_LABELS[creation.payer]} />
        {retailPrice ? (
          <DetailRow label="Price per candidate" value={formatMoney(retailPrice, currency)} />
        ) : null}
        <DetailRow label="Seats needed" value={needsSeats ? seatsNeeded : 'None'} />
        {seatCost ? (
          <DetailRow
            label={`Cost of ${formatCount(seatCount, 'seat')}`}
            value={formatMoney(seatCost, currency)}
          />
        ) : null}
        {needsSeats && (
          <DetailRow
            label="Seats you have"
            value={formatNumber(seatsRemaining)}
            valueColor={preview.missingSeatCount > 0 ? 'danger' : 'text'}
          />
        )}
      </Card>
      <Card>
        <Text role="heading" variant="subtitle" weight="bold">
          Dates
        </Text>
        <ScheduleRows opensAt={creation.opensAt} closesAt={creation.closesAt} />
        <Text variant="caption" color="muted">
          Reminders go out 3 days and 1 day before it closes.
        </Text>
      </Card>
    </>
  );
}
