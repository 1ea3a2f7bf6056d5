import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';

import {
  Button,
  DateField,
  IconButton,
  IconCircle,
  ListCard,
  ListRow,
  Section,
  Sheet,
  Text,
} from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDate, formatDay } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import {
  type DateRange,
  groupConsecutiveDates,
  listIsoDates,
  MAX_BLOCKED_DATE_COUNT,
} from '../blockedDates';

interface BlockedDatesEditorProps {
  dates: string[];
  onChange(dates: string[]): void;
}

export function BlockedDatesEditor({ dates, onChange }: BlockedDatesEditorProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);

  function renderRange(range: DateRange): ReactElement {
    const rangeDates = listIsoDates(range);
    const title =
      rangeDates.length === 1
        ? formatDate(range.start)
        : `${formatDay(range.start)} – ${formatDate(range.end)}`;
    return (
      <ListRow
        key={title}
        title={title}
        subtitle={formatCount(rangeDates.length, 'day')}
        leading={<IconCircle icon="calendar-remove-outline" tone="warning" />}
        accessory={
          <IconButton
            icon="close"
            label={`Unblock ${title}`}
            color="muted"
            onPress={() => onChange(dates.filter(date => !rangeDates.includes(date)))}
          />
        }
      />
    );
  }

  return (
    <Section
      title="Blocked dates"
      action={{ label: 'Add dates', onPress: () => setIsAdding(true) }}
    >
      {dates.length > 0 && <ListCard>{groupConsecutiveDates(dates).map(renderRange)}</ListCard>}
      <Text variant="caption" color="muted">
        Nobody can request a blocked date. Sessions that you have already accepted stay.
      </Text>
      {isAdding && (
        <DateRangeSheet dates={dates} onChange={onChange} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}

function DateRangeSheet({
  dates,
  onChange,
  onClose,
}: BlockedDatesEditorProps & { onClose(): void }): ReactElement {
  const today = startOfDay(useCurrentTime());
  const [start, setStart] = useState(today);
  const [selectedEnd, setSelectedEnd] = useState(today);
  const end = max([start, selectedEnd]);
  const dayCount = differenceInCalendarDays(end, start) + 1;
  const isTooLong = dates.length + dayCount > MAX_BLOCKED_DATE_COUNT;

  function addRange(): void {
    onChange([...new Set([...dates, ...listIsoDates({ start, end })])]);
    onClose();
  }

  return (
    <Sheet title="Block dates" onClose={onClose}>
      <DateField
        label="First day"
        mode="date"
        value={start}
        minimumDate={today}
        onChange={setStart}
      />
      <DateField
        label="Last day"
        mode="date"
        value={end}
        minimumDate={start}
        onChange={setSelectedEnd}
        error={isTooLong ? 'You can block at most a year of dates' : undefined}
      />
      <Button
        label={`Block ${formatCount(dayCount, 'day')}`}
        isDisabled={isTooLong}
        onPress={addRange}
      />
    </Sheet>
  );
}
