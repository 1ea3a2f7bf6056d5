import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { DateField, ListCard, SwitchRow } from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatIsoDate } from '@/utils/dates';

const DEFAULT_WEEK_COUNT = 2;

interface DueDateFieldProps {
  /** An ISO date, or null for no due date. */
  value: string | null;
  onChange(value: string | null): void;
}

export function getDefaultDueDate(currentTime: number): string {
  return formatIsoDate(addWeeks(currentTime, DEFAULT_WEEK_COUNT));
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <>
      <ListCard>
        <SwitchRow
          title="Set a due date"
          value={value !== null}
          onChange={isOn => onChange(isOn ? getDefaultDueDate(currentTime) : null)}
        />
      </ListCard>
      {value && (
        <DateField
          label="Due date"
          mode="date"
          value={parseISO(value)}
          onChange={date => onChange(formatIsoDate(date))}
        />
      )}
    </>
  );
}
