import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components';
import { formatLongDay } from '@/components/mentoring/sessionText';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';
import { formatInstant } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import type { SlotDay } from '../slotDays';

interface DayStripProps {
  days: readonly SlotDay[];
  selectedDay: SlotDay;
  onSelect(day: SlotDay): void;
}

export function DayStrip({ days, selectedDay, onSelect }: DayStripProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map(day => {
        const isSelected = day === selectedDay;
        const isDisabled = day.startTimes.length === 0;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={day.dayStart}
            aria-label={`${formatLongDay(day.dayStart)}, ${formatCount(day.startTimes.length, 'free time')}`}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(day)}
            style={[
              styles.day,
              isDisabled && styles.disabledDay,
              {
                backgroundColor: isSelected ? colors.primary : colors.surface,
                borderColor: isSelected ? colors.primaryOutline : colors.border,
              },
            ]}
          >
            <Text variant="caption" color={color}>
              {formatInstant(day.dayStart, { weekday: 'short' })}
            </Text>
            <Text variant="title" color={color} isTabular>
              {new Date(day.dayStart).getDate()}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    minWidth: 60,
    padding: spacing.sm,
  },
  disabledDay: { opacity: 0.4 },
});
