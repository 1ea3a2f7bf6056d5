import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, getChoiceColors, layout, Row, Text, Touchable } from '@/components';
import { useServices } from '@/hooks/useRuntime';
import { useHasLargeText } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { formatInstant, formatTime } from '@/utils/dates';

import { DayStrip } from './DayStrip';
import { groupSlotsByDay } from '../slotDays';

interface SlotPickerProps {
  slots: readonly { startsAt: string }[];
  value: string | undefined;
  onChange(startsAt: string | undefined): void;
}

/** Memoized, because formatting four weeks of days on every keystroke of the note is slow. */
export const SlotPicker = memo(function SlotPicker({
  slots,
  value,
  onChange,
}: SlotPickerProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const cellWidth = useHasLargeText() ? '50%' : '33.33%';
  const [selectedDayStart, setSelectedDayStart] = useState<number>();
  const days = groupSlotsByDay(slots.map(slot => slot.startsAt));
  const selectedDay =
    days.find(day =>
      value ? day.startTimes.includes(value) : day.dayStart === selectedDayStart,
    ) ?? days[0];

  function selectTime(dayStart: number, startsAt?: string): void {
    haptics.playFeedback('selection');
    setSelectedDayStart(dayStart);
    onChange(startsAt);
  }

  if (!selectedDay) {
    return (
      <Banner
        tone="warning"
        icon="calendar-remove-outline"
        message="No free times in the next four weeks. Check again later, or choose another mentor."
      />
    );
  }
  return (
    <View style={styles.picker}>
      <Row>
        <Text role="heading" variant="subtitle" weight="bold" style={layout.fill}>
          Choose a time
        </Text>
        <Text variant="label" color="brand">
          {formatInstant(selectedDay.dayStart, { month: 'long' })}
        </Text>
      </Row>
      <DayStrip days={days} selectedDay={selectedDay} onSelect={day => selectTime(day.dayStart)} />
      <View role="radiogroup" aria-label="Free times" style={styles.grid}>
        {selectedDay.startTimes.map(startsAt => (
          <View key={startsAt} style={[styles.cell, { minWidth: cellWidth }]}>
            <Touchable
              role="radio"
              aria-checked={startsAt === value}
              onPress={() => selectTime(selectedDay.dayStart, startsAt)}
              style={[layout.center, styles.slot, getChoiceColors(colors, startsAt === value)]}
            >
              <Text variant="subtitle" color={startsAt === value ? 'brand' : 'text'} align="center">
                {formatTime(startsAt)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: { borderRadius: radius.field, borderWidth: 1, minHeight: MIN_TOUCH_SIZE },
});
