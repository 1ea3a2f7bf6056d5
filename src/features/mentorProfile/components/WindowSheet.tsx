import { type ReactElement, useState } from 'react';

import { Banner, Button, Chip, Column, DateField, EqualRow, Field, Row, Sheet } from '@/components';
import { toggleId } from '@/utils/selection';

import {
  type AvailabilityWindow,
  createWallClockTime,
  formatWeekday,
  readEndMinute,
  readStartMinute,
  WALL_CLOCK_ZONE,
  WEEKDAYS,
} from '../weeklyHours';

interface WindowSheetProps {
  window: AvailabilityWindow;
  isNew: boolean;
  sessionLengthMin: number;
  /** Receives what replaces `window`: one window for each chosen weekday, or none. */
  onSave(windows: AvailabilityWindow[]): void;
  onClose(): void;
}

export function WindowSheet({
  window,
  isNew,
  sessionLengthMin,
  onSave,
  onClose,
}: WindowSheetProps): ReactElement {
  const [startMinute, setStartMinute] = useState(window.startMinute);
  const [endMinute, setEndMinute] = useState(window.endMinute);
  const [weekdays, setWeekdays] = useState([window.weekday]);
  const isTooShort = endMinute - startMinute < sessionLengthMin;
  return (
    <Sheet title={isNew ? 'Add hours' : 'Edit hours'} onClose={onClose}>
      <EqualRow>
        <DateField
          label="From"
          mode="time"
          timeZone={WALL_CLOCK_ZONE}
          value={createWallClockTime(startMinute)}
          onChange={time => setStartMinute(readStartMinute(time))}
        />
        <DateField
          label="Until"
          mode="time"
          timeZone={WALL_CLOCK_ZONE}
          value={createWallClockTime(endMinute)}
          onChange={time => setEndMinute(readEndMinute(time))}
        />
      </EqualRow>
      {isTooShort && (
        <Banner
          tone="danger"
          message={`End at least ${sessionLengthMin} minutes after the start, so that a session fits.`}
        />
      )}
      <Field label="On these days">
        <Row gap="xs" isWrapping>
          {WEEKDAYS.map(weekday => (
            <Column key={weekday} style={{ minWidth: '23.5%' }}>
              <Chip
                label={formatWeekday(weekday, 'short')}
                isSelected={weekdays.includes(weekday)}
                onPress={() => setWeekdays(toggleId(weekdays, weekday))}
              />
            </Column>
          ))}
        </Row>
      </Field>
      <EqualRow>
        {!isNew && <Button label="Remove" variant="dangerOutline" onPress={() => onSave([])} />}
        <Button
          label="Apply"
          isDisabled={isTooShort || weekdays.length === 0}
          onPress={() => onSave(weekdays.map(weekday => ({ weekday, startMinute, endMinute })))}
        />
      </EqualRow>
    </Sheet>
  );
}
