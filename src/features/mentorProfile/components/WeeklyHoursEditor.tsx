import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Column, IconButton, ListCard, Row, Section, Text } from '@/components';
import { useHasLargeText } from '@/hooks/useScreenLayout';
import { spacing } from '@/theme/tokens';

import { WindowSheet } from './WindowSheet';
import {
  type AvailabilityWindow,
  formatWeekday,
  formatWindow,
  mergeWindow,
  WEEKDAYS,
} from '../weeklyHours';

const DEFAULT_HOURS = { startMinute: 14 * 60, endMinute: 17 * 60 };

interface WeeklyHoursEditorProps {
  windows: AvailabilityWindow[];
  sessionLengthMin: number;
  onChange(windows: AvailabilityWindow[]): void;
}

export function WeeklyHoursEditor({
  windows,
  sessionLengthMin,
  onChange,
}: WeeklyHoursEditorProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [editedWindow, setEditedWindow] = useState<AvailabilityWindow | null>(null);

  function replaceEditedWindow(replacements: AvailabilityWindow[]): void {
    const otherWindows = windows.filter(window => window !== editedWindow);
    onChange(replacements.reduce(mergeWindow, otherWindows));
    setEditedWindow(null);
  }

  return (
    <Section title="Weekly hours">
      <ListCard>
        {WEEKDAYS.map(weekday => {
          const dayWindows = windows.filter(window => window.weekday === weekday);
          const hours = (
            <Row isWrapping style={styles.windows}>
              {dayWindows.map(window => (
                <Chip
                  key={window.startMinute}
                  label={formatWindow(window)}
                  isSelected
                  onPress={() => setEditedWindow(window)}
                />
              ))}
              {dayWindows.length === 0 && <Text color="muted">Not available</Text>}
            </Row>
          );
          return (
            <Column key={weekday} style={styles.day}>
              <Row gap="sm">
                <Text variant="subtitle" style={styles.dayName}>
                  {formatWeekday(weekday, 'short')}
                </Text>
                <Column isFilling>{!hasLargeText && hours}</Column>
                <IconButton
                  icon="plus"
                  label={`Add hours on ${formatWeekday(weekday)}`}
                  color="brand"
                  onPress={() => setEditedWindow({ weekday, ...DEFAULT_HOURS })}
                />
              </Row>
              {hasLargeText && hours}
            </Column>
          );
        })}
      </ListCard>
      {editedWindow && (
        <WindowSheet
          window={editedWindow}
          isNew={!windows.includes(editedWindow)}
          sessionLengthMin={sessionLengthMin}
          onSave={replaceEditedWindow}
          onClose={() => setEditedWindow(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { padding: spacing.xs, paddingLeft: spacing.lg },
  dayName: { minWidth: 40 },
  windows: { columnGap: spacing.sm, rowGap: 0 },
});
